import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isWriteConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { getPurchaseCollection, queryUserPurchases } from './purchase';
import { refreshPurchases } from './refreshPurchases';
import { canResume } from './refreshSchedule';

/** Also the number of concurrent store requests. */
export const REFRESH_PAGE_SIZE = 20;

/** No page starts after this, which leaves two minutes of the function's 540 s timeout. */
export const REFRESH_TIME_LIMIT_MS = 420_000;

/** Re-reads one user's purchases. A store failure is logged and changes nothing. */
export async function refreshSubscription(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await queryUserPurchases(context.firestore, userId).get();
  const scheduledSnapshots = docs.filter((snapshot) => snapshot.get('nextRefreshAt'));
  await refreshPurchases(context, scheduledSnapshots);
}

/** Moves a failed purchase to the end of the queue, so that failures cannot starve the others. */
async function requeuePurchase(snapshot: QueryDocumentSnapshot, nowMs: number): Promise<void> {
  const shouldRetry = canResume(snapshot.get('currentPeriodEnd').toMillis(), nowMs);
  try {
    await snapshot.ref.update(
      { nextRefreshAt: shouldRetry ? new Date(nowMs) : null },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    // A concurrent sync has rescheduled the purchase, or an account deletion has removed it.
    if (!isWriteConflict(error)) throw error;
  }
}

/** Re-reads the purchases that are due, oldest first. The next run takes those that remain. */
export async function refreshSubscriptions(context: ServerContext): Promise<void> {
  const { firestore, logger, getCurrentTimeMs } = context;
  const startedAtMs = getCurrentTimeMs();
  let pageQuery = getPurchaseCollection(firestore)
    .where('nextRefreshAt', '<', new Date(startedAtMs))
    .orderBy('nextRefreshAt')
    .limit(REFRESH_PAGE_SIZE);
  const counts = { refreshedCount: 0, failedCount: 0 };

  let isComplete = false;
  while (!isComplete && getCurrentTimeMs() - startedAtMs < REFRESH_TIME_LIMIT_MS) {
    const { docs } = await pageQuery.get();
    const failedSnapshots = await refreshPurchases(context, docs);
    for (const snapshot of failedSnapshots) await requeuePurchase(snapshot, getCurrentTimeMs());
    counts.refreshedCount += docs.length - failedSnapshots.length;
    counts.failedCount += failedSnapshots.length;
    isComplete = docs.length < REFRESH_PAGE_SIZE;
    if (!isComplete) pageQuery = pageQuery.startAfter(docs.at(-1));
  }
  logger.info('subscriptions_refreshed', { ...counts, isComplete });
}
