import { darkColors } from '@tercet/tokens/colors';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { AccessibilityInfo, Linking } from 'react-native';
import { readCachedDetails } from '../../src/services/cache/verdictCache';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { press, signIn, typeDraft, typeInto } from '../support/app/userActions';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createUserWithCouncils } from '../support/history/createUserWithCouncils';
import { readDeviceStorage } from '../support/history/readDeviceStorage';
import { waitUntil } from '../support/waitUntil';

const EMPTY_TEXT = 'No councils yet. Ask your first question.';
const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const OFFLINE_MESSAGE = 'This needs a connection. Try again when you’re back online.';
const QUESTION = 'Should I sell the café?';
const DRAFT = 'Should I tell my co-founder?';

async function openSettings(user: TestUser) {
  await press('Settings');
  await screen.findByText(user.email);
}

async function launchInSettings(user: TestUser) {
  const app = await launchApp({ user });
  await openSettings(user);
  return app;
}

/** Leaves a list, a verdict and a draft on the device. */
async function launchWithDeviceData() {
  const { user, councils } = await createUserWithCouncils([{ question: QUESTION }, {}]);
  const app = await launchApp({ user });
  await typeDraft(DRAFT);
  await waitUntil(() => readCachedDetails(user.userId, councils[0].id));
  await openSettings(user);
  return { app, user };
}

async function expectNoDeviceData({ userId, email }: TestUser) {
  await screen.findByLabelText('E-mail');
  await waitFor(async () => {
    const storedText = await readDeviceStorage();
    expect([userId, email, QUESTION, DRAFT].filter((text) => storedText.includes(text))).toEqual(
      [],
    );
  });
}

async function expectEmptyHistory() {
  await press('History');
  await screen.findByLabelText('Ask a question');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
}

async function readConsent({ userId }: TestUser) {
  return (await backend.firestore.doc(`users/${userId}`).get()).get('aiConsentAt');
}

it('acceptance 11: deleting the account signs out, and signing in again shows an empty history', async () => {
  const { user } = await launchWithDeviceData();

  await press('Delete account');
  await typeInto(CONFIRMATION_LABEL, 'DELETE');
  await press('Delete my account');

  await screen.findByText('Your account was deleted.');
  await expectNoDeviceData(user);
  await signIn(user.email);
  await expectEmptyHistory();
});

it('shows a second account on the same device nothing of the first', async () => {
  const { user } = await launchWithDeviceData();

  await press('Sign out');
  await press('Yes, sign out');
  await expectNoDeviceData(user);
  await signIn((await createTestUser(backend)).email);

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  await expectEmptyHistory();
  expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).toBeNull();
});

it('exports the profile and every verdict as one JSON file, which sign-out removes', async () => {
  const { user, councils } = await createUserWithCouncils([{ question: QUESTION }, {}]);
  const { shareSheet } = await launchInSettings(user);

  await press('Export my data');
  await screen.findByLabelText('Export my data, 0%');
  await waitFor(() => expect(shareSheet.shareJson).toHaveBeenCalledTimes(1));

  const [fileName, json] = shareSheet.shareJson.mock.calls[0];
  expect(fileName).toBe('tercet-data.json');
  expect(JSON.parse(json)).toMatchObject({
    profile: { email: user.email },
    councils: councils.map(({ question, createdAt }) => ({
      council: { question, createdAt: new Date(createdAt).toISOString() },
      runs: [{ advisor: 'gpt' }, { advisor: 'claude' }, { advisor: 'gemini' }],
      verdict: { consensusScore: 61 },
    })),
  });

  shareSheet.removeSharedJson.mockClear();
  await press('Sign out');
  await press('Yes, sign out');
  await waitFor(() => expect(shareSheet.removeSharedJson).toHaveBeenCalled());
});

it('withdraws AI consent and gives it again', async () => {
  const user = await createTestUser(backend);
  await launchInSettings(user);

  await press('AI consent, Given');
  await press('Withdraw consent');
  await screen.findByLabelText('AI consent, Not given');
  expect(await readConsent(user)).toBeNull();

  await press('AI consent, Not given');
  await press(/^Allow/);
  await screen.findByLabelText('AI consent, Given');
  expect(await readConsent(user)).not.toBeNull();
});

it('applies the chosen appearance and keeps it after a restart', async () => {
  const user = await createTestUser(backend);
  const app = await launchInSettings(user);

  await press('Appearance, System');
  expect(findUnnamedControls()).toEqual([]);
  await press('Dark');
  await app.restart();
  await openSettings(user);

  expect(screen.getByLabelText('Appearance, Dark')).toBeOnTheScreen();
  expect(screen.getByText(user.email)).toHaveStyle({ color: darkColors.text });
});

it('opens the legal pages and the Paywall for a free user', async () => {
  const { services } = await launchInSettings(await createTestUser(backend));

  await press('Privacy Policy');
  await press('Terms');
  await press('Upgrade to Pro');

  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(
    ['privacy', 'terms'].map((page) => `${services.settings.publicBaseUrl}/${page}`),
  );
  expect(await screen.findByText('Tercet Pro')).toBeOnTheScreen();
});

it('opens the store’s subscription page for a Pro user', async () => {
  const planExpiresAt = new Date('2100-01-01');
  await launchInSettings(await createTestUser(backend, { plan: 'pro', planExpiresAt }));
  await press('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
});

it('is offline when Firestore is unreachable although NetInfo reports a connection', async () => {
  const { services } = await launchInSettings(await createTestUser(backend));
  await disableNetwork(services.firebase.firestore);
  expect(await screen.findByText(/Some settings need a connection/)).toBeOnTheScreen();
});

it('says that each server action needs a connection, and keeps the typed confirmation', async () => {
  const app = await launchInSettings(await createTestUser(backend));
  await app.setOffline(true);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  async function expectConnectionMessage(controlName: string) {
    announce.mockClear();
    await press(controlName);
    await waitFor(() => expect(announce).toHaveBeenCalledWith(OFFLINE_MESSAGE));
  }

  await expectConnectionMessage('Export my data');
  await press('AI consent, Given');
  await expectConnectionMessage('Withdraw consent');
  await press('Cancel');
  await press('Revoke all share links');
  await expectConnectionMessage('Revoke all');
  await press('Cancel');
  await press('Delete account');
  await typeInto(CONFIRMATION_LABEL, 'delete');
  await expectConnectionMessage('Delete my account');

  expect(screen.getByLabelText(CONFIRMATION_LABEL)).toHaveDisplayValue('delete');
});
