import { randomUUID } from 'node:crypto';
import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { getDayKey } from '@tercet/domain/quota';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeStore } from '../../dev/billing/FakeStore';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { askQuestion, press } from '../support/app/userActions';
import { createTestUser, type TestUser } from '../support/createTestUser';

function createQuestion() {
  return `Should I accept a job offer in another city? (${randomUUID()})`;
}

async function readPlan({ userId }: TestUser) {
  return (await backend.firestore.doc(`users/${userId}`).get()).get('plan');
}

async function openPaywall(store?: FakeStore) {
  const user = await createTestUser(backend);
  const app = await launchApp({ user, store });
  await press(/3 free questions left/);
  await screen.findByText('$9.99 a month');
  return { user, app };
}

/** Lasts until the returned function is called, or the next launch replaces `fetch`. */
function failSyncRequests() {
  const deviceFetch = globalThis.fetch;
  globalThis.fetch = (url, options) =>
    String(url).endsWith('/syncEntitlement')
      ? Promise.reject(new TypeError('Network request failed'))
      : deviceFetch(url, options);
  return () => void (globalThis.fetch = deviceFetch);
}

it('acceptance 10: opens the Paywall at the quota, and runs the question after a trial checkout', async () => {
  const user = await createTestUser(backend, { freeUsedThisMonth: 3 });
  const question = createQuestion();
  await launchApp({ user });

  await askQuestion(question);
  expect(await screen.findByText(/You’ve used your 3 free questions/)).toBeOnTheScreen();
  await press('Start free trial');
  await press('Pay with test card');

  await screen.findByText('Your free trial has started.');
  expect(await readPlan(user)).toBe('trial');
  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(question);
  await press('Submit');
  expect(await screen.findByText('Recommendation')).toBeOnTheScreen();
});

it('keeps the plan and the offer when the card is declined', async () => {
  const { user } = await openPaywall();

  await press('Start free trial');
  await press(/declines/);
  await press('Pay with test card');

  expect(await screen.findByText(/The payment was declined/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Start free trial')).toBeEnabled());
  expect(await readPlan(user)).toBe('free');
});

it('says so when Restore finds no subscription', async () => {
  await openPaywall();
  expect(findUnnamedControls()).toEqual([]);

  await press('Restore');

  expect(await screen.findByText(/No subscription was found/)).toBeOnTheScreen();
});

it('claims a deleted account’s purchase on Restore, and not at launch', async () => {
  const store = new FakeStore();
  store.addPurchase(randomUUID());
  const { user } = await openPaywall(store);
  expect(await readPlan(user)).toBe('free');

  await press('Restore');

  expect(await screen.findByText('Tercet Pro is restored.')).toBeOnTheScreen();
  expect(await readPlan(user)).toBe('trial');
});

it('refuses to restore the purchase of another live account', async () => {
  const store = new FakeStore();
  store.addPurchase((await createTestUser(backend)).billingAccountId);
  const { user } = await openPaywall(store);

  await press('Restore');

  expect(await screen.findByText(/belongs to another Tercet account/)).toBeOnTheScreen();
  expect(await readPlan(user)).toBe('free');
});

it('grants a pending purchase only when the store approves it', async () => {
  const { user, app } = await openPaywall();
  await press('Start free trial');
  await press(/takes/);
  await press('Pay with test card');
  await screen.findByText('Your payment is pending');
  expect(await readPlan(user)).toBe('free');

  app.store.approvePendingPurchases();

  expect(await screen.findByText('Your free trial has started.')).toBeOnTheScreen();
  expect(await readPlan(user)).toBe('trial');
});

it('completes a purchase whose sync failed at the next launch', async () => {
  const { user, app } = await openPaywall();
  failSyncRequests();
  await press('Start free trial');
  await press('Pay with test card');
  await screen.findByText('Your purchase is safe');
  expect(app.store.getState().finishedTransactionIds).toEqual([]);

  await app.restart();

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
  expect(await readPlan(user)).toBe('trial');
  await waitFor(() => expect(app.store.getState().finishedTransactionIds).toHaveLength(1));
});

it('completes a purchase whose sync failed when the user tries again', async () => {
  const { user } = await openPaywall();
  const allowSyncRequests = failSyncRequests();
  await press('Start free trial');
  await press('Pay with test card');
  await screen.findByText('Your purchase is safe');
  allowSyncRequests();

  await press('Turn on Pro');

  expect(await screen.findByText('Your free trial has started.')).toBeOnTheScreen();
  expect(await readPlan(user)).toBe('trial');
});

it('keeps the plan after a reinstall, even when the store is unavailable', async () => {
  const { user, app } = await openPaywall();
  await press('Start free trial');
  await press('Pay with test card');
  await screen.findByText('Your free trial has started.');
  app.store.setState({ availability: 'unavailable' });

  await launchApp({ user, store: app.store });
  await press('Settings');

  expect(await screen.findByText(/^Free trial · renews/)).toBeOnTheScreen();
});

it('sells nothing to a Pro user at the daily limit, and says when it resets', async () => {
  const user = await createTestUser(backend, {
    plan: 'pro',
    planExpiresAt: new Date(Date.now() + DAY_MS),
    dayKey: getDayKey(Date.now()),
    proUsedToday: DEFAULT_FLAGS.proDailyLimit,
  });
  await launchApp({ user });

  await askQuestion(createQuestion());

  expect(await screen.findByText(/^You can ask again (today|tomorrow) at \d/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Subscribe|Start free trial|Restore/)).toBeNull();
});
