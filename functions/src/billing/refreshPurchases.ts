import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { CallableError } from '../callableError';
import type { ServerContext } from '../serverContext';
import { parsePurchase, type Purchase } from './purchase';
import { recordPurchase } from './recordPurchase';
import { resolvePurchase } from './resolvePurchase';
import { acknowledgePurchase, describeBillingError, readPurchase } from './storeRequests';

async function rereadPurchase(context: ServerContext, recorded: Purchase): Promise<Purchase> {
  const readAt = context.getCurrentTimeMs();
  try {
    return await readPurchase(context, recorded.platform, recorded.receipt);
  } catch (error) {
    // Any other refusal of a receipt that was once valid can be a wrong setting, so it ends no plan.
    if (!(error instanceof CallableError && error.reason === 'subscription_inactive')) throw error;
    return { ...recorded, status: 'canceled', hasAccess: false, readAt };
  }
}

/** Returns null when the purchase was replaced or its account was deleted. */
function recordForOwner(
  context: ServerContext,
  storeRead: Purchase,
): Promise<{ ownerId: string; purchase: Purchase } | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const resolved = await resolvePurchase(context.firestore, transaction, storeRead);
    if (!resolved?.ownerId) return null;
    await recordPurchase(context, transaction, resolved.ownerId, resolved);
    return { ownerId: resolved.ownerId, purchase: resolved.purchase };
  });
}

/** Applies the store's current state of each recorded purchase, and returns those that failed. */
export async function refreshPurchases(
  context: ServerContext,
  snapshots: QueryDocumentSnapshot[],
): Promise<QueryDocumentSnapshot[]> {
  // Store requests overlap, but transactions do not: they would wait for each other's locks.
  const runSerially = pLimit(1);
  const failedSnapshots: QueryDocumentSnapshot[] = [];

  async function refreshPurchase(snapshot: QueryDocumentSnapshot): Promise<void> {
    try {
      const storeRead = await rereadPurchase(context, parsePurchase(snapshot));
      const result = await runSerially(() => recordForOwner(context, storeRead));
      if (result) await acknowledgePurchase(context, result.ownerId, result.purchase);
    } catch (error) {
      failedSnapshots.push(snapshot);
      context.logger.error('subscription_refresh_failed', {
        userId: snapshot.get('userId'),
        platform: snapshot.get('platform'),
        ...describeBillingError(error),
      });
    }
  }

  await Promise.all(snapshots.map(refreshPurchase));
  return failedSnapshots;
}
