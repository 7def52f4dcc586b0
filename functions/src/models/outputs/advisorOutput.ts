import { MAX_ADVISOR_SCORE, MAX_OPTION_LENGTH, MIN_OPTION_COUNT } from '@tercet/domain/limits';
import { normalizeText } from '@tercet/domain/text';
import * as z from 'zod';
import type { AdvisorOutput } from '../advisorClient';
import { ModelError } from '../modelError';
import { isSameOption, requireText, truncateText } from './outputText';

const MAX_OWN_OPTION_COUNT = 4;

/** Keys stream in schema order, so `reasoning` is first. */
export const advisorResponseSchema = z.object({
  reasoning: z.string(),
  optionVotes: z.array(z.object({ option: z.string(), score: z.number() })),
  choice: z.string(),
});

export type AdvisorResponse = z.infer<typeof advisorResponseSchema>;

type OptionVote = AdvisorOutput['optionVotes'][number];

function parseScore(score: number): number {
  if (score < 0 || score > MAX_ADVISOR_SCORE) {
    throw new ModelError(
      'invalid_output',
      `score must be 0-${MAX_ADVISOR_SCORE}, received ${score}`,
    );
  }
  return Math.round(score);
}

/**
 * Returns the vote for each input option. Text is matched first, because a model may reorder or add
 * options. A reworded option is matched by its index, but only when no other vote has moved.
 */
function alignVotes(votes: OptionVote[], options: string[]): OptionVote[] {
  const matches = options.map((option) => votes.find((vote) => isSameOption(vote.option, option)));
  if (matches.every((vote) => vote !== undefined)) return matches;

  const isInInputOrder = matches.every((vote, index) => !vote || vote === votes[index]);
  if (isInInputOrder && votes.length === options.length) return votes;
  throw new ModelError(
    'invalid_output',
    `the ${votes.length} optionVotes do not match the ${options.length} input options`,
  );
}

/** Drops blank and repeated options, then the lowest scores above the maximum count. */
function selectOwnVotes(votes: OptionVote[]): OptionVote[] {
  const distinctVotes = votes.filter(
    ({ option }, index) =>
      normalizeText(option) !== '' &&
      index === votes.findIndex((vote) => isSameOption(vote.option, option)),
  );
  if (distinctVotes.length < MIN_OPTION_COUNT) {
    throw new ModelError(
      'invalid_output',
      `optionVotes must have at least ${MIN_OPTION_COUNT} distinct options, received ${distinctVotes.length}`,
    );
  }
  const bestVotes = sortByScore(distinctVotes).slice(0, MAX_OWN_OPTION_COUNT);
  return distinctVotes.filter((vote) => bestVotes.includes(vote));
}

function sortByScore(votes: OptionVote[]): OptionVote[] {
  return [...votes].sort((left, right) => right.score - left.score);
}

/** The stated choice only breaks ties, so the highest score replaces one that matches no option. */
function findStatedOptionIndex(votes: OptionVote[], choice: string): number {
  const statedVote =
    votes.find(({ option }) => isSameOption(option, choice)) ?? sortByScore(votes)[0];
  return votes.findIndex((vote) => vote === statedVote);
}

export function parseAdvisorOutput(response: AdvisorResponse, options: string[]): AdvisorOutput {
  const reasoning = requireText(response.reasoning, 'reasoning');
  const votes =
    options.length > 0
      ? alignVotes(response.optionVotes, options)
      : selectOwnVotes(response.optionVotes);
  return {
    reasoning,
    optionVotes: votes.map(({ option, score }, index) => ({
      option: options[index] ?? truncateText(normalizeText(option), MAX_OPTION_LENGTH),
      score: parseScore(score),
    })),
    statedOptionIndex: findStatedOptionIndex(votes, response.choice),
  };
}
