import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import { councilSchema } from '@tercet/domain/council';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { press, typeInto } from '../support/app/userActions';
import { buildCouncilDetails } from '../support/councilFixtures';
import { createTestUser } from '../support/createTestUser';
import { writeCouncils } from '../support/writeCouncils';

const QUESTION = 'Should I move to Berlin this spring?';

const DUE_RECORD: DecisionRecord = {
  chosenOption: 'Take the Berlin offer',
  decidedAt: Date.now() - 40 * DAY_MS,
  reviewAt: Date.now() - DAY_MS,
  outcomeRating: null,
  outcomeNote: null,
};
const UPCOMING_RECORD = { ...DUE_RECORD, reviewAt: Date.now() + 10 * DAY_MS };

async function launchWithCouncil(decisionRecord: DecisionRecord | null, newerCouncilCount = 0) {
  const user = await createTestUser(backend);
  const { userId } = user;
  const createdAt = DUE_RECORD.decidedAt;
  const details = buildCouncilDetails({ userId, question: QUESTION, decisionRecord, createdAt });
  const newerCouncils = Array.from({ length: newerCouncilCount }, () =>
    buildCouncilDetails({ userId }),
  );
  await writeCouncils(backend.firestore, [details, ...newerCouncils]);
  const app = await launchApp({ user });

  async function readRecord() {
    const snapshot = await backend.firestore.doc(`councils/${details.council.id}`).get();
    return councilSchema.parse(snapshot.data()).decisionRecord;
  }
  return { app, readRecord };
}

async function openVerdict(decisionRecord: DecisionRecord | null) {
  const launch = await launchWithCouncil(decisionRecord);
  fireEvent.press(await screen.findByText(QUESTION));
  await screen.findByText('Your decision');
  return launch;
}

function waitForRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

it('records a shortlist option and when to look back', async () => {
  const { readRecord } = await openVerdict(null);

  await press('Record my decision');
  fireEvent.press(await screen.findByRole('radio', { name: 'Stay and ask for a raise' }));
  await press('A week');
  expect(findUnnamedControls()).toEqual([]);
  await press('Save decision');

  expect(await screen.findByText(/^Look back on /)).toBeOnTheScreen();
  const record = await readRecord();
  expect(record.chosenOption).toBe('Stay and ask for a raise');
  expect(Math.round((record.reviewAt - record.decidedAt) / DAY_MS)).toBe(7);
});

it('edits a decision into the user’s own words and keeps its dates', async () => {
  const { readRecord } = await openVerdict(UPCOMING_RECORD);

  await press('Edit decision');
  await press('Something else…');
  await typeInto('What you chose', '  Went remote for a year ');
  await press('Save decision');

  await waitForRemoval('What did you choose?');
  expect(await screen.findByText('Went remote for a year')).toBeOnTheScreen();
  expect(await readRecord()).toEqual({
    ...UPCOMING_RECORD,
    chosenOption: 'Went remote for a year',
  });
});

it('removes a decision after a confirmation', async () => {
  const { readRecord } = await openVerdict(UPCOMING_RECORD);

  await press('Remove decision');
  await press('Remove');

  expect(await screen.findByText('Record my decision')).toBeOnTheScreen();
  expect(await readRecord()).toBeNull();
});

it('reviews a due decision on Home when its council is older than the loaded list', async () => {
  const { readRecord } = await launchWithCouncil(DUE_RECORD, 21);

  await press('Mixed');
  await typeInto('Note', 'Great job, lonely winter.');
  expect(findUnnamedControls()).toEqual([]);
  await press('Save review');

  await waitForRemoval('How did it turn out?');
  expect(await readRecord()).toEqual({
    ...DUE_RECORD,
    outcomeRating: 'neutral',
    outcomeNote: 'Great job, lonely winter.',
  });
});

it('postpones a due review by a week', async () => {
  const { readRecord } = await launchWithCouncil(DUE_RECORD);

  await press('Later');

  await waitForRemoval('How did it turn out?');
  expect(Math.round(((await readRecord()).reviewAt - Date.now()) / DAY_MS)).toBe(7);
});

it('edits a review on the verdict', async () => {
  const reviewedRecord = { ...DUE_RECORD, outcomeRating: 'positive', outcomeNote: 'So far.' };
  const { readRecord } = await openVerdict(reviewedRecord);

  await press('Edit review');
  await press('Regret');
  await typeInto('Note', '');
  await press('Save review');

  await waitForRemoval('Save review');
  expect(await readRecord()).toEqual({ ...DUE_RECORD, outcomeRating: 'negative' });
});

it('asks for a connection offline, and saves the kept text after reconnecting', async () => {
  const { app, readRecord } = await launchWithCouncil(DUE_RECORD);
  await press('Glad');
  await typeInto('Note', 'Worth it.');
  await app.setOffline(true);

  await press('Save review');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Worth it.');
  await app.setOffline(false);
  await waitForRemoval(/You’re offline/);
  await press('Save review');
  await waitForRemoval('How did it turn out?');
  expect((await readRecord()).outcomeNote).toBe('Worth it.');
});
