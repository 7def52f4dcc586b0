import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reconnectFirestore } from '../../services/firebase/reconnectFirestore';
import { selectIsConnected, selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector, useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';

/**
 * Retries an unreachable Firestore when the connection returns or the app comes to the foreground.
 * The SDK detects both only in a browser. On a phone it waits out a backoff of about a minute.
 */
export function useFirestoreReconnection(): void {
  const { firebase } = useServices();
  const store = useAppStore();
  const isConnected = useAppSelector(selectIsConnected);

  useEffect(() => {
    if (!isConnected) return undefined;
    function reconnectIfUnreachable(): void {
      if (selectIsOffline(store.getState())) void reconnectFirestore(firebase);
    }
    reconnectIfUnreachable();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') reconnectIfUnreachable();
    });
    return () => subscription.remove();
  }, [firebase, store, isConnected]);
}
