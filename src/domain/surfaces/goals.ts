import {
  convertToMeters,
  convertToNormalized,
  type Point,
  type SurfaceGeometry,
  type SurfaceKind,
} from './geometry';

/** In meters. `lineX` is the distance from the end of the surface to the goal line. */
export interface GoalDimensions {
  lineX: number;
  width: number;
  depth: number;
}

/** Basketball's entry is the square around the ring. */
export const GOAL_DIMENSIONS: Record<SurfaceKind, GoalDimensions> = {
  football: { lineX: 0, width: 7.32, depth: 2 },
  futsal: { lineX: 0, width: 3, depth: 1 },
  basketball: { lineX: 1.8, width: 0.45, depth: 0.45 },
  handball: { lineX: 0, width: 3, depth: 1 },
  fieldHockey: { lineX: 0, width: 3.66, depth: 1.2 },
  rinkHockey: { lineX: 3, width: 1.7, depth: 0.92 },
  iceHockey: { lineX: 4, width: 1.83, depth: 1.12 },
};

/** A goal is a few points wide on a phone, so a touch counts within this share of the surface width. */
const GOAL_TOLERANCE_RATIO = 0.04;

/** The normalized centers of the surface's own goals, the one at x = 0 first. A grid has none. */
export function getGoalCenters(geometry: SurfaceGeometry): Point[] {
  if (geometry.view === 'grid') {
    return [];
  }
  const { lineX, depth } = GOAL_DIMENSIONS[geometry.kind];
  const centerX = lineX - depth / 2;
  return [centerX, geometry.length - centerX].map(x =>
    convertToNormalized(geometry, { x, y: 0 }),
  );
}

/** The center of the surface's goal that contains the normalized `point`, if any. Goal items are not considered. */
export function findGoalAt(
  geometry: SurfaceGeometry,
  point: Point,
): Point | undefined {
  const { width, depth } = GOAL_DIMENSIONS[geometry.kind];
  const tolerance = geometry.width * GOAL_TOLERANCE_RATIO;
  const meters = convertToMeters(geometry, point);
  return getGoalCenters(geometry).find(center => {
    const centerMeters = convertToMeters(geometry, center);
    return (
      Math.abs(meters.x - centerMeters.x) <= depth / 2 + tolerance &&
      Math.abs(meters.y) <= width / 2 + tolerance
    );
  });
}
