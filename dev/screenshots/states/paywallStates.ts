import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { getDayKey } from '@tercet/domain/quota';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { createTestUser } from '../../../test/support/createTestUser';
import type { FakeStoreState } from '../../billing/FakeStore';
import type { ScreenState, StateContext } from '../screenState';
import { typeDraft } from './homeStates';

async function openPaywall(
  { backend, openApp, page, press }: StateContext,
  storeState: Partial<FakeStoreState> = {},
  freeUsedThisMonth = DEFAULT_FLAGS.freeMonthlyLimit,
): Promise<void> {
  await openApp({ user: await createTestUser(backend, { freeUsedThisMonth }) });
  await page.evaluate(`fakeStore.setState(${JSON.stringify(storeState)})`);
  await press(/free questions? left/);
}

async function openCheckout(context: StateContext): Promise<void> {
  await openPaywall(context);
  await context.press('Start free trial');
  await context.waitForText('Test store');
}

export const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall-loading',
    prepare: (context) => openPaywall(context, { availability: 'unresponsive' }),
  },
  {
    name: 'paywall-trial',
    prepare: async (context) => {
      await openPaywall(context);
      await context.waitForText('Start free trial');
    },
  },
  {
    name: 'paywall-no-trial',
    prepare: async (context) => {
      await openPaywall(context, { isTrialUsed: true }, 1);
      await context.waitForText('First charge today');
    },
  },
  { name: 'paywall-test-store', prepare: openCheckout },
  {
    name: 'paywall-purchasing',
    prepare: async (context) => {
      await openCheckout(context);
      await context.blockRequests('syncEntitlement', 'hang');
      await context.press('Pay with test card');
    },
  },
  {
    name: 'paywall-declined',
    prepare: async (context) => {
      await openCheckout(context);
      await context.press(/declines/);
      await context.press('Pay with test card');
      await context.waitForText('The payment was declined');
    },
  },
  {
    name: 'paywall-pending',
    prepare: async (context) => {
      await openCheckout(context);
      await context.page.evaluate("fakeStore.completeCheckout('pending')");
      await context.waitForText('Your payment is pending');
    },
  },
  {
    name: 'paywall-unrecorded',
    prepare: async (context) => {
      await openCheckout(context);
      await context.blockRequests('syncEntitlement', 'fail');
      await context.press('Pay with test card');
      await context.waitForText('Your purchase is safe');
    },
  },
  {
    name: 'paywall-store-unavailable',
    prepare: async (context) => {
      await openPaywall(context, { availability: 'unavailable' });
      await context.waitForText('We can’t reach the store');
    },
  },
  {
    name: 'paywall-daily-limit',
    prepare: async (context) => {
      const user = await createTestUser(context.backend, {
        plan: 'pro',
        planExpiresAt: new Date(Date.now() + 30 * DAY_MS),
        dayKey: getDayKey(Date.now()),
        proUsedToday: DEFAULT_FLAGS.proDailyLimit,
      });
      await context.openApp({ user });
      await typeDraft(context, { ...context.input, options: [] });
      await context.press('Submit');
      await context.waitForText('You’ve reached today’s limit');
    },
  },
];
