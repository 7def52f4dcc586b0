import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import type { Entitlement } from '@tercet/domain/subscription';
import type { Transaction } from 'firebase-admin/firestore';
import { getSubscriptionRef, getUserRef } from '../documentRefs';
import type { ServerContext } from '../serverContext';
import { deriveEntitlement, FREE_ENTITLEMENT, selectPrimarySubscription } from './entitlement';
import {
  buildPurchaseDocument,
  buildTombstoneDocument,
  parsePurchases,
  queryUserPurchases,
  type Purchase,
} from './purchase';
import type { ResolvedPurchase } from './resolvePurchase';

function writeEntitlement(
  { firestore, getCurrentTimeMs }: ServerContext,
  transaction: Transaction,
  userId: string,
  purchases: Purchase[],
): Entitlement {
  const nowMs = getCurrentTimeMs();
  const primary = selectPrimarySubscription(purchases, nowMs);
  const { plan, planExpiresAt } = primary ? deriveEntitlement(primary, nowMs) : FREE_ENTITLEMENT;
  transaction.update(getUserRef(firestore, userId), {
    plan,
    planExpiresAt: planExpiresAt === null ? null : new Date(planExpiresAt),
  });

  const subscriptionRef = getSubscriptionRef(firestore, userId);
  if (primary) {
    transaction.set(subscriptionRef, {
      userId,
      platform: primary.platform,
      externalCustomerId: primary.externalCustomerId,
      productId: PRO_PRODUCT_ID,
      status: primary.status,
      currentPeriodEnd: new Date(primary.currentPeriodEnd),
    });
  } else {
    transaction.delete(subscriptionRef);
  }
  return { plan, planExpiresAt };
}

/**
 * Records a purchase for `ownerId`, invalidates the purchase that it replaces, and derives the plan
 * of the owner and of any account that loses one of the two. Returns the owner's entitlement.
 */
export async function recordPurchase(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  { purchase, purchaseRef, replacedRef, recordedOwnerIds }: ResolvedPurchase,
): Promise<Entitlement> {
  async function readOtherPurchases(userId: string): Promise<Purchase[]> {
    const { docs } = await transaction.get(queryUserPurchases(context.firestore, userId));
    return parsePurchases({
      docs: docs.filter(({ id }) => id !== purchaseRef.id && id !== replacedRef?.id),
    });
  }

  const ownerPurchases = [purchase, ...(await readOtherPurchases(ownerId))];
  const formerOwnerPurchases = new Map<string, Purchase[]>();
  for (const userId of recordedOwnerIds) {
    if (userId !== ownerId) formerOwnerPurchases.set(userId, await readOtherPurchases(userId));
  }

  transaction.set(purchaseRef, buildPurchaseDocument(ownerId, purchase));
  if (replacedRef) transaction.set(replacedRef, buildTombstoneDocument(ownerId));
  for (const [userId, purchases] of formerOwnerPurchases) {
    writeEntitlement(context, transaction, userId, purchases);
  }
  return writeEntitlement(context, transaction, ownerId, ownerPurchases);
}
