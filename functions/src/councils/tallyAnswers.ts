import {
  buildMergedTally,
  buildOptionTally,
  type ShortlistVote,
  type VoteResult,
} from '@tercet/domain/buildTally';
import type { MergedOptions } from '../models/advisorClient';
import { containsLabel, restoreNames, type Answer } from './answers';

export function tallyUserOptions(options: string[], answers: Answer[]): VoteResult {
  const votes = answers.map(({ advisor, optionVotes, topOptionIndex }) => ({
    advisor,
    optionScores: optionVotes.map((vote) => vote.score),
    statedOptionIndex: topOptionIndex,
  }));
  return buildOptionTally(options, votes);
}

/** Returns null when the advisor's own top option is not on the shortlist. */
function mapOntoShortlist(answer: Answer, merged: MergedOptions): ShortlistVote | null {
  const mapping = merged.mappings.find(({ label }) => containsLabel(label, answer));
  const shortlistIndexes = mapping?.shortlistIndexes ?? [];
  const topOptionIndex = shortlistIndexes[answer.topOptionIndex] ?? null;
  if (topOptionIndex === null) return null;

  // When several of the advisor's options were merged into one, the highest score stands for them.
  const optionScores = merged.shortlist.map((_, shortlistIndex) => {
    const scores = answer.optionVotes
      .filter((_vote, voteIndex) => shortlistIndexes[voteIndex] === shortlistIndex)
      .map((vote) => vote.score);
    return scores.length === 0 ? null : Math.max(...scores);
  });
  return { advisor: answer.advisor, optionScores, topOptionIndex };
}

/** Returns null when the synthesizer's merge loses a vote or contradicts the votes. */
export function tallyMergedOptions(merged: MergedOptions, answers: Answer[]): VoteResult | null {
  const votes = answers.flatMap((answer) => mapOntoShortlist(answer, merged) ?? []);
  if (votes.length < answers.length) return null;
  const options = merged.shortlist.map((option) => restoreNames(option, answers));
  return buildMergedTally(options, votes, merged.recommendedIndex);
}
