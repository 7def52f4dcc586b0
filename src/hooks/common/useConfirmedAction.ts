import { useState } from 'react';
import { showToast } from '../../errors/toasts';
import type { ConfirmedAction } from '../../types/confirmation';
import { useServerAction } from './useServerAction';

/** A server action behind a confirmation sheet. The sheet stays open when the action fails. */
export function useConfirmedAction(
  action: () => Promise<unknown>,
  successMessage: string,
): ConfirmedAction {
  const [isVisible, setIsVisible] = useState(false);
  const { run, isPending } = useServerAction(async () => {
    await action();
    setIsVisible(false);
    showToast('success', successMessage);
  });
  return {
    requestConfirmation: () => setIsVisible(true),
    sheet: { isVisible, isPending, onConfirm: () => run(), onClose: () => setIsVisible(false) },
  };
}
