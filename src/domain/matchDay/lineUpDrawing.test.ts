import {
  buildEmptyMatchDay,
  buildFilledMatchDay,
  editSquad,
  PLAYERS,
} from '../../../test/matchDayFixtures';
import {
  buildLineUpPoster,
  getShortName,
  listLineUpItems,
} from './lineUpDrawing';
import { listMembers, readSquad } from './squad';
import { moveToGroup } from './squadEdits';

const [, , , , , , FAY] = PLAYERS;
const FILLED = buildFilledMatchDay();
const markUnavailable = (matchDay, member) =>
  editSquad(matchDay, squad => moveToGroup(squad, member, 'unavailable'));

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
