import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { CallableError } from '../callableError';
import type { StoreSubscription } from './receiptVerifier';

export interface AppStoreState {
  status: Status | number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload;
}

/** Maps the latest transaction of a subscription. An unknown state is an error, not a downgrade. */
export function mapAppStoreSubscription({
  status,
  transaction,
  renewalInfo,
}: AppStoreState): StoreSubscription {
  const { originalTransactionId, expiresDate, revocationDate } = transaction;
  if (originalTransactionId === undefined || expiresDate === undefined) {
    throw new CallableError(
      'store_unavailable',
      'App Store transaction lacks originalTransactionId or expiresDate',
    );
  }

  const ended: StoreSubscription = {
    externalCustomerId: originalTransactionId,
    status: 'canceled',
    currentPeriodEnd: Math.min(expiresDate, revocationDate ?? Infinity),
    hasAccess: false,
    isTrial: false,
    billingAccountId: transaction.appAccountToken?.toLowerCase() || null,
    replacedCustomerId: null,
    needsAcknowledgement: false,
  };

  switch (status) {
    case Status.ACTIVE: {
      const isTrial = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
      const renewingStatus = isTrial ? 'trialing' : 'active';
      const willRenew = renewalInfo.autoRenewStatus !== AutoRenewStatus.OFF;
      return {
        ...ended,
        status: willRenew ? renewingStatus : 'canceled',
        hasAccess: true,
        isTrial,
      };
    }
    case Status.BILLING_GRACE_PERIOD: {
      const currentPeriodEnd = renewalInfo.gracePeriodExpiresDate ?? expiresDate;
      return { ...ended, status: 'past_due', hasAccess: true, currentPeriodEnd };
    }
    case Status.BILLING_RETRY:
      return { ...ended, status: 'past_due' };
    case Status.EXPIRED:
    case Status.REVOKED:
      return ended;
    default:
      throw new CallableError('store_unavailable', `unknown App Store status ${status}`);
  }
}
