import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import { CallableError } from '../callableError';
import type { StoreSubscription } from './receiptVerifier';

export type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

type AccessState = Pick<StoreSubscription, 'status' | 'hasAccess' | 'isTrial'>;

/** An unknown state is an error, not a downgrade. */
function mapAccessState(state: PlayPurchase['subscriptionState'], isTrial: boolean): AccessState {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return { status: isTrial ? 'trialing' : 'active', hasAccess: true, isTrial };
    case 'SUBSCRIPTION_STATE_CANCELED':
      return { status: 'canceled', hasAccess: true, isTrial };
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return { status: 'past_due', hasAccess: true, isTrial: false };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return { status: 'past_due', hasAccess: false, isTrial: false };
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return { status: 'canceled', hasAccess: false, isTrial: false };
    // An unpaid purchase is never recorded, so it does not invalidate its `linkedPurchaseToken`.
    case 'SUBSCRIPTION_STATE_PENDING':
      throw new CallableError('purchase_pending', 'purchase is awaiting payment');
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      throw new CallableError('subscription_inactive', 'purchase was canceled before payment');
    default:
      throw new CallableError('store_unavailable', `unknown subscriptionState ${state}`);
  }
}

export function mapPlaySubscription(token: string, purchase: PlayPurchase): StoreSubscription {
  if (!purchase.lineItems) {
    throw new CallableError('store_unavailable', 'Google Play response lacks lineItems');
  }
  const lineItem = purchase.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
  if (!lineItem) {
    throw new CallableError('receipt_wrong_product', `productId must be ${PRO_PRODUCT_ID}`);
  }

  const isTrial = lineItem.offerPhase?.freeTrial !== undefined;
  const accessState = mapAccessState(purchase.subscriptionState, isTrial);

  // During a grace period Google moves `expiryTime` to the end of the grace period.
  const currentPeriodEnd = Date.parse(lineItem.expiryTime ?? '');
  if (Number.isNaN(currentPeriodEnd)) {
    throw new CallableError('store_unavailable', 'Google Play response lacks a valid expiryTime');
  }

  // A resubscription in the Play Store has no checkout in the app, so it names the earlier account.
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

  return {
    ...accessState,
    externalCustomerId: token,
    currentPeriodEnd,
    billingAccountId: identifiers?.obfuscatedExternalAccountId ?? null,
    replacedCustomerId: purchase.linkedPurchaseToken ?? null,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
