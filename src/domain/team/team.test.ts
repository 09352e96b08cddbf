import { mergePlayers } from './roster';
import { createTeamFilter, getTeamName } from './teamFilter';

const TEAMS = [
  { id: 'u15', name: 'U15' },
  { id: 'u12', name: 'U12' },
];

describe('mergePlayers', () => {
  const roster = [{ id: 'ines', name: 'Inês', number: 2, position: 'RB' }];

  test('a known name updates that player and keeps the rest', () => {
    expect(
      mergePlayers(roster, [{ name: 'ines', number: 5 }], () => 'new'),
    ).toEqual([{ id: 'ines', name: 'Inês', number: 5, position: 'RB' }]);
  });

  test('a new name is added with a new id', () => {
    expect(mergePlayers(roster, [{ name: 'Bea' }], () => 'new')).toEqual([
      ...roster,
      { id: 'new', name: 'Bea' },
    ]);
  });
});

describe('"My teams"', () => {
  const isMyTeam = createTeamFilter(TEAMS, ['u15']);

  test.each([
    ['a chosen team', { teamId: 'u15' }],
    ['no team', {}],
    ['a typed name that is not one of the club’s teams', { team: 'Veterans' }],
  ])('keeps a plan with %s', (_, plan) => {
    expect(isMyTeam(plan)).toBe(true);
  });

  test.each([
    ['id', { teamId: 'u12' }],
    ['typed name', { team: 'u12' }],
  ])('hides a plan with another team’s %s', (_, plan) => {
    expect(isMyTeam(plan)).toBe(false);
  });

  test('keeps everything when only another club’s teams are chosen', () => {
    expect(createTeamFilter(TEAMS, ['elsewhere'])({ teamId: 'u12' })).toBe(
      true,
    );
  });
});

describe('getTeamName', () => {
  test('follows a renamed team', () => {
    expect(getTeamName(TEAMS, { teamId: 'u15', team: 'U14' })).toBe('U15');
  });

  test('outlives a deleted team', () => {
    expect(getTeamName(TEAMS, { teamId: 'deleted', team: 'U18' })).toBe('U18');
  });
});
