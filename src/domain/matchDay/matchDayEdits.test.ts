import {
  buildEmptyMatchDay,
  buildFilledMatchDay,
  editSquad,
  PLAYERS,
} from '../../../test/matchDayFixtures';
import { getFormations } from '../formations/formations';
import {
  copyLineUp,
  findPreviousMatchDay,
  setFormation,
  setFormationFrame,
  updateMatchDetails,
} from './matchDayEdits';
import { readSquad } from './squad';
import { moveToGroup } from './squadEdits';

const [ANA, , , , , EVA, FAY] = PLAYERS;
const STRIKER_ID = 'position-5';
const FILLED = buildFilledMatchDay();
const markUnavailable = (matchDay, member) =>
  editSquad(matchDay, squad => moveToGroup(squad, member, 'unavailable'));

describe('formations', () => {
  test('a new formation keeps the starters', () => {
    const { starters } = setFormation(
      FILLED,
      PLAYERS,
      getFormations('football', 5)[1],
    );
    expect([...starters].sort()).toEqual(FILLED.starters);
  });

  test('going from 4-3-3 to 3-5-2 moves no defender into attack', () => {
    const players = Array.from({ length: 11 }, (_, index) => ({
      id: `${index}`,
      name: `Number ${index + 1}`,
      number: index + 1,
    }));
    const formation = getFormations('football').find(
      ({ name }) => name === '3-5-2',
    );
    const { starters } = setFormation(
      buildFilledMatchDay({ teamSize: 11 }, players),
      players,
      formation,
    );
    expect(
      starters.slice(-2).filter(name => /Number [1-5]$/.test(name)),
    ).toEqual([]);
  });

  test('a formation with an empty goal benches the goalkeeper', () => {
    const formation = getFormations('futsal').find(
      ({ isGoalEmpty }) => isGoalEmpty,
    );
    expect(
      setFormation(buildFilledMatchDay({ sport: 'futsal' }), PLAYERS, formation)
        .subs,
    ).toContain(ANA.name);
  });

  test('a smaller team size benches the surplus starters', () => {
    expect(
      updateMatchDetails(FILLED, PLAYERS, { ...FILLED, teamSize: 4 }).subs,
    ).toHaveLength(3);
  });

  test('a token deleted in the board editor benches its player', () => {
    const items = FILLED.formationFrame.items.filter(
      ({ id }) => id !== STRIKER_ID,
    );
    expect(
      setFormationFrame(FILLED, { ...FILLED.formationFrame, items }).subs,
    ).toContain(EVA.name);
  });

  test('starters with an empty frame take the default formation', () => {
    const matchDay = {
      ...buildEmptyMatchDay(),
      formationFrame: { items: [] },
      starters: ['Kim', 'Lou'],
    };
    const names = readSquad(matchDay, []).positions.map(
      ({ member }) => member?.name,
    );
    expect(names).toEqual(['Kim', 'Lou', undefined, undefined, undefined]);
  });
});

describe('the previous line-up', () => {
  const current = {
    id: 'current',
    sport: 'football',
    teamId: 'u15',
    date: '2027-01-16',
  };
  const createSummary = (id, fields) => ({
    ...current,
    id,
    starters: ['Ana'],
    ...fields,
  });

  test('is the same team’s latest one that has starters', () => {
    const summaries = [
      createSummary('older', { date: '2027-01-02' }),
      createSummary('expected', { date: '2027-01-09' }),
      createSummary('empty', { date: '2027-01-12', starters: [] }),
      createSummary('otherTeam', { date: '2027-01-13', teamId: 'u12' }),
      createSummary('later', { date: '2027-01-23' }),
    ];
    expect(findPreviousMatchDay(summaries, current).id).toBe('expected');
  });

  test('is copied without those who are unavailable now', () => {
    const { starters } = copyLineUp(
      markUnavailable(buildEmptyMatchDay(), EVA),
      PLAYERS,
      FILLED,
    );
    expect(starters).toEqual(FILLED.starters.slice(0, 4));
  });

  test('does not pass on its own absences', () => {
    expect(
      copyLineUp(buildEmptyMatchDay(), PLAYERS, markUnavailable(FILLED, FAY))
        .unavailablePlayerIds,
    ).toEqual([]);
  });
});
