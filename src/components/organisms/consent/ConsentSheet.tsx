import type { ReactElement } from 'react';
import { IconTextRow } from '../../molecules/common/IconTextRow';
import { ConfirmSheet } from '../common/ConfirmSheet';

export interface ConsentSheetProps {
  isVisible: boolean;
  isPending: boolean;
  onAllow: () => void;
  onClose: () => void;
}

export function ConsentSheet({ onAllow, ...sheetProps }: ConsentSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Before you ask"
      message="Tercet needs your permission to send your questions to the advisors."
      confirmLabel="Allow"
      cancelLabel="Not now"
      onConfirm={onAllow}
      {...sheetProps}
    >
      <IconTextRow
        icon="paper-plane-outline"
        title="Where your question goes"
        description="Your question and options go to OpenAI, Anthropic and Google. Your e-mail address doesn’t."
      />
      <IconTextRow
        icon="person-outline"
        title="For adults"
        description="You confirm that you’re 18 or older."
      />
      <IconTextRow
        icon="shield-checkmark-outline"
        title="You stay in control"
        description="Withdraw this any time in Settings."
      />
    </ConfirmSheet>
  );
}
