import { PERIOD_UNITS, type Period } from '@tercet/domain/period';
import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import * as z from 'zod';
import type {
  StoreKitModule,
  StoreKitPeriod,
  StoreKitProduct,
  StoreKitTransaction,
} from '../../../modules/store-billing/src/storeKitModule';
import type { Offer } from '../../types/billing';
import { callStore } from './callStore';
import type { PurchaseResult, StoreBilling, StorePurchase } from './storeBilling';

function toPeriod({ count, unit }: StoreKitPeriod, periodCount = 1): Period {
  return { count: count * periodCount, unit: z.enum(PERIOD_UNITS).parse(unit) };
}

function toOffer(product: StoreKitProduct): Offer {
  const { displayPrice, period, isEligibleForIntroOffer, introductoryOffer } = product;
  // `isEligibleForIntroOffer` is also true for a product that has no introductory offer.
  const hasTrial = isEligibleForIntroOffer && introductoryOffer?.isFreeTrial;
  return {
    displayPrice,
    billingPeriod: toPeriod(period),
    trialPeriod: hasTrial
      ? toPeriod(introductoryOffer.period, introductoryOffer.periodCount)
      : null,
  };
}

function toPurchase(transaction: StoreKitTransaction): StorePurchase {
  return {
    transactionId: transaction.id,
    receipt: transaction.jwsRepresentation,
    billingAccountId: transaction.appAccountToken?.toLowerCase() ?? null,
    // StoreKit creates no transaction until a pending purchase is approved.
    isPending: false,
  };
}

export function createAppStoreBilling(storeKit: StoreKitModule): StoreBilling {
  async function readPurchases(): Promise<StorePurchase[]> {
    const transactions = await storeKit.getTransactions();
    const proTransactions = transactions.filter(({ productId }) => productId === PRO_PRODUCT_ID);
    const transactionsById = new Map(proTransactions.map((entry) => [entry.id, entry]));
    return [...transactionsById.values()].map(toPurchase);
  }

  async function purchasePro(billingAccountId: string): Promise<PurchaseResult> {
    const result = await storeKit.purchase(PRO_PRODUCT_ID, billingAccountId);
    if (result.status !== 'purchased') return result;
    return { status: 'purchased', purchase: toPurchase(result.transaction) };
  }

  return {
    platform: 'ios',
    getOffer: () => callStore(() => storeKit.getProduct(PRO_PRODUCT_ID).then(toOffer)),
    purchase: (billingAccountId) => callStore(() => purchasePro(billingAccountId)),
    getEntitlement: () => callStore(readPurchases),
    restore: () => callStore(() => storeKit.syncTransactions().then(readPurchases)),
    finishPurchase: ({ transactionId }) =>
      callStore(() => storeKit.finishTransaction(transactionId)),
    watchPurchases(onChange) {
      const subscription = storeKit.addListener('onPurchasesChanged', onChange);
      return () => subscription.remove();
    },
  };
}
