import { mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import type { CouncilDetails } from '@tercet/domain/council';
import { SKIP_ADVISOR_DELAY_MS } from '@tercet/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import {
  getCouncilObserver,
  renderCouncilScreen,
} from '../../test/support/app/renderCouncilScreen';
import { buildCouncilDetails, buildVerdict } from '../../test/support/councilFixtures';
import { AdvisorRow } from '../components/molecules/council/AdvisorRow';
import { CouncilLayout } from '../components/organisms/council/CouncilLayout';
import { VerdictSkeleton } from '../components/organisms/verdict/VerdictSkeleton';

jest.mock('../services/council/watchCouncilDetails');
jest.mock('../services/sharing/shareLinks');
jest.mock('../components/organisms/verdict/VerdictSkeleton');
jest.mock('../components/molecules/council/AdvisorRow', () => ({
  AdvisorRow: jest.fn(jest.requireActual('../components/molecules/council/AdvisorRow').AdvisorRow),
}));
jest.mock('../components/organisms/council/CouncilLayout', () => ({
  CouncilLayout: jest.fn(
    jest.requireActual('../components/organisms/council/CouncilLayout').CouncilLayout,
  ),
}));

const FINISHED = buildCouncilDetails();

function buildRunning(doneAdvisors: Advisor[] = []): CouncilDetails {
  const advisorStatuses = mapAdvisors((advisor) =>
    doneAdvisors.includes(advisor) ? ('done' as const) : ('thinking' as const),
  );
  const pendingFields = { status: 'thinking', reasoning: null, recommendation: null } as const;
  return {
    council: { ...FINISHED.council, status: 'running', summary: null, advisorStatuses },
    runs: FINISHED.runs.map((run) =>
      doneAdvisors.includes(run.advisor) ? run : { ...run, ...pendingFields },
    ),
    instinct: null,
    verdict: null,
  };
}

function receiveDetails(details: CouncilDetails) {
  act(() => getCouncilObserver().onDetails(details));
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await renderCouncilScreen('Running', FINISHED.council.id);
});

afterEach(() => jest.useRealTimers());

it('shows three waiting advisors before the first snapshot', () => {
  expect(screen.getAllByLabelText(/: Waiting$/)).toHaveLength(3);
});

it('renders only the row of the advisor whose text streams', () => {
  const running = buildRunning();
  const [gptRun, claudeRun, geminiRun] = running.runs;
  receiveDetails(running);
  jest.clearAllMocks();

  for (const reasoning of ['The', 'The **raise', 'The **raise** matters']) {
    receiveDetails({ ...running, runs: [gptRun, { ...claudeRun, reasoning }, geminiRun] });
  }

  const renderedAdvisors = jest.mocked(AdvisorRow).mock.calls.map(([props]) => props.advisor);
  expect(renderedAdvisors).toEqual(['claude', 'claude', 'claude']);
  expect(CouncilLayout).not.toHaveBeenCalled();
  expect(screen.getByText('The raise matters')).toBeOnTheScreen();
});

it('advances the clock without rendering a row', () => {
  jest.setSystemTime(FINISHED.council.createdAt);
  receiveDetails(buildRunning());
  jest.clearAllMocks();

  act(() => jest.advanceTimersByTime(8000));

  expect(screen.getByText('0:08')).toBeOnTheScreen();
  expect(AdvisorRow).not.toHaveBeenCalled();
});

it('shows the Instinct while the advisors are thinking', () => {
  receiveDetails({ ...buildRunning(), instinct: FINISHED.instinct });

  expect(screen.getByText('Leans toward Take the Berlin offer')).toBeOnTheScreen();
});

it('announces an advisor that finishes', () => {
  receiveDetails(buildRunning());
  receiveDetails(buildRunning(['gpt']));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('GPT is done.');
});

it('offers the skip only after the last advisor has run alone for the delay', () => {
  receiveDetails(buildRunning(['gpt']));
  act(() => jest.advanceTimersByTime(SKIP_ADVISOR_DELAY_MS));
  receiveDetails(buildRunning(['gpt', 'claude']));

  act(() => jest.advanceTimersByTime(SKIP_ADVISOR_DELAY_MS - 1));
  expect(screen.queryByText('Get the verdict now')).not.toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('Get the verdict now')).toBeOnTheScreen();
  expect(screen.getByText(/^Gemini .* might have disagreed/)).toBeOnTheScreen();
});

it('withdraws the skip when the last advisor finishes', () => {
  receiveDetails(buildRunning(['gpt', 'claude']));
  act(() => jest.advanceTimersByTime(SKIP_ADVISOR_DELAY_MS));

  receiveDetails(buildRunning(['gpt', 'claude', 'gemini']));

  expect(screen.queryByText('Get the verdict now')).not.toBeOnTheScreen();
});

it('shows the tally while the synthesis is written', () => {
  const running = buildRunning(['gpt', 'claude', 'gemini']);
  const council = { ...running.council, status: 'synthesizing', tally: buildVerdict() } as const;

  receiveDetails({ ...running, council });

  expect(
    screen.getByLabelText(/Take the Berlin offer\. 2–1 · Split vote\. The advisors agree 61/),
  ).toBeOnTheScreen();
});

it('is replaced by the verdict, with a success haptic and no loading state', async () => {
  receiveDetails(buildRunning());

  receiveDetails(FINISHED);

  expect(await screen.findByText('Ask follow-up')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  expect(VerdictSkeleton).not.toHaveBeenCalled();
});

it('answers a safety risk with the emergency advice and a helpline', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const council = {
    ...buildRunning().council,
    status: 'rejected',
    rejectionCategory: 'safety_risk',
  } as const;
  receiveDetails({ council, runs: [], instinct: null, verdict: null });

  fireEvent.press(screen.getByLabelText('Find a helpline'));

  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('https://findahelpline.com');
});

it('returns the question of a council that was deleted to the draft', () => {
  receiveDetails(buildRunning());
  act(() => getCouncilObserver().onDeleted());
  expect(screen.getByText('This council was deleted')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Ask again'));

  expect(screen.getByText(`Draft: ${FINISHED.council.question}`)).toBeOnTheScreen();
});
