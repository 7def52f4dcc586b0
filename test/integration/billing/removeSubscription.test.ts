import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import {
  deleteAccount,
  finishAccountDeletions,
} from '../../../functions/src/account/deleteAccount';
import { refreshSubscriptions } from '../../../functions/src/billing/refreshSubscriptions';
import { removeSubscription } from '../../../functions/src/billing/removeSubscription';
import { syncEntitlement } from '../../../functions/src/billing/syncEntitlement';
import { getUserRef } from '../../../functions/src/documentRefs';
import {
  createBillingHarness,
  PLATFORMS,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { createTestUser } from '../../support/createTestUser';
import { waitUntil } from '../../support/waitUntil';

let harness: BillingHarness;
afterEach(() => harness.dispose());

function deleteTestAccount(): Promise<void> {
  return deleteAccount(harness.context, harness.user.userId);
}

async function expectNoRecords(): Promise<void> {
  const user = await getUserRef(harness.context.firestore, harness.user.userId).get();
  expect(user.exists).toBe(false);
  expect(await harness.listBillingPaths()).toEqual([]);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => void (harness = await createBillingHarness(platform)));

  it('deletes every billing record with the account', async () => {
    await harness.syncPurchase(harness.addPurchase());

    await deleteTestAccount();

    await expectNoRecords();
  });

  it("keeps another user's records", async () => {
    await harness.syncPurchase(harness.store.addPurchase(), await createTestUser(harness.context));
    const expectedPaths = await harness.listBillingPaths();
    await harness.syncPurchase(harness.addPurchase());

    await deleteTestAccount();

    expect(await harness.listBillingPaths()).toEqual(expectedPaths);
  });

  it('records nothing for a sync whose account is deleted during the store read', async () => {
    const sendResponse = harness.store.server.delayNextResponse();
    const sync = harness.syncPurchase(harness.addPurchase());
    await waitUntil(() => harness.store.server.requests.length === 1);
    await deleteTestAccount();

    sendResponse();

    await expect(sync).rejects.toMatchObject({ reason: 'signed_out' });
    await expectNoRecords();
  });

  it('leaves nothing behind when a sync and a deletion start together', async () => {
    await Promise.allSettled([harness.syncPurchase(harness.addPurchase()), deleteTestAccount()]);

    await expectNoRecords();
  });

  it('re-creates nothing for a refresh whose account is deleted during the store read', async () => {
    await harness.syncPurchase(harness.addPurchase());
    harness.context.advanceClock(DAY_MS + HOUR_MS);
    const sendResponse = harness.store.server.delayNextResponse();
    const refresh = refreshSubscriptions(harness.context);
    await waitUntil(() => harness.store.server.requests.length === 2);
    await deleteTestAccount();

    sendResponse();
    await refresh;

    await expectNoRecords();
  });
});

describe('Play cancellation', () => {
  beforeEach(async () => void (harness = await createBillingHarness('android')));

  it('turns renewal off when the account is deleted', async () => {
    const purchase = harness.addPurchase();
    await harness.syncPurchase(purchase);

    await deleteTestAccount();

    expect(purchase.state).toBe('renewalOff');
  });

  it('turns renewal off when an App Store subscription provides the plan', async () => {
    const purchase = harness.addPurchase({ expiresAt: Date.now() + DAY_MS });
    await harness.syncPurchase(purchase);
    const { receipt } = harness.appStore.addPurchase();
    await syncEntitlement(harness.context, harness.user.userId, { platform: 'ios', receipt });

    await deleteTestAccount();

    expect(purchase.state).toBe('renewalOff');
  });

  it('rejects and keeps the records when the cancellation fails', async () => {
    await harness.syncPurchase(harness.addPurchase());
    const expectedPaths = await harness.listBillingPaths();
    await harness.deleteUserDocument();
    harness.store.server.setFault(503, ':cancel');

    await expect(removeSubscription(harness.context, harness.user.userId)).rejects.toMatchObject({
      reason: 'store_unavailable',
    });

    expect(await harness.listBillingPaths()).toEqual(expectedPaths);
  });

  it('retries a failed cancellation in the scheduled job', async () => {
    const purchase = harness.addPurchase();
    await harness.syncPurchase(purchase);
    harness.store.server.setFault(503, ':cancel');
    await deleteTestAccount();
    harness.store.server.setFault(null);

    await finishAccountDeletions(harness.context);

    expect(purchase.state).toBe('renewalOff');
    await expectNoRecords();
  });

  it('deletes the record of a replaced token', async () => {
    await harness.syncPurchase(harness.playStore.addPurchase({ linkedPurchaseToken: 'old-token' }));

    await deleteTestAccount();

    await expectNoRecords();
  });
});
