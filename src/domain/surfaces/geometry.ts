import type { Sport, Surface } from '../documents/types';

export interface Point {
  x: number;
  y: number;
}

/** One of the seven sets of markings. Hockey has three. */
export type SurfaceKind =
  | 'football'
  | 'futsal'
  | 'basketball'
  | 'handball'
  | 'fieldHockey'
  | 'rinkHockey'
  | 'iceHockey';

export type SurfaceView = NonNullable<Surface['view']>;

/** In meters. `margin` is the run-off on every side of the playing area. */
export interface SurfaceDimensions {
  length: number;
  width: number;
  margin: number;
}

/** A board's surface with every default resolved. Plain data, so a worklet can capture it. */
export interface SurfaceGeometry extends SurfaceDimensions {
  kind: SurfaceKind;
  view: SurfaceView;
}

export const MIN_GRID_SIDE_METERS = 5;
export const MAX_GRID_SIDE_METERS = 120;
const DEFAULT_GRID_LENGTH_METERS = 30;
const DEFAULT_GRID_WIDTH_METERS = 20;

const GRID_MARGIN_RATIO = 0.1;

const DIMENSIONS_BY_KIND: Record<SurfaceKind, SurfaceDimensions> = {
  football: { length: 105, width: 68, margin: 4 },
  futsal: { length: 40, width: 20, margin: 2 },
  basketball: { length: 28, width: 15, margin: 1.2 },
  handball: { length: 40, width: 20, margin: 2 },
  fieldHockey: { length: 91.4, width: 55, margin: 3.5 },
  rinkHockey: { length: 40, width: 20, margin: 1.2 },
  iceHockey: { length: 60, width: 30, margin: 1.5 },
};

const KIND_BY_HOCKEY_VARIANT = {
  field: 'fieldHockey',
  rink: 'rinkHockey',
  ice: 'iceHockey',
} as const;

/** The size that the rules give the surface, whatever the view. */
export function getStandardDimensions(kind: SurfaceKind): SurfaceDimensions {
  return DIMENSIONS_BY_KIND[kind];
}

export function getSurfaceKind(sport: Sport, surface?: Surface): SurfaceKind {
  return sport === 'hockey'
    ? KIND_BY_HOCKEY_VARIANT[surface?.variant ?? 'field']
    : sport;
}

export function getSurfaceGeometry(
  sport: Sport,
  surface?: Surface,
): SurfaceGeometry {
  const kind = getSurfaceKind(sport, surface);
  const view = surface?.view ?? 'full';
  if (view !== 'grid') {
    return { kind, view, ...DIMENSIONS_BY_KIND[kind] };
  }
  const length = surface?.lengthMeters ?? DEFAULT_GRID_LENGTH_METERS;
  const width = surface?.widthMeters ?? DEFAULT_GRID_WIDTH_METERS;
  const margin = Math.max(length, width) * GRID_MARGIN_RATIO;
  return { kind, view, length, width, margin };
}

/**
 * Converts a normalized point (0 to 1 over the surface and its margin) to meters:
 * `x` from the first end line, `y` from the long axis.
 */
export function convertToMeters(
  dimensions: SurfaceDimensions,
  point: Point,
): Point {
  'worklet';
  const { length, width, margin } = dimensions;
  return {
    x: point.x * (length + 2 * margin) - margin,
    y: (point.y - 0.5) * (width + 2 * margin),
  };
}

/** The inverse of `convertToMeters`. The result is not clamped. */
export function convertToNormalized(
  dimensions: SurfaceDimensions,
  meters: Point,
): Point {
  'worklet';
  const { length, width, margin } = dimensions;
  return {
    x: (meters.x + margin) / (length + 2 * margin),
    y: meters.y / (width + 2 * margin) + 0.5,
  };
}

/** The distance in meters between two normalized points. */
export function measureDistanceMeters(
  dimensions: SurfaceDimensions,
  from: Point,
  to: Point,
): number {
  'worklet';
  const start = convertToMeters(dimensions, from);
  const end = convertToMeters(dimensions, to);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Whole square meters for each player, or undefined when `playerCount` is 0. */
export function calculateAreaPerPlayer(
  { length, width }: SurfaceDimensions,
  playerCount: number,
): number | undefined {
  return playerCount > 0
    ? Math.round((length * width) / playerCount)
    : undefined;
}
