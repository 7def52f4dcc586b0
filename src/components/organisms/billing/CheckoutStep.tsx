import type { ReactElement } from 'react';
import type { Checkout } from '../../../types/billing';
import { describeOffer } from '../../../wording/paywallWording';
import { AppText } from '../../atoms/AppText';
import { CheckoutNotice } from '../../molecules/billing/CheckoutNotice';
import { OfferCard } from '../../molecules/billing/OfferCard';
import { OfferSkeleton } from '../../molecules/billing/OfferSkeleton';
import { AppButton } from '../../molecules/common/AppButton';

export interface CheckoutStepProps {
  checkout: Checkout;
  nowMs: number;
  onClose: () => void;
}

/** The price with its button, or the reason why nothing can be bought with the next step. */
export function CheckoutStep({ checkout, nowMs, onClose }: CheckoutStepProps): ReactElement {
  const { state, activeAction } = checkout;
  switch (state.status) {
    case 'loading':
      return <OfferSkeleton />;
    case 'ready': {
      const terms = describeOffer(state.offer, checkout.platform, nowMs);
      return (
        <>
          <OfferCard terms={terms} />
          <AppButton
            label={terms.actionLabel}
            isLoading={activeAction === 'subscribe'}
            isDisabled={activeAction === 'restore'}
            onPress={checkout.subscribe}
          />
          <AppText variant="caption" color="secondaryText" align="center">
            {terms.renewal}
          </AppText>
        </>
      );
    }
    case 'pending':
      return (
        <>
          <CheckoutNotice
            icon="hourglass-outline"
            title="Your payment is pending"
            message="Pro starts as soon as the store confirms it. You don’t need to wait here."
          />
          <AppButton label="Done" onPress={onClose} />
        </>
      );
    case 'unrecorded':
      return (
        <>
          <CheckoutNotice
            icon="sync-outline"
            title="Your purchase is safe"
            message="We couldn’t turn on Pro yet. Try again now, or we’ll do it when you next open Tercet. You won’t pay twice."
          />
          <AppButton
            label="Turn on Pro"
            isLoading={activeAction === 'retrySync'}
            onPress={checkout.retrySync}
          />
        </>
      );
    case 'store_unavailable':
      return (
        <>
          <CheckoutNotice
            icon="cloud-offline-outline"
            title="We can’t reach the store"
            message="Check your connection, and that this device is signed in to its store account."
          />
          <AppButton label="Try again" onPress={checkout.reload} />
        </>
      );
  }
}
