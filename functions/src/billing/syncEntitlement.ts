import type { ParsedRequest } from '@tercet/domain/callables';
import type { Entitlement } from '@tercet/domain/subscription';
import { CallableError } from '../callableError';
import { getUserRef } from '../documentRefs';
import { requireUser } from '../requireDocuments';
import type { ServerContext } from '../serverContext';
import { deriveEntitlement } from './entitlement';
import type { Purchase } from './purchase';
import { recordPurchase } from './recordPurchase';
import { resolvePurchase } from './resolvePurchase';
import { acknowledgePurchase, describeBillingError, readPurchase } from './storeRequests';

function claimPurchase(
  context: ServerContext,
  userId: string,
  storeRead: Purchase,
): Promise<{ purchase: Purchase; entitlement: Entitlement }> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    requireUser(await transaction.get(getUserRef(firestore, userId)));
    const resolved = await resolvePurchase(firestore, transaction, storeRead);
    if (!resolved) {
      throw new CallableError('subscription_inactive', 'a later purchase replaced this purchase');
    }
    if (resolved.ownerId !== null && resolved.ownerId !== userId) {
      throw new CallableError('receipt_other_account', 'purchase belongs to another account');
    }
    const entitlement = await recordPurchase(context, transaction, userId, resolved);
    return { purchase: resolved.purchase, entitlement };
  });
}

export async function syncEntitlement(
  context: ServerContext,
  userId: string,
  { platform, receipt }: ParsedRequest<'syncEntitlement'>,
): Promise<Entitlement> {
  try {
    const storeRead = await readPurchase(context, platform, receipt);
    const { purchase, entitlement } = await claimPurchase(context, userId, storeRead);
    const { status } = purchase;

    // An inactive purchase is recorded before it is refused, so that a refund or a hold applies.
    if (deriveEntitlement(purchase, context.getCurrentTimeMs()).plan === 'free') {
      throw new CallableError('subscription_inactive', `subscription is ${status} without access`);
    }

    await acknowledgePurchase(context, userId, purchase);
    context.logger.info('entitlement_synced', { userId, platform, status, plan: entitlement.plan });
    return entitlement;
  } catch (error) {
    context.logger.warn('entitlement_sync_failed', {
      userId,
      platform,
      ...describeBillingError(error),
    });
    throw error;
  }
}
