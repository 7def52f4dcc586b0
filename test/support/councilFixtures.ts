import { randomUUID } from 'node:crypto';
import type { AdvisorRun } from '@tercet/domain/advisorRun';
import { ADVISORS, mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import type { Council, CouncilDetails } from '@tercet/domain/council';
import { verdictSummarySchema, type ShortlistEntry, type Verdict } from '@tercet/domain/verdict';

const OPTIONS = [
  'Take the Berlin offer',
  'Stay and ask for a raise',
  'Keep looking until June',
] as const;
const OPTION_SCORES = { gpt: [8, 6, 4], claude: [9, 5, 4], gemini: [6, 8, 3] } as const;
const TOP_OPTION_INDEXES = { gpt: 0, claude: 0, gemini: 1 } as const;

const REASONING: Record<Advisor, string> = {
  gpt: 'Take it, on two conditions.\n\n**The raise compounds.** Every later offer starts from the new salary, so 20% now is worth far more than one year of extra pay.\n\n**Protect the weak point.**\n\n- Ask for a start date three months out.\n- Get the relocation budget in writing.\n\nIf you do nothing, the offer lapses and you keep the ceiling that made you look.',
  claude:
    'The raise matters less than whether the role is one you could not get at home.\n\n**This is two decisions.** You are choosing a job, and your partner is choosing a search. Ask what they would need for the move to be good for them, not only bearable.\n\n**It can be undone.** Two years in Berlin travel well if you come back.',
  gemini:
    'The offer is good. The timing is the problem.\n\n**Run the household numbers.** A 20% raise on one salary is about 10% for the two of you, and it disappears if the second salary stops.\n\nUse the offer to ask for a raise where you are, and move once your partner has a lead.',
};

function buildShortlistEntry(optionIndex: 0 | 1 | 2, score: number): ShortlistEntry {
  const votes = ADVISORS.map((advisor) => ({
    advisor,
    choice: TOP_OPTION_INDEXES[advisor] === optionIndex,
    score: OPTION_SCORES[advisor][optionIndex],
  }));
  return { option: OPTIONS[optionIndex], score, votes };
}

/** A 2–1 verdict with a consensus score of 61. */
export function buildVerdict(overrides: Partial<Verdict> = {}): Verdict {
  return {
    recommendation: OPTIONS[0],
    consensusScore: 61,
    voteSplit: '2–1',
    advisorsUsed: 3,
    tiedOptions: [],
    absentAdvisors: [],
    shortlist: [buildShortlistEntry(0, 77), buildShortlistEntry(1, 63), buildShortlistEntry(2, 37)],
    rationale:
      'The raise outlasts the higher rent, and the role opens doors yours doesn’t. Ask for a start date three months out so your partner can search first.',
    agreed: [
      'Decide this together. Your partner’s prospects matter more than the 20%.',
      'Get the relocation terms in writing first.',
    ],
    disagreements: [
      {
        point: 'Six months on one income would wipe out two years of the raise.',
        advisors: ['gemini'],
      },
      {
        point: 'A counter-offer fixes the pay, but not the ceiling on your role.',
        advisors: ['gpt', 'claude'],
      },
    ],
    reversalCondition: 'Your partner finds fewer than five suitable openings in Berlin.',
    primaryRisk: 'A long job search strains your savings and your relationship.',
    firstAction: 'Ask the recruiter this week for an April start.',
    missingFacts: [
      'How many months of expenses you have saved',
      'What field your partner works in',
    ],
    ...overrides,
  };
}

export function buildRun(advisor: Advisor, overrides: Partial<AdvisorRun> = {}): AdvisorRun {
  return {
    id: randomUUID(),
    councilId: randomUUID(),
    advisor,
    status: 'done',
    reasoning: REASONING[advisor],
    recommendation: OPTIONS[TOP_OPTION_INDEXES[advisor]],
    optionVotes: OPTIONS.map((option, index) => ({
      option,
      score: OPTION_SCORES[advisor][index] ?? 0,
    })),
    latencyMs: 8000,
    errorCode: null,
    ...overrides,
  };
}

/** A `complete` council whose summary matches `buildVerdict()`. */
export function buildCouncil(overrides: Partial<Council> = {}): Council {
  return {
    id: randomUUID(),
    userId: 'test-user',
    question:
      'I have an offer in Berlin for 20% more, but my partner would need a new job. What should I do?',
    options: [...OPTIONS],
    status: 'complete',
    rejectionCategory: null,
    rejectReason: null,
    failureReason: null,
    advisorStatuses: mapAdvisors(() => 'done'),
    tally: null,
    summary: verdictSummarySchema.parse(buildVerdict()),
    decisionRecord: null,
    createdAt: Date.now(),
    completedAt: Date.now(),
    ...overrides,
  };
}

/** A finished council with its three runs, Instinct and verdict. */
export function buildCouncilDetails(
  councilOverrides: Partial<Council> = {},
  verdictOverrides: Partial<Verdict> = {},
): CouncilDetails {
  const verdict = buildVerdict(verdictOverrides);
  const council = buildCouncil({
    summary: verdictSummarySchema.parse(verdict),
    ...councilOverrides,
  });
  return {
    council,
    verdict,
    runs: ADVISORS.map((advisor) => buildRun(advisor, { councilId: council.id })),
    instinct: {
      councilId: council.id,
      stakes: 'Your income and your partner’s career, for the next two or three years.',
      kind: 'mixed',
      leaning: OPTIONS[0],
      createdAt: council.createdAt,
    },
  };
}
