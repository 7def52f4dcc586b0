import type { Council } from '@tercet/domain/council';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readCachedCouncils } from '../../src/services/cache/councilListCache';
import { readCachedDetails } from '../../src/services/cache/verdictCache';
import { findUnnamedControls } from '../support/app/accessibility';
import { backend } from '../support/app/backend';
import { launchApp } from '../support/app/launchApp';
import { press, typeInto } from '../support/app/userActions';
import { createTestUser } from '../support/createTestUser';
import { createUserWithCouncils } from '../support/history/createUserWithCouncils';
import { readDeviceStorage } from '../support/history/readDeviceStorage';
import { waitUntil } from '../support/waitUntil';

const EMPTY_TEXT = 'No councils yet. Ask your first question.';
const SEARCH_LABEL = 'Search your questions';
const CAFE_QUESTION = 'Should I sell the Café?';
const FLAT_QUESTION = 'Which flat should we rent?';

async function openHistory(councilOverrides: Partial<Council>[]) {
  const { user, councils } = await createUserWithCouncils(councilOverrides);
  const app = await launchApp({ user });
  await screen.findByText(councils[0].question);
  await press('History');
  await screen.findByLabelText(SEARCH_LABEL);
  await screen.findByText(councils[0].question);
  return { app, user, councils };
}

/** Jest has no layout for the pan gesture to measure, so this sends the swipe's result. */
async function swipeAndPressDelete(question: string) {
  fireEvent(await screen.findByText(question), 'swipeableWillOpen');
  await press('Delete');
  await screen.findByText('Delete this council?');
}

async function restartOfflineWithCache() {
  const { user, councils } = await createUserWithCouncils([
    { question: CAFE_QUESTION },
    { question: FLAT_QUESTION },
  ]);
  const app = await launchApp({ user });
  await waitUntil(() => readCachedDetails(user.userId, councils[0].id));
  await app.restart({ isOffline: true });
  await press('History');
  await screen.findByLabelText(SEARCH_LABEL);
}

it('acceptance 1: a new user sees the empty state in History', async () => {
  await launchApp({ user: await createTestUser(backend) });
  await press('History');
  await screen.findByLabelText('Ask a question');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('finds and highlights a question beyond the loaded page', async () => {
  await openHistory([...Array(21).fill({}), { question: CAFE_QUESTION }]);

  await typeInto(SEARCH_LABEL, 'cafe');

  expect(await screen.findByText('Café')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
  expect(screen.queryByText('Question number 0?')).toBeNull();
  expect(findUnnamedControls()).toEqual([]);
});

it('loads older councils when the list is scrolled to its end', async () => {
  await openHistory([...Array(20).fill({}), { question: CAFE_QUESTION }]);

  fireEvent.scroll(screen.getByText('Question number 0?'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1200 },
      contentSize: { width: 390, height: 2100 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  });

  expect(await screen.findByText(CAFE_QUESTION)).toBeOnTheScreen();
});

it('shows undecided verdicts and due reviews under their filters', async () => {
  const decisionRecord = {
    chosenOption: 'Sell',
    decidedAt: 1,
    reviewAt: 2,
    outcomeRating: null,
    outcomeNote: null,
  };
  await openHistory([{ question: FLAT_QUESTION }, { question: CAFE_QUESTION, decisionRecord }]);

  await press('Undecided');
  await waitFor(() => expect(screen.queryByText(CAFE_QUESTION)).not.toBeOnTheScreen());
  expect(screen.getByText(FLAT_QUESTION)).toBeOnTheScreen();

  await press('To review');
  await screen.findByText(CAFE_QUESTION);
  expect(screen.queryByText(FLAT_QUESTION)).toBeNull();
});

it('deletes a swiped council from the list, the server and the device', async () => {
  const { user, councils } = await openHistory([
    { question: CAFE_QUESTION },
    { question: FLAT_QUESTION },
  ]);
  const councilId = councils[0].id;
  await waitUntil(() => readCachedDetails(user.userId, councilId));

  await swipeAndPressDelete(CAFE_QUESTION);
  expect(findUnnamedControls()).toEqual([]);
  await press('Delete council');

  await screen.findByText('Council deleted.');
  expect(screen.queryByText(CAFE_QUESTION)).not.toBeOnTheScreen();
  expect((await backend.firestore.doc(`councils/${councilId}`).get()).exists).toBe(false);
  await waitUntil(async () => !(await readDeviceStorage()).includes(councilId));
  expect(await readCachedCouncils(user.userId)).toEqual([councils[1]]);
});

it('removes a council beyond the live page that another device has already deleted', async () => {
  const { councils } = await openHistory([...Array(20).fill({}), { question: CAFE_QUESTION }]);
  await typeInto(SEARCH_LABEL, 'cafe');
  await swipeAndPressDelete('Café');
  await backend.firestore.doc(`councils/${councils[20].id}`).delete();

  await press('Delete council');

  expect(await screen.findByText('No matching questions')).toBeOnTheScreen();
});

it('loads the history on a retry after an error', async () => {
  const { user } = await createUserWithCouncils([{ question: FLAT_QUESTION }]);
  const unreadableCouncil = await backend.firestore
    .collection('councils')
    .add({ userId: user.userId, status: 'unknown', createdAt: new Date() });
  await launchApp({ user });
  await press('History');
  await screen.findByText('We couldn’t load your history');

  await press('Try again');
  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
  await unreadableCouncil.delete();

  expect(await screen.findByText(FLAT_QUESTION)).toBeOnTheScreen();
});

describe('after a cold start without a connection', () => {
  it('opens a whole verdict that this device never opened', async () => {
    await restartOfflineWithCache();

    await press(/^Should I sell the Café/);
    await screen.findByText(/The raise outlasts the higher rent/);
    await press(/^Gemini’s reasoning/);

    expect(await screen.findByText(/The timing is the problem/)).toBeOnTheScreen();
  });

  it('searches the saved councils and says so', async () => {
    await restartOfflineWithCache();

    await typeInto(SEARCH_LABEL, 'flat');

    await waitFor(() => expect(screen.queryByText(CAFE_QUESTION)).not.toBeOnTheScreen());
    expect(screen.getByText(FLAT_QUESTION)).toBeOnTheScreen();
    expect(screen.getByText('You’re offline. Search covers saved councils.')).toBeOnTheScreen();
  });

  it('says that deleting needs a connection', async () => {
    await restartOfflineWithCache();
    await swipeAndPressDelete(CAFE_QUESTION);
    await press('Delete council');
    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});
