import type { DecisionFormIssue, ReviewSchedule } from '@tercet/domain/decisionForms';
import type { OutcomeRating } from '@tercet/domain/decisionRecord';
import { MAX_NOTE_LENGTH, MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import { formatShortDate } from './dates';

export const OUTCOME_LABELS: Record<OutcomeRating, string> = {
  positive: 'Glad',
  neutral: 'Mixed',
  negative: 'Regret',
};

export const DECISION_ISSUE_MESSAGES: Record<DecisionFormIssue, string> = {
  choice_missing: 'Pick an option, or say what you chose.',
  choice_too_long: `Shorten this to ${MAX_OPTION_LENGTH} characters.`,
  rating_missing: 'Pick how you feel about it.',
  note_too_long: `Shorten your note to ${MAX_NOTE_LENGTH} characters.`,
};

interface ScheduleChoice {
  schedule: ReviewSchedule;
  label: string;
}

/** A saved review date comes first, so that an edit can leave it as it is. */
export function listReviewSchedules(reviewAt: number | null, nowMs: number): ScheduleChoice[] {
  const choices: ScheduleChoice[] = [
    { schedule: 'week', label: 'A week' },
    { schedule: 'month', label: 'A month' },
    { schedule: 'quarter', label: '3 months' },
    { schedule: 'never', label: 'Never' },
  ];
  if (reviewAt === null) return choices;
  return [{ schedule: 'unchanged', label: formatShortDate(reviewAt, nowMs) }, ...choices];
}
