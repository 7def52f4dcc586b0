import type { ParsedRequest } from '@tercet/domain/callables';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCouncilRef, listCouncilDocumentRefs } from '../documentRefs';
import { requireOwnCouncil } from '../requireDocuments';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { cancelIfActive } from './cancelCouncil';

const REFERRING_COLLECTIONS = ['shareLinks', 'reports'];

async function findReferringDocuments(
  firestore: Firestore,
  councilId: string,
): Promise<DocumentReference[]> {
  const results = await Promise.all(
    REFERRING_COLLECTIONS.map((name) =>
      firestore.collection(name).where('councilId', '==', councilId).select().get(),
    ),
  );
  return results.flatMap((result) => result.docs.map((document) => document.ref));
}

async function deleteAtomically(firestore: Firestore, refs: DocumentReference[]): Promise<void> {
  if (refs.length === 0) return;
  await retryOnConflict(() => {
    const batch = firestore.batch();
    for (const ref of refs) batch.delete(ref);
    return batch.commit();
  });
}

/** Cancels the council, then deletes it with its subcollections, links and reports. Safe to repeat. */
export async function removeCouncil(context: ServerContext, councilId: string): Promise<void> {
  const { firestore } = context;
  const councilRef = getCouncilRef(firestore, councilId);
  const [referringRefs] = await Promise.all([
    findReferringDocuments(firestore, councilId),
    cancelIfActive(context, councilId),
  ]);
  await deleteAtomically(firestore, [...listCouncilDocumentRefs(councilRef), ...referringRefs]);
  // A link or a report can be created between the first query and the deletion.
  await deleteAtomically(firestore, await findReferringDocuments(firestore, councilId));
}

export async function deleteCouncil(
  context: ServerContext,
  userId: string,
  { councilId }: ParsedRequest<'deleteCouncil'>,
): Promise<undefined> {
  requireOwnCouncil(await getCouncilRef(context.firestore, councilId).get(), userId);
  await removeCouncil(context, councilId);
}
