import { getSubscriptionRef } from '../documentRefs';
import type { ServerContext } from '../serverContext';
import { parsePurchases, queryUserPurchases } from './purchase';
import { describeBillingError } from './storeRequests';

/**
 * Cancels the user's Play subscriptions, then deletes the billing records. Call it after
 * `users/{uid}` is deleted. When a cancellation fails it throws and keeps the records for a retry.
 */
export async function removeSubscription(context: ServerContext, userId: string): Promise<void> {
  const { firestore, logger } = context;
  const purchaseQuery = queryUserPurchases(firestore, userId);

  for (const { platform, receipt } of parsePurchases(await purchaseQuery.get())) {
    try {
      const verifier = await context.getReceiptVerifier(platform);
      await verifier.cancelSubscription?.(receipt);
    } catch (error) {
      logger.error('subscription_cancellation_failed', {
        userId,
        platform,
        ...describeBillingError(error),
      });
      throw error;
    }
  }

  // The query runs again because another account may have claimed a purchase in the meantime.
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(purchaseQuery);
    for (const { ref } of docs) transaction.delete(ref);
    transaction.delete(getSubscriptionRef(firestore, userId));
  });
}
