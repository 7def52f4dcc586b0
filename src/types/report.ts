import type { ReportReason } from '@tercet/domain/callables';

export interface ReportForm {
  reason: ReportReason | null;
  comment: string;
}

/** What `useVerdictReport` gives `ReportSheet`. */
export interface ReportControls {
  isVisible: boolean;
  form: ReportForm;
  isPending: boolean;
  onFormChange: (form: ReportForm) => void;
  onSend: (reason: ReportReason) => void;
  onClose: () => void;
}
