import { mergeShapes } from './mergeShapes';

const createCircle = (x, fill) => ({
  kind: 'circle',
  x,
  y: 5,
  radius: 2,
  fill,
});

it('gives one path for each paint', () => {
  const paths = mergeShapes([
    createCircle(5, 'blue'),
    createCircle(15, 'red'),
    createCircle(25, 'blue'),
  ]);
  expect(paths.map(({ fill, d }) => [fill, d.match(/M/g).length])).toEqual([
    ['blue', 2],
    ['red', 1],
  ]);
});
