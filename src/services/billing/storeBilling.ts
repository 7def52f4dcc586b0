import type { StorePlatform } from '@tercet/domain/subscription';
import type { Offer } from '../../types/billing';

export interface StorePurchase {
  transactionId: string;
  /** The signed transaction on iOS, the purchase token on Android. */
  receipt: string;
  /** The account that was signed in at checkout. Null for a purchase made outside the app. */
  billingAccountId: string | null;
  /** A pending purchase has not been paid and grants nothing. */
  isPending: boolean;
}

export type PurchaseRefusal = 'cancelled' | 'declined' | 'not_allowed' | 'already_owned';

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: PurchaseRefusal };

/**
 * The device's app store, for the Pro subscription. Only the server decides what a purchase grants.
 * Every method rejects with the reason `store_unavailable` when the store does not answer.
 */
export interface StoreBilling {
  readonly platform: StorePlatform;
  getOffer(): Promise<Offer>;
  /** Opens the store's checkout, and binds the purchase to `billingAccountId`. */
  purchase(billingAccountId: string): Promise<PurchaseResult>;
  /** The store account's current and unfinished purchases. Never prompts the user. */
  getEntitlement(): Promise<StorePurchase[]>;
  /** Like `getEntitlement`, after refreshing from the store, which may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Stops the store from delivering the purchase again. Call it only once the server has recorded it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports changes outside a checkout, such as a renewal or an approval. Returns the unsubscribe function. */
  watchPurchases(onChange: () => void): () => void;
}
