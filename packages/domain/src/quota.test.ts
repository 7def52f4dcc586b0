import fc from 'fast-check';
import {
  countRemainingFreeQuestions,
  getDayKey,
  getEffectivePlan,
  getMonthKey,
  getNextDayStart,
  getNextMonthStart,
} from './quota';

const NOW_MS = Date.UTC(2027, 0, 10, 12);
const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2100, 0) });

it('uses UTC for the month and day keys', () => {
  const timeMs = Date.parse('2027-01-31T20:00:00-08:00');

  expect([getMonthKey(timeMs), getDayKey(timeMs)]).toEqual(['2027-02', '2027-02-01']);
});

it.each([
  ['month', getMonthKey, getNextMonthStart],
  ['day', getDayKey, getNextDayStart],
])('resets at the first millisecond with another %s key', (_period, getKey, getNextStart) => {
  fc.assert(
    fc.property(timeArbitrary, (timeMs) => {
      expect(getKey(getNextStart(timeMs) - 1)).toBe(getKey(timeMs));
      expect(getKey(getNextStart(timeMs))).not.toBe(getKey(timeMs));
    }),
  );
});

describe('getEffectivePlan', () => {
  it.each(['pro', 'trial'] as const)('is %s before planExpiresAt', (plan) => {
    expect(getEffectivePlan({ plan, planExpiresAt: NOW_MS + 1 }, NOW_MS)).toBe(plan);
  });

  it.each([NOW_MS, null])('is free when planExpiresAt is %s', (planExpiresAt) => {
    expect(getEffectivePlan({ plan: 'pro', planExpiresAt }, NOW_MS)).toBe('free');
  });
});

describe('countRemainingFreeQuestions', () => {
  it.each([
    ['subtracts this month’s count from the limit', 1, '2027-01', 5, 4],
    ['ignores the count of an earlier month', 3, '2026-12', 3, 3],
    ['is zero when the limit was lowered below the count', 3, '2027-01', 1, 0],
  ])('%s', (_description, freeUsedThisMonth, monthKey, limit, expectedCount) => {
    expect(countRemainingFreeQuestions({ freeUsedThisMonth, monthKey }, limit, NOW_MS)).toBe(
      expectedCount,
    );
  });
});
