import fc from 'fast-check';
import {
  buildEmptyMatchDay,
  buildFilledMatchDay,
  editSquad,
  PLAYERS,
} from '../../../test/matchDayFixtures';
import { getFormations } from '../formations/formations';
import { copyLineUp, setFormation } from './matchDayEdits';
import { readSquad } from './squad';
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
