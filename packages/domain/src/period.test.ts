import { addPeriod, type Period } from './period';

function toLocalTime(date: string) {
  return new Date(`${date}T12:00:00`).getTime();
}

it.each<[string, number, Period['unit'], string]>([
  ['2027-01-30', 3, 'day', '2027-02-02'],
  ['2027-03-01', -1, 'day', '2027-02-28'],
  ['2027-01-10', 1, 'week', '2027-01-17'],
  ['2027-11-15', 3, 'month', '2028-02-15'],
  ['2027-01-31', 1, 'month', '2027-02-28'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
])('%s plus %i %s is %s', (start, count, unit, expectedDate) => {
  expect(addPeriod(toLocalTime(start), { count, unit })).toBe(toLocalTime(expectedDate));
});
