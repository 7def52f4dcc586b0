import type { ReportReason } from '@tercet/domain/callables';
import { useState } from 'react';
import { showToast } from '../../errors/toasts';
import { callFunction } from '../../services/firebase/callFunction';
import type { ReportControls, ReportForm } from '../../types/report';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

interface VerdictReport {
  openReportSheet: () => void;
  reportSheet: ReportControls;
}

const EMPTY_FORM: ReportForm = { reason: null, comment: '' };

/** The form is cleared only by a report that was sent, not by a failure or by closing the sheet. */
export function useVerdictReport(councilId: string): VerdictReport {
  const { firebase } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const [form, setForm] = useState(EMPTY_FORM);
  const { run, isPending } = useServerAction(async (reason: ReportReason) => {
    await callFunction(firebase, 'reportVerdict', { councilId, reason, comment: form.comment });
    setIsVisible(false);
    setForm(EMPTY_FORM);
    showToast('success', 'Report sent. Thank you.');
  });

  return {
    openReportSheet: () => setIsVisible(true),
    reportSheet: {
      isVisible,
      form,
      isPending,
      onFormChange: setForm,
      onSend: run,
      onClose: () => setIsVisible(false),
    },
  };
}
