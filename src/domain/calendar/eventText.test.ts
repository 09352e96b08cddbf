import { buildEvent } from '../../../test/calendarFixtures';
import { createDateFormatter } from '../dateFormatter';
import {
  formatDayTimes,
  formatTimeRange,
  formatUpcomingStart,
} from './eventText';
import { createSchedule, listDayEvents } from './schedule';

const formatter = createDateFormatter('en-GB', true);
const camp = buildEvent('2027-01-11T09:00', '2027-01-13T17:00');

test.each([
  ['2027-01-11', '09:00 – Wed 17:00'],
  ['2027-01-12', 'All day'],
  ['2027-01-13', 'Until 17:00'],
])('on %s a three-day event reads "%s"', (date, expected) => {
  const [dayEvent] = listDayEvents(createSchedule([camp]), date);

  expect(formatDayTimes(dayEvent, formatter).timeText).toBe(expected);
});

test('a time range names the date of an end on another day', () => {
  expect(formatTimeRange(camp, formatter)).toBe('09:00 – Wed 13 Jan, 17:00');
});

test.each([
  ['2027-01-12T18:00', '18:00'],
  ['2027-01-13T18:00', 'Tomorrow 18:00'],
  ['2027-01-18T18:00', 'Mon 18:00'],
  ['2027-01-19T18:00', '19 Jan 18:00'],
])('on 12 January a start at %s reads "%s"', (start, expected) => {
  expect(formatUpcomingStart(start, '2027-01-12', formatter)).toBe(expected);
});
