import { createHash } from 'node:crypto';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { AdvisorOutput } from '../../functions/src/models/advisorClient';
import { proposeOptions } from './proposeOptions';

/** The dissenter is one of the three advisors, or nobody in two of five cases. */
const DISSENT_CASE_COUNT = 5;

function hashText(...parts: string[]): number {
  return createHash('sha256').update(parts.join('\n')).digest().readUInt32BE();
}

function listOptions({ question, options }: CouncilInput): string[] {
  return options.length > 0 ? options : proposeOptions(question);
}

/** The majority's order of preference, best first. It does not depend on the input order. */
export function rankOptions(input: CouncilInput): string[] {
  return [...listOptions(input)].sort(
    (left, right) => hashText(input.question, left) - hashText(input.question, right),
  );
}

function rankOptionsForAdvisor(input: CouncilInput, advisor: Advisor): string[] {
  const ranking = rankOptions(input);
  const dissenter = ADVISORS[hashText(input.question) % DISSENT_CASE_COUNT];
  return advisor === dissenter ? [...ranking.slice(0, 2).reverse(), ...ranking.slice(2)] : ranking;
}

export function generateVotes(
  input: CouncilInput,
  advisor: Advisor,
): Omit<AdvisorOutput, 'reasoning'> {
  const ranking = rankOptionsForAdvisor(input, advisor);
  const optionVotes = listOptions(input).map((option) => {
    const variation = hashText(input.question, option, advisor) % 2;
    return { option, score: 8 - 2 * ranking.indexOf(option) + variation };
  });
  const statedOptionIndex = optionVotes.findIndex(({ option }) => option === ranking[0]);
  return { optionVotes, statedOptionIndex };
}
