import { addPeriod, type Period } from '@tercet/domain/period';
import { getNextDayStart, getNextMonthStart } from '@tercet/domain/quota';
import type { StorePlatform } from '@tercet/domain/subscription';
import type { Plan } from '@tercet/domain/user';
import type { Offer } from '../types/billing';
import { formatLongDate, formatShortDate, formatTimeOfDay } from './dates';
import { formatQuantity } from './numbers';

const STORE_NAMES: Record<StorePlatform, string> = { ios: 'App Store', android: 'Google Play' };
const FREQUENCIES = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };

// The App Store may charge up to 24 hours before a period ends.
const CANCELLATION_LEAD: Period = { count: -1, unit: 'day' };

export const REFUSAL_MESSAGES = {
  cancelled: 'Purchase cancelled. You weren’t charged.',
  declined: 'The payment was declined. Check your payment method and try again.',
  not_allowed: 'Purchases are turned off on this device.',
  already_owned: 'This store account already has Tercet Pro. Tap Restore to use it.',
};

export interface OfferTerms {
  /** The billed amount. Store review requires it to be more prominent than the trial. */
  price: string;
  firstCharge: string;
  renewal: string;
  actionLabel: string;
}

function formatPeriod({ count, unit }: Period): string {
  return unit === 'week' ? formatQuantity(count * 7, 'day') : formatQuantity(count, unit);
}

/** The only wording of the price and the trial, made from the store's offer alone. */
export function describeOffer(offer: Offer, platform: StorePlatform, nowMs: number): OfferTerms {
  const { displayPrice, billingPeriod, trialPeriod } = offer;
  const { count, unit } = billingPeriod;
  const interval = `every ${formatQuantity(count, unit)}`;
  const price = `${displayPrice} ${count === 1 ? `a ${unit}` : interval}`;
  const frequency = count === 1 ? FREQUENCIES[unit] : interval;
  const renewal = `Renews ${frequency} until you cancel in your ${STORE_NAMES[platform]} settings.`;
  if (trialPeriod === null) {
    return { price, firstCharge: 'First charge today.', renewal, actionLabel: 'Subscribe' };
  }

  const trialEndMs = addPeriod(nowMs, trialPeriod);
  const chargeDate = formatShortDate(trialEndMs, nowMs);
  const cancellationDate = formatShortDate(addPeriod(trialEndMs, CANCELLATION_LEAD), nowMs);
  return {
    price,
    firstCharge: `First ${formatPeriod(trialPeriod)} free. First charge ${chargeDate}.`,
    renewal: `${renewal} Cancel by ${cancellationDate} to pay nothing.`,
    actionLabel: 'Start free trial',
  };
}

function describeMonthlyReset(nowMs: number): string {
  const resetMs = getNextMonthStart(nowMs);
  const isLocalMidnight = new Date(resetMs).getTimezoneOffset() === 0;
  const date = formatLongDate(resetMs);
  return isLocalMidnight ? date : `${date} at ${formatTimeOfDay(resetMs)}`;
}

export function describeFreeAllowance(
  { freeMonthlyLimit, isUsedUp }: { freeMonthlyLimit: number; isUsedUp: boolean },
  nowMs: number,
): string {
  if (freeMonthlyLimit === 0) return 'Ask the advisors with Pro.';
  const allowance = formatQuantity(freeMonthlyLimit, 'free question');
  if (!isUsedUp) return `Go beyond ${allowance} a month.`;
  const subject = freeMonthlyLimit === 1 ? 'It comes' : 'They come';
  return `You’ve used your ${allowance}.\n${subject} back on ${describeMonthlyReset(nowMs)}.`;
}

export function describeProAllowance(proDailyLimit: number): string {
  return `Up to ${formatQuantity(proDailyLimit, 'question')} a day.`;
}

/** "tomorrow at 1:00 AM" */
export function describeDailyReset(nowMs: number): string {
  const resetMs = getNextDayStart(nowMs);
  const isToday = new Date(resetMs).getDate() === new Date(nowMs).getDate();
  return `${isToday ? 'today' : 'tomorrow'} at ${formatTimeOfDay(resetMs)}`;
}

export function describeActivation(plan: Plan): string {
  return plan === 'trial' ? 'Your free trial has started.' : 'Tercet Pro is active.';
}
