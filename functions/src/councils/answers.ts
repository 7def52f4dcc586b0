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

/** Not "Advisor A", which a question about financial advisors can contain. */
const LABELS = ['ADVISOR_Q7', 'ADVISOR_X4', 'ADVISOR_Z9'];

/** Gives each finished run a random label. The answers keep the order of `runs`. */
export function collectAnswers(runs: StoredRun[]): Answer[] {
  const unusedLabels = [...LABELS];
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

/** Replaces each label in `text` with its advisor's name, also when a model wrote "Advisor Q7". */
export function restoreNames(text: string, answers: Answer[]): string {
  return answers.reduce(
    (restored, { label, advisor }) =>
      restored.replace(new RegExp(label.replace('_', '\\\\?[_ ]'), 'gi'), ADVISOR_NAMES[advisor]),
    text,
  );
}
