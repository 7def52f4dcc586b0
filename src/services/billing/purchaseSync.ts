import type { Entitlement } from '@tercet/domain/subscription';
import { toAppError } from '../../errors/toAppError';
import type { AppServices } from '../appServices';
import { callFunction } from '../firebase/callFunction';
import type { StoreBilling, StorePurchase } from './storeBilling';

export type BillingServices = Pick<AppServices, 'firebase' | 'storeBilling'>;

// Closing the store's checkout also brings the app to the foreground, which starts a second sync.
const activeSyncs = new Map<string, Promise<Entitlement>>();

async function recordPurchase(
  { firebase, storeBilling }: BillingServices,
  purchase: StorePurchase,
): Promise<Entitlement> {
  // The store delivers an unfinished purchase again, so a failure to finish loses nothing.
  const finishPurchase = (): Promise<void> =>
    storeBilling.finishPurchase(purchase).catch(() => undefined);
  try {
    const request = { platform: storeBilling.platform, receipt: purchase.receipt };
    const entitlement = await callFunction(firebase, 'syncEntitlement', request);
    await finishPurchase();
    return entitlement;
  } catch (error) {
    // The server records an ended subscription before it refuses it.
    if (toAppError(error).reason === 'subscription_inactive') await finishPurchase();
    throw error;
  }
}

/** Has the server record a purchase for the signed-in user, and only then finishes it in the store. */
export function syncPurchase(
  services: BillingServices,
  purchase: StorePurchase,
): Promise<Entitlement> {
  const { transactionId } = purchase;
  const sync =
    activeSyncs.get(transactionId) ??
    recordPurchase(services, purchase).finally(() => activeSyncs.delete(transactionId));
  activeSyncs.set(transactionId, sync);
  return sync;
}

/**
 * Syncs every paid purchase. Returns null when there is none, and rejects only when none of them
 * was accepted.
 */
export async function syncPurchases(
  services: BillingServices,
  purchases: StorePurchase[],
): Promise<Entitlement | null> {
  let entitlement: Entitlement | null = null;
  const errors: unknown[] = [];
  for (const purchase of purchases.filter(({ isPending }) => !isPending)) {
    try {
      entitlement = await syncPurchase(services, purchase);
    } catch (error) {
      errors.push(error);
    }
  }
  if (entitlement === null && errors.length > 0) throw errors[0];
  return entitlement;
}

/** Several accounts can share one store account, so any other purchase is claimed only by Restore. */
export async function readBoundPurchases(
  storeBilling: StoreBilling,
  billingAccountId: string,
): Promise<StorePurchase[]> {
  const purchases = await storeBilling.getEntitlement();
  return purchases.filter((purchase) => purchase.billingAccountId === billingAccountId);
}
