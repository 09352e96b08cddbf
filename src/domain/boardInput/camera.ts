import { getMidpoint } from '../board/lines';
import type { Point } from '../surfaces/geometry';
import type { Size, Viewport } from '../surfaces/viewport';
import { measureDistance } from './drag';

const MAX_SCALE = 4;

/** A point of the unzoomed viewport appears at `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export const UNZOOMED_CAMERA: Camera = { scale: 1, x: 0, y: 0 };

export interface Pinch {
  focus: Point;
  span: number;
}

/** The midpoint and distance of the first two touches, or undefined with fewer. */
export function measurePinch([first, second]: readonly Point[]):
  Pinch | undefined {
  'worklet';
  return (
    first &&
    second && {
      focus: getMidpoint(first, second),
      span: Math.max(1, measureDistance(first, second)),
    }
  );
}

/** Zooms by `scaleFactor` and moves what was at `fromFocus` to `toFocus`, without leaving the board's area. */
export function moveCamera(
  camera: Camera,
  size: Size,
  fromFocus: Point,
  toFocus: Point,
  scaleFactor: number,
): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, camera.scale * scaleFactor));
  const calculateOffset = (axis: 'x' | 'y', extent: number) => {
    const offset =
      toFocus[axis] - ((fromFocus[axis] - camera[axis]) * scale) / camera.scale;
    return Math.min(0, Math.max(extent * (1 - scale), offset));
  };
  return {
    scale,
    x: calculateOffset('x', size.width),
    y: calculateOffset('y', size.height),
  };
}

/** The viewport that `camera` sees. Tokens keep their size, so zooming in makes room between them. */
export function applyCamera(
  viewport: Viewport,
  { scale, x, y }: Camera,
): Viewport {
  return {
    ...viewport,
    pointsPerMeter: viewport.pointsPerMeter * scale,
    origin: {
      x: viewport.origin.x * scale + x,
      y: viewport.origin.y * scale + y,
    },
  };
}
