import { DAY_MS } from '@tercet/domain/timeUnits';
import { syncEntitlement } from '../../../functions/src/billing/syncEntitlement';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { waitUntil } from '../../support/waitUntil';

let harness: BillingHarness;
afterEach(() => harness.dispose());

/** Starts a sync whose store read has happened but not arrived. The result completes that sync. */
async function startDelayedSync(purchase: { receipt: string }): Promise<() => Promise<unknown>> {
  const sendResponse = harness.store.server.delayNextResponse();
  const sync = Promise.allSettled([harness.syncPurchase(purchase)]);
  await waitUntil(() => harness.store.server.requests.length === 1);
  harness.context.advanceClock(1);
  return () => {
    sendResponse();
    return sync;
  };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => void (harness = await createBillingHarness(platform)));

  it('keeps the plan when a reinstalled app sends the same receipt again', async () => {
    const purchase = harness.addPurchase();
    const firstEntitlement = await harness.syncPurchase(purchase);

    expect(await harness.syncPurchase(purchase)).toEqual(firstEntitlement);
  });

  it('completes a purchase whose first sync failed', async () => {
    const purchase = harness.addPurchase();
    harness.store.server.setFault(503);
    await expect(harness.syncPurchase(purchase)).rejects.toThrow();
    harness.store.server.setFault(null);

    expect(await harness.syncPurchase(purchase)).toMatchObject({ plan: 'pro' });
  });

  it('keeps the plan when a later sync meets an outage', async () => {
    const purchase = harness.addPurchase();
    const entitlement = await harness.syncPurchase(purchase);
    harness.store.server.setFault(503);

    await expect(harness.syncPurchase(purchase)).rejects.toThrow();

    expect(await harness.readEntitlement()).toEqual(entitlement);
  });

  it("applies the renewal when the trial's receipt is sent again", async () => {
    const purchase = harness.addPurchase({ state: 'trial' });
    await harness.syncPurchase(purchase);
    purchase.state = 'paid';

    expect(await harness.syncPurchase(purchase)).toMatchObject({ plan: 'pro' });
  });

  it('grants the plan to each of three concurrent syncs', async () => {
    const purchase = harness.addPurchase();

    const results = await Promise.all([1, 2, 3].map(() => harness.syncPurchase(purchase)));

    expect(results.map(({ plan }) => plan)).toEqual(['pro', 'pro', 'pro']);
  });

  it('does not undo a refund with a slower, older read', async () => {
    const purchase = harness.addPurchase();
    const completeOlderSync = await startDelayedSync(purchase);
    purchase.state = 'refunded';
    await expect(harness.syncPurchase(purchase)).rejects.toThrow();

    await completeOlderSync();

    expect(await harness.readEffectivePlan()).toBe('free');
  });

  it('does not undo a recovered payment with a slower, older read', async () => {
    const purchase = harness.addPurchase({ state: 'billingRetry' });
    const completeOlderSync = await startDelayedSync(purchase);
    purchase.state = 'paid';
    await harness.syncPurchase(purchase);

    await completeOlderSync();

    expect(await harness.readEffectivePlan()).toBe('pro');
  });

  it('does not replace a live subscription with an inactive old receipt', async () => {
    const oldPurchase = harness.addPurchase({ state: 'expired', expiresAt: Date.now() - DAY_MS });
    const livePurchase = harness.addPurchase();
    const entitlement = await harness.syncPurchase(livePurchase);

    await expect(harness.syncPurchase(oldPurchase)).rejects.toMatchObject({
      reason: 'subscription_inactive',
    });

    expect(await harness.readEntitlement()).toEqual(entitlement);
    expect(await harness.readSubscription()).toMatchObject({
      externalCustomerId: livePurchase.externalCustomerId,
    });
  });
});

it("falls back to the other store's subscription when one of two is refunded", async () => {
  harness = await createBillingHarness('ios');
  const { receipt } = harness.playStore.addPurchase({ expiresAt: Date.now() + DAY_MS });
  await syncEntitlement(harness.context, harness.user.userId, { platform: 'android', receipt });
  const appStorePurchase = harness.addPurchase();
  await harness.syncPurchase(appStorePurchase);
  appStorePurchase.state = 'refunded';

  await expect(harness.syncPurchase(appStorePurchase)).rejects.toThrow();

  expect(await harness.readEffectivePlan()).toBe('pro');
  expect(await harness.readSubscription()).toMatchObject({ platform: 'android' });
});
