import type { ParsedRequest } from '@tercet/domain/callables';
import { getCouncilRef } from '../documentRefs';
import { requireOwnCouncil } from '../requireDocuments';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { writeInBatches } from '../writeInBatches';
import { queryActiveShareLinks } from './shareLinks';

/** Revokes the link of one council, or all the user's links when `councilId` is absent. */
export async function revokeShareLinks(
  { firestore, logger }: ServerContext,
  userId: string,
  { councilId = null }: ParsedRequest<'revokeShareLinks'>,
): Promise<void> {
  if (councilId !== null)
    requireOwnCouncil(await getCouncilRef(firestore, councilId).get(), userId);

  // A batch fails when one of its links was deleted with its council after the query.
  const linkCount = await retryOnConflict(async () => {
    const links = await queryActiveShareLinks(firestore, userId, councilId).select().get();
    await writeInBatches(firestore, links.docs, (batch, link) =>
      batch.update(link.ref, { revoked: true }),
    );
    return links.size;
  });
  logger.info('share_links_revoked', { userId, councilId, linkCount });
}
