import { buildEvent, formatLocalTime } from '../../../test/calendarFixtures';
import {
  applySeriesEdit,
  expandRecurrence,
  findFollowingEvents,
  listOccurrenceDates,
} from './recurrence';

const TUESDAY = 2;
const THURSDAY = 4;
const rule = { weekdays: [TUESDAY, THURSDAY], untilDate: '2027-01-21' };

function createSeries(fields = {}) {
  const event = buildEvent('2027-01-12T18:00', '2027-01-12T19:30', fields);
  return expandRecurrence(event, rule, 'series').map((content, index) => ({
    ...content,
    id: `occurrence-${index}`,
  }));
}

test('a repeat covers the chosen weekdays up to and including the last date', () => {
  expect(listOccurrenceDates('2027-01-12', rule)).toEqual([
    '2027-01-12',
    '2027-01-14',
    '2027-01-19',
    '2027-01-21',
  ]);
});

test('a repeat starts on the first chosen weekday', () => {
  expect(listOccurrenceDates('2027-01-11', rule)[0]).toBe('2027-01-12');
});

test('a repeat of more than a year is refused', () => {
  expect(() => listOccurrenceDates('2025-01-01', rule)).toThrow(
    'exceeds MAX_RECURRENCE_DAYS',
  );
});

test('the events of a series share a recurrenceId', () => {
  const recurrenceIds = createSeries().map(event => event.recurrenceId);

  expect(recurrenceIds).toEqual(Array(4).fill('series'));
});

test('only the first event of a series keeps the plan', () => {
  const sessionIds = createSeries({ sessionId: 'session' }).map(
    event => event.sessionId,
  );

  expect(sessionIds).toEqual(['session', undefined, undefined, undefined]);
});

test('a repeat of an overnight event ends on each following day', () => {
  const event = buildEvent('2027-01-12T22:00', '2027-01-13T01:00');

  const [, second] = expandRecurrence(event, rule, 'series');

  expect(formatLocalTime(second.end)).toBe('2027-01-15T01:00');
});

test('the following events are the later ones of the same series', () => {
  const series = createSeries();
  const unrelated = buildEvent('2027-01-20T18:00', '2027-01-20T19:00');

  expect(findFollowingEvents([...series, unrelated], series[1])).toEqual(
    series.slice(2),
  );
});

test('an event outside a series has no following events', () => {
  const first = buildEvent('2027-01-12T18:00', '2027-01-12T19:00');
  const second = buildEvent('2027-01-19T18:00', '2027-01-19T19:00');

  expect(findFollowingEvents([first, second], first)).toEqual([]);
});

describe('a series edit', () => {
  const [original, later] = createSeries({ location: 'Pitch 1' });

  test('copies the edited fields', () => {
    const edited = { ...original, location: 'Hall' };

    expect(applySeriesEdit(later, original, edited).location).toBe('Hall');
  });

  test('keeps what was changed on a later event alone', () => {
    const customized = {
      ...later,
      ...buildEvent('2027-01-14T16:00', '2027-01-14T17:00'),
      title: 'Fitness test',
      sessionId: 'own-session',
    };
    const edited = { ...original, location: 'Hall', sessionId: 'other' };

    expect(applySeriesEdit(customized, original, edited)).toEqual({
      ...customized,
      location: 'Hall',
    });
  });

  test('that clears the title keeps the own title of a later event', () => {
    const titled = { ...later, title: 'Pressing' };
    const opened = { ...original, title: 'Finishing' };

    expect(applySeriesEdit(titled, opened, original).title).toBe('Pressing');
  });

  test('moves later events by the same number of days', () => {
    const edited = buildEvent('2027-01-13T17:00', '2027-01-13T18:00');

    const { start } = applySeriesEdit(later, original, edited);

    expect(formatLocalTime(start)).toBe('2027-01-15T17:00');
  });

  test('unlinks a plan that no longer suits the type', () => {
    const linked = { ...later, sessionId: 'session' };
    const edited = { ...original, type: 'game' };

    expect(applySeriesEdit(linked, original, edited)).toMatchObject({
      type: 'game',
      sessionId: undefined,
      matchSetupId: undefined,
    });
  });
});
