import { useEffect } from 'react';
import { watchUser } from '../../services/account/userDocument';
import { watchFlags } from '../../services/account/watchFlags';
import { signOutUser } from '../../services/auth/authentication';
import { firestoreReachabilityChanged } from '../../store/connectionSlice';
import { dispatchForUser } from '../../store/dispatchForUser';
import { flagsReceived } from '../../store/flagsSlice';
import { userReceived } from '../../store/sessionSlice';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useUserId } from './useUserId';

/** Keeps the user document and the flags in the store, and signs out when the account is deleted. */
export function useAccountSync(): void {
  const { firebase } = useServices();
  const store = useAppStore();
  const userId = useUserId();

  useEffect(
    () =>
      watchUser(firebase, userId, {
        onUser: (user) => store.dispatch(userReceived(user)),
        // Nothing resets this while signed out, so a late report would block sign-in.
        onReachabilityChange: (isReachable) =>
          dispatchForUser({ store, userId }, firestoreReachabilityChanged(isReachable)),
        onAccountDeleted: () => void signOutUser(firebase),
      }),
    [firebase, store, userId],
  );
  useEffect(
    () => watchFlags(firebase, (flags) => store.dispatch(flagsReceived(flags))),
    [firebase, store],
  );
}
