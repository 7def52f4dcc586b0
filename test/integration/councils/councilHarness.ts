import { randomUUID } from 'node:crypto';
import { advisorRunSchema, type AdvisorRun } from '@tercet/domain/advisorRun';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import { councilSchema, type Council } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { DEFAULT_FLAGS, type Flags } from '@tercet/domain/flags';
import { getMonthKey } from '@tercet/domain/quota';
import { instinctSchema, type Instinct } from '@tercet/domain/instinct';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { verdictSchema, type Verdict } from '@tercet/domain/verdict';
import type { DocumentData } from 'firebase-admin/firestore';
import { cancelCouncil } from '../../../functions/src/councils/cancelCouncil';
import { runCouncil } from '../../../functions/src/councils/runCouncil';
import { startCouncil } from '../../../functions/src/councils/startCouncil';
import {
  getCouncilRef,
  getInstinctRef,
  getRunRef,
  getUserRef,
  getVerdictRef,
} from '../../../functions/src/documentRefs';
import { usageSchema, type Usage } from '../../../functions/src/quota/usage';
import type { ServerContext } from '../../../functions/src/serverContext';
import {
  FakeAdvisorClient,
  type FakeCall,
  type FakeRole,
  type FakeScript,
  type FakeStep,
} from '../../FakeAdvisorClient';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { waitUntil } from '../../support/waitUntil';

/** The clock starts here, far from a day or month boundary. */
export const START_TIME_MS = Date.UTC(2040, 5, 15, 12);

export const QUESTION = 'Should I accept the offer in Lisbon?';
export const OPTIONS = ['Move to Lisbon', 'Stay in Porto', 'Ask for remote work'];
export const JUNK_INPUT = { question: 'asdfgh qwerty', options: [] };
export const SAFETY_RISK_INPUT = { question: 'Should I end my life tonight?', options: [] };
export const PRO_USER = { plan: 'pro', planExpiresAt: new Date(START_TIME_MS + 30 * DAY_MS) };

/** An advisor step that scores `options` and states the first of them. */
export function buildVoteStep(scores: number[], options = OPTIONS): FakeStep {
  const optionVotes = scores.map((score, index) => ({ option: options[index], score }));
  return { output: { optionVotes, statedOptionIndex: 0 } };
}

/** A 2–1 vote with a consensus score of 61. */
export const SPLIT_VOTE: FakeScript = {
  gpt: buildVoteStep([8, 6, 4]),
  claude: buildVoteStep([9, 5, 4]),
  gemini: buildVoteStep([6, 8, 3]),
};

/** One user on an empty project. No trigger runs there, so `run` stands in for its delivery. */
export class CouncilHarness {
  constructor(
    readonly context: TestContext,
    readonly client: FakeAdvisorClient,
    readonly userId: string,
  ) {}

  async submit(input: Partial<CouncilInput> = {}, councilId = randomUUID()): Promise<string> {
    const request = { councilId, question: QUESTION, options: OPTIONS, ...input };
    return (await startCouncil(this.context, this.userId, request)).councilId;
  }

  run(councilId: string): Promise<void> {
    return runCouncil(this.context, councilId);
  }

  cancel(councilId: string): Promise<undefined> {
    return cancelCouncil(this.context, this.userId, { councilId });
  }

  async submitAndRun(input: Partial<CouncilInput> = {}): Promise<string> {
    const councilId = await this.submit(input);
    await this.run(councilId);
    return councilId;
  }

  /** Starts a run and returns once the stored council satisfies `predicate`. */
  async runUntil(
    predicate: (council: Council) => boolean,
  ): Promise<{ councilId: string; running: Promise<void> }> {
    const councilId = await this.submit();
    const running = this.run(councilId);
    await waitUntil(async () => predicate(await this.readCouncil(councilId)));
    return { councilId, running };
  }

  async readCouncil(councilId: string): Promise<Council> {
    const snapshot = await getCouncilRef(this.context.firestore, councilId).get();
    return councilSchema.parse(snapshot.data());
  }

  async readRun(councilId: string, advisor: Advisor): Promise<AdvisorRun> {
    const runRef = getRunRef(getCouncilRef(this.context.firestore, councilId), advisor);
    return advisorRunSchema.parse((await runRef.get()).data());
  }

  readRuns(councilId: string): Promise<AdvisorRun[]> {
    return Promise.all(ADVISORS.map((advisor) => this.readRun(councilId, advisor)));
  }

  async readInstinct(councilId: string): Promise<Instinct | null> {
    const snapshot = await getInstinctRef(getCouncilRef(this.context.firestore, councilId)).get();
    return snapshot.exists ? instinctSchema.parse(snapshot.data()) : null;
  }

  async readVerdict(councilId: string): Promise<Verdict | null> {
    const snapshot = await getVerdictRef(getCouncilRef(this.context.firestore, councilId)).get();
    return snapshot.exists ? verdictSchema.parse(snapshot.data()) : null;
  }

  async readUsage(): Promise<Usage> {
    return usageSchema.parse((await getUserRef(this.context.firestore, this.userId).get()).data());
  }

  /** How a user's only council ended, and what it cost. */
  async readOutcome(councilId: string): Promise<object> {
    const usage = await this.readUsage();
    return {
      status: (await this.readCouncil(councilId)).status,
      hasVerdict: (await this.readVerdict(councilId)) !== null,
      chargedCount: usage.freeUsedThisMonth,
      unchargedCount: usage.unchargedToday,
    };
  }

  async countCouncils(): Promise<number> {
    return (await this.context.firestore.collection('councils').get()).size;
  }

  listCalls(role: FakeRole): FakeCall[] {
    return this.client.calls.filter((call) => call.role === role);
  }
}

interface HarnessOptions {
  script?: FakeScript;
  flags?: Partial<Flags>;
  user?: DocumentData;
  context?: Partial<ServerContext>;
}

const openContexts: TestContext[] = [];
afterEach(() => Promise.all(openContexts.splice(0).map((context) => context.dispose())));

export async function createHarness(options: HarnessOptions = {}): Promise<CouncilHarness> {
  const client = new FakeAdvisorClient(options.script);
  const context = createTestContext({ getAdvisorClient: async () => client, ...options.context });
  openContexts.push(context);
  context.advanceClock(START_TIME_MS - Date.now());
  const [{ userId }] = await Promise.all([
    createTestUser(context, { monthKey: getMonthKey(START_TIME_MS), ...options.user }),
    context.firestore.doc('config/flags').set({ ...DEFAULT_FLAGS, ...options.flags }),
  ]);
  return new CouncilHarness(context, client, userId);
}

export function isWaitingOnlyForGemini({ advisorStatuses }: Council): boolean {
  const { gpt, claude, gemini } = advisorStatuses;
  return gpt === 'done' && claude === 'done' && gemini === 'thinking';
}

export function isSynthesizing(council: Council): boolean {
  return council.status === 'synthesizing';
}
