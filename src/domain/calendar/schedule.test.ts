import { buildEvent } from '../../../test/calendarFixtures';
import {
  createSchedule,
  findNextEvent,
  groupEventsByDay,
  listDayEvents,
} from './schedule';

test('overlapping events are all listed, in the order that they start', () => {
  const later = buildEvent('2027-01-12T18:30', '2027-01-12T19:00');
  const earlier = buildEvent('2027-01-12T18:00', '2027-01-12T20:00');

  const events = listDayEvents(createSchedule([later, earlier]), '2027-01-12');

  expect(events.map(({ event }) => event)).toEqual([earlier, later]);
});

test('an event past midnight is on both days', () => {
  const event = buildEvent('2027-01-12T22:00', '2027-01-13T01:00');

  const days = groupEventsByDay(createSchedule([event]), [
    '2027-01-12',
    '2027-01-13',
  ]);

  expect(days.map(day => day.events)).toEqual([
    [{ event, startsEarlier: false, endsLater: true }],
    [{ event, startsEarlier: true, endsLater: false }],
  ]);
});

describe('the next event', () => {
  const training = buildEvent('2027-01-12T18:00', '2027-01-12T19:00');
  const game = buildEvent('2027-01-16T10:00', '2027-01-16T12:00');
  const camp = buildEvent('2027-01-11T09:00', '2027-01-15T17:00');

  function findNextAt(time, events) {
    return findNextEvent(createSchedule(events), Date.parse(time));
  }

  test('is the one in progress', () => {
    expect(findNextAt('2027-01-12T18:59', [game, training])).toBe(training);
  });

  test('changes when the one in progress ends', () => {
    expect(findNextAt('2027-01-12T19:00', [game, training])).toBe(game);
  });

  test('is not a camp that started long ago', () => {
    expect(findNextAt('2027-01-12T09:00', [camp, training])).toBe(training);
  });

  test('is the camp when nothing else remains', () => {
    expect(findNextAt('2027-01-13T09:00', [camp, training])).toBe(camp);
  });

  test('is never a conflict copy', () => {
    const copy = { ...training, conflictSourceId: 'source' };

    expect(findNextAt('2027-01-12T09:00', [copy, game])).toBe(game);
  });
});
