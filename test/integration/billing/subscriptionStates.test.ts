import { DAY_MS } from '@tercet/domain/timeUnits';
import { RENEWAL_LEEWAY_MS } from '../../../functions/src/billing/entitlement';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';

const FREE = { plan: 'free', planExpiresAt: null };
const INACTIVE = { reason: 'subscription_inactive' };

let harness: BillingHarness;
afterEach(() => harness.dispose());

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => void (harness = await createBillingHarness(platform)));

  it.each([
    { state: 'trial', status: 'trialing', plan: 'trial', leewayMs: RENEWAL_LEEWAY_MS },
    { state: 'paid', status: 'active', plan: 'pro', leewayMs: RENEWAL_LEEWAY_MS },
    { state: 'renewalOff', status: 'canceled', plan: 'pro', leewayMs: 0 },
    { state: 'trialRenewalOff', status: 'canceled', plan: 'trial', leewayMs: 0 },
    { state: 'gracePeriod', status: 'past_due', plan: 'pro', leewayMs: 0 },
  ] as const)('records $state as $status with plan $plan', async (row) => {
    const purchase = harness.addPurchase({ state: row.state });
    const expected = { plan: row.plan, planExpiresAt: purchase.expiresAt + row.leewayMs };

    expect(await harness.syncPurchase(purchase)).toEqual(expected);

    expect(await harness.readEntitlement()).toEqual(expected);
    expect(await harness.readSubscription()).toEqual({
      userId: harness.user.userId,
      platform,
      externalCustomerId: purchase.externalCustomerId,
      productId: purchase.productId,
      status: row.status,
      currentPeriodEnd: purchase.expiresAt,
    });
  });

  it.each([
    { state: 'billingRetry', status: 'past_due' },
    { state: 'expired', status: 'canceled' },
    { state: 'refunded', status: 'canceled' },
  ] as const)('records $state as $status without access', async ({ state, status }) => {
    const purchase = harness.addPurchase({ state, expiresAt: Date.now() - DAY_MS });

    await expect(harness.syncPurchase(purchase)).rejects.toMatchObject(INACTIVE);

    expect(await harness.readEntitlement()).toEqual(FREE);
    expect(await harness.readSubscription()).toMatchObject({
      status,
      currentPeriodEnd: purchase.expiresAt,
    });
  });

  it.each(['renewalOff', 'gracePeriod'] as const)(
    'grants nothing for %s after its end',
    async (state) => {
      const purchase = harness.addPurchase({ state, expiresAt: Date.now() - 1 });

      await expect(harness.syncPurchase(purchase)).rejects.toMatchObject(INACTIVE);

      expect(await harness.readEntitlement()).toEqual(FREE);
    },
  );

  it('ends the plan at once when a running period is refunded', async () => {
    const purchase = harness.addPurchase();
    await harness.syncPurchase(purchase);
    purchase.state = 'refunded';

    await expect(harness.syncPurchase(purchase)).rejects.toMatchObject(INACTIVE);

    expect(await harness.readEntitlement()).toEqual(FREE);
  });
});

it('records a paused Play subscription as canceled without access', async () => {
  harness = await createBillingHarness('android');
  const purchase = harness.playStore.addPurchase({ state: 'paused' });

  await expect(harness.syncPurchase(purchase)).rejects.toMatchObject(INACTIVE);

  expect(await harness.readEntitlement()).toEqual(FREE);
  expect(await harness.readSubscription()).toMatchObject({ status: 'canceled' });
});

it('grants the plan for a sandbox purchase, which App Review makes', async () => {
  harness = await createBillingHarness('ios');
  const purchase = harness.appStore.addPurchase({ environment: 'Sandbox' });

  expect(await harness.syncPurchase(purchase)).toMatchObject({ plan: 'pro' });
});
