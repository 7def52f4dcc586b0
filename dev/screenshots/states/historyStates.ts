import { mapAdvisors } from '@tercet/domain/advisors';
import type { Council, CouncilDetails } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { Verdict } from '@tercet/domain/verdict';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import { createTestUser } from '../../../test/support/createTestUser';
import { writeCouncils } from '../../../test/support/writeCouncils';
import type { ScreenState, StateContext } from '../screenState';

const SWIPED_QUESTION = 'Should we raise prices before the spring launch?';

function buildHistory(userId: string, input: CouncilInput): CouncilDetails[] {
  function buildSample(
    ageDays: number,
    council: Partial<Council>,
    verdict: Partial<Verdict> = {},
  ): CouncilDetails {
    const createdAt = Date.now() - ageDays * DAY_MS;
    return buildCouncilDetails({ userId, createdAt, ...council }, verdict);
  }

  return [
    buildSample(0, { question: 'Is a master’s degree worth two years off work?' }),
    buildSample(1, input, { recommendation: input.options[0] }),
    buildSample(
      3,
      { question: SWIPED_QUESTION, status: 'partial' },
      { recommendation: 'Raise by 8%', consensusScore: 94, voteSplit: '2', advisorsUsed: 2 },
    ),
    buildSample(
      22,
      {
        question: 'Which of the three flats should we rent?',
        decisionRecord: {
          chosenOption: 'Canal Street',
          decidedAt: Date.now() - 20 * DAY_MS,
          reviewAt: null,
          outcomeRating: null,
          outcomeNote: null,
        },
      },
      { recommendation: 'Canal Street', consensusScore: 29, voteSplit: '1–1–1' },
    ),
    buildSample(
      40,
      { question: 'Should I sell the café or bring in a partner?' },
      { recommendation: 'Bring in a partner', consensusScore: 100, voteSplit: '3' },
    ),
    buildSample(45, {
      question: 'Should the Café open on Sundays?',
      status: 'cancelled',
      summary: null,
    }),
  ];
}

async function openHistory(context: StateContext): Promise<void> {
  const user = await createTestUser(context.backend);
  const history = buildHistory(user.userId, context.input);
  await writeCouncils(context.backend.firestore, history);
  await context.openApp({ user });
  // A council that is created as running would be run by the trigger.
  await context.backend.firestore.doc(`councils/${history[0]?.council.id}`).update({
    status: 'running',
    summary: null,
    advisorStatuses: mapAdvisors((advisor) => (advisor === 'gpt' ? 'done' : 'thinking')),
  });
  await context.waitForText('1 of 3 done');
  await context.press('History');
  await context.waitForText('Undecided');
}

async function openEmptyHistory({ backend, openApp, press }: StateContext): Promise<void> {
  await openApp({ user: await createTestUser(backend) });
  await press('History');
}

async function searchHistory(context: StateContext, query: string): Promise<void> {
  await openHistory(context);
  await context.page.getByLabel('Search your questions').fill(query);
}

async function swipeCouncil(context: StateContext): Promise<void> {
  await openHistory(context);
  const { page } = context;
  const card = page.getByLabel(SWIPED_QUESTION).last();
  await card.hover();
  const box = await card.boundingBox();
  if (box === null) throw new Error('the council card has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete', exact: true }).waitFor();
}

export const HISTORY_STATES: ScreenState[] = [
  {
    name: 'history-loading',
    prepare: async (context) => {
      await context.blockRequests('firestore', 'hang');
      await openEmptyHistory(context);
    },
  },
  {
    name: 'history-empty',
    prepare: async (context) => {
      await openEmptyHistory(context);
      await context.waitForText('Every verdict is kept here');
    },
  },
  { name: 'history-list', prepare: openHistory },
  { name: 'history-search', prepare: (context) => searchHistory(context, 'cafe') },
  { name: 'history-no-results', prepare: (context) => searchHistory(context, 'sailing boat') },
  {
    name: 'history-nothing-to-review',
    prepare: async (context) => {
      await openHistory(context);
      await context.press('To review');
    },
  },
  {
    name: 'history-offline',
    prepare: async (context) => {
      await openHistory(context);
      await context.goOffline();
      await context.waitForText('Search covers saved councils');
    },
  },
  {
    name: 'history-error',
    prepare: async ({ backend, openApp, press, waitForText }) => {
      const user = await createTestUser(backend);
      const unreadableCouncil = { userId: user.userId, createdAt: new Date() };
      await backend.firestore.collection('councils').add(unreadableCouncil);
      await openApp({ user });
      await press('History');
      await waitForText('We couldn’t load your history');
    },
  },
  { name: 'history-swipe', prepare: swipeCouncil },
  {
    name: 'history-delete',
    prepare: async (context) => {
      await swipeCouncil(context);
      await context.page.getByRole('button', { name: 'Delete', exact: true }).click();
      await context.waitForText('Delete this council?');
    },
  },
];
