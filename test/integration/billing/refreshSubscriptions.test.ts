import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import { RENEWAL_LEEWAY_MS } from '../../../functions/src/billing/entitlement';
import {
  refreshSubscription,
  refreshSubscriptions,
} from '../../../functions/src/billing/refreshSubscriptions';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { type PurchaseFields } from '../../support/billing/mockStore';

describe.each(PLATFORMS)('on %s', (platform) => {
  let harness: BillingHarness;
  beforeEach(async () => void (harness = await createBillingHarness(platform)));
  afterEach(() => harness.dispose());

  async function addSyncedPurchase(fields?: Partial<PurchaseFields>): Promise<PurchaseFields> {
    const purchase = harness.addPurchase(fields);
    await harness.syncPurchase(purchase);
    return purchase;
  }

  async function runRefreshAfter(durationMs: number): Promise<void> {
    harness.context.advanceClock(durationMs);
    await refreshSubscriptions(harness.context);
  }

  describe('refreshSubscriptions', () => {
    it('applies a renewal once the period has ended', async () => {
      const purchase = await addSyncedPurchase({ state: 'trial', expiresAt: Date.now() + HOUR_MS });
      Object.assign(purchase, { state: 'paid', expiresAt: Date.now() + 30 * DAY_MS });

      await runRefreshAfter(2 * HOUR_MS);

      expect(await harness.readEntitlement()).toEqual({
        plan: 'pro',
        planExpiresAt: purchase.expiresAt + RENEWAL_LEEWAY_MS,
      });
    });

    it('ends the plan without leeway once the store reports no renewal', async () => {
      const purchase = await addSyncedPurchase({ expiresAt: Date.now() + HOUR_MS });
      purchase.state = 'expired';

      await runRefreshAfter(2 * HOUR_MS);

      expect(await harness.readEntitlement()).toEqual({ plan: 'free', planExpiresAt: null });
    });

    it('applies a refund a day after the last read', async () => {
      const purchase = await addSyncedPurchase();
      purchase.state = 'refunded';

      await runRefreshAfter(DAY_MS + HOUR_MS);

      expect(await harness.readEffectivePlan()).toBe('free');
    });

    it('restores the plan when a failed payment recovers', async () => {
      const purchase = await addSyncedPurchase({ expiresAt: Date.now() + HOUR_MS });
      purchase.state = 'billingRetry';
      await runRefreshAfter(2 * HOUR_MS);
      Object.assign(purchase, { state: 'paid', expiresAt: Date.now() + 30 * DAY_MS });

      await runRefreshAfter(DAY_MS + HOUR_MS);

      expect(await harness.readEffectivePlan()).toBe('pro');
    });

    it('does not read a running subscription that was read within a day', async () => {
      await addSyncedPurchase();

      await runRefreshAfter(DAY_MS - HOUR_MS);

      expect(harness.store.server.requests).toHaveLength(1);
    });

    it.each([401, 404, 503])('keeps the plan when the store responds with %i', async (status) => {
      await addSyncedPurchase();
      const entitlement = await harness.readEntitlement();
      harness.store.server.setFault(status);

      await runRefreshAfter(DAY_MS + HOUR_MS);

      expect(await harness.readEntitlement()).toEqual(entitlement);
    });

    it('keeps the plan of a subscriber whose period ends during an outage', async () => {
      await addSyncedPurchase({ expiresAt: Date.now() + HOUR_MS });
      harness.store.server.setFault(503);

      await runRefreshAfter(2 * DAY_MS);

      expect(await harness.readEffectivePlan()).toBe('pro');
    });

    it('applies a renewal at the first run after an outage', async () => {
      const purchase = await addSyncedPurchase({ expiresAt: Date.now() + HOUR_MS });
      purchase.expiresAt += 30 * DAY_MS;
      harness.store.server.setFault(503);
      await runRefreshAfter(2 * HOUR_MS);
      harness.store.server.setFault(null);

      await runRefreshAfter(HOUR_MS);

      expect(await harness.readSubscription()).toMatchObject({
        currentPeriodEnd: purchase.expiresAt,
      });
    });
  });

  describe('refreshSubscription', () => {
    it("applies the store's state before the schedule is due", async () => {
      const purchase = await addSyncedPurchase({ state: 'trial' });
      purchase.state = 'paid';

      await refreshSubscription(harness.context, harness.user.userId);

      expect(await harness.readEffectivePlan()).toBe('pro');
    });

    it('changes nothing and resolves when the store is unreachable', async () => {
      await addSyncedPurchase();
      const entitlement = await harness.readEntitlement();
      harness.store.server.setFault('disconnect');

      await refreshSubscription(harness.context, harness.user.userId);

      expect(await harness.readEntitlement()).toEqual(entitlement);
    });

    it('sends no request for a user without a subscription', async () => {
      await refreshSubscription(harness.context, harness.user.userId);

      expect(harness.store.server.requests).toEqual([]);
    });
  });
});
