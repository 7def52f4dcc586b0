import { isVerdictStatus, type Council } from '@tercet/domain/council';
import { applyDecision, findDecisionIssue, getDecisionValues } from '@tercet/domain/decisionForms';
import type { DecisionControls } from '../../types/decision';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { useCurrentTime } from '../common/useCurrentTime';
import { useDecisionWriter } from './useDecisionWriter';
import { useReviewForm } from './useReviewForm';
import { useSheetForm } from './useSheetForm';

/** Records, reviews, edits and removes the decision on a verdict. */
export function useDecisionRecord(council: Council | null): DecisionControls {
  const record = council?.decisionRecord ?? null;
  const nowMs = useCurrentTime();
  const writeRecord = useDecisionWriter(council);
  const reviewControls = useReviewForm(council, writeRecord);
  const { form, open } = useSheetForm({
    subjectId: council?.id,
    emptyValues: getDecisionValues(null, []),
    findIssue: findDecisionIssue,
    save: (values) => writeRecord(applyDecision(record, values, Date.now())),
  });
  const removal = useConfirmedAction(() => writeRecord(null), 'Decision removed.');

  return {
    ...reviewControls,
    isAvailable: council !== null && isVerdictStatus(council.status),
    record,
    nowMs,
    decisionForm: form,
    openDecisionForm: (choices) => open(getDecisionValues(record, choices)),
    removal,
  };
}
