import { DAY_MS } from '@tercet/domain/timeUnits';
import { encodeFakeReceipt, type FakeReceipt } from '../../../dev/billing/fakeReceipt';
import { createFakeReceiptVerifier } from '../../../dev/billing/fakeReceiptVerifier';

const { readSubscription } = createFakeReceiptVerifier();

const TRIAL: FakeReceipt = {
  transactionId: 'transaction-1',
  billingAccountId: 'account-1',
  status: 'trialing',
  expiresAt: Date.now() + DAY_MS,
};

it('returns the state that the receipt carries', async () => {
  expect(await readSubscription(encodeFakeReceipt(TRIAL))).toMatchObject({
    externalCustomerId: 'transaction-1',
    billingAccountId: 'account-1',
    status: 'trialing',
    currentPeriodEnd: TRIAL.expiresAt,
    hasAccess: true,
    isTrial: true,
  });
});

it('reports no access after expiresAt', async () => {
  const receipt = encodeFakeReceipt({ ...TRIAL, expiresAt: Date.now() - 1 });

  expect(await readSubscription(receipt)).toMatchObject({ status: 'canceled', hasAccess: false });
});

it.each(['not a receipt', encodeFakeReceipt(TRIAL).slice(0, -1)])(
  'rejects malformed receipt %# with receipt_invalid',
  async (receipt) => {
    await expect(readSubscription(receipt)).rejects.toMatchObject({ reason: 'receipt_invalid' });
  },
);
