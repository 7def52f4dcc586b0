import type { ReceiptVerifier } from '../../functions/src/billing/receiptVerifier';
import { CallableError } from '../../functions/src/callableError';
import { decodeFakeReceipt } from './fakeReceipt';

/** Trusts every fake-store receipt. The subscription ends at `expiresAt` and never renews. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async readSubscription(receipt) {
      const fakeReceipt = decodeFakeReceipt(receipt);
      if (!fakeReceipt) {
        throw new CallableError('receipt_invalid', 'receipt is not a fake-store receipt');
      }

      const hasAccess = fakeReceipt.expiresAt > Date.now();
      return {
        externalCustomerId: fakeReceipt.transactionId,
        status: hasAccess || fakeReceipt.status === 'past_due' ? fakeReceipt.status : 'canceled',
        currentPeriodEnd: fakeReceipt.expiresAt,
        hasAccess,
        isTrial: fakeReceipt.status === 'trialing',
        billingAccountId: fakeReceipt.billingAccountId,
        replacedCustomerId: null,
        needsAcknowledgement: false,
      };
    },
  };
}
