import type { Period } from '@tercet/domain/period';
import type { PlayOffer } from '../../../modules/store-billing/src/playBillingModule';
import type { Offer } from '../../types/billing';

const ISO_DURATION = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

export interface SelectedOffer {
  offerToken: string;
  offer: Offer;
}

/** Play writes a 10-day trial as `P1W3D`, so weeks with days become days. */
export function parseIsoPeriod(duration: string, cycleCount = 1): Period {
  const [years = 0, months = 0, weeks = 0, days = 0] =
    ISO_DURATION.exec(duration)
      ?.slice(1)
      .map((digits) => Number(digits ?? 0) * cycleCount) ?? [];
  const totalMonths = years * 12 + months;
  const totalDays = weeks * 7 + days;
  if (totalMonths > 0 && totalDays === 0) {
    return months === 0 ? { count: years, unit: 'year' } : { count: totalMonths, unit: 'month' };
  }
  if (totalDays > 0 && totalMonths === 0) {
    return days === 0 ? { count: weeks, unit: 'week' } : { count: totalDays, unit: 'day' };
  }
  throw new RangeError(`duration must be in months or in days, received ${duration}`);
}

/** Null for terms that the Paywall cannot state: a prepaid plan or a discounted phase. */
function toSelectedOffer({ offerToken, pricingPhases }: PlayOffer): SelectedOffer | null {
  const recurringPhase = pricingPhases.at(-1);
  const [trialPhase, ...otherPhases] = pricingPhases.slice(0, -1);
  if (!recurringPhase?.isRecurring || trialPhase?.isFree === false || otherPhases.length > 0) {
    return null;
  }
  const offer = {
    displayPrice: recurringPhase.formattedPrice,
    billingPeriod: parseIsoPeriod(recurringPhase.billingPeriod),
    trialPeriod: trialPhase
      ? parseIsoPeriod(trialPhase.billingPeriod, Math.max(1, trialPhase.billingCycleCount))
      : null,
  };
  return { offerToken, offer };
}

/** Play lists only the offers that the user is eligible for. A free trial wins over the base plan. */
export function selectPlayOffer(playOffers: PlayOffer[]): SelectedOffer {
  const candidates = playOffers.map(toSelectedOffer).filter((candidate) => candidate !== null);
  const selected = candidates.find(({ offer }) => offer.trialPeriod !== null) ?? candidates[0];
  if (!selected) throw new Error(`none of ${playOffers.length} offers is a base plan or a trial`);
  return selected;
}
