import type { DocumentSnapshot } from 'firebase-admin/firestore';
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

/** Applies the store's current state of a recorded purchase. After a failure it returns false. */
export async function refreshPurchase(
  context: ServerContext,
  snapshot: DocumentSnapshot,
): Promise<boolean> {
  const { firestore, logger } = context;
  try {
    const storeRead = await rereadPurchase(context, parsePurchase(snapshot));
    const result = await firestore.runTransaction(async (transaction) => {
      const resolved = await resolvePurchase(firestore, transaction, storeRead);
      // The purchase was replaced, or its account was deleted.
      if (!resolved?.ownerId) return null;
      await recordPurchase(context, transaction, resolved.ownerId, resolved);
      return { ownerId: resolved.ownerId, purchase: resolved.purchase };
    });
    if (result) await acknowledgePurchase(context, result.ownerId, result.purchase);
    return true;
  } catch (error) {
    logger.error('subscription_refresh_failed', {
      userId: snapshot.get('userId'),
      platform: snapshot.get('platform'),
      ...describeBillingError(error),
    });
    return false;
  }
}
