import { formatShortDate } from './dates';

const MONTH = new Intl.DateTimeFormat('en-US', { month: 'long' });
const MONTH_WITH_YEAR = new Intl.DateTimeFormat('en-US', { month: 'long', year: 'numeric' });

export interface DateGroup {
  title: string;
  startMs: number;
}

/** Local midnight. Counting calendar days stays right when the clocks change. */
function getDayStart(timeMs: number, dayOffset = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

function getMonthStart(timeMs: number, monthOffset = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset).getTime();
}

/** "Today", "Yesterday" or "Jan 6" */
export function formatRelativeDate(timeMs: number, nowMs: number): string {
  if (timeMs >= getDayStart(nowMs)) return 'Today';
  if (timeMs >= getDayStart(nowMs, -1)) return 'Yesterday';
  return formatShortDate(timeMs, nowMs);
}

/** "Today", "This month", "December", and "January 2026" once a month's name would repeat. */
export function getDateGroup(timeMs: number, nowMs: number): DateGroup {
  if (timeMs >= getDayStart(nowMs)) return { title: 'Today', startMs: getDayStart(nowMs) };
  const startMs = getMonthStart(timeMs);
  if (startMs === getMonthStart(nowMs)) return { title: 'This month', startMs };
  const format = startMs > getMonthStart(nowMs, -12) ? MONTH : MONTH_WITH_YEAR;
  return { title: format.format(timeMs), startMs };
}
