import { useState } from 'react';
import { showErrorToast } from '../../errors/toasts';
import { signOutUser } from '../../services/auth/authentication';
import type { ConfirmedAction } from '../../types/confirmation';
import { useServices } from '../common/useServices';

/** Signing out needs no server, so it also works offline. */
export function useSignOut(): ConfirmedAction {
  const { firebase } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  function signOut(): void {
    setIsVisible(false);
    signOutUser(firebase).catch(showErrorToast);
  }

  return {
    requestConfirmation: () => setIsVisible(true),
    sheet: { isVisible, isPending: false, onConfirm: signOut, onClose: () => setIsVisible(false) },
  };
}
