import type { CouncilInput } from '@tercet/domain/councilInput';
import { DAY_MS } from '@tercet/domain/timeUnits';
import type { DocumentData } from 'firebase-admin/firestore';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import { createTestUser } from '../../../test/support/createTestUser';
import { writeCouncils } from '../../../test/support/writeCouncils';
import type { ScreenState, StateContext } from '../screenState';

const RECENT_SAMPLES = [
  {
    question: 'Pay off the car loan early, or invest the bonus?',
    recommendation: 'Pay off the loan',
    consensusScore: 94,
    voteSplit: '3',
  },
  {
    question: 'Should we raise prices before the spring launch?',
    recommendation: 'Raise by 8%',
    consensusScore: 63,
    voteSplit: '2–1',
  },
  {
    question: 'Which of the three flats should we rent?',
    recommendation: 'Canal Street',
    consensusScore: 29,
    voteSplit: '1–1–1',
  },
];

async function openHomeWithCouncils(
  { backend, input, openApp, waitForText }: StateContext,
  userFields: DocumentData,
): Promise<void> {
  const user = await createTestUser(backend, userFields);
  const { userId } = user;
  await writeCouncils(backend.firestore, [
    buildCouncilDetails({ userId, ...input }, { recommendation: input.options[0] }),
    ...RECENT_SAMPLES.map(({ question, ...verdict }, index) =>
      buildCouncilDetails(
        { userId, question, createdAt: Date.now() - (1 + index * 3) * DAY_MS },
        verdict,
      ),
    ),
  ]);
  await openApp({ user });
  await waitForText('Canal Street');
}

async function openEmptyHome(
  { backend, openApp, waitForText }: StateContext,
  userFields: DocumentData = {},
): Promise<void> {
  await openApp({ user: await createTestUser(backend, userFields) });
  await waitForText('No councils yet');
  await waitForText('3 free questions left');
}

export async function typeDraft(
  { page, press }: StateContext,
  { question, options }: CouncilInput,
): Promise<void> {
  await page.getByLabel('Your question').fill(question);
  if (options.length > 0) await press('Add options');
  for (const [optionIndex, option] of options.entries()) {
    if (optionIndex >= 2) await press('Add another');
    await page.getByLabel(`Option ${optionIndex + 1}`, { exact: true }).fill(option);
  }
}

export const HOME_STATES: ScreenState[] = [
  {
    name: 'home-loading',
    prepare: async ({ backend, blockRequests, openApp }) => {
      await blockRequests('firestore', 'hang');
      await openApp({ user: await createTestUser(backend) });
    },
  },
  { name: 'home-empty', prepare: (context) => openEmptyHome(context) },
  {
    name: 'home-recent',
    prepare: (context) => openHomeWithCouncils(context, { freeUsedThisMonth: 2 }),
  },
  {
    name: 'home-options',
    prepare: async (context) => {
      await openHomeWithCouncils(context, {
        plan: 'pro',
        planExpiresAt: new Date(Date.now() + 30 * DAY_MS),
      });
      await typeDraft(context, context.input);
    },
  },
  {
    name: 'home-options-invalid',
    prepare: async (context) => {
      await openHomeWithCouncils(context, {});
      const [firstOption = ''] = context.input.options;
      await typeDraft(context, {
        ...context.input,
        options: [firstOption, firstOption.toLowerCase()],
      });
    },
  },
  {
    name: 'home-offline',
    prepare: async (context) => {
      await openHomeWithCouncils(context, { freeUsedThisMonth: 1 });
      await context.goOffline();
      await context.waitForText('You’re offline');
    },
  },
  {
    name: 'home-clear-draft',
    prepare: async (context) => {
      await openEmptyHome(context);
      await context.press(/^Career/);
      await context.press('Clear draft');
    },
  },
  {
    name: 'app-error',
    expectedMessages: /injected rendering error/,
    prepare: async (context) => {
      await openEmptyHome(context);
      // The composer's length counter calls this method as soon as there is text.
      await context.page.evaluate(
        "Number.prototype.toLocaleString = () => { throw new Error('injected rendering error'); }; 0",
      );
      await context.page.getByLabel('Your question').fill(context.input.question);
      await context.waitForText('Something went wrong');
    },
  },
  {
    name: 'consent',
    prepare: async (context) => {
      await openEmptyHome(context, { aiConsentAt: null });
      await typeDraft(context, { ...context.input, options: [] });
      await context.press('Submit');
      await context.waitForText('Before you ask');
    },
  },
];
