import { ADVISORS, MIN_ADVISOR_COUNT, type Advisor } from './advisors';
import { MAX_ADVISOR_SCORE } from './limits';

export interface AdvisorVote {
  advisor: Advisor;
  /** One integer score 0-10 per option, in input order. */
  optionScores: number[];
  statedOptionIndex: number;
}

export interface VoteTally {
  recommendedOptionIndex: number;
  /** The options that only input order separates, or empty when one option won. */
  tiedOptionIndexes: number[];
  consensusScore: number;
  voteSplit: string;
  /** 0-100 per option, in input order. */
  shortlistScores: number[];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the members of `indexes` at which `values` is highest. */
function findMaxIndexes(values: number[], indexes = [...values.keys()]): number[] {
  const maxValue = Math.max(...values.filter((_, index) => indexes.includes(index)));
  return indexes.filter((index) => values[index] === maxValue);
}

/** The highest score wins. The stated choice breaks a tie, then input order. */
export function findTopOptionIndex(optionScores: number[], statedOptionIndex: number): number {
  const maxIndexes = findMaxIndexes(optionScores);
  return maxIndexes.includes(statedOptionIndex) ? statedOptionIndex : Math.min(...maxIndexes);
}

/** The number of top votes per option. */
export function countVotes(topOptionIndexes: number[], optionCount: number): number[] {
  return Array.from(
    { length: optionCount },
    (_, optionIndex) => topOptionIndexes.filter((index) => index === optionIndex).length,
  );
}

/** "2–1", or "3" for a unanimous vote. */
export function computeVoteSplit(voteCounts: number[]): string {
  return voteCounts
    .filter((count) => count > 0)
    .sort((first, second) => second - first)
    .join('–');
}

/** The mean of 0-10 `scores` on the 0-100 scale. */
export function computeOptionScore(scores: number[]): number {
  return Math.round((10 * sumValues(scores)) / scores.length);
}

/** `|a - b|` for every pair of `scores`. */
function listPairDifferences(scores: number[]): number[] {
  return scores.flatMap((score, index) =>
    scores.slice(index + 1).map((otherScore) => Math.abs(score - otherScore)),
  );
}

/** 100 × pluralityCount / advisorCount × (1 − meanDifference / 10 × 0.5) */
function computeConsensusScore(
  scoresByOption: number[][],
  pluralityCount: number,
  advisorCount: number,
): number {
  const differences = scoresByOption.flatMap(listPairDifferences);
  const scale = 2 * MAX_ADVISOR_SCORE * differences.length;
  // A single division of integers represents an exact half exactly, so it always rounds up.
  return Math.round(
    (100 * pluralityCount * (scale - sumValues(differences))) / (advisorCount * scale),
  );
}

function isValidScore(score: number): boolean {
  return Number.isInteger(score) && score >= 0 && score <= MAX_ADVISOR_SCORE;
}

/** Transposes `votes` into one list of scores per option. */
function groupScoresByOption(votes: AdvisorVote[]): number[][] {
  if (votes.length < MIN_ADVISOR_COUNT || votes.length > ADVISORS.length) {
    throw new RangeError(`votes.length must be 2 or 3, received ${votes.length}`);
  }
  const optionCount = Math.max(1, ...votes.map((vote) => vote.optionScores.length));
  return Array.from({ length: optionCount }, (_, optionIndex) =>
    votes.map(({ advisor, optionScores }) => {
      const score = optionScores[optionIndex];
      if (score !== undefined && isValidScore(score)) return score;
      throw new RangeError(
        `optionScores[${optionIndex}] of ${advisor} must be an integer 0-10, received ${score}`,
      );
    }),
  );
}

/** The option with the most top votes wins. The higher mean score breaks a tie, then input order. */
export function computeVoteTally(votes: AdvisorVote[]): VoteTally {
  const scoresByOption = groupScoresByOption(votes);
  const voteCounts = countVotes(
    votes.map((vote) => findTopOptionIndex(vote.optionScores, vote.statedOptionIndex)),
    scoresByOption.length,
  );
  const leadingIndexes = findMaxIndexes(scoresByOption.map(sumValues), findMaxIndexes(voteCounts));
  return {
    recommendedOptionIndex: Math.min(...leadingIndexes),
    tiedOptionIndexes: leadingIndexes.length > 1 ? leadingIndexes : [],
    consensusScore: computeConsensusScore(scoresByOption, Math.max(...voteCounts), votes.length),
    voteSplit: computeVoteSplit(voteCounts),
    shortlistScores: scoresByOption.map(computeOptionScore),
  };
}
