import { isVerdictStatus, type Council } from '@tercet/domain/council';
import { applyDecision, findDecisionIssue, getDecisionValues } from '@tercet/domain/decisionForms';
import { useState } from 'react';
import type { DecisionControls } from '../../types/decision';
import { useCurrentTime } from '../common/useCurrentTime';
import { useServerAction } from '../common/useServerAction';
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

  const [isRemovalRequested, setIsRemovalRequested] = useState(false);
  const removal = useServerAction(async () => {
    await writeRecord(null);
    setIsRemovalRequested(false);
  });

  return {
    ...reviewControls,
    isAvailable: council !== null && isVerdictStatus(council.status),
    record,
    nowMs,
    decisionForm: form,
    openDecisionForm: (choices) => open(getDecisionValues(record, choices)),
    removalSheet: {
      isVisible: isRemovalRequested,
      isPending: removal.isPending,
      onConfirm: () => removal.run(),
      onClose: () => setIsRemovalRequested(false),
    },
    requestRemoval: () => setIsRemovalRequested(true),
  };
}
