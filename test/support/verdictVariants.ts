import { ADVISORS } from '@tercet/domain/advisors';
import type { CouncilDetails } from '@tercet/domain/council';
import { MAX_OPTION_COUNT, MAX_OPTION_LENGTH, MAX_QUESTION_LENGTH } from '@tercet/domain/limits';
import type { ShortlistEntry } from '@tercet/domain/verdict';
import { buildCouncilDetails } from './councilFixtures';

/** `scores` are in `ADVISORS` order; `voterIndexes` are the advisors that put this option first. */
function buildEntry(
  option: string,
  score: number,
  scores: (number | null)[],
  voterIndexes: number[],
): ShortlistEntry {
  const votes = ADVISORS.slice(0, scores.length).map((advisor, index) => ({
    advisor,
    choice: voterIndexes.includes(index),
    score: scores[index] ?? null,
  }));
  return { option, score, votes };
}

/** A council in which every text field holds `text`, repeated up to a length that is large for that field. */
export function buildRepeatedTextCouncil(text: string): CouncilDetails {
  const repeatText = (length: number): string =>
    Array.from(text.repeat(length)).slice(0, length).join('');
  const options = Array.from(
    { length: MAX_OPTION_COUNT },
    (_, index) => `${repeatText(MAX_OPTION_LENGTH - 1)}${index}`,
  );
  const points = [repeatText(150), repeatText(150), repeatText(150)];
  return buildCouncilDetails(
    { question: repeatText(MAX_QUESTION_LENGTH), options },
    {
      recommendation: options[0],
      shortlist: options.map((option, index) =>
        buildEntry(option, 70, [7, 7, 7], [[0, 1], [2]][index] ?? []),
      ),
      rationale: repeatText(500),
      agreed: points,
      disagreements: points.map((point) => ({ point, advisors: ['gpt', 'gemini'] })),
      reversalCondition: repeatText(150),
      primaryRisk: repeatText(150),
      firstAction: repeatText(150),
      missingFacts: points,
    },
  );
}

export const VERDICT_VARIANTS = {
  split: buildCouncilDetails(),
  partial: buildCouncilDetails(
    { status: 'partial' },
    {
      consensusScore: 97,
      voteSplit: '2',
      advisorsUsed: 2,
      absentAdvisors: [{ advisor: 'gemini', reason: 'timeout' }],
      shortlist: [
        buildEntry('Take the Berlin offer', 85, [8, 9], [0, 1]),
        buildEntry('Stay and ask for a raise', 55, [6, 5], []),
      ],
      disagreements: [],
      missingFacts: [],
    },
  ),
  tie: buildCouncilDetails(
    {},
    {
      consensusScore: 30,
      voteSplit: '1–1–1',
      tiedOptions: ['Take the Berlin offer', 'Stay and ask for a raise'],
      shortlist: [
        buildEntry('Take the Berlin offer', 67, [8, 6, 6], [0]),
        buildEntry('Stay and ask for a raise', 67, [6, 8, 6], [1]),
        buildEntry('Keep looking until June', 50, [4, 4, 7], [2]),
      ],
      agreed: [],
    },
  ),
  noMajorityWithoutOptions: buildCouncilDetails(
    { options: [] },
    {
      consensusScore: 33,
      voteSplit: '1–1–1',
      shortlist: [
        buildEntry('Take the Berlin offer', 80, [9, 7, null], [0]),
        buildEntry('Stay and ask for a raise', 70, [6, 8, null], [1]),
        buildEntry('Keep looking until June', 70, [null, null, 7], [2]),
      ],
    },
  ),
  longText: buildRepeatedTextCouncil(
    `Should we move? ${'Donaudampfschiff'.repeat(4)} 引っ越す 🙂 `,
  ),
  rightToLeft: buildRepeatedTextCouncil('هل أقبل عرض العمل في برلين أم أبقى هنا؟ '),
} satisfies Record<string, CouncilDetails>;
