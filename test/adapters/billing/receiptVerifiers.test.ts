import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { encodeFakeReceipt } from '../../../dev/billing/fakeReceipt';
import { type MockStore } from '../../support/billing/mockStore';
import { startMockAppStore } from '../../support/billing/startMockAppStore';
import { startMockPlayStore } from '../../support/billing/startMockPlayStore';

describe.each([
  ['App Store', startMockAppStore],
  ['Google Play', startMockPlayStore],
])('%s verifier', (_name, startMockStore) => {
  let store: MockStore;
  beforeEach(async () => void (store = (await startMockStore()) as MockStore));
  afterEach(() => store.server.close());

  function readSubscription(receipt: string) {
    return store.createVerifier().readSubscription(receipt);
  }

  it('returns the subscription with the account that it is bound to', async () => {
    const purchase = store.addPurchase({ billingAccountId: randomUUID() });

    expect(await readSubscription(purchase.receipt)).toEqual({
      externalCustomerId: purchase.externalCustomerId,
      status: 'active',
      currentPeriodEnd: purchase.expiresAt,
      hasAccess: true,
      isTrial: false,
      billingAccountId: purchase.billingAccountId,
      replacedCustomerId: null,
      needsAcknowledgement: false,
    });
  });

  it('returns the current state, not the state when the receipt was issued', async () => {
    const purchase = store.addPurchase({ state: 'paid' });
    purchase.state = 'refunded';

    expect(await readSubscription(purchase.receipt)).toMatchObject({ hasAccess: false });
  });

  it.each([
    ['empty', ''],
    ['a dot segment', '..'],
    ['arbitrary text', 'not a receipt'],
    ['three segments without content', 'a.b.c'],
    ['a lone surrogate', 'a\ud800'],
    ['very long', 'a'.repeat(60_000)],
  ])('rejects a receipt that is %s with receipt_invalid', async (_description, receipt) => {
    await expect(readSubscription(receipt)).rejects.toMatchObject({ reason: 'receipt_invalid' });
  });

  it('rejects a fake-store receipt with receipt_invalid', async () => {
    const receipt = encodeFakeReceipt({
      transactionId: 'transaction-1',
      billingAccountId: randomUUID(),
      status: 'active',
      expiresAt: Date.now() + DAY_MS,
    });

    await expect(readSubscription(receipt)).rejects.toMatchObject({ reason: 'receipt_invalid' });
  });

  it('rejects an unknown state with store_unavailable', async () => {
    const { receipt } = store.addPurchase({ state: 'unknown' });

    await expect(readSubscription(receipt)).rejects.toMatchObject({ reason: 'store_unavailable' });
  });

  it.each([401, 403, 429, 500, 503])('reports HTTP %i as store_unavailable', async (status) => {
    store.server.setFault(status);

    await expect(readSubscription(store.addPurchase().receipt)).rejects.toMatchObject({
      reason: 'store_unavailable',
      message: expect.stringContaining(`HTTP ${status}`),
    });
  });

  it('reports an empty successful response as store_unavailable', async () => {
    store.server.setFault(200);

    await expect(readSubscription(store.addPurchase().receipt)).rejects.toMatchObject({
      reason: 'store_unavailable',
    });
  });

  it('reports a closed socket as store_unavailable, without the purchase id', async () => {
    const { receipt, externalCustomerId } = store.addPurchase();
    store.server.setFault('disconnect');

    await expect(readSubscription(receipt)).rejects.toMatchObject({
      reason: 'store_unavailable',
      message: expect.not.stringContaining(externalCustomerId),
    });
  });

  it('reports store_unavailable when no response arrives within timeoutMs', async () => {
    const verifier = store.createVerifier({ timeoutMs: 100 });
    store.server.setFault('hang');

    await expect(verifier.readSubscription(store.addPurchase().receipt)).rejects.toMatchObject({
      reason: 'store_unavailable',
    });
  });
});
