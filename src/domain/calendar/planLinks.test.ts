import { buildEvent } from '../../../test/calendarFixtures';
import { getLinkedPlan, listPlanDateChanges } from './planLinks';

function buildTraining(date, fields = {}) {
  return buildEvent(`${date}T18:00`, `${date}T19:00`, {
    id: 'training',
    sessionId: 'session',
    ...fields,
  });
}

const stored = buildTraining('2027-01-12');
const moved = buildTraining('2027-01-14');

test('moving an event moves its plan', () => {
  expect(listPlanDateChanges([stored], [moved])).toEqual([
    { documentType: 'session', id: 'session', date: '2027-01-14' },
  ]);
});

test('linking a plan gives it the date of the event', () => {
  const unlinked = { ...stored, sessionId: undefined };

  expect(listPlanDateChanges([unlinked], [stored])[0].date).toBe('2027-01-12');
});

test('a plan that another event links keeps its date', () => {
  const other = buildTraining('2027-01-05', { id: 'other' });

  expect(listPlanDateChanges([stored, other], [moved])).toEqual([]);
});

test('a conflict copy does not count as another event', () => {
  const copy = { ...stored, id: 'copy', conflictSourceId: stored.id };

  expect(listPlanDateChanges([stored, copy], [moved])).toHaveLength(1);
});

test('an edit that keeps the date leaves the plan alone', () => {
  const renamed = { ...stored, title: 'Renamed' };

  expect(listPlanDateChanges([stored], [renamed])).toEqual([]);
});

test('a meeting has no plan, whatever ids it holds', () => {
  expect(getLinkedPlan({ ...stored, type: 'meeting' })).toBeUndefined();
});
