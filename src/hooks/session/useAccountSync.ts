import { useEffect } from 'react';
import { watchUser } from '../../services/account/userDocument';
import { watchFlags } from '../../services/account/watchFlags';
import { signOutUser } from '../../services/auth/authentication';
import { firestoreReachabilityChanged } from '../../store/connectionSlice';
import { flagsReceived } from '../../store/flagsSlice';
import { userReceived } from '../../store/sessionSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useUserId } from './useUserId';

/** Keeps the user document and the flags in the store, and signs out when the account is deleted. */
export function useAccountSync(): void {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const userId = useUserId();

  useEffect(
    () =>
      watchUser(firebase, userId, {
        onUser: (user) => dispatch(userReceived(user)),
        onReachabilityChange: (isReachable) => dispatch(firestoreReachabilityChanged(isReachable)),
        onAccountDeleted: () => void signOutUser(firebase),
      }),
    [firebase, dispatch, userId],
  );
  useEffect(
    () => watchFlags(firebase, (flags) => dispatch(flagsReceived(flags))),
    [firebase, dispatch],
  );
}
