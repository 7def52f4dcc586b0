import { DAY_MS } from '@tercet/domain/timeUnits';
import { syncEntitlement } from '../../../functions/src/billing/syncEntitlement';
import { getUserRef } from '../../../functions/src/documentRefs';
import { countOutcomes } from '../../support/countOutcomes';
import { createHarness, JUNK_INPUT, SAFETY_RISK_INPUT, START_TIME_MS } from './councilHarness';

const AT_FREE_LIMIT = { freeUsedThisMonth: 3 };
const AT_UNCHARGED_LIMIT = { dayKey: '2040-06-15', unchargedToday: 15 };

it.each([
  ['free', AT_FREE_LIMIT],
  ['uncharged', AT_UNCHARGED_LIMIT],
])('answers a safety risk with a rejected council at the %s limit', async (_limitName, user) => {
  const harness = await createHarness({ user });

  const councilId = await harness.submitAndRun(SAFETY_RISK_INPUT);

  expect(await harness.readCouncil(councilId)).toMatchObject({
    status: 'rejected',
    rejectionCategory: 'safety_risk',
    completedAt: expect.any(Number),
  });
  expect(harness.client.calls.map((call) => call.role)).toEqual(['screening']);
});

it('answers junk with a rejected council at the free limit, and counts it as uncharged', async () => {
  const harness = await createHarness({ user: AT_FREE_LIMIT });

  const councilId = await harness.submit(JUNK_INPUT);

  expect((await harness.readCouncil(councilId)).rejectionCategory).toBe('junk');
  expect((await harness.readUsage()).unchargedToday).toBe(1);
});

it('refuses junk at the uncharged limit', async () => {
  const harness = await createHarness({ user: AT_UNCHARGED_LIMIT });

  await expect(harness.submit(JUNK_INPUT)).rejects.toMatchObject({
    reason: 'uncharged_limit_reached',
  });
});

it('refuses a valid question and stores no council', async () => {
  const harness = await createHarness({ user: AT_FREE_LIMIT });

  await expect(harness.submit()).rejects.toMatchObject({ reason: 'free_limit_reached' });
  expect(await harness.countCouncils()).toBe(0);
});

it('refuses a question that no provider could screen', async () => {
  const harness = await createHarness({
    user: AT_FREE_LIMIT,
    script: { screening: { fault: 'http_503' } },
  });

  await expect(harness.submit(SAFETY_RISK_INPUT)).rejects.toMatchObject({
    reason: 'free_limit_reached',
  });
});

it('screens at most 10 questions a day, also when they arrive concurrently', async () => {
  const harness = await createHarness({ user: AT_FREE_LIMIT });

  const outcomes = await countOutcomes(Array.from({ length: 12 }, () => harness.submit()));

  expect(outcomes).toEqual({ free_limit_reached: 12 });
  expect(harness.listCalls('screening')).toHaveLength(10);
});

it('reads the store when the paid period has ended, and applies a renewal', async () => {
  const readSubscription = jest.fn();
  const harness = await createHarness({
    user: AT_FREE_LIMIT,
    context: { getReceiptVerifier: async () => ({ readSubscription }) },
  });
  const { context, userId } = harness;
  const user = await getUserRef(context.firestore, userId).get();
  const subscription = {
    externalCustomerId: 'transaction-1',
    status: 'active',
    currentPeriodEnd: START_TIME_MS + 30 * DAY_MS,
    hasAccess: true,
    isTrial: false,
    billingAccountId: user.get('billingAccountId'),
    replacedCustomerId: null,
    needsAcknowledgement: false,
  };
  readSubscription.mockResolvedValue(subscription);
  await syncEntitlement(context, userId, { platform: 'ios', receipt: 'receipt' });
  context.advanceClock(40 * DAY_MS);
  readSubscription.mockResolvedValue({
    ...subscription,
    currentPeriodEnd: START_TIME_MS + 60 * DAY_MS,
  });

  await harness.submit();

  expect((await harness.readUsage()).reservations).toMatchObject([{ quota: 'pro' }]);
});
