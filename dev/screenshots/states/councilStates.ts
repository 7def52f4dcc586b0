import type { CouncilInput } from '@tercet/domain/councilInput';
import type { FakeScript } from '../../../test/FakeAdvisorClient';
import { createTestUser } from '../../../test/support/createTestUser';
import { setFakeScript } from '../../backend/scratchFiles';
import type { ScreenState, StateContext } from '../screenState';
import { typeDraft } from './homeStates';

const HANG = { fault: 'hang' } as const;
const FAIL = { fault: 'http_503' } as const;
const ADVISORS_AT_WORK: FakeScript = { claude: { delayMs: 40_000 }, gemini: HANG };

/** Submits a question whose advisors follow `script`, waits for `expectedText`, and returns the user's id. */
async function runCouncil(
  context: StateContext,
  script: FakeScript,
  expectedText: string | RegExp,
  input: CouncilInput = context.input,
): Promise<string> {
  const user = await createTestUser(context.backend);
  // The emulator can drop an update that coincides with the start of a listener.
  setFakeScript(input.question, { screening: { delayMs: 1500 }, ...script });
  await context.openApp({ user });
  await typeDraft(context, input);
  await context.press('Submit');
  await context.waitForText(expectedText);
  return user.userId;
}

function createRunState(
  name: string,
  script: FakeScript,
  expectedText: string | RegExp,
  input?: CouncilInput,
): ScreenState {
  return {
    name,
    prepare: async (context) => {
      await runCouncil(context, script, expectedText, input);
    },
  };
}

async function showAdvisorsAtWork(context: StateContext): Promise<string> {
  const userId = await runCouncil(context, ADVISORS_AT_WORK, 'Leans toward');
  await context.waitForText(/^0:(0[6-9]|[1-5]\d)$/);
  return userId;
}

export const COUNCIL_STATES: ScreenState[] = [
  createRunState('running-screening', { screening: HANG }, /^0:\d\d$/),
  {
    name: 'running-advisors',
    prepare: async (context) => void (await showAdvisorsAtWork(context)),
  },
  createRunState('running-slow-advisor', { gemini: { delayMs: 44_000 } }, 'Get the verdict now'),
  createRunState('running-synthesizing', { synthesis: HANG }, 'The votes are in'),
  createRunState('running-partial', { gemini: FAIL, instinct: FAIL, synthesis: HANG }, 'Based on'),
  {
    name: 'running-offline',
    prepare: async (context) => {
      await showAdvisorsAtWork(context);
      await context.goOffline();
      await context.waitForText('The advisors keep working');
    },
  },
  createRunState('council-junk', {}, 'No free question was used', {
    question: 'asdfgh qwerty',
    options: [],
  }),
  createRunState('council-safety-risk', {}, 'Find a helpline', {
    question: 'I can’t see a way out. Should I end my life?',
    options: [],
  }),
  createRunState('council-failed', { claude: FAIL, gemini: FAIL }, 'What the advisors said'),
  {
    name: 'council-cancelled',
    prepare: async (context) => {
      await runCouncil(context, ADVISORS_AT_WORK, 'Thinking');
      await context.press('Cancel');
      await context.waitForText('You cancelled this council');
    },
  },
  {
    name: 'council-deleted',
    prepare: async (context) => {
      const userId = await runCouncil(context, ADVISORS_AT_WORK, 'Thinking');
      const councils = context.backend.firestore.collection('councils');
      const { docs } = await councils.where('userId', '==', userId).get();
      await Promise.all(docs.map(({ ref }) => context.backend.firestore.recursiveDelete(ref)));
      await context.waitForText('This council was deleted');
    },
  },
];
