import { buildExercise, buildFrame } from '../../../test/sessionFixtures';
import { countEquipment, formatEquipment } from './equipment';

function listEquipment(...exerciseFields) {
  return countEquipment(exerciseFields.map(buildExercise)).map(formatEquipment);
}

test('players, lines and zones are not equipment', () => {
  const frames = [buildFrame('playerA', 'line', 'zone', 'miniGoal')];

  expect(listEquipment({ frames })).toEqual(['1 mini goal']);
});

test('an item that is in several frames counts once', () => {
  const frame = buildFrame('cone', 'cone');

  expect(listEquipment({ frames: [frame, frame] })).toEqual(['2 cones']);
});

test('a session needs the most that any one exercise uses', () => {
  expect(
    listEquipment(
      { frames: [buildFrame('cone', 'cone', 'cone', 'ball')] },
      { frames: [buildFrame('cone', 'ball', 'ball')] },
    ),
  ).toEqual(['2 balls', '3 cones']);
});

test('the ball on ice is a puck', () => {
  expect(
    listEquipment({
      sport: 'hockey',
      surface: { variant: 'ice' },
      frames: [buildFrame('ball')],
    }),
  ).toEqual(['1 puck']);
});
