import { useEffect } from 'react';
import { AppState } from 'react-native';
import { readBoundPurchases, syncPurchases } from '../../services/billing/purchaseSync';
import { watchSubscription } from '../../services/billing/watchSubscription';
import { subscriptionReceived } from '../../store/subscriptionSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useIsOffline } from '../common/useIsOffline';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';
import { useBillingAccountId } from './useBillingAccountId';

/**
 * Keeps the subscription in the store, and sends this user's purchases to the server: at launch, on
 * reconnecting, on returning to the foreground, and when the app store reports a change.
 */
export function usePurchaseSync(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const billingAccountId = useBillingAccountId();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      watchSubscription(services.firebase, userId, (subscription) =>
        dispatch(subscriptionReceived(subscription)),
      ),
    [services, dispatch, userId],
  );

  useEffect(() => {
    if (billingAccountId === null || isOffline) return undefined;

    const syncBoundPurchases = (): void => {
      readBoundPurchases(services.storeBilling, billingAccountId)
        .then((purchases) => syncPurchases(services, purchases))
        // The purchase stays with the store, so the next trigger tries again.
        .catch(() => undefined);
    };

    const unsubscribeFromStore = services.storeBilling.watchPurchases(syncBoundPurchases);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncBoundPurchases();
    });
    syncBoundPurchases();
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [services, billingAccountId, isOffline]);
}
