import { buildSession } from '../../../test/sessionFixtures';
import { copySessionToDate } from './createSession';

test('a copy has the new date, the same content and no metadata', () => {
  const entries = [{ id: '1', exerciseId: 'a', durationMin: 5, note: 'Left' }];
  const session = buildSession({
    teamId: 'team',
    exerciseIds: ['a'],
    entries,
    conflictSourceId: 'other',
  });

  expect(copySessionToDate(session, '2027-01-19')).toEqual({
    sport: 'football',
    title: 'Wide overloads',
    date: '2027-01-19',
    team: 'U15',
    teamId: 'team',
    exerciseIds: ['a'],
    entries,
    notes: '',
  });
});
