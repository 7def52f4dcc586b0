import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { CallableResponses, ParsedRequest } from '@tercet/domain/callables';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { createVerdictBatch } from './createVerdictBatch';
import { generateShareToken, getShareLinkRef, queryActiveShareLinks } from './shareLinks';

async function findOrCreateToken(
  { firestore, logger, getCurrentTimeMs }: ServerContext,
  userId: string,
  councilId: string,
): Promise<string> {
  // The council is read before the links, so a link that the query misses fails the batch's precondition.
  const batch = await createVerdictBatch(firestore, userId, councilId);
  const [activeLink] = (await queryActiveShareLinks(firestore, userId, councilId).get()).docs;
  if (activeLink) return activeLink.id;

  const token = generateShareToken();
  batch.create(getShareLinkRef(firestore, token), {
    token,
    councilId,
    userId,
    createdAt: new Date(getCurrentTimeMs()),
    revoked: false,
    viewCount: 0,
  });
  await batch.commit();
  logger.info('share_link_created', { userId, councilId });
  return token;
}

/** Returns the council's active link, and creates it when there is none. */
export async function createShareLink(
  context: ServerContext,
  userId: string,
  { councilId }: ParsedRequest<'createShareLink'>,
): Promise<CallableResponses['createShareLink']> {
  const token = await retryOnConflict(() => findOrCreateToken(context, userId, councilId));
  return { token, url: `${context.getSiteConfig().publicBaseUrl}${SHARE_PATH_PREFIX}${token}` };
}
