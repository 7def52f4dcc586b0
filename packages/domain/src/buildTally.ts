import type { Advisor } from './advisors';
import { MIN_OPTION_COUNT } from './limits';
import type { ShortlistEntry, Tally } from './verdict';
import {
  computeOptionScore,
  computeVoteSplit,
  computeVoteTally,
  countVotes,
  findTopOptionIndex,
  type AdvisorVote,
} from './voteTally';

/** An advisor's vote on a shortlist. A score is null when the advisor did not score that option. */
export interface ShortlistVote {
  advisor: Advisor;
  optionScores: (number | null)[];
  topOptionIndex: number;
}

export type VoteResult = Omit<Tally, 'absentAdvisors'>;

/** The recommended option first, then the others by score. An option that nobody scored is left out. */
function buildShortlist(
  options: string[],
  votes: ShortlistVote[],
  recommendedOptionIndex: number,
): ShortlistEntry[] {
  const recommendedEntries: ShortlistEntry[] = [];
  const otherEntries: ShortlistEntry[] = [];
  options.forEach((option, optionIndex) => {
    const entryVotes = votes.map(({ advisor, optionScores, topOptionIndex }) => ({
      advisor,
      choice: topOptionIndex === optionIndex,
      score: optionScores[optionIndex] ?? null,
    }));
    const scores = entryVotes.flatMap((vote) => vote.score ?? []);
    if (scores.length === 0) return;
    const entries = optionIndex === recommendedOptionIndex ? recommendedEntries : otherEntries;
    entries.push({ option, score: computeOptionScore(scores), votes: entryVotes });
  });
  otherEntries.sort((first, second) => second.score - first.score);
  return [...recommendedEntries, ...otherEntries];
}

/** The result of a question with options. */
export function buildOptionTally(options: string[], votes: AdvisorVote[]): VoteResult {
  const { recommendedOptionIndex, tiedOptionIndexes, consensusScore, voteSplit } =
    computeVoteTally(votes);
  const recommendation = options[recommendedOptionIndex];
  if (recommendation === undefined) {
    throw new RangeError(
      `optionScores.length must equal options.length, which is ${options.length}`,
    );
  }
  const shortlistVotes = votes.map(({ advisor, optionScores, statedOptionIndex }) => ({
    advisor,
    optionScores,
    topOptionIndex: findTopOptionIndex(optionScores, statedOptionIndex),
  }));
  return {
    recommendation,
    consensusScore,
    voteSplit,
    advisorsUsed: votes.length,
    tiedOptions: options.filter((_, index) => tiedOptionIndexes.includes(index)),
    shortlist: buildShortlist(options, shortlistVotes, recommendedOptionIndex),
  };
}

/**
 * The result of a question without options, from votes on the synthesizer's merged `options`.
 * Returns null when the merge is inconsistent: a vote is not on the shortlist, another option has
 * more votes than the recommended one, or fewer than two options have a score.
 */
export function buildMergedTally(
  options: string[],
  votes: ShortlistVote[],
  recommendedOptionIndex: number,
): VoteResult | null {
  const topOptionIndexes = votes.map((vote) => vote.topOptionIndex);
  const voteCounts = countVotes(topOptionIndexes, options.length);
  const matchCount = voteCounts[recommendedOptionIndex];
  const recommendation = options[recommendedOptionIndex];
  const shortlist = buildShortlist(options, votes, recommendedOptionIndex);

  if (topOptionIndexes.some((index) => options[index] === undefined)) return null;
  if (recommendation === undefined || matchCount !== Math.max(...voteCounts)) return null;
  if (shortlist.length < MIN_OPTION_COUNT) return null;
  return {
    recommendation,
    consensusScore: Math.round((100 * matchCount) / votes.length),
    voteSplit: computeVoteSplit(voteCounts),
    advisorsUsed: votes.length,
    tiedOptions: [],
    shortlist,
  };
}
