import { DAY_MS } from '@tercet/domain/timeUnits';
import { refreshSubscriptions } from '../../../functions/src/billing/refreshSubscriptions';
import { removeSubscription } from '../../../functions/src/billing/removeSubscription';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { createTestUser, type TestUser } from '../../support/createTestUser';

let harness: BillingHarness;
let otherUser: TestUser;
afterEach(() => harness.dispose());

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => {
    harness = await createBillingHarness(platform);
    otherUser = await createTestUser(harness.context);
  });

  it('refuses an unbound purchase that another live account has claimed', async () => {
    const purchase = harness.addPurchase({ billingAccountId: undefined });
    await harness.syncPurchase(purchase);

    await expect(harness.syncPurchase(purchase, otherUser)).rejects.toMatchObject({
      reason: 'receipt_other_account',
    });

    expect(await harness.readEffectivePlan()).toBe('pro');
    expect(await harness.readEffectivePlan(otherUser)).toBe('free');
  });

  it('gives an unbound purchase to one of two concurrent claimants', async () => {
    const purchase = harness.addPurchase({ billingAccountId: undefined });
    const users = [harness.user, otherUser];

    await Promise.allSettled(users.map((user) => harness.syncPurchase(purchase, user)));

    const plans = await Promise.all(users.map((user) => harness.readEffectivePlan(user)));
    expect(plans.sort()).toEqual(['free', 'pro']);
  });

  it('lets an account claim a purchase whose earlier account was deleted', async () => {
    const purchase = harness.addPurchase();
    await harness.syncPurchase(purchase);
    await harness.deleteUserDocument();
    await removeSubscription(harness.context, harness.user.userId);

    expect(await harness.syncPurchase(purchase, otherUser)).toMatchObject({ plan: 'pro' });
  });

  it("keeps a purchase that was claimed before its earlier account's deletion ended", async () => {
    const purchase = harness.addPurchase();
    await harness.syncPurchase(purchase);
    await harness.deleteUserDocument();
    await harness.syncPurchase(purchase, otherUser);

    await removeSubscription(harness.context, harness.user.userId);

    purchase.expiresAt += DAY_MS;
    harness.context.advanceClock(DAY_MS + 1);
    await refreshSubscriptions(harness.context);
    expect(await harness.readSubscription(otherUser)).toMatchObject({
      status: 'active',
      currentPeriodEnd: purchase.expiresAt,
    });
  });
});

it('moves an App Store subscription to the account that subscribed again', async () => {
  harness = await createBillingHarness('ios');
  otherUser = await createTestUser(harness.context);
  const purchase = harness.addPurchase();
  await harness.syncPurchase(purchase);
  purchase.billingAccountId = otherUser.billingAccountId;

  await harness.syncPurchase(purchase, otherUser);

  expect(await harness.readEffectivePlan(otherUser)).toBe('pro');
  expect(await harness.readEffectivePlan()).toBe('free');
  expect(await harness.readSubscription()).toBeNull();
});
