import type { ErrorReason } from '@tercet/domain/errorReasons';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { encodeFakeReceipt } from '../../../dev/billing/fakeReceipt';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { createSigningChain } from '../../support/billing/createSigningChain';
import { buildTransaction } from '../../support/billing/startMockAppStore';
import { createTestUser } from '../../support/createTestUser';

let harness: BillingHarness;
afterEach(() => harness.dispose());

async function expectRefusal(purchase: { receipt: string }, reason: ErrorReason): Promise<void> {
  await expect(harness.syncPurchase(purchase)).rejects.toMatchObject({ details: { reason } });
  expect(await harness.readEntitlement()).toEqual({ plan: 'free', planExpiresAt: null });
  expect(await harness.listBillingPaths()).toEqual([]);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => void (harness = await createBillingHarness(platform)));

  it('refuses a malformed receipt', async () => {
    await expectRefusal({ receipt: 'not a receipt' }, 'receipt_invalid');
  });

  it('refuses a receipt that the store did not issue', async () => {
    const transaction = buildTransaction(harness.appStore.addPurchase());

    await expectRefusal(
      { receipt: createSigningChain().signPayload(transaction) },
      'receipt_invalid',
    );
  });

  it('refuses a fake-store receipt', async () => {
    const receipt = encodeFakeReceipt({
      transactionId: 'transaction-1',
      billingAccountId: harness.user.billingAccountId,
      status: 'trialing',
      expiresAt: Date.now() + DAY_MS,
    });

    await expectRefusal({ receipt }, 'receipt_invalid');
  });

  it("refuses another app's receipt", async () => {
    await expectRefusal(harness.addPurchase({ applicationId: 'app.other' }), 'receipt_invalid');
  });

  it("refuses another product's receipt", async () => {
    await expectRefusal(harness.addPurchase({ productId: 'other' }), 'receipt_wrong_product');
  });

  it('refuses a receipt that is bound to another live account', async () => {
    const { billingAccountId } = await createTestUser(harness.context);

    await expectRefusal(harness.addPurchase({ billingAccountId }), 'receipt_other_account');
  });

  it('reports store_unavailable during an outage', async () => {
    harness.store.server.setFault(503);

    await expectRefusal(harness.addPurchase(), 'store_unavailable');
  });

  it('logs the reason of a refusal without the receipt', async () => {
    const purchase = harness.addPurchase();
    harness.store.server.setFault('disconnect');

    await expect(harness.syncPurchase(purchase)).rejects.toThrow();

    expect(harness.context.logEntries).toEqual([
      {
        level: 'warn',
        event: 'entitlement_sync_failed',
        fields: {
          userId: harness.user.userId,
          platform,
          reason: 'store_unavailable',
          detail: expect.not.stringContaining(purchase.externalCustomerId),
        },
      },
    ]);
  });
});

it.each([
  ['pending', 'purchase_pending'],
  ['pendingCanceled', 'subscription_inactive'],
  ['gone', 'subscription_inactive'],
] as const)('refuses a Play purchase in state %s with %s', async (state, reason) => {
  harness = await createBillingHarness('android');

  await expectRefusal(harness.playStore.addPurchase({ state }), reason);
});
