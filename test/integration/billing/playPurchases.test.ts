import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import { refreshSubscriptions } from '../../../functions/src/billing/refreshSubscriptions';
import {
  createBillingHarness,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import type { MockPlayStore } from '../../support/billing/startMockPlayStore';
import { createTestUser } from '../../support/createTestUser';

let harness: BillingHarness;
let playStore: MockPlayStore;
beforeEach(async () => {
  harness = await createBillingHarness('android');
  playStore = harness.playStore;
});
afterEach(() => harness.dispose());

describe('acknowledgement', () => {
  it('acknowledges a purchase once across repeated syncs', async () => {
    const purchase = playStore.addPurchase({ isAcknowledged: false });

    await harness.syncPurchase(purchase);
    await harness.syncPurchase(purchase);

    expect(purchase.isAcknowledged).toBe(true);
    expect(playStore.server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });

  it('does not acknowledge a purchase that it refuses', async () => {
    const { billingAccountId } = await createTestUser(harness.context);
    const purchase = playStore.addPurchase({ isAcknowledged: false, billingAccountId });

    await expect(harness.syncPurchase(purchase)).rejects.toThrow();

    expect(purchase.isAcknowledged).toBe(false);
  });

  it('grants the plan and logs an error when the acknowledgement fails', async () => {
    playStore.server.setFault(503, ':acknowledge');

    const entitlement = await harness.syncPurchase(
      playStore.addPurchase({ isAcknowledged: false }),
    );

    expect(entitlement.plan).toBe('pro');
    expect(harness.context.logEntries).toContainEqual(
      expect.objectContaining({ level: 'error', event: 'purchase_acknowledgement_failed' }),
    );
  });

  it('retries a failed acknowledgement at each scheduled refresh', async () => {
    const purchase = playStore.addPurchase({ isAcknowledged: false });
    playStore.server.setFault(503, ':acknowledge');
    await harness.syncPurchase(purchase);
    harness.context.advanceClock(HOUR_MS);
    await refreshSubscriptions(harness.context);
    playStore.server.setFault(null);

    harness.context.advanceClock(HOUR_MS);
    await refreshSubscriptions(harness.context);

    expect(purchase.isAcknowledged).toBe(true);
  });
});

describe('linkedPurchaseToken', () => {
  it('ends the plan of the account that owns the replaced token', async () => {
    const otherUser = await createTestUser(harness.context);
    const oldPurchase = harness.addPurchase();
    await harness.syncPurchase(oldPurchase);
    const newPurchase = playStore.addPurchase({
      billingAccountId: otherUser.billingAccountId,
      linkedPurchaseToken: oldPurchase.receipt,
    });

    await harness.syncPurchase(newPurchase, otherUser);

    expect(await harness.readEffectivePlan()).toBe('free');
    expect(await harness.readEffectivePlan(otherUser)).toBe('pro');
  });

  it('takes the period from the new token even when the old one lasts longer', async () => {
    const oldPurchase = harness.addPurchase();
    await harness.syncPurchase(oldPurchase);
    const expiresAt = oldPurchase.expiresAt - DAY_MS;

    await harness.syncPurchase(
      playStore.addPurchase({ linkedPurchaseToken: oldPurchase.receipt, expiresAt }),
    );

    expect(await harness.readSubscription()).toMatchObject({ currentPeriodEnd: expiresAt });
  });

  it('refuses a replaced token that arrives after its successor', async () => {
    const otherUser = await createTestUser(harness.context);
    const oldPurchase = playStore.addPurchase();
    await harness.syncPurchase(playStore.addPurchase({ linkedPurchaseToken: oldPurchase.receipt }));

    await expect(harness.syncPurchase(oldPurchase, otherUser)).rejects.toMatchObject({
      reason: 'subscription_inactive',
    });
  });

  it('reserves an unbound successor for the owner of the replaced token', async () => {
    const otherUser = await createTestUser(harness.context);
    const oldPurchase = harness.addPurchase();
    await harness.syncPurchase(oldPurchase);
    const newPurchase = playStore.addPurchase({ linkedPurchaseToken: oldPurchase.receipt });

    await expect(harness.syncPurchase(newPurchase, otherUser)).rejects.toMatchObject({
      reason: 'receipt_other_account',
    });
  });

  it('keeps the old token valid while its successor is pending', async () => {
    const oldPurchase = harness.addPurchase();
    const linkedPurchaseToken = oldPurchase.receipt;
    await expect(
      harness.syncPurchase(playStore.addPurchase({ state: 'pending', linkedPurchaseToken })),
    ).rejects.toThrow();

    expect(await harness.syncPurchase(oldPurchase)).toMatchObject({ plan: 'pro' });
  });
});

it('ends the plan when Google no longer has the token', async () => {
  const purchase = playStore.addPurchase();
  await harness.syncPurchase(purchase);
  purchase.state = 'gone';

  harness.context.advanceClock(DAY_MS + HOUR_MS);
  await refreshSubscriptions(harness.context);

  expect(await harness.readEffectivePlan()).toBe('free');
});
