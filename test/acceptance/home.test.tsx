import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { askQuestion, press, typeDraft, typeInto } from '../support/app/userActions';
import { createTestUser } from '../support/createTestUser';

async function openHome(userFields = {}) {
  const user = await createTestUser(backend, userFields);
  const app = await launchApp({ user });
  await screen.findByLabelText(/free questions? left/);
  return { app, user };
}

function createQuestion() {
  return `Should I accept job offer ${randomUUID().slice(0, 4)} in another city?`;
}

async function countCouncils(userId: string) {
  return (await backend.firestore.collection('councils').where('userId', '==', userId).get()).size;
}

it('acceptance 3: disables Submit with one option row, and offers no sixth row', async () => {
  const { user } = await openHome();
  await typeDraft(createQuestion(), ['Accept']);
  await press('Remove option 2');

  await press('Submit');

  expect(screen.getByLabelText('Submit')).toBeDisabled();
  expect(await countCouncils(user.userId)).toBe(0);

  for (let rowCount = 1; rowCount < 5; rowCount += 1) await press('Add another');

  expect(screen.getByLabelText('Option 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add another')).toBeNull();
});

it('explains a blocked submit with text and a warning haptic', async () => {
  await openHome();

  await press('Submit');

  expect(await screen.findByText('Say a little more: at least 10 characters.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});

it('keeps the draft across a restart', async () => {
  const { app } = await openHome();
  await typeDraft('Should I move to Lisbon?', ['Move', 'Stay']);

  await app.restart();

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(
    'Should I move to Lisbon?',
  );
  expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Stay');
});

it('returns a rejected question to the composer', async () => {
  await openHome();
  await askQuestion('qwerty asdfgh');
  await screen.findByText('That doesn’t look like a decision');

  await press('Back');

  await waitFor(() =>
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('qwerty asdfgh'),
  );
});

it('starts no council until the user allows it', async () => {
  const { user } = await openHome({ aiConsentAt: null });
  await askQuestion(createQuestion());
  await screen.findByText(/OpenAI, Anthropic and Google/);

  await press('Not now');

  expect(await countCouncils(user.userId)).toBe(0);
});

it('starts the council once the user allows it', async () => {
  await openHome({ aiConsentAt: null });
  await askQuestion(createQuestion(), ['Accept', 'Decline']);

  await press('Allow');

  expect(await screen.findByText('Consensus, not certainty')).toBeOnTheScreen();
});

it('starts one council when a submit is repeated after its response was lost', async () => {
  const { user } = await openHome();
  const deviceFetch = globalThis.fetch;
  globalThis.fetch = async (...args) => {
    await deviceFetch(...args);
    throw new TypeError('Network request failed');
  };
  await askQuestion(createQuestion());
  await screen.findByText(/We can’t reach Tercet/);
  globalThis.fetch = deviceFetch;

  await press('Submit');
  await screen.findByText('Consensus, not certainty');

  expect(await countCouncils(user.userId)).toBe(1);
});

it('shows a banner and disables Submit while offline', async () => {
  const { app } = await openHome();
  await typeInto('Your question', createQuestion());

  await app.setOffline(true);

  expect(await screen.findByText('You’re offline. Saved verdicts still open.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
});

it('shows a full free counter when the stored month has ended', async () => {
  await openHome({ freeUsedThisMonth: 3, monthKey: '2020-01' });

  expect(screen.getByText('3 free questions left')).toBeOnTheScreen();
});

it('fills the composer from an example', async () => {
  await openHome();

  await press(/^Business/);

  expect(await screen.findByLabelText('Option 1')).toHaveDisplayValue('Raise a seed round');
});

it('gives every control of Home and the consent sheet a role and a name', async () => {
  await openHome({ aiConsentAt: null });
  await askQuestion(createQuestion(), ['Accept', 'Decline']);
  await screen.findByText('Before you ask');

  expect(findUnnamedControls()).toEqual([]);
});
