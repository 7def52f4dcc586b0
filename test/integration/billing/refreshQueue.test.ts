import { DAY_MS, HOUR_MS } from '@tercet/domain/timeUnits';
import {
  REFRESH_PAGE_SIZE,
  REFRESH_TIME_LIMIT_MS,
  refreshSubscriptions,
} from '../../../functions/src/billing/refreshSubscriptions';
import {
  createBillingHarness,
  type BillingHarness,
} from '../../support/billing/createBillingHarness';
import { createTestUser } from '../../support/createTestUser';
import { waitUntil } from '../../support/waitUntil';

let harness: BillingHarness;
beforeEach(async () => void (harness = await createBillingHarness('android')));
afterEach(() => harness.dispose());

/** The purchases are returned in the order in which they became due. */
async function addDuePurchases(purchaseCount: number) {
  const purchases = [];
  for (let index = 0; index < purchaseCount; index += 1) {
    const purchase = harness.playStore.addPurchase();
    await harness.syncPurchase(purchase, await createTestUser(harness.context));
    purchases.push(purchase);
  }
  harness.context.advanceClock(DAY_MS + HOUR_MS);
  return purchases;
}

/** Runs the job and moves the clock past its time limit during the first page. */
async function runSlowRefresh(): Promise<void> {
  const { server } = harness.store;
  const earlierRequestCount = server.requests.length;
  const sendResponse = server.delayNextResponse();
  const refresh = refreshSubscriptions(harness.context);
  await waitUntil(() => server.requests.length > earlierRequestCount);
  harness.context.advanceClock(REFRESH_TIME_LIMIT_MS);
  sendResponse();
  await refresh;
}

function getLastRunSummary(): unknown {
  const { logEntries } = harness.context;
  return logEntries.findLast(({ event }) => event === 'subscriptions_refreshed')?.fields;
}

it('refreshes more purchases than one page holds', async () => {
  await addDuePurchases(REFRESH_PAGE_SIZE + 1);

  await refreshSubscriptions(harness.context);

  expect(getLastRunSummary()).toEqual({
    refreshedCount: REFRESH_PAGE_SIZE + 1,
    failedCount: 0,
    isComplete: true,
  });
});

it('starts no page after the time limit', async () => {
  await addDuePurchases(REFRESH_PAGE_SIZE + 1);

  await runSlowRefresh();

  expect(getLastRunSummary()).toMatchObject({
    refreshedCount: REFRESH_PAGE_SIZE,
    isComplete: false,
  });
});

it('reaches a purchase that waits behind a full page of failures at the next run', async () => {
  const purchases = await addDuePurchases(REFRESH_PAGE_SIZE + 1);
  for (const purchase of purchases.slice(0, REFRESH_PAGE_SIZE)) purchase.state = 'unknown';
  await runSlowRefresh();

  await runSlowRefresh();

  expect(getLastRunSummary()).toMatchObject({ refreshedCount: 1 });
});

it('stops retrying a purchase whose period ended too long ago to resume', async () => {
  await addDuePurchases(1);
  harness.store.server.setFault(404);
  harness.context.advanceClock(365 * DAY_MS);
  await refreshSubscriptions(harness.context);

  harness.context.advanceClock(HOUR_MS);
  await refreshSubscriptions(harness.context);

  expect(getLastRunSummary()).toEqual({ refreshedCount: 0, failedCount: 0, isComplete: true });
});
