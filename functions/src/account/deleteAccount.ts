import { deleteAuthUser, findUserId } from '../auth/authUsers';
import { hashEmail } from '../auth/signInHashes';
import { removeSubscription } from '../billing/removeSubscription';
import { getUserRef } from '../documentRefs';
import { describeError } from '../logger';
import { requireUser } from '../requireDocuments';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import {
  deleteCouncils,
  deleteOwnedDocuments,
  deleteRateLimits,
  deleteSignInRecords,
} from './deleteUserRecords';

const MARKER_COLLECTION = 'accountDeletions';

/** `accountDeletions/{userId}` exists from the request until the last record is deleted. */
interface PendingDeletion {
  userId: string;
  emailKey: string;
  requestedAtMs: number;
}

/** Every step is safe to repeat. */
async function deleteRecords(
  context: ServerContext,
  { userId, emailKey, requestedAtMs }: PendingDeletion,
): Promise<void> {
  const { auth, firestore } = context;
  await deleteAuthUser(auth, userId);
  await deleteOwnedDocuments(firestore, 'shareLinks', userId);
  await deleteCouncils(context, userId);
  await deleteOwnedDocuments(firestore, 'reports', userId);
  await deleteRateLimits(firestore, userId);
  await deleteSignInRecords(firestore, emailKey, requestedAtMs);
  await removeSubscription(context, userId);
  await firestore.collection(MARKER_COLLECTION).doc(userId).delete();
}

/** After a failure the marker stays for `finishAccountDeletions`. */
async function runDeletionSteps(context: ServerContext, deletion: PendingDeletion): Promise<void> {
  const { logger } = context;
  const { userId, requestedAtMs } = deletion;
  const getAgeMs = (): number => context.getCurrentTimeMs() - requestedAtMs;
  try {
    await retryOnConflict(() => deleteRecords(context, deletion));
    logger.info('account_deleted', { userId, ageMs: getAgeMs() });
  } catch (error) {
    logger.error('account_deletion_failed', { userId, ageMs: getAgeMs(), ...describeError(error) });
  }
}

/** Rejects only when nothing has changed. Deleting `users/{userId}` stops every other function. */
async function removeAccount(context: ServerContext, userId: string, email: string): Promise<void> {
  const { firestore } = context;
  const emailKey = hashEmail(context, email);
  const requestedAtMs = context.getCurrentTimeMs();
  const markerRef = firestore.collection(MARKER_COLLECTION).doc(userId);
  await firestore
    .batch()
    .set(markerRef, { emailKey, requestedAt: new Date(requestedAtMs) })
    .delete(getUserRef(firestore, userId))
    .commit();
  await runDeletionSteps(context, { userId, emailKey, requestedAtMs });
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { email } = requireUser(await getUserRef(context.firestore, userId).get());
  await removeAccount(context, userId, email);
}

/** The caller must have proved ownership of `email`. Does nothing when it has no account. */
export async function deleteAccountByEmail(context: ServerContext, email: string): Promise<void> {
  const userId = await findUserId(context.auth, email);
  if (userId !== null) await removeAccount(context, userId, email);
}

/** Finishes every deletion that was interrupted or whose store cancellation failed. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const markers = await context.firestore.collection(MARKER_COLLECTION).get();
  for (const marker of markers.docs) {
    await runDeletionSteps(context, {
      userId: marker.id,
      emailKey: marker.get('emailKey'),
      requestedAtMs: marker.get('requestedAt').toMillis(),
    });
  }
}
