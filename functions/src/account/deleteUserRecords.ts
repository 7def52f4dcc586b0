import { isActiveStatus } from '@tercet/domain/council';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getSignInRecordRef } from '../auth/signInCodes';
import { removeCouncil } from '../councils/deleteCouncil';
import { listCouncilDocumentRefs } from '../documentRefs';
import { queryRateLimits } from '../rateLimits';
import type { ServerContext } from '../serverContext';
import { writeInBatches } from '../writeInBatches';

function deleteDocuments(firestore: Firestore, documents: DocumentSnapshot[]): Promise<void> {
  return writeInBatches(firestore, documents, (batch, document) => batch.delete(document.ref));
}

export async function deleteOwnedDocuments(
  firestore: Firestore,
  collectionId: 'shareLinks' | 'reports',
  userId: string,
): Promise<void> {
  const documents = await firestore
    .collection(collectionId)
    .where('userId', '==', userId)
    .select()
    .get();
  await deleteDocuments(firestore, documents.docs);
}

export async function deleteCouncils(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const { docs: councils } = await firestore
    .collection('councils')
    .where('userId', '==', userId)
    .select('status')
    .get();

  // An active council has writers, which `removeCouncil` locks out first.
  const activeCouncils = councils.filter((council) => isActiveStatus(council.get('status')));
  await Promise.all(activeCouncils.map((council) => removeCouncil(context, council.id)));

  const terminalCouncils = councils.filter((council) => !isActiveStatus(council.get('status')));
  await writeInBatches(firestore, terminalCouncils, (batch, council) => {
    for (const ref of listCouncilDocumentRefs(council.ref)) batch.delete(ref);
  });
}

export async function deleteRateLimits(firestore: Firestore, userId: string): Promise<void> {
  await deleteDocuments(firestore, (await queryRateLimits(firestore, userId).get()).docs);
}

/** Keeps a record written after `deletionTimeMs`: it belongs to a new sign-in with the same address. */
export async function deleteSignInRecords(
  firestore: Firestore,
  emailKey: string,
  deletionTimeMs: number,
): Promise<void> {
  const [signInRecord, rateLimits] = await Promise.all([
    getSignInRecordRef(firestore, emailKey).get(),
    queryRateLimits(firestore, emailKey).get(),
  ]);
  const earlierRecords = [signInRecord, ...rateLimits.docs].filter(
    ({ updateTime }) => updateTime !== undefined && updateTime.toMillis() <= deletionTimeMs,
  );
  await deleteDocuments(firestore, earlierRecords);
}
