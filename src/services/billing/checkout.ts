import type { Entitlement } from '@tercet/domain/subscription';
import { AppError, type AppErrorReason } from '../../errors/AppError';
import { toAppError } from '../../errors/toAppError';
import type { CheckoutState } from '../../types/billing';
import {
  readBoundPurchases,
  syncPurchase,
  syncPurchases,
  type BillingServices,
} from './purchaseSync';
import type { PurchaseRefusal, StoreBilling } from './storeBilling';

export type CheckoutResult =
  | { status: 'recorded'; entitlement: Entitlement }
  | { status: 'pending' | 'unrecorded' }
  | { status: PurchaseRefusal };

const FINAL_REASONS: AppErrorReason[] = [
  'receipt_other_account',
  'receipt_wrong_product',
  'subscription_inactive',
];

/** Whether the server would refuse the same purchase again. */
export function isFinalRefusal(error: unknown): boolean {
  return FINAL_REASONS.includes(toAppError(error).reason);
}

/** A user whose earlier checkout is still under way is not offered a second one. */
export async function readCheckoutState(
  storeBilling: StoreBilling,
  billingAccountId: string,
): Promise<CheckoutState> {
  try {
    const purchases = await readBoundPurchases(storeBilling, billingAccountId);
    if (purchases.some(({ isPending }) => !isPending)) return { status: 'unrecorded' };
    if (purchases.length > 0) return { status: 'pending' };
    return { status: 'ready', offer: await storeBilling.getOffer() };
  } catch {
    return { status: 'store_unavailable' };
  }
}

export async function runCheckout(
  services: BillingServices,
  billingAccountId: string,
): Promise<CheckoutResult> {
  const result = await services.storeBilling.purchase(billingAccountId);
  if (result.status !== 'purchased') return result;
  try {
    return { status: 'recorded', entitlement: await syncPurchase(services, result.purchase) };
  } catch (error) {
    if (isFinalRefusal(error)) throw error;
    return { status: 'unrecorded' };
  }
}

/** Claims the store account's purchases for the signed-in user. Returns null when it has none. */
export async function restorePurchases(services: BillingServices): Promise<Entitlement | null> {
  const purchases = await services.storeBilling.restore();
  const entitlement = await syncPurchases(services, purchases);
  if (entitlement === null && purchases.length > 0) throw new AppError('purchase_pending');
  return entitlement;
}
