import { randomInt } from 'node:crypto';
import { SKIPPED_ERROR_CODE } from '@tercet/domain/advisorRun';
import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import type { Tally } from '@tercet/domain/verdict';
import type { AnonymousAnswer } from '../models/advisorClient';
import type { StoredRun } from './storedRun';

/** A finished advisor's answer, with the label under which the synthesizer sees it. */
export interface Answer extends AnonymousAnswer {
  advisor: Advisor;
  recommendation: string;
}

const LABEL_PREFIX = 'ADVISOR_';

/** No ordinary text contains these, as it can contain "Advisor A" or "Audi Q7". */
const LABEL_CODES = ['QJ7K', 'XV4N', 'ZW9P'];

/** Gives each finished run a random label. The answers keep the order of `runs`. */
export function collectAnswers(runs: Omit<StoredRun, 'id' | 'councilId'>[]): Answer[] {
  const unusedLabels = LABEL_CODES.map((code) => LABEL_PREFIX + code);
  return runs.flatMap(({ advisor, reasoning, recommendation, optionVotes, topOptionIndex }) => {
    if (reasoning === null || recommendation === null) return [];
    if (optionVotes === null || topOptionIndex === null) return [];
    return unusedLabels
      .splice(randomInt(unusedLabels.length), 1)
      .map((label) => ({ advisor, label, reasoning, recommendation, optionVotes, topOptionIndex }));
  });
}

export function listAbsentAdvisors(runs: StoredRun[]): Tally['absentAdvisors'] {
  return runs.flatMap(({ advisor, status, errorCode }) => {
    if (status !== 'timeout' && status !== 'error') return [];
    return [{ advisor, reason: errorCode === SKIPPED_ERROR_CODE ? 'skipped' : status }];
  });
}

/** Removes the advisors, and sorts by label so that the order does not identify them either. */
export function anonymizeAnswers(answers: Answer[]): AnonymousAnswer[] {
  return answers
    .map(({ label, reasoning, optionVotes, topOptionIndex }) => ({
      label,
      reasoning,
      optionVotes,
      topOptionIndex,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** A model may respell, translate or drop the prefix of a label, so only the code has to match. */
function createLabelPattern({ label }: Answer): RegExp {
  const code = label.slice(LABEL_PREFIX.length);
  return new RegExp(String.raw`(advisor[\\_ -]*)?${code}`, 'gi');
}

export function containsLabel(text: string, answer: Answer): boolean {
  return createLabelPattern(answer).test(text);
}

/** Replaces each label in `text` with its advisor's name. */
export function restoreNames(text: string, answers: Answer[]): string {
  return answers.reduce(
    (restored, answer) =>
      restored.replace(createLabelPattern(answer), ADVISOR_NAMES[answer.advisor]),
    text,
  );
}
