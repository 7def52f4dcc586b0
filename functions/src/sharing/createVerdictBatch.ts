import { isVerdictStatus } from '@tercet/domain/council';
import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { CallableError } from '../callableError';
import { getCouncilRef, getUserRef } from '../documentRefs';
import { requireOwnCouncil, requireUser } from '../requireDocuments';

/**
 * Creates a batch for a document that refers to the user's verdict, such as a link or a report.
 * It commits only while the account exists and the council is unchanged, so that document cannot
 * outlive either. Commit it inside `retryOnConflict`.
 */
export async function createVerdictBatch(
  firestore: Firestore,
  userId: string,
  councilId: string,
): Promise<WriteBatch> {
  const [userSnapshot, councilSnapshot] = await Promise.all([
    getUserRef(firestore, userId).get(),
    getCouncilRef(firestore, councilId).get(),
  ]);
  requireUser(userSnapshot);
  const { status } = requireOwnCouncil(councilSnapshot, userId);
  if (!isVerdictStatus(status)) {
    throw new CallableError(
      'verdict_required',
      `council status must be complete or partial, received ${status}`,
    );
  }

  return (
    firestore
      .batch()
      // Changes no value, and fails when the document does not exist.
      .update(userSnapshot.ref, { id: userId })
      // Changes the council's update time, so that only one of several concurrent batches commits.
      .update(
        councilSnapshot.ref,
        { revision: FieldValue.increment(1) },
        { lastUpdateTime: councilSnapshot.updateTime },
      )
  );
}
