import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import type {
  PlayBillingModule,
  PlayPurchase,
  PlayPurchaseUpdate,
} from '../../../modules/store-billing/src/playBillingModule';
import { callStore } from './callStore';
import { selectPlayOffer, type SelectedOffer } from './playOffers';
import type { PurchaseRefusal, PurchaseResult, StoreBilling, StorePurchase } from './storeBilling';

const RESPONSE_CODE_OK = 0;

const REFUSALS_BY_RESPONSE_CODE: Record<number, PurchaseRefusal> = {
  1: 'cancelled', // USER_CANCELED
  3: 'declined', // BILLING_UNAVAILABLE, which includes a payment method that cannot be charged
  7: 'already_owned', // ITEM_ALREADY_OWNED
};

function toProPurchases(purchases: PlayPurchase[]): StorePurchase[] {
  return purchases
    .filter(({ productIds }) => productIds.includes(PRO_PRODUCT_ID))
    .map(({ purchaseToken, obfuscatedAccountId, isPurchased }) => ({
      transactionId: purchaseToken,
      receipt: purchaseToken,
      billingAccountId: obfuscatedAccountId,
      isPending: !isPurchased,
    }));
}

function toPurchaseResult({ responseCode, purchases }: PlayPurchaseUpdate): PurchaseResult {
  if (responseCode === RESPONSE_CODE_OK) {
    const purchase = toProPurchases(purchases).find(({ isPending }) => !isPending);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  }
  const refusal = REFUSALS_BY_RESPONSE_CODE[responseCode];
  if (!refusal) throw new Error(`billing flow failed with responseCode ${responseCode}`);
  return { status: refusal };
}

export function createPlayBilling(play: PlayBillingModule): StoreBilling {
  function readOffer(): Promise<SelectedOffer> {
    return play.queryOffers(PRO_PRODUCT_ID).then(selectPlayOffer);
  }

  async function purchasePro(billingAccountId: string): Promise<PurchaseResult> {
    // Stale product details can make the billing flow fail, so the offer is read again.
    const { offerToken } = await readOffer();
    return toPurchaseResult(await play.purchase(offerToken, billingAccountId));
  }

  function readPurchases(): Promise<StorePurchase[]> {
    return callStore(() => play.queryPurchases().then(toProPurchases));
  }

  return {
    platform: 'android',
    getOffer: () => callStore(async () => (await readOffer()).offer),
    purchase: (billingAccountId) => callStore(() => purchasePro(billingAccountId)),
    getEntitlement: readPurchases,
    restore: readPurchases,
    // Play's equivalent is the acknowledgement, which the server sends when it records the purchase.
    finishPurchase: () => Promise.resolve(),
    watchPurchases(onChange) {
      const subscription = play.addListener('onPurchasesChanged', onChange);
      return () => subscription.remove();
    },
  };
}
