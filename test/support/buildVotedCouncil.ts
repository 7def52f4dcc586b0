import { ADVISORS, mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import { buildOptionTally } from '@tercet/domain/buildTally';
import type { Council, CouncilDetails } from '@tercet/domain/council';
import type { Verdict } from '@tercet/domain/verdict';
import { buildCouncil, buildCouncilDetails, buildRun } from './councilFixtures';

/** Scores in option order; missing ones are 2. An advisor without an entry timed out. */
export type AdvisorScores = Partial<Record<Advisor, number[]>>;

export const SCORES = {
  unanimous: { gpt: [8, 6, 4], claude: [9, 5, 4], gemini: [8, 6, 3] },
  split: { gpt: [8, 6, 4], claude: [9, 5, 4], gemini: [6, 8, 3] },
  noMajority: { gpt: [9, 6, 4], claude: [6, 8, 4], gemini: [6, 5, 7] },
  tie: { gpt: [8, 6, 4], claude: [6, 8, 4], gemini: [6, 6, 7] },
  partial: { gpt: [8, 6, 4], claude: [9, 5, 4] },
} satisfies Record<string, AdvisorScores>;

/** A finished council whose tally, runs and statuses all follow from `scores`. */
export function buildVotedCouncil(
  scores: AdvisorScores,
  councilOverrides: Partial<Council> = {},
  verdictOverrides: Partial<Verdict> = {},
): CouncilDetails {
  const { options } = buildCouncil(councilOverrides);
  const votes = ADVISORS.filter((advisor) => scores[advisor]).map((advisor) => {
    const optionScores = options.map((_option, index) => scores[advisor]?.[index] ?? 2);
    const statedOptionIndex = optionScores.indexOf(Math.max(...optionScores));
    return { advisor, optionScores, statedOptionIndex };
  });
  const absentAdvisors = ADVISORS.filter((advisor) => !scores[advisor]).map((advisor) => ({
    advisor,
    reason: 'timeout' as const,
  }));
  const details = buildCouncilDetails(
    {
      status: absentAdvisors.length === 0 ? 'complete' : 'partial',
      advisorStatuses: mapAdvisors((advisor) => (scores[advisor] ? 'done' : 'timeout')),
      ...councilOverrides,
    },
    { ...buildOptionTally(options, votes), absentAdvisors, ...verdictOverrides },
  );

  const runs = ADVISORS.map((advisor) => {
    const vote = votes.find((candidate) => candidate.advisor === advisor);
    return buildRun(advisor, {
      councilId: details.council.id,
      recommendation: vote ? options[vote.statedOptionIndex] : null,
      optionVotes: vote
        ? options.map((option, index) => ({ option, score: vote.optionScores[index] ?? 0 }))
        : null,
      ...(!vote && { status: 'timeout', reasoning: null, errorCode: 'timeout' }),
    });
  });
  return { ...details, runs };
}
