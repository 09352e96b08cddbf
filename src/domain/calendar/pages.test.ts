import fc from 'fast-check';
import { addDays, getWeekday, listWeekDates } from './dates';
import {
  getPageIndex,
  getPageStart,
  isSameMonth,
  listMonthGridDates,
} from './pages';

const anyDate = fc
  .integer({ min: 0, max: 30_000 })
  .map(dayCount => addDays('1990-01-01', dayCount));
const anyFirstDay = fc.constantFrom(0, 1, 6);

test.each([
  [1, '2027-01-11'],
  [0, '2027-01-10'],
  [6, '2027-01-09'],
])('a week that starts on weekday %i starts on %s', (firstDay, expected) => {
  expect(listWeekDates('2027-01-12', firstDay)[0]).toBe(expected);
});

test.each([
  ['2027-02-01', 28],
  ['2027-01-01', 35],
  ['2027-05-01', 42],
])('the grid of %s has %i dates', (monthStart, expected) => {
  expect(listMonthGridDates(monthStart, 1)).toHaveLength(expected);
});

test.each(['month', 'week'])('a date lies within its %s page', view => {
  fc.assert(
    fc.property(anyDate, anyFirstDay, (date, firstDay) => {
      const index = getPageIndex(view, date, firstDay);

      expect(getPageStart(view, index, firstDay) <= date).toBe(true);
      expect(getPageStart(view, index + 1, firstDay) > date).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a month grid starts on the first weekday and covers the month', () => {
  fc.assert(
    fc.property(anyDate, anyFirstDay, (date, firstDay) => {
      const monthStart = `${date.slice(0, 7)}-01`;

      const dates = listMonthGridDates(monthStart, firstDay);

      expect(getWeekday(dates[0])).toBe(firstDay);
      expect(dates).toContain(date);
      expect(isSameMonth(addDays(dates.at(-1), 1), date)).toBe(false);
    }),
    { seed: 1 },
  );
});
