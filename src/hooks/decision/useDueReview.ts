import type { Council } from '@tercet/domain/council';
import { scheduleReview } from '@tercet/domain/decisionForms';
import { isReviewDue, type DecisionRecord } from '@tercet/domain/decisionRecord';
import { useEffect, useState } from 'react';
import { showToast } from '../../errors/toasts';
import { watchNextReview } from '../../services/decision/decisionRecords';
import type { DueReview } from '../../types/decision';
import { useCurrentTime } from '../common/useCurrentTime';
import { useOpenCouncil } from '../common/useOpenCouncil';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';
import { useDecisionWriter } from './useDecisionWriter';
import { useReviewForm } from './useReviewForm';

export function useDueReview(): DueReview {
  const { firebase } = useServices();
  const userId = useUserId();
  const nowMs = useCurrentTime();
  const openCouncil = useOpenCouncil();
  const [nextCouncil, setNextCouncil] = useState<Council | null>(null);
  useEffect(() => watchNextReview(firebase, userId, setNextCouncil), [firebase, userId]);

  const record = nextCouncil?.decisionRecord ?? null;
  const council = isReviewDue(record, nowMs) ? nextCouncil : null;
  const writeDecision = useDecisionWriter(council);

  async function writeRecord(decisionRecord: DecisionRecord | null): Promise<void> {
    await writeDecision(decisionRecord);
    // The listener reports the write later, and the card should go together with its sheet.
    setNextCouncil((current) =>
      current && current.id === council?.id ? { ...current, decisionRecord } : current,
    );
  }

  const reviewControls = useReviewForm(council, writeRecord);
  const postponement = useServerAction(async () => {
    await writeRecord(record && scheduleReview(record, 'week', Date.now()));
    showToast('info', 'We’ll ask again in a week.');
  });

  return {
    ...reviewControls,
    council,
    nowMs,
    openVerdict: () => {
      if (council) openCouncil(council);
    },
    postpone: () => postponement.run(),
  };
}
