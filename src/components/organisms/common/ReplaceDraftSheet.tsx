import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface ReplaceDraftSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReplaceDraftSheet(props: ReplaceDraftSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Replace your draft?"
      message="You have a question on Home that you haven’t sent yet."
      confirmLabel="Replace draft"
      cancelLabel="Keep draft"
      {...props}
    />
  );
}
