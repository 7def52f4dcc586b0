import type { ReactElement } from 'react';
import { AppText } from '../../atoms/AppText';
import { AppButton } from '../../molecules/common/AppButton';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <AppButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <AppButton label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Sheet>
  );
}
