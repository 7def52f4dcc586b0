import type { CouncilDetails } from '@tercet/domain/council';
import type { Verdict } from '@tercet/domain/verdict';
import {
  buildVotedCouncil,
  SCORES,
  type AdvisorScores,
} from '../../../test/support/buildVotedCouncil';
import { createTestUser } from '../../../test/support/createTestUser';
import { VERDICT_VARIANTS } from '../../../test/support/verdictVariants';
import { writeCouncils } from '../../../test/support/writeCouncils';
import type { ScreenState, StateContext } from '../screenState';

async function openHomeWithCouncil(context: StateContext, details: CouncilDetails): Promise<void> {
  const user = await createTestUser(context.backend);
  const council = { ...details.council, userId: user.userId };
  await writeCouncils(context.backend.firestore, [{ ...details, council }]);
  await context.openApp({ user });
  await context.waitForText('See all');
}

async function pressCouncilCard({ page }: StateContext, details: CouncilDetails): Promise<void> {
  await page.getByRole('button', { name: details.council.question.slice(0, 14) }).click();
}

async function openVerdict(
  context: StateContext,
  details = buildVotedCouncil(SCORES.split, context.input),
): Promise<void> {
  await openHomeWithCouncil(context, details);
  await pressCouncilCard(context, details);
  await context.waitForText('Ask follow-up');
}

/** Opens a council whose verdict document is missing, so that nothing is cached and nothing arrives. */
async function openUnloadedVerdict(context: StateContext): Promise<void> {
  const details = { ...buildVotedCouncil(SCORES.split, context.input), verdict: null };
  await openHomeWithCouncil(context, details);
  await pressCouncilCard(context, details);
  await context.page.getByLabel('Loading the verdict').waitFor();
}

async function scrollToSection({ page }: StateContext, title: string): Promise<void> {
  await page.getByRole('heading', { name: title }).evaluate((element) => {
    element.scrollIntoView();
    element.closest('[style*="overflow"], [class*="overflowY"]')?.scrollBy(0, -16);
  });
}

function createVoteState(
  name: string,
  scores: AdvisorScores,
  verdictOverrides?: Partial<Verdict>,
): ScreenState {
  return {
    name,
    prepare: (context) =>
      openVerdict(context, buildVotedCouncil(scores, context.input, verdictOverrides)),
  };
}

/** Presses the named controls on a split verdict, then scrolls to `sectionTitle` if there is one. */
function createPressState(
  name: string,
  controlNames: (string | RegExp)[],
  sectionTitle?: string,
): ScreenState {
  return {
    name,
    prepare: async (context) => {
      await openVerdict(context);
      for (const controlName of controlNames) await context.press(controlName);
      if (sectionTitle) await scrollToSection(context, sectionTitle);
    },
  };
}

export const VERDICT_STATES: ScreenState[] = [
  { name: 'verdict-loading', prepare: openUnloadedVerdict },
  {
    name: 'verdict-offline',
    prepare: async (context) => {
      await openUnloadedVerdict(context);
      await context.goOffline();
      await context.waitForText('isn’t saved on this device');
    },
  },
  createVoteState('verdict-unanimous', SCORES.unanimous, { disagreements: [] }),
  createVoteState('verdict-split', SCORES.split),
  createVoteState('verdict-no-majority', SCORES.noMajority),
  createVoteState('verdict-tie', SCORES.tie),
  createVoteState('verdict-partial', SCORES.partial, { disagreements: [] }),
  {
    name: 'verdict-no-options',
    prepare: (context) => openVerdict(context, VERDICT_VARIANTS.noMajorityWithoutOptions),
  },
  {
    name: 'verdict-long-text',
    prepare: (context) => openVerdict(context, VERDICT_VARIANTS.longText),
  },
  createPressState('verdict-consensus-explained', [/^The advisors agree/]),
  createPressState('verdict-points', [], 'Agreed'),
  createPressState('verdict-before-you-decide', [], 'Before you decide'),
  createPressState('verdict-reasoning-expanded', [/^GPT’s reasoning/], 'Full reasoning'),
  createPressState('verdict-share', ['Share']),
  {
    name: 'verdict-share-active-link',
    prepare: async (context) => {
      await context.page.context().grantPermissions(['clipboard-write']);
      await openVerdict(context);
      await context.press('Share');
      await context.press('Copy link');
      await context.waitForText('The link is active');
    },
  },
  createPressState('verdict-share-picture', ['Share', 'As a picture']),
  createPressState('verdict-delete', ['Delete']),
  createPressState('verdict-report', ['Report', 'Wrong or misleading']),
];
