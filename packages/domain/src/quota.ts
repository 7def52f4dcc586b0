import type { Plan, User } from './user';

/** The UTC month as `YYYY-MM`. */
export function getMonthKey(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 7);
}

/** The UTC day as `YYYY-MM-DD`. */
export function getDayKey(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getNextMonthStart(timeMs: number): number {
  const date = new Date(timeMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 1);
}

export function getNextDayStart(timeMs: number): number {
  const date = new Date(timeMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + 1);
}

/** Access follows `planExpiresAt`: a paid plan without a future expiry is `free`. */
export function getEffectivePlan(user: Pick<User, 'plan' | 'planExpiresAt'>, nowMs: number): Plan {
  return user.planExpiresAt !== null && user.planExpiresAt > nowMs ? user.plan : 'free';
}

/** Free questions left in the current month. A counter from an earlier month counts as zero. */
export function countRemainingFreeQuestions(
  user: Pick<User, 'freeUsedThisMonth' | 'monthKey'>,
  freeMonthlyLimit: number,
  nowMs: number,
): number {
  const usedCount = user.monthKey === getMonthKey(nowMs) ? user.freeUsedThisMonth : 0;
  return Math.max(0, freeMonthlyLimit - usedCount);
}
