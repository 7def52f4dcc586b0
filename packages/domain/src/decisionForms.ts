import type { DecisionRecord, OutcomeRating } from './decisionRecord';
import { MAX_NOTE_LENGTH, MAX_OPTION_LENGTH } from './limits';
import { addPeriod, type Period } from './period';
import { measureText, normalizeText } from './text';

const REVIEW_DELAYS = {
  week: { count: 1, unit: 'week' },
  month: { count: 1, unit: 'month' },
  quarter: { count: 3, unit: 'month' },
} satisfies Record<string, Period>;

export type ReviewSchedule = keyof typeof REVIEW_DELAYS | 'never' | 'unchanged';

export interface DecisionValues {
  /** A shortlist option, the user's own words, or nothing yet. */
  selection: { option: string } | 'custom' | null;
  customText: string;
  reviewSchedule: ReviewSchedule;
}

export interface ReviewValues {
  rating: OutcomeRating | null;
  note: string;
}

export type DecisionFormIssue =
  'choice_missing' | 'choice_too_long' | 'rating_missing' | 'note_too_long';

export function getDecisionValues(
  record: DecisionRecord | null,
  choices: string[],
): DecisionValues {
  if (record === null) return { selection: null, customText: '', reviewSchedule: 'month' };
  const { chosenOption, reviewAt } = record;
  const reviewSchedule = reviewAt === null ? 'never' : 'unchanged';
  return choices.includes(chosenOption)
    ? { selection: { option: chosenOption }, customText: '', reviewSchedule }
    : { selection: 'custom', customText: chosenOption, reviewSchedule };
}

function getChosenOption({ selection, customText }: DecisionValues): string {
  return selection === 'custom' ? normalizeText(customText) : (selection?.option ?? '');
}

export function findDecisionIssue(values: DecisionValues): DecisionFormIssue | null {
  const length = measureText(getChosenOption(values));
  if (length === 0) return 'choice_missing';
  return length > MAX_OPTION_LENGTH ? 'choice_too_long' : null;
}

export function findReviewIssue({ rating, note }: ReviewValues): DecisionFormIssue | null {
  if (measureText(note) > MAX_NOTE_LENGTH) return 'note_too_long';
  return rating === null ? 'rating_missing' : null;
}

export function scheduleReview(
  record: DecisionRecord,
  schedule: ReviewSchedule,
  nowMs: number,
): DecisionRecord {
  if (schedule === 'unchanged') return record;
  const reviewAt = schedule === 'never' ? null : addPeriod(nowMs, REVIEW_DELAYS[schedule]);
  return { ...record, reviewAt };
}

/** An edit keeps the original `decidedAt` and the review's outcome. */
export function applyDecision(
  record: DecisionRecord | null,
  values: DecisionValues,
  nowMs: number,
): DecisionRecord {
  const defaults = { decidedAt: nowMs, reviewAt: null, outcomeRating: null, outcomeNote: null };
  const nextRecord = { ...defaults, ...record, chosenOption: getChosenOption(values) };
  return scheduleReview(nextRecord, values.reviewSchedule, nowMs);
}

export function applyReview(
  record: DecisionRecord,
  { rating, note }: ReviewValues,
): DecisionRecord {
  return { ...record, outcomeRating: rating, outcomeNote: normalizeText(note) || null };
}
