import { formatQuantity } from './numbers';

// The app's text is English, so its dates are too. All times are local.
const SHORT_DATE = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });
const SHORT_DATE_WITH_YEAR = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const LONG_DATE = new Intl.DateTimeFormat('en-US', { month: 'long', day: 'numeric' });
const TIME_OF_DAY = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });

/** "Jan 6", or "Dec 19, 2026" in another year than `nowMs`. */
export function formatShortDate(timeMs: number, nowMs: number): string {
  const isSameYear = new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
  return (isSameYear ? SHORT_DATE : SHORT_DATE_WITH_YEAR).format(timeMs);
}

/** "February 1" */
export function formatLongDate(timeMs: number): string {
  return LONG_DATE.format(timeMs);
}

/** "1:00 AM" */
export function formatTimeOfDay(timeMs: number): string {
  return TIME_OF_DAY.format(timeMs);
}

/** "0:24" */
export function formatClock(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "24 seconds", "5 minutes", "3 hours", rounded up. */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < 60) return formatQuantity(totalSeconds, 'second');
  if (totalSeconds < 3600) return formatQuantity(Math.ceil(totalSeconds / 60), 'minute');
  return formatQuantity(Math.ceil(totalSeconds / 3600), 'hour');
}
