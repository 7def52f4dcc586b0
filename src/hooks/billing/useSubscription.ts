import { getManageSubscriptionUrl } from '@tercet/domain/product';
import type { Subscription } from '@tercet/domain/subscription';
import { Linking } from 'react-native';
import { showErrorToast } from '../../errors/toasts';
import { selectSubscription } from '../../store/subscriptionSlice';
import { describePlan } from '../../wording/planWording';
import { useAppSelector } from '../common/storeHooks';
import { useCurrentTime } from '../common/useCurrentTime';
import { useServices } from '../common/useServices';
import { usePlan } from '../session/usePlan';

export interface SubscriptionSummary {
  subscription: Subscription | null;
  /** Empty until the user document has loaded. */
  planDescription: string;
  hasPaymentProblem: boolean;
  openManageSubscription: () => void;
}

export function useSubscription(): SubscriptionSummary {
  const { settings, storeBilling } = useServices();
  const subscription = useAppSelector(selectSubscription);
  const planStatus = usePlan();
  const nowMs = useCurrentTime();

  // A subscription is managed in the store that sold it, which may not be this device's.
  const platform = subscription?.platform ?? storeBilling.platform;
  const manageUrl = getManageSubscriptionUrl(platform, settings.applicationId);

  return {
    subscription,
    planDescription: planStatus ? describePlan({ ...planStatus, subscription }, nowMs) : '',
    hasPaymentProblem: subscription?.status === 'past_due',
    openManageSubscription: () => void Linking.openURL(manageUrl).catch(showErrorToast),
  };
}
