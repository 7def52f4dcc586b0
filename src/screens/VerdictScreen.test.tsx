import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCouncilObserver,
  renderCouncilScreen,
} from '../../test/support/app/renderCouncilScreen';
import { buildCouncilDetails } from '../../test/support/councilFixtures';
import { cacheDetails, readCachedDetails } from '../services/cache/verdictCache';

jest.mock('../services/council/watchCouncilDetails');
jest.mock('../services/sharing/shareLinks');

const DETAILS = buildCouncilDetails();
const { id: councilId, userId } = DETAILS.council;

beforeEach(() => AsyncStorage.clear());

it('shows a skeleton until the verdict arrives', async () => {
  await renderCouncilScreen('Verdict', councilId);

  expect(screen.getByLabelText('Loading the verdict')).toBeOnTheScreen();
});

it('caches a verdict that arrives from the server', async () => {
  await renderCouncilScreen('Verdict', councilId);

  act(() => getCouncilObserver().onDetails(DETAILS));

  await waitFor(async () => expect(await readCachedDetails(userId, councilId)).toEqual(DETAILS));
});

it('opens a cached verdict offline, with its reasoning', async () => {
  await cacheDetails(userId, DETAILS);
  await renderCouncilScreen('Verdict', councilId, { isOffline: true });

  fireEvent.press(screen.getByLabelText(/^Gemini’s reasoning/));

  expect(screen.getByText('Run the household numbers.')).toBeOnTheScreen();
});

it('says that an uncached verdict needs a connection', async () => {
  await renderCouncilScreen('Verdict', councilId, { isOffline: true });

  expect(screen.getByText(/isn’t saved on this device/)).toBeOnTheScreen();
});

it('says that links need a connection while offline', async () => {
  await cacheDetails(userId, DETAILS);
  await renderCouncilScreen('Verdict', councilId, { isOffline: true });

  fireEvent.press(screen.getByLabelText('Share'));

  expect(screen.getByText(/Links need a connection/)).toBeOnTheScreen();
});

it('removes a council that another device deleted from the screen and the cache', async () => {
  await cacheDetails(userId, DETAILS);
  await renderCouncilScreen('Verdict', councilId);

  act(() => getCouncilObserver().onDeleted());

  expect(screen.getByText('This council was deleted')).toBeOnTheScreen();
  await waitFor(async () => expect(await readCachedDetails(userId, councilId)).toBeNull());
});

it('subscribes again when the user retries after an error', async () => {
  await renderCouncilScreen('Verdict', councilId);
  const failedObserver = getCouncilObserver();
  act(() => failedObserver.onError(new Error('listener failed')));

  fireEvent.press(screen.getByLabelText('Try again'));

  expect(await screen.findByLabelText('Loading the verdict')).toBeOnTheScreen();
  expect(getCouncilObserver()).not.toBe(failedObserver);
});

it('keeps a report’s comment when its sheet is closed', async () => {
  await cacheDetails(userId, DETAILS);
  await renderCouncilScreen('Verdict', councilId);
  fireEvent.press(screen.getByLabelText('Report'));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Out of date');

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByLabelText('Report'));

  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Out of date');
});

it('shows the overrun of a report’s comment, and refuses to send it', async () => {
  await cacheDetails(userId, DETAILS);
  await renderCouncilScreen('Verdict', councilId);
  fireEvent.press(screen.getByLabelText('Report'));
  fireEvent.press(screen.getByLabelText('Something else'));

  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), '🙂'.repeat(501));

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send report')).toBeDisabled();
});
