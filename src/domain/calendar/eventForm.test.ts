import { buildEvent, formatLocalTime } from '../../../test/calendarFixtures';
import {
  applyEventFormValues,
  eventFormSchema,
  getDefaultRange,
  toEventFormValues,
} from './eventForm';

const event = buildEvent('2027-01-12T18:00', '2027-01-12T19:30', {
  sessionId: 'session',
  notes: 'Bring bibs',
});
const values = toEventFormValues(event);

function findErrorPath(changes) {
  try {
    eventFormSchema.validateSync({ ...values, ...changes });
    return undefined;
  } catch (error) {
    return error.path;
  }
}

test('an untouched form gives the same event back', () => {
  expect(applyEventFormValues(event, eventFormSchema.cast(values))).toEqual(
    event,
  );
});

test.each([
  ['a title over 80 characters', { title: 'x'.repeat(81) }, 'title'],
  ['an end equal to the start', { end: values.start }, 'end'],
  ['an end before the start', { end: new Date(0) }, 'end'],
  ['a location over 120 characters', { location: 'x'.repeat(121) }, 'location'],
  ['a repeat on no day', { isRepeating: true, weekdays: [] }, 'weekdays'],
  [
    'a repeat that ends before it starts',
    { isRepeating: true, untilDate: '2027-01-05' },
    'untilDate',
  ],
  [
    'a repeat of more than a year',
    { isRepeating: true, untilDate: '2099-01-01' },
    'untilDate',
  ],
  [
    'a repeat that reaches none of its days',
    { isRepeating: true, weekdays: [6], untilDate: '2027-01-14' },
    'untilDate',
  ],
])('%s is refused at its field', (_, changes, expectedPath) => {
  expect(findErrorPath(changes)).toBe(expectedPath);
});

test('the repeat fields are ignored while repeating is off', () => {
  expect(findErrorPath({ weekdays: [] })).toBeUndefined();
});

test('a pasted location becomes one line', () => {
  const pasted = { ...values, location: ' Riverside Park\n Pitch 2 ' };

  expect(eventFormSchema.cast(pasted).location).toBe('Riverside Park Pitch 2');
});

test('a blank title becomes the name of the type', () => {
  const blank = eventFormSchema.cast({ ...values, type: 'game', title: ' ' });

  expect(applyEventFormValues(event, blank).title).toBe('Game');
});

test('a meeting is saved with no plan', () => {
  const meeting = applyEventFormValues(event, { ...values, type: 'meeting' });

  expect(meeting.sessionId).toBeUndefined();
});

test.each([
  ['2027-01-11T20:10', '2027-01-12T18:00'],
  ['2027-01-12T09:00', '2027-01-12T18:00'],
  ['2027-01-12T20:10', '2027-01-12T21:00'],
])('at %s a new event on 12 January starts at %s', (now, expected) => {
  const { start } = getDefaultRange('2027-01-12', Date.parse(now));

  expect(formatLocalTime(start)).toBe(expected);
});
