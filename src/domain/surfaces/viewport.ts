import type { BoardItem } from '../documents/types';
import {
  convertToMeters,
  convertToNormalized,
  type Point,
  type SurfaceGeometry,
} from './geometry';

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Portrait has x = 0 at the top and y = 0 at the left. Landscape is portrait turned a quarter counterclockwise. */
export type Orientation = 'portrait' | 'landscape';

/** Maps a surface to screen points. Plain data, so a worklet can capture it. */
export interface Viewport extends Size {
  geometry: SurfaceGeometry;
  orientation: Orientation;
  /** The same on both axes, so circles stay round. */
  pointsPerMeter: number;
  /** The screen position of (0 m, 0 m). */
  origin: Point;
  /** A player's radius in points. Every other item is sized from it. */
  tokenRadius: number;
}

/** The half view goes this share of the length past the halfway line. */
const HALF_VIEW_OVERLAP_RATIO = 0.06;
/** A crop shows at least this share of the surface width, so that markings give it context. */
const MIN_CROP_RATIO = 0.55;
const CROP_PADDING_TOKEN_RADII = 1.7;

/** The area in meters that the surface's view shows, margin included. */
export function getViewBounds(geometry: SurfaceGeometry): Bounds {
  'worklet';
  const { length, width, margin, view } = geometry;
  return {
    minX: -margin,
    maxX:
      view === 'half'
        ? length * (0.5 + HALF_VIEW_OVERLAP_RATIO)
        : length + margin,
    minY: -width / 2 - margin,
    maxY: width / 2 + margin,
  };
}

/** Converts meters to screen points. */
export function projectMeters(viewport: Viewport, meters: Point): Point {
  'worklet';
  const { origin, pointsPerMeter } = viewport;
  const along = meters.x * pointsPerMeter;
  const across = meters.y * pointsPerMeter;
  return viewport.orientation === 'portrait'
    ? { x: origin.x + across, y: origin.y + along }
    : { x: origin.x + along, y: origin.y - across };
}

/** Converts a normalized point to screen points. */
export function projectPoint(viewport: Viewport, point: Point): Point {
  'worklet';
  return projectMeters(viewport, convertToMeters(viewport.geometry, point));
}

/** Converts screen points to a normalized point, clamped to the area that the view shows. */
export function unprojectPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  const { geometry, origin, pointsPerMeter } = viewport;
  const right = (screenPoint.x - origin.x) / pointsPerMeter;
  const down = (screenPoint.y - origin.y) / pointsPerMeter;
  const meters =
    viewport.orientation === 'portrait'
      ? { x: down, y: right }
      : { x: right, y: -down };
  const bounds = getViewBounds(geometry);
  return convertToNormalized(geometry, {
    x: Math.min(bounds.maxX, Math.max(bounds.minX, meters.x)),
    y: Math.min(bounds.maxY, Math.max(bounds.minY, meters.y)),
  });
}

/** The on-screen clockwise angle of an item, whose `rotationDegrees` is defined in portrait. */
export function projectRotation(viewport: Viewport, degrees: number): number {
  'worklet';
  return viewport.orientation === 'portrait' ? degrees : degrees - 90;
}

/** Grows with the size in thumbnails, and slowly from a phone to a tablet. */
function calculateTokenRadius({ width, height }: Size): number {
  const meanSide = Math.sqrt(width * height);
  return Math.min(1.2 + meanSide * 0.04, 9.5 + meanSide * 0.01);
}

/** `size` as extents along the surface's length and across its width. */
function orientSize(size: Size, orientation: Orientation) {
  return orientation === 'portrait'
    ? { along: size.height, across: size.width }
    : { along: size.width, across: size.height };
}

function calculateFitScale(
  bounds: Bounds,
  size: Size,
  orientation: Orientation,
): number {
  const { along, across } = orientSize(size, orientation);
  return Math.min(
    along / (bounds.maxX - bounds.minX),
    across / (bounds.maxY - bounds.minY),
  );
}

/** The orientation that draws the view larger in `size`. Portrait wins unless landscape is clearly larger. */
export function chooseOrientation(
  geometry: SurfaceGeometry,
  size: Size,
): Orientation {
  const bounds = getViewBounds(geometry);
  const gain =
    calculateFitScale(bounds, size, 'landscape') /
    calculateFitScale(bounds, size, 'portrait');
  return size.width > size.height && gain > 1.1 ? 'landscape' : 'portrait';
}

/** Fits `bounds` (meters) into `size`, centered. */
export function createBoundsViewport(
  geometry: SurfaceGeometry,
  size: Size,
  orientation: Orientation,
  bounds: Bounds,
): Viewport {
  const pointsPerMeter = calculateFitScale(bounds, size, orientation);
  const along = ((bounds.minX + bounds.maxX) / 2) * pointsPerMeter;
  const across = ((bounds.minY + bounds.maxY) / 2) * pointsPerMeter;
  const { width, height } = size;
  return {
    width,
    height,
    geometry,
    orientation,
    pointsPerMeter,
    origin:
      orientation === 'portrait'
        ? { x: width / 2 - across, y: height / 2 - along }
        : { x: width / 2 - along, y: height / 2 + across },
    tokenRadius: calculateTokenRadius(size),
  };
}

/** Fits the whole view (full, half or grid) into `size`, centered. */
export function createViewport(
  geometry: SurfaceGeometry,
  size: Size,
  orientation: Orientation = chooseOrientation(geometry, size),
): Viewport {
  return createBoundsViewport(
    geometry,
    size,
    orientation,
    getViewBounds(geometry),
  );
}

/** The normalized points that bound an item: its position, its end, and the apex of its curve. */
function listItemPoints(item: BoardItem): Point[] {
  const { x, y, x2 = x, y2 = y, controlX, controlY } = item;
  const points = [
    { x, y },
    { x: x2, y: y2 },
  ];
  if (controlX !== undefined && controlY !== undefined) {
    points.push({
      x: (x + 2 * controlX + x2) / 4,
      y: (y + 2 * controlY + y2) / 4,
    });
  }
  return points;
}

export function measureItemBounds(
  geometry: SurfaceGeometry,
  items: readonly BoardItem[],
): Bounds {
  const points = items
    .flatMap(listItemPoints)
    .map(point => convertToMeters(geometry, point));
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.min(...xValues),
    maxX: Math.max(...xValues),
    minY: Math.min(...yValues),
    maxY: Math.max(...yValues),
  };
}

/**
 * An interval of `span` around `content`, shifted to lie inside `limits` where that
 * keeps `content` in it, or centered on `limits` when it is wider than they are.
 */
export function positionInterval(
  span: number,
  content: readonly [number, number],
  limits: readonly [number, number],
): [number, number] {
  const centeredStart = (content[0] + content[1] - span) / 2;
  const limitedStart =
    span >= limits[1] - limits[0]
      ? (limits[0] + limits[1] - span) / 2
      : Math.min(limits[1] - span, Math.max(limits[0], centeredStart));
  const start = Math.min(content[0], Math.max(content[1] - span, limitedStart));
  return [start, start + span];
}

/** Fills `size` with the part of the surface that holds `items`. With no items it shows the whole view. */
export function createCroppedViewport(
  geometry: SurfaceGeometry,
  size: Size,
  items: readonly BoardItem[],
): Viewport {
  if (items.length === 0) {
    return createViewport(geometry, size);
  }
  const content = measureItemBounds(geometry, items);
  const paddingPoints = calculateTokenRadius(size) * CROP_PADDING_TOKEN_RADII;
  const innerSize = {
    width: size.width - 2 * paddingPoints,
    height: size.height - 2 * paddingPoints,
  };
  const maxScale =
    Math.min(size.width, size.height) / (geometry.width * MIN_CROP_RATIO);
  const calculateScale = (candidate: Orientation) =>
    Math.min(maxScale, calculateFitScale(content, innerSize, candidate));
  // Boards are drawn in portrait, so a crop turns only when that gains much.
  const orientation =
    geometry.view !== 'half' &&
    calculateScale('landscape') > calculateScale('portrait') * 1.3
      ? 'landscape'
      : 'portrait';
  const scale = calculateScale(orientation);

  const padding = paddingPoints / scale;
  const { along, across } = orientSize(size, orientation);
  const view = getViewBounds(geometry);
  const [minX, maxX] = positionInterval(
    along / scale,
    [content.minX - padding, content.maxX + padding],
    [view.minX, view.maxX],
  );
  const [minY, maxY] = positionInterval(
    across / scale,
    [content.minY - padding, content.maxY + padding],
    [view.minY, view.maxY],
  );
  return createBoundsViewport(geometry, size, orientation, {
    minX,
    maxX,
    minY,
    maxY,
  });
}
