import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import type { StorePlatform } from '@tercet/domain/subscription';
import type { ReceiptVerifier } from '../../../functions/src/billing/receiptVerifier';
import { TEST_SITE_CONFIG } from '../createTestContext';
import type { StoreServer } from './startStoreServer';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** The states that both stores have. */
export type CommonState =
  | 'trial'
  | 'trialRenewalOff'
  | 'paid'
  | 'renewalOff'
  | 'gracePeriod'
  | 'billingRetry'
  | 'expired'
  | 'refunded'
  | 'unknown';

export interface PurchaseFields<State = CommonState> {
  state: State;
  /** The end of the period or, in `gracePeriod`, of the grace period. */
  expiresAt: number;
  billingAccountId: string | undefined;
  productId: string;
  applicationId: string;
}

export interface PurchaseIds {
  externalCustomerId: string;
  receipt: string;
}

/** A loopback server that speaks one store's protocol, with the production verifier pointed at it. */
export interface MockStore<Fields = PurchaseFields> {
  platform: StorePlatform;
  server: StoreServer;
  createVerifier: (overrides?: { timeoutMs?: number }) => ReceiptVerifier;
  /** Assign to the returned object to change what the store reports from then on. */
  addPurchase: (fields?: Partial<Fields>) => Fields & PurchaseIds;
}

export function buildDefaultFields(): PurchaseFields {
  return {
    state: 'paid',
    expiresAt: Date.now() + 30 * DAY_MS,
    billingAccountId: undefined,
    productId: PRO_PRODUCT_ID,
    applicationId: TEST_SITE_CONFIG.applicationId,
  };
}
