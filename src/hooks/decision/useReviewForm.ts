import type { Council } from '@tercet/domain/council';
import { applyReview, findReviewIssue, type ReviewValues } from '@tercet/domain/decisionForms';
import type { ReviewControls } from '../../types/decision';
import type { DecisionWriter } from './useDecisionWriter';
import { useSheetForm } from './useSheetForm';

export function useReviewForm(
  council: Council | null,
  writeRecord: DecisionWriter,
): ReviewControls {
  const record = council?.decisionRecord ?? null;
  const savedValues = { rating: record?.outcomeRating ?? null, note: record?.outcomeNote ?? '' };
  const { form, open } = useSheetForm<ReviewValues>({
    subjectId: record ? `${council?.id}:${record.decidedAt}` : undefined,
    emptyValues: savedValues,
    findIssue: findReviewIssue,
    save: (values) => writeRecord(record && applyReview(record, values)),
  });
  return {
    reviewForm: form,
    openReviewForm: (rating) => open(savedValues, rating && { rating }),
  };
}
