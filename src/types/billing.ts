import type { Period } from '@tercet/domain/period';
import type { StorePlatform } from '@tercet/domain/subscription';

/** What the store would sell to this user now. */
export interface Offer {
  /** The recurring price, formatted by the store in the user's currency. */
  displayPrice: string;
  billingPeriod: Period;
  /** Null when there is no free trial, or the store says that this user has had it. */
  trialPeriod: Period | null;
}

export type CheckoutState =
  | { status: 'loading' | 'store_unavailable' }
  | { status: 'ready'; offer: Offer }
  /** The store is waiting for the payment or for an approval. */
  | { status: 'pending' }
  /** The store has charged, and the server has not recorded the purchase yet. */
  | { status: 'unrecorded' };

export interface Checkout {
  state: CheckoutState;
  platform: StorePlatform;
  /** The action that is running, during which the others do nothing. */
  activeAction: 'subscribe' | 'restore' | 'retrySync' | null;
  subscribe: () => void;
  restore: () => void;
  retrySync: () => void;
  reload: () => void;
}
