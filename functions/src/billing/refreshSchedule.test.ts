import { getNextRefreshTime } from './refreshSchedule';

const READ_AT = Date.parse('2027-01-10T00:00Z');

function getRefreshTime(periodEnd: string, hasAccess: boolean): Date | null {
  return getNextRefreshTime({
    currentPeriodEnd: Date.parse(periodEnd),
    hasAccess,
    needsAcknowledgement: false,
    readAt: READ_AT,
  });
}

it('schedules a running subscription a day after the read', () => {
  expect(getRefreshTime('2027-02-10T00:00Z', true)).toEqual(new Date('2027-01-11T00:00Z'));
});

it('schedules the end of the period when that comes first', () => {
  expect(getRefreshTime('2027-01-10T06:00Z', true)).toEqual(new Date('2027-01-10T06:00Z'));
});

it('schedules the next run while a renewal is overdue', () => {
  expect(getRefreshTime('2027-01-09T00:00Z', true)).toEqual(new Date(READ_AT));
});

it('schedules a subscription without access a day after the read', () => {
  expect(getRefreshTime('2027-01-09T00:00Z', false)).toEqual(new Date('2027-01-11T00:00Z'));
});

it('schedules nothing 180 days after the end of the period', () => {
  expect(getRefreshTime('2026-07-14T00:00Z', false)).toBeNull();
});
