import { DELETE_CONFIRMATION } from '@tercet/domain/callables';
import { signOutUser } from '../../services/auth/authentication';
import { callFunction } from '../../services/firebase/callFunction';
import { isSignedIn } from '../../store/dispatchForUser';
import type { ConfirmedAction } from '../../types/confirmation';
import { useAppStore } from '../common/storeHooks';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

export function useAccountDeletion(): ConfirmedAction {
  const { firebase } = useServices();
  const scope = { store: useAppStore(), userId: useUserId() };

  // The user listener signs out as soon as the account is gone, which can be long before the
  // function has removed every record and answered. The server finishes without the app.
  return useConfirmedAction(async () => {
    try {
      await callFunction(firebase, 'deleteAccount', { confirmation: DELETE_CONFIRMATION });
    } catch (error) {
      if (isSignedIn(scope)) throw error;
    }
    if (isSignedIn(scope)) await signOutUser(firebase);
  }, 'Your account was deleted.');
}
