import { randomInt } from 'node:crypto';
import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { screen, within } from '@testing-library/react-native';
import type { FakeScript } from '../FakeAdvisorClient';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend, setFakeScript } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { askQuestion, press } from '../support/app/userActions';
import { withAdvisorTimeout } from '../support/app/withAdvisorTimeout';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { waitUntil } from '../support/waitUntil';

const OPTIONS = ['Take the offer', 'Stay and ask for a raise', 'Keep looking'];
const CONSENSUS_LABEL = /^The advisors agree \d+ percent/;

let user: TestUser;
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  user = await createTestUser(backend);
  app = await launchApp({ user });
});

async function askWithScript(script: FakeScript, options: string[] = []) {
  const question = `Should I take a job that pays ${randomInt(1e9)} a year?`;
  setFakeScript(question, script);
  await askQuestion(question, options);
}

/** Returns once Gemini has started on a call that takes 60 seconds. */
function askWithSlowGemini(advisorTimeoutMs = DEFAULT_FLAGS.advisorTimeoutMs) {
  return withAdvisorTimeout(advisorTimeoutMs, async () => {
    await askWithScript({ gemini: { delayMs: 60_000 } }, OPTIONS);
    await screen.findByLabelText(/^Gemini: (Thinking|Timed out)/);
  });
}

async function readCouncil() {
  const query = backend.firestore.collection('councils').where('userId', '==', user.userId);
  return (await query.get()).docs[0];
}

async function readUsedCount() {
  return (await backend.firestore.doc(`users/${user.userId}`).get()).get('freeUsedThisMonth');
}

it('acceptance 2: a council without options ends in a score and leaves 2 questions', async () => {
  const question = 'Should I accept a job offer in another city?';
  setFakeScript(question, { synthesis: { delayMs: 4000 } });

  await askQuestion(question);

  await screen.findByLabelText(/^GPT: Done/);
  await screen.findByLabelText(/^Claude: Done/);
  await screen.findByLabelText(/^Gemini: Done/);
  const ring = await screen.findByLabelText(CONSENSUS_LABEL);
  expect(ring).toHaveAccessibleName(/^The advisors agree (100|\d{1,2}) percent/);
  await press('Back');
  expect(await screen.findByText('2 free questions left')).toBeOnTheScreen();
});

it('acceptance 4: each option has three advisor chips, and the split sums to 3', async () => {
  await askWithScript({}, OPTIONS);

  const ring = await screen.findByLabelText(CONSENSUS_LABEL);
  for (const option of OPTIONS) {
    const row = screen.getByLabelText(new RegExp(`^${option}: \\d+ out of 100`));
    expect(within(row).getAllByText(/^(GPT|Claude|Gemini) \d+$/)).toHaveLength(3);
  }
  expect(within(ring).getByText(/^(3–0|2–1|1–1–1) · /)).toBeOnTheScreen();
  expect(screen.getByText('Instinct')).toBeOnTheScreen();
});

it('acceptance 5: junk is rejected with a reason, runs no advisor and uses no question', async () => {
  await askQuestion('asdfgh qwerty');

  await screen.findByText('That doesn’t look like a decision');
  const council = await readCouncil();
  expect(screen.getByText(council.get('rejectReason'))).toBeOnTheScreen();
  expect(screen.getByText('No free question was used')).toBeOnTheScreen();
  expect((await council.ref.collection('runs').get()).size).toBe(0);
  expect(await readUsedCount()).toBe(0);
  expect(findUnnamedControls()).toEqual([]);
});

it('acceptance 6: a slow advisor times out, and the verdict is partial', async () => {
  await askWithSlowGemini(5000);

  await screen.findByLabelText(CONSENSUS_LABEL);
  expect(screen.getByText('Based on 2 of 3 advisors')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gemini: Timed out')).toBeOnTheScreen();
  expect((await readCouncil()).get('status')).toBe('partial');
});

it('acceptance 7: the verdict completes without an Instinct card when Instinct fails', async () => {
  await askWithScript({ instinct: { fault: 'http_500' } });

  await screen.findByLabelText(CONSENSUS_LABEL);
  expect(screen.queryByText('Instinct')).not.toBeOnTheScreen();
  expect((await readCouncil()).get('status')).toBe('complete');
});

it('cancels a running council without using a question', async () => {
  await askWithSlowGemini();
  expect(findUnnamedControls()).toEqual([]);

  await press('Cancel');

  await screen.findByText('You cancelled this council');
  expect((await readCouncil()).get('status')).toBe('cancelled');
  expect(await readUsedCount()).toBe(0);
});

it('skips the slow third advisor and gives a partial verdict', async () => {
  await askWithSlowGemini();

  await press('Get the verdict now');

  await screen.findByLabelText(CONSENSUS_LABEL);
  expect(screen.getByText('Based on 2 of 3 advisors')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gemini: Skipped')).toBeOnTheScreen();
});

it('keeps the one finished answer readable when a council fails', async () => {
  await askWithScript({ claude: { fault: 'http_503' }, gemini: { fault: 'refusal' } });

  await screen.findByText('No verdict this time');
  await press(/^GPT’s reasoning/);

  expect(screen.getByLabelText(/^GPT’s reasoning/)).toBeExpanded();
  expect(screen.getByLabelText('Claude: Failed')).toBeOnTheScreen();
});

it('finishes a run that lost its connection, and shows the verdict on return', async () => {
  await askWithScript({ synthesis: { delayMs: 4000 } });
  // No commit is under way during the synthesis; the emulator fails one whose listener closes.
  await screen.findByText('Comparing the answers');

  await app.setOffline(true);
  await screen.findByText(/The advisors keep working/);
  await waitUntil(async () => (await readCouncil()).get('status') === 'complete');
  expect(screen.queryByLabelText(CONSENSUS_LABEL)).not.toBeOnTheScreen();
  await app.setOffline(false);

  expect(await screen.findByLabelText(CONSENSUS_LABEL)).toBeOnTheScreen();
});
