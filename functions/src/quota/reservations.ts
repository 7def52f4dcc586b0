import { isVerdictStatus, type Council } from '@tercet/domain/council';
import type { Flags } from '@tercet/domain/flags';
import { getNextDayStart, getNextMonthStart } from '@tercet/domain/quota';
import type { Reservation, Usage } from './usage';

type Quota = Reservation['quota'];

export interface ReachedLimit {
  reason: 'free_limit_reached' | 'daily_limit_reached' | 'uncharged_limit_reached';
  resetsAt: number;
}

const COUNTER_NAMES = { free: 'freeUsedThisMonth', pro: 'proUsedToday' } as const;

/** A reservation counts only against the month (free) or the day (Pro) in which it was made. */
function isInCurrentPeriod(reservation: Reservation, usage: Usage): boolean {
  return reservation.quota === 'free'
    ? reservation.monthKey === usage.monthKey
    : reservation.dayKey === usage.dayKey;
}

function countUsedAndReserved(usage: Usage, quota: Quota): number {
  const reservations = usage.reservations.filter(
    (reservation) => reservation.quota === quota && isInCurrentPeriod(reservation, usage),
  );
  return usage[COUNTER_NAMES[quota]] + reservations.length;
}

/** Returns the limit that forbids another council, or null. */
export function findReachedLimit(
  usage: Usage,
  quota: Quota,
  flags: Flags,
  nowMs: number,
): ReachedLimit | null {
  // Checked first, so that the Paywall never opens when a purchase would not lift the limit.
  if (usage.unchargedToday >= flags.unchargedDailyLimit) {
    return { reason: 'uncharged_limit_reached', resetsAt: getNextDayStart(nowMs) };
  }
  const usedCount = countUsedAndReserved(usage, quota);
  if (quota === 'free' && usedCount >= flags.freeMonthlyLimit) {
    return { reason: 'free_limit_reached', resetsAt: getNextMonthStart(nowMs) };
  }
  if (quota === 'pro' && usedCount >= flags.proDailyLimit) {
    return { reason: 'daily_limit_reached', resetsAt: getNextDayStart(nowMs) };
  }
  return null;
}

export function reserveQuota(
  usage: Usage,
  reservation: Pick<Reservation, 'councilId' | 'quota' | 'expiresAt'>,
): Usage {
  const { monthKey, dayKey } = usage;
  return { ...usage, reservations: [...usage.reservations, { ...reservation, monthKey, dayKey }] };
}

/** Releases the reservation of a council that ended, and counts the council as its status requires. */
export function settleQuota(
  usage: Usage,
  council: Pick<Council, 'id' | 'status' | 'rejectionCategory'>,
): Usage {
  const reservation = usage.reservations.find(({ councilId }) => councilId === council.id);
  const settled = {
    ...usage,
    reservations: usage.reservations.filter((other) => other !== reservation),
  };
  if (isVerdictStatus(council.status)) {
    if (reservation && isInCurrentPeriod(reservation, usage)) {
      settled[COUNTER_NAMES[reservation.quota]] += 1;
    }
  } else if (council.rejectionCategory !== 'safety_risk') {
    settled.unchargedToday += 1;
  }
  return settled;
}
