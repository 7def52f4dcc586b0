import { MAX_OPTION_COUNT } from '@tercet/domain/limits';
import type { AnonymousAnswer, MergedOptions } from '../../functions/src/models/advisorClient';

export function getTopOption({ optionVotes, topOptionIndex }: AnonymousAnswer): string {
  return optionVotes[topOptionIndex]?.option ?? '';
}

/** Merges options with equal text, ordered by top votes and then by total score. */
export function mergeOptions(answers: AnonymousAnswer[]): MergedOptions {
  const votes = answers.flatMap(({ optionVotes }) => optionVotes);
  const shortlist = [...new Set(votes.map(({ option }) => option))]
    .map((option) => ({
      option,
      voteCount: answers.filter((answer) => getTopOption(answer) === option).length,
      totalScore: votes.reduce((sum, vote) => sum + (vote.option === option ? vote.score : 0), 0),
    }))
    .sort((left, right) => right.voteCount - left.voteCount || right.totalScore - left.totalScore)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ option }) => option);

  const mappings = answers.map(({ label, optionVotes }) => ({
    label,
    shortlistIndexes: optionVotes.map(({ option }) =>
      shortlist.includes(option) ? shortlist.indexOf(option) : null,
    ),
  }));
  return { shortlist, recommendedIndex: 0, mappings };
}
