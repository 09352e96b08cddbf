import fc from 'fast-check';
import {
  calculateAreaPerPlayer,
  convertToMeters,
  convertToNormalized,
  getSurfaceGeometry,
} from './geometry';
import { findGoalAt, getGoalCenters } from './goals';
import { getMarkings } from './markings';
import {
  chooseOrientation,
  createCroppedViewport,
  createViewport,
  projectMeters,
  projectPoint,
  unprojectPoint,
} from './viewport';

const GEOMETRIES = [
  getSurfaceGeometry('football'),
  getSurfaceGeometry('futsal'),
  getSurfaceGeometry('basketball'),
  getSurfaceGeometry('handball'),
  getSurfaceGeometry('hockey'),
  getSurfaceGeometry('hockey', { variant: 'rink' }),
  getSurfaceGeometry('hockey', { variant: 'ice' }),
];
const FOOTBALL = getSurfaceGeometry('football');
const PHONE = { width: 390, height: 560 };
const SEED = { seed: 7 };

const anyGeometry = fc.constantFrom(...GEOMETRIES);
const anyOrientation = fc.constantFrom('portrait', 'landscape');
const anyCoordinate = fc.integer({ min: 0, max: 10_000 }).map(n => n / 10_000);
const anyPoint = fc.record({ x: anyCoordinate, y: anyCoordinate });

describe('geometry', () => {
  test('each surface has the size that its rules give it', () => {
    expect(GEOMETRIES.map(({ length, width }) => [length, width])).toEqual([
      [105, 68],
      [40, 20],
      [28, 15],
      [40, 20],
      [91.4, 55],
      [40, 20],
      [60, 30],
    ]);
  });

  test('the half view keeps the coordinates of the full view', () => {
    const half = getSurfaceGeometry('football', { view: 'half' });
    const point = { x: 0.2, y: 0.7 };
    expect(convertToMeters(half, point)).toEqual(
      convertToMeters(FOOTBALL, point),
    );
  });

  test('a 30 × 20 m grid gives 8 players 75 m² each', () => {
    const grid = getSurfaceGeometry('football', {
      view: 'grid',
      lengthMeters: 30,
      widthMeters: 20,
    });
    expect(calculateAreaPerPlayer(grid, 8)).toBe(75);
  });

  test('there is no area per player without players', () => {
    expect(calculateAreaPerPlayer(FOOTBALL, 0)).toBeUndefined();
  });
});

describe.each(GEOMETRIES)('$kind markings', geometry => {
  const figures = getMarkings(geometry).flatMap(layer => layer.figures);

  test('lie within the margin', () => {
    const coordinates = figures
      .flat()
      .flatMap(([x, y]) =>
        Object.values(convertToNormalized(geometry, { x, y })),
      );
    expect(coordinates.filter(value => value < 0 || value > 1)).toEqual([]);
  });

  test('have no arc whose chord exceeds its diameter', () => {
    const impossibleArcs = figures.flatMap(figure =>
      figure.filter(([x, y, radius], index) => {
        const [previousX, previousY] = figure[index - 1] ?? [x, y];
        return (
          radius &&
          Math.hypot(x - previousX, y - previousY) > 2 * Math.abs(radius)
        );
      }),
    );
    expect(impossibleArcs).toEqual([]);
  });
});

describe('goals', () => {
  const findGoalAtMeters = (geometry, x, y) =>
    findGoalAt(geometry, convertToNormalized(geometry, { x, y }));

  test('a point between the posts is in the goal at that end', () => {
    expect(findGoalAtMeters(FOOTBALL, 105.5, 3)).toEqual(
      getGoalCenters(FOOTBALL)[1],
    );
  });

  test('the penalty mark is in no goal', () => {
    expect(findGoalAtMeters(FOOTBALL, 11, 0)).toBeUndefined();
  });

  test('the basketball goal is the ring', () => {
    const court = getSurfaceGeometry('basketball');
    expect(convertToMeters(court, getGoalCenters(court)[0]).x).toBeCloseTo(
      1.575,
    );
  });

  test('a grid has no goals', () => {
    expect(
      getGoalCenters(getSurfaceGeometry('football', { view: 'grid' })),
    ).toEqual([]);
  });
});

describe('viewport', () => {
  test('unprojectPoint reverses projectPoint', () => {
    fc.assert(
      fc.property(
        anyGeometry,
        anyOrientation,
        anyPoint,
        (geometry, orientation, point) => {
          const viewport = createViewport(geometry, PHONE, orientation);
          expect(
            unprojectPoint(viewport, projectPoint(viewport, point)),
          ).toEqual({
            x: expect.closeTo(point.x, 6),
            y: expect.closeTo(point.y, 6),
          });
        },
      ),
      SEED,
    );
  });

  test('a meter has the same length on both axes', () => {
    const viewport = createViewport(FOOTBALL, PHONE);
    const { x, y } = projectMeters(viewport, { x: 1, y: 1 });
    expect(x - viewport.origin.x).toBeCloseTo(y - viewport.origin.y);
  });

  test('landscape turns the top left corner to the bottom left, without mirroring', () => {
    const size = { width: 113, height: 76 };
    const viewport = createViewport(FOOTBALL, size, 'landscape');
    expect(projectPoint(viewport, { x: 0, y: 0 })).toEqual({ x: 0, y: 76 });
  });

  test('the orientation follows the shape of the window', () => {
    expect(
      [PHONE, { width: 700, height: 300 }].map(size =>
        chooseOrientation(FOOTBALL, size),
      ),
    ).toEqual(['portrait', 'landscape']);
  });

  test('a touch beyond the half view is clamped to it', () => {
    const viewport = createViewport(
      getSurfaceGeometry('football', { view: 'half' }),
      PHONE,
    );
    expect(unprojectPoint(viewport, { x: 195, y: 5000 }).x).toBeLessThan(0.6);
  });

  test('a crop holds every token whole', () => {
    const size = { width: 172, height: 124 };
    fc.assert(
      fc.property(
        anyGeometry,
        fc.array(anyPoint, { minLength: 1 }),
        (geometry, points) => {
          const viewport = createCroppedViewport(geometry, size, points);
          const clearances = points
            .map(point => projectPoint(viewport, point))
            .flatMap(({ x, y }) => [x, y, size.width - x, size.height - y]);
          expect(Math.min(...clearances)).toBeGreaterThan(viewport.tokenRadius);
        },
      ),
      SEED,
    );
  });
});
