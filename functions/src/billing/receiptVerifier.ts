import type { Subscription } from '@tercet/domain/subscription';

/** The current state of one Pro subscription, in the same terms for both stores. */
export interface StoreSubscription {
  /** Apple's `originalTransactionId` or Google's purchase token. */
  externalCustomerId: string;
  status: Subscription['status'];
  /** Epoch milliseconds. During a grace period, the end of the grace period. */
  currentPeriodEnd: number;
  /** False when the subscription is expired, refunded, paused or on hold. */
  hasAccess: boolean;
  isTrial: boolean;
  /** The account that the app named at checkout. Null for a purchase made outside the app. */
  billingAccountId: string | null;
  /** The `externalCustomerId` that this subscription replaces: Google's `linkedPurchaseToken`. */
  replacedCustomerId: string | null;
  needsAcknowledgement: boolean;
}

/**
 * One store's server API. `receipt` is the transaction's JWS on iOS and the purchase token on
 * Android. Methods reject with a `CallableError` whose message contains no part of the receipt.
 */
export interface ReceiptVerifier {
  /**
   * The receipt only identifies the subscription; the state comes from the store. Rejects with
   * `receipt_invalid`, `receipt_wrong_product`, `purchase_pending`, `store_unavailable`, or
   * `subscription_inactive` when the store no longer has a state for the purchase.
   */
  readSubscription: (receipt: string) => Promise<StoreSubscription>;
  /** Only Google Play requires this. */
  acknowledgePurchase?: (receipt: string) => Promise<void>;
  /** Stops future payments, and is safe to repeat. Apple offers no such call. */
  cancelSubscription?: (receipt: string) => Promise<void>;
}
