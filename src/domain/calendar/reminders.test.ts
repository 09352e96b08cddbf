import { buildEvent, formatLocalTime } from '../../../test/calendarFixtures';
import { formatReminderLead, listReminders } from './reminders';
import { createSchedule } from './schedule';

const NOW_MS = Date.parse('2027-01-12T17:30');
const tonight = buildEvent('2027-01-12T18:00', '2027-01-12T19:00');
const thursday = buildEvent('2027-01-14T18:00', '2027-01-14T19:00');
const saturday = buildEvent('2027-01-16T10:00', '2027-01-16T12:00');

function listTriggerTimes(events, leadMinutes, maxCount = 10) {
  return listReminders(
    createSchedule(events),
    leadMinutes,
    NOW_MS,
    maxCount,
  ).map(reminder => formatLocalTime(new Date(reminder.triggerAt)));
}

test('a reminder is due the lead time before the start', () => {
  expect(listTriggerTimes([tonight], 15)).toEqual(['2027-01-12T17:45']);
});

test('a reminder whose time has passed is left out', () => {
  expect(listTriggerTimes([tonight], 60)).toEqual([]);
});

test('the earliest reminders are kept within the limit', () => {
  expect(listTriggerTimes([saturday, thursday, tonight], 0, 2)).toEqual([
    '2027-01-12T18:00',
    '2027-01-14T18:00',
  ]);
});

test('a conflict copy gets no reminder', () => {
  const copy = { ...thursday, conflictSourceId: 'source' };

  expect(listTriggerTimes([copy], 0)).toEqual([]);
});

test.each([
  [null, 'Off'],
  [0, 'At the start'],
  [30, '30 min before'],
  [120, '2 h before'],
  [1440, '1 day before'],
])('a lead of %s minutes reads "%s"', (lead, expected) => {
  expect(formatReminderLead(lead)).toBe(expected);
});
