import { DAY_MS } from '@tercet/domain/timeUnits';
import type { StoreSubscription } from './receiptVerifier';

// A subscription can resume by itself after a pause (3 months) followed by a hold (60 days).
const RESUMPTION_WINDOW_MS = 180 * DAY_MS;

type ScheduleInput = Pick<
  StoreSubscription,
  'currentPeriodEnd' | 'hasAccess' | 'needsAcknowledgement'
> & { readAt: number };

export function canResume(currentPeriodEnd: number, nowMs: number): boolean {
  return nowMs < currentPeriodEnd + RESUMPTION_WINDOW_MS;
}

/** When the scheduled job next reads a purchase; never before `readAt`. Null means never. */
export function getNextRefreshTime({
  currentPeriodEnd,
  hasAccess,
  needsAcknowledgement,
  readAt,
}: ScheduleInput): Date | null {
  if (!canResume(currentPeriodEnd, readAt)) return null;
  if (!hasAccess) return new Date(readAt + DAY_MS);
  // Every run repeats the acknowledgement until the store reports it.
  if (needsAcknowledgement) return new Date(readAt);
  return new Date(Math.max(readAt, Math.min(currentPeriodEnd, readAt + DAY_MS)));
}
