import type { Council } from '@tercet/domain/council';
import type { DecisionFormIssue, DecisionValues, ReviewValues } from '@tercet/domain/decisionForms';
import type { DecisionRecord, OutcomeRating } from '@tercet/domain/decisionRecord';
import type { ConfirmedAction } from './confirmation';

/** A form in a sheet. Its values outlast a failed save and a closed sheet. */
export interface SheetForm<Values> {
  isVisible: boolean;
  values: Values;
  /** An overrun at once; something missing only after an attempt to save. */
  issue: DecisionFormIssue | null;
  isSaving: boolean;
  onChange: (changes: Partial<Values>) => void;
  onSave: () => void;
  onClose: () => void;
}

export interface ReviewControls {
  reviewForm: SheetForm<ReviewValues>;
  openReviewForm: (rating?: OutcomeRating) => void;
}

export interface DecisionControls extends ReviewControls {
  /** False while the council loads, and for a council without a verdict. */
  isAvailable: boolean;
  record: DecisionRecord | null;
  nowMs: number;
  decisionForm: SheetForm<DecisionValues>;
  openDecisionForm: (choices: string[]) => void;
  removal: ConfirmedAction;
}

export interface DueReview extends ReviewControls {
  /** The council whose review has been due longest, or null. */
  council: Council | null;
  nowMs: number;
  openVerdict: () => void;
  postpone: () => void;
}
