import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import { addPeriod } from '@tercet/domain/period';
import { buildCouncilDetails, buildVerdict } from '../../../test/support/councilFixtures';
import { createTestUser } from '../../../test/support/createTestUser';
import { writeCouncils } from '../../../test/support/writeCouncils';
import type { ScreenState, StateContext } from '../screenState';

const NOTE = 'The move was harder than I expected, but the work is what I hoped for.';

function getDaysFromNow(count: number): number {
  return addPeriod(Date.now(), { count, unit: 'day' });
}

/** Opens Home with one council. Without `recordFields` it has no decision; with them, one that is due. */
async function openHome(
  { backend, input, openApp }: StateContext,
  recordFields?: Partial<DecisionRecord>,
): Promise<void> {
  const user = await createTestUser(backend);
  const [chosenOption = ''] = input.options;
  const createdAt = getDaysFromNow(-32);
  const decisionRecord = recordFields && {
    chosenOption,
    decidedAt: createdAt,
    reviewAt: getDaysFromNow(-1),
    outcomeRating: null,
    outcomeNote: null,
    ...recordFields,
  };
  const shortlist = buildVerdict().shortlist.map((entry, index) => ({
    ...entry,
    option: input.options[index] ?? entry.option,
  }));
  await writeCouncils(backend.firestore, [
    buildCouncilDetails(
      { userId: user.userId, ...input, createdAt, decisionRecord: decisionRecord ?? null },
      { recommendation: chosenOption, shortlist },
    ),
  ]);
  await openApp({ user });
}

async function openDecisionSection(
  context: StateContext,
  recordFields?: Partial<DecisionRecord>,
): Promise<void> {
  await openHome(context, recordFields);
  await context.page.getByText(context.input.question).first().click();
  await context.waitForText('Full reasoning');
  await context.page
    .getByText('Your decision', { exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

export const DECISION_STATES: ScreenState[] = [
  {
    name: 'home-review-due',
    prepare: async (context) => {
      await openHome(context, {});
      await context.waitForText('How did it turn out?');
    },
  },
  {
    name: 'home-review-note',
    prepare: async (context) => {
      await openHome(context, {});
      await context.press('Glad');
      await context.page.getByLabel('Note', { exact: true }).fill(NOTE);
    },
  },
  { name: 'verdict-decision-empty', prepare: (context) => openDecisionSection(context) },
  {
    name: 'verdict-decision',
    prepare: async (context) => {
      await openDecisionSection(context);
      await context.press('Record my decision');
      await context.page.getByRole('radio').first().click();
    },
  },
  {
    name: 'verdict-decision-own-words',
    prepare: async (context) => {
      await openDecisionSection(context);
      await context.press('Record my decision');
      await context.press('Something else…');
      await context.page.getByLabel('What you chose').fill(`${NOTE} ${NOTE}`);
    },
  },
  {
    name: 'verdict-decision-recorded',
    prepare: (context) => openDecisionSection(context, { reviewAt: getDaysFromNow(60) }),
  },
  {
    name: 'verdict-decision-remove',
    prepare: async (context) => {
      await openDecisionSection(context, { reviewAt: null });
      await context.press('Remove decision');
    },
  },
  { name: 'verdict-review-due', prepare: (context) => openDecisionSection(context, {}) },
  {
    name: 'verdict-review',
    prepare: (context) =>
      openDecisionSection(context, { outcomeRating: 'positive', outcomeNote: NOTE }),
  },
];
