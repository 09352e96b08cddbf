import { buildFilledMatchDay, PLAYERS } from '../../../test/matchDayFixtures';
import { dropMember, findDropSpot, layOutLineUp } from './lineUpLayout';
import { readSquad } from './squad';

const [, , GIA, , , EVA, FAY] = PLAYERS;
const FILLED = buildFilledMatchDay();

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
