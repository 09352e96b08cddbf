import fc from 'fast-check';
import {
  buildEmptyMatchDay,
  buildFilledMatchDay,
  editSquad,
  PLAYERS,
} from '../../../test/matchDayFixtures';
import { getFormations } from '../formations/formations';
import {
  buildLineUpPoster,
  getShortName,
  listLineUpItems,
} from './lineUpDrawing';
import { dropMember, findDropSpot, layOutLineUp } from './lineUpLayout';
import {
  copyLineUp,
  findPreviousMatchDay,
  setFormation,
  setFormationFrame,
  updateMatchDetails,
} from './matchDayEdits';
import { listMembers, readSquad } from './squad';
import { fillFromTeam, moveToGroup, moveToPosition } from './squadEdits';

const [ANA, BEA, GIA, , , EVA, FAY] = PLAYERS;
const STRIKER_ID = 'position-5';
const FILLED = buildFilledMatchDay();

const getToken = (matchDay, tokenId) =>
  matchDay.formationFrame.items.find(({ id }) => id === tokenId);
const markUnavailable = (matchDay, member) =>
  editSquad(matchDay, squad => moveToGroup(squad, member, 'unavailable'));
const playAsStriker = (matchDay, member) =>
  editSquad(matchDay, squad => moveToPosition(squad, member, STRIKER_ID));

describe('filling from the team', () => {
  test('puts each player in their line and benches the rest', () => {
    expect(FILLED).toMatchObject({
      starters: ['Ana Reis', 'Bea Lund', 'Cat Diaz', 'Dee Wong', 'Eva Roth'],
      subs: ['Gia Moss', 'Fay Cole'],
    });
  });

  test('orders basketball’s positions from point guard to centre', () => {
    const players = ['C', 'PF', 'Point guard', 'SF', 'SG'].map(position => ({
      id: position,
      name: position,
      position,
    }));

    const { starters } = buildFilledMatchDay({ sport: 'basketball' }, players);

    expect(starters).toEqual(['Point guard', 'SG', 'SF', 'PF', 'C']);
  });

  test('shows shirt numbers on the tokens', () => {
    expect(getToken(FILLED, STRIKER_ID)).toMatchObject({
      label: '19',
      playerName: 'Eva Roth',
    });
  });

  test('skips a player who is unavailable', () => {
    const { starters, subs } = editSquad(
      markUnavailable(buildEmptyMatchDay(), BEA),
      fillFromTeam,
    );
    expect([...starters, ...subs]).not.toContain(BEA.name);
  });

  test('keeps a position that the coach has filled', () => {
    const matchDay = editSquad(
      playAsStriker(buildEmptyMatchDay(), GIA),
      fillFromTeam,
    );
    expect(getToken(matchDay, STRIKER_ID).playerName).toBe(GIA.name);
  });
});

describe('moving players', () => {
  test('a substitute swaps with the starter, who takes their seat', () => {
    expect(playAsStriker(FILLED, GIA).subs).toEqual([EVA.name, FAY.name]);
  });

  test('two starters swap positions', () => {
    expect(getToken(playAsStriker(FILLED, BEA), 'position-2').playerName).toBe(
      EVA.name,
    );
  });

  test('a typed name sends the starter to the bench', () => {
    expect(playAsStriker(FILLED, { name: 'Trialist' }).subs).toContain(
      EVA.name,
    );
  });

  test('an unavailable starter leaves a vacant position with its own number', () => {
    expect(getToken(markUnavailable(FILLED, EVA), STRIKER_ID)).toMatchObject({
      label: '5',
      playerName: undefined,
    });
  });

  test.each(['Trialist', 'constructor', '__proto__'])(
    'the typed name "%s" can be unavailable',
    name => {
      const stored = JSON.parse(
        JSON.stringify(markUnavailable(FILLED, { name })),
      );
      expect(readSquad(stored, PLAYERS).unavailable).toMatchObject([{ name }]);
    },
  );

  test('after any edits, every rostered player is in exactly one group', () => {
    const anyMember = fc.constantFrom(...PLAYERS, { name: 'Trialist' });
    const anyEdit = fc.oneof(
      fc
        .tuple(anyMember, fc.constantFrom('subs', 'reserves', 'unavailable'))
        .map(
          ([member, group]) =>
            matchDay =>
              editSquad(matchDay, squad => moveToGroup(squad, member, group)),
        ),
      fc.tuple(anyMember, fc.nat(3)).map(
        ([member, index]) =>
          matchDay =>
            editSquad(matchDay, squad =>
              moveToPosition(squad, member, squad.positions[index].token.id),
            ),
      ),
      fc
        .constantFrom(4, 5, 7)
        .map(
          size => matchDay =>
            setFormation(matchDay, PLAYERS, getFormations('football', size)[0]),
        ),
      fc.constant(matchDay => editSquad(matchDay, fillFromTeam)),
      fc.constant(matchDay => copyLineUp(matchDay, PLAYERS, FILLED)),
    );
    fc.assert(
      fc.property(fc.array(anyEdit), edits => {
        const matchDay = edits.reduce(
          (current, edit) => edit(current),
          buildEmptyMatchDay(),
        );
        const { reserves, unavailable } = readSquad(matchDay, PLAYERS);
        const names = [
          ...matchDay.starters,
          ...matchDay.subs,
          ...[...reserves, ...unavailable].map(({ name }) => name),
        ];
        expect(names.filter(name => name !== 'Trialist').sort()).toEqual(
          PLAYERS.map(({ name }) => name).sort(),
        );
      }),
      { seed: 7 },
    );
  });
});

describe('dropping', () => {
  const squad = readSquad(FILLED, PLAYERS);
  const { positionSpots, seatSpots } = layOutLineUp(FILLED, squad, {
    width: 358,
    windowHeight: 844,
    fontScale: 1,
    isWide: false,
  });

  test('a starter on a substitute swaps them', () => {
    expect(dropMember(squad, positionSpots[4], seatSpots[1]).subs).toEqual([
      GIA,
      EVA,
    ]);
  });

  test('a starter on the empty seat benches them', () => {
    expect(dropMember(squad, positionSpots[4], seatSpots[2]).subs).toEqual([
      GIA,
      FAY,
      EVA,
    ]);
  });

  test('a starter on their own position changes nothing', () => {
    expect(dropMember(squad, positionSpots[4], positionSpots[4])).toEqual(
      squad,
    );
  });

  test('far from every spot finds none', () => {
    expect(findDropSpot(positionSpots, { x: -200, y: -200 })).toBeUndefined();
  });
});

describe('a changed roster', () => {
  test('does not remove a listed player', () => {
    expect(editSquad(FILLED, squad => squad, []).starters).toEqual(
      FILLED.starters,
    );
  });

  test('does not offer a renamed starter a second time', () => {
    const players = PLAYERS.map(player =>
      player === ANA ? { ...ANA, name: 'Ana Reis-Lopes' } : player,
    );
    expect(readSquad(FILLED, players).reserves).toEqual([]);
  });
});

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

describe('the drawing', () => {
  test('names players by surname, with more only to tell them apart', () => {
    const subs = [
      'Kim Roth Jr.',
      'Ana Silva',
      'Bea Silva',
      'Bia Silva',
      'Pelé',
    ];
    const squad = readSquad({ ...buildEmptyMatchDay(), subs }, []);
    expect(
      listMembers(squad).map(member => getShortName(member, squad)),
    ).toEqual(['Roth', 'A. Silva', 'Bea Silva', 'Bia Silva', 'Pelé']);
  });

  test('shortens a name only where its plate has no room', () => {
    const players = [...'ABCDEFG'].map(letter => ({
      id: letter,
      name: `${letter}apadopoulos`,
    }));
    const matchDay = buildFilledMatchDay(
      { sport: 'handball', teamSize: 7 },
      players,
    );
    const names = listLineUpItems(matchDay, readSquad(matchDay, players)).map(
      item => item.playerName,
    );
    expect([names[0], names[3]]).toEqual([
      'Aapadopoulos',
      expect.stringMatching(/^Dapa.*…$/),
    ]);
  });

  test('the shared image does not say who is unavailable', () => {
    const matchDay = markUnavailable(FILLED, FAY);
    const poster = buildLineUpPoster(
      matchDay,
      readSquad(matchDay, PLAYERS),
      'Saturday',
    );
    expect(JSON.stringify(poster)).not.toContain('Cole');
  });
});
