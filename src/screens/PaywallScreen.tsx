import type { ReactElement } from 'react';
import { DailyLimitView } from '../components/organisms/billing/DailyLimitView';
import { ProOfferView } from '../components/organisms/billing/ProOfferView';
import { useCheckout } from '../hooks/billing/useCheckout';
import { usePlanLimits } from '../hooks/billing/usePlanLimits';
import { useCurrentTime } from '../hooks/common/useCurrentTime';
import { useLegalPages } from '../hooks/common/useLegalPages';
import { usePlan } from '../hooks/session/usePlan';
import type { RootScreenProps } from '../navigation/routes';
import { describeFreeAllowance } from '../wording/paywallWording';

interface ProOfferProps {
  isLimitReached: boolean;
  nowMs: number;
  onClose: () => void;
}

// Its own component, so that the daily-limit state never contacts the store.
function ProOffer({ isLimitReached, nowMs, onClose }: ProOfferProps): ReactElement {
  const checkout = useCheckout(onClose);
  const { freeMonthlyLimit, proDailyLimit } = usePlanLimits();
  const { openTerms, openPrivacy } = useLegalPages();
  const isUsedUp = usePlan()?.remainingFreeCount === 0 || isLimitReached;
  return (
    <ProOfferView
      message={describeFreeAllowance({ freeMonthlyLimit, isUsedUp }, nowMs)}
      proDailyLimit={proDailyLimit}
      checkout={checkout}
      nowMs={nowMs}
      onOpenTerms={openTerms}
      onOpenPrivacy={openPrivacy}
      onClose={onClose}
    />
  );
}

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const { proDailyLimit } = usePlanLimits();
  const nowMs = useCurrentTime();

  function closePaywall(): void {
    // A purchase can complete while the screen is already sliding away.
    if (navigation.isFocused()) navigation.goBack();
  }

  return reason === 'daily_limit_reached' ? (
    <DailyLimitView proDailyLimit={proDailyLimit} nowMs={nowMs} onClose={closePaywall} />
  ) : (
    <ProOffer
      isLimitReached={reason === 'free_limit_reached'}
      nowMs={nowMs}
      onClose={closePaywall}
    />
  );
}
