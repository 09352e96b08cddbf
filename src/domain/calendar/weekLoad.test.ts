import { buildEvent } from '../../../test/calendarFixtures';
import { listDates } from './dates';
import { createSchedule, groupEventsByDay } from './schedule';
import { getEventTeamName, toEventTeam } from './teams';
import { calculateTeamLoads } from './weekLoad';

function calculateLoads(events) {
  const days = groupEventsByDay(
    createSchedule(events),
    listDates('2027-01-11', 7),
  );
  return calculateTeamLoads(days, {
    getTeam: event =>
      toEventTeam(getEventTeamName([{ id: 'u15', name: 'U15' }], event)),
    getPlannedLoad: event => (event.type === 'training' ? 100 : 0),
  });
}

function buildEventOn(date, fields) {
  return buildEvent(`${date}T18:00`, `${date}T19:00`, fields);
}

test('each team has its own total, and events with no team come last', () => {
  const loads = calculateLoads([
    buildEventOn('2027-01-11', {}),
    buildEventOn('2027-01-12', { team: 'U17' }),
    buildEventOn('2027-01-12', { teamId: 'u15' }),
    buildEventOn('2027-01-14', { teamId: 'u15' }),
  ]);

  expect(loads.map(load => [load.team.name, load.totalLoad])).toEqual([
    ['U15', 200],
    ['U17', 100],
    ['', 100],
  ]);
});

test('a typed name counts for the club team of that name', () => {
  const loads = calculateLoads([
    buildEventOn('2027-01-12', { team: 'u15' }),
    buildEventOn('2027-01-14', { teamId: 'u15' }),
  ]);

  expect(loads.map(load => load.totalLoad)).toEqual([200]);
});

test('a training past midnight counts on its first day only', () => {
  const [load] = calculateLoads([
    buildEvent('2027-01-11T23:00', '2027-01-12T01:00'),
  ]);

  expect(load.days.map(day => day.plannedLoad)).toEqual([
    100, 0, 0, 0, 0, 0, 0,
  ]);
});

test('a game marks its day', () => {
  const [load] = calculateLoads([buildEventOn('2027-01-16', { type: 'game' })]);

  expect(load.days.findIndex(day => day.hasGame)).toBe(5);
});

test('meetings and conflict copies add no team', () => {
  const loads = calculateLoads([
    buildEventOn('2027-01-12', { type: 'meeting' }),
    buildEventOn('2027-01-12', { conflictSourceId: 'source' }),
  ]);

  expect(loads).toEqual([]);
});
