/** @jest-environment ./test/setup/TimeZoneEnvironment.js */
import fc from 'fast-check';
import {
  buildEvent,
  CLOCK_CHANGES,
  formatLocalTime,
} from '../../../test/calendarFixtures';
import { parseDateKey, toDateKey } from '../time';
import { addDays, listDates } from './dates';
import { listPlanDateChanges } from './planLinks';
import { applySeriesEdit, expandRecurrence } from './recurrence';
import { listReminders } from './reminders';
import { createSchedule, groupEventsByDay, listDayEvents } from './schedule';

const MS_PER_HOUR = 3_600_000;
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

function repeatDaily(event, untilDate) {
  const rule = { weekdays: EVERY_WEEKDAY, untilDate };
  return expandRecurrence(event, rule, 'series');
}

describe.each(CLOCK_CHANGES)(
  'in $timeZone',
  ({ timeZone, forwardDate, backDate, skippedTime }) => {
    beforeAll(() => setTimeZone(timeZone));

    test('a repeat that starts in the skipped hour still ends after it starts', () => {
      const previousDate = addDays(forwardDate, -1);
      const start = `${previousDate}T${skippedTime}`;
      const end = formatLocalTime(new Date(Date.parse(start) + 45 * 60_000));

      const [, skipped] = repeatDaily(buildEvent(start, end), forwardDate);

      expect(Date.parse(skipped.end) - Date.parse(skipped.start)).toBe(
        45 * 60_000,
      );
    });

    describe.each([
      { direction: 'forward', date: forwardDate, hourCount: 23 },
      { direction: 'back', date: backDate, hourCount: 25 },
    ])('when the clocks go $direction', ({ date, hourCount }) => {
      const previousDate = addDays(date, -1);
      const nextDate = addDays(date, 1);

      test(`the day lasts ${hourCount} hours`, () => {
        const durationMs = parseDateKey(nextDate) - parseDateKey(date);

        expect(durationMs / MS_PER_HOUR).toBe(hourCount);
      });

      test('a repeat keeps its wall-clock times', () => {
        const event = buildEvent(
          `${previousDate}T18:00`,
          `${previousDate}T19:30`,
        );

        const times = repeatDaily(event, nextDate).map(({ start, end }) => [
          formatLocalTime(start),
          formatLocalTime(end),
        ]);

        expect(times).toEqual(
          [previousDate, date, nextDate].map(day => [
            `${day}T18:00`,
            `${day}T19:30`,
          ]),
        );
      });

      test('a series edit gives a later event the new wall-clock time', () => {
        const [first, second] = repeatDaily(
          buildEvent(`${previousDate}T18:00`, `${previousDate}T19:30`),
          date,
        );
        const edited = buildEvent(
          `${previousDate}T17:00`,
          `${previousDate}T18:15`,
        );

        const { start, end } = applySeriesEdit(second, first, edited);

        expect([start, end].map(formatLocalTime)).toEqual([
          `${date}T17:00`,
          `${date}T18:15`,
        ]);
      });

      test('an event in the last half hour of the day is on that day only', () => {
        const event = buildEvent(`${date}T23:30`, `${nextDate}T00:00`);

        const days = groupEventsByDay(createSchedule([event]), [
          date,
          nextDate,
        ]);

        expect(days.map(day => day.events.length)).toEqual([1, 0]);
      });

      test('a plan takes the local date of a late event', () => {
        const event = buildEvent(`${date}T23:30`, `${nextDate}T00:30`, {
          sessionId: 'session',
        });

        expect(listPlanDateChanges([], [event])[0].date).toBe(date);
      });

      test('a reminder comes a full hour before an event after the change', () => {
        const event = buildEvent(`${date}T03:15`, `${date}T04:00`);

        const [reminder] = listReminders(createSchedule([event]), 60, 0, 1);

        expect(Date.parse(event.start) - reminder.triggerAt).toBe(MS_PER_HOUR);
      });

      test('any event is on exactly the dates from its first minute to its last', () => {
        const dates = listDates(addDays(date, -2), 9);
        const originMs = parseDateKey(dates[0]).getTime();
        const quarterHours = fc.integer({ min: 1, max: 4 * 24 * 4 });

        fc.assert(
          fc.property(quarterHours, quarterHours, (offset, length) => {
            const startMs = originMs + (offset * MS_PER_HOUR) / 4;
            const endMs = startMs + (length * MS_PER_HOUR) / 4;
            const event = buildEvent(
              new Date(startMs).toISOString(),
              new Date(endMs).toISOString(),
            );

            const shownDates = groupEventsByDay(createSchedule([event]), dates)
              .filter(day => day.events.length > 0)
              .map(day => day.date);

            expect(shownDates).toEqual(
              dates.filter(
                day => day >= toDateKey(startMs) && day <= toDateKey(endMs - 1),
              ),
            );
          }),
          { seed: 1 },
        );
      });
    });
  },
);

test('a schedule puts an event on another date after the time zone changes', () => {
  setTimeZone('Europe/Lisbon');
  const schedule = createSchedule([
    buildEvent('2027-01-12T18:00', '2027-01-12T19:00'),
  ]);

  setTimeZone('Pacific/Auckland');

  expect(listDayEvents(schedule, '2027-01-13')).toHaveLength(1);
});
