export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export interface Period {
  count: number;
  unit: (typeof PERIOD_UNITS)[number];
}

/** Adds calendar time in the local time zone. January 31 plus a month is the last day of February. */
export function addPeriod(timeMs: number, { count, unit }: Period): number {
  const date = new Date(timeMs);
  const dayOfMonth = date.getDate();
  if (unit === 'day' || unit === 'week') {
    return date.setDate(dayOfMonth + (unit === 'week' ? count * 7 : count));
  }
  date.setMonth(date.getMonth() + (unit === 'year' ? count * 12 : count));
  const hasOverflowed = date.getDate() !== dayOfMonth;
  return hasOverflowed ? date.setDate(0) : date.getTime();
}
