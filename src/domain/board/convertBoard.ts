import type {
  Board,
  BoardItem,
  Frame,
  Sport,
  Surface,
} from '../documents/types';
import {
  convertToMeters,
  convertToNormalized,
  getSurfaceGeometry,
  type Point,
  type SurfaceGeometry,
} from '../surfaces/geometry';
import { findGoalAt, getGoalCenters, GOAL_DIMENSIONS } from '../surfaces/goals';
import { getViewBounds } from '../surfaces/viewport';
import { getEndPoint, roundPoint } from './items';
import { setLineControl } from './lines';
import { resolveBoard } from './resolveBoard';

function getGoalLineX({ kind, view }: SurfaceGeometry): number {
  return view === 'grid' ? 0 : GOAL_DIMENSIONS[kind].lineX;
}

/** The meters on `to` that are the same share of the width, and of the distance between the goal lines, as `point` is on `from`. */
function mapPoint(
  from: SurfaceGeometry,
  to: SurfaceGeometry,
  point: Point,
): Point {
  const { x, y } = convertToMeters(from, point);
  const fromLineX = getGoalLineX(from);
  const toLineX = getGoalLineX(to);
  const lengthShare = (x - fromLineX) / (from.length - 2 * fromLineX);
  return {
    x: toLineX + lengthShare * (to.length - 2 * toLineX),
    y: (y / from.width) * to.width,
  };
}

function transformItem(
  item: BoardItem,
  transform: (point: Point) => Point,
): BoardItem {
  const { controlX, controlY } = item;
  const end = transform(getEndPoint(item));
  const movedItem = {
    ...item,
    ...transform(item),
    ...(item.x2 !== undefined && { x2: end.x, y2: end.y }),
  };
  return controlX === undefined || controlY === undefined
    ? movedItem
    : setLineControl(movedItem, transform({ x: controlX, y: controlY }));
}

/** The factor, at most 1, that brings every item of `frames` into the half view of `to`. */
function calculateLengthScale(
  from: SurfaceGeometry,
  to: SurfaceGeometry,
  frames: readonly Frame[],
): number {
  const farthestX = frames
    .flatMap(frame => frame.items)
    .flatMap(item => [item, getEndPoint(item)])
    .reduce(
      (farthest, point) => Math.max(farthest, mapPoint(from, to, point).x),
      0,
    );
  const { maxX } = getViewBounds(to);
  return to.view === 'half' && farthestX > maxX
    ? (maxX - to.margin) / farthestX
    : 1;
}

/** Moves a drawing to another sport or surface. Every item stays in view, and a shot still ends in its goal. */
export function convertBoard(
  board: Board,
  sport: Sport,
  surface?: Surface,
): Board {
  const from = getSurfaceGeometry(board.sport, board.surface);
  const to = getSurfaceGeometry(sport, surface);
  const lengthScale = calculateLengthScale(from, to, board.frames);
  const transform = (point: Point) => {
    const { x, y } = mapPoint(from, to, point);
    return roundPoint(convertToNormalized(to, { x: x * lengthScale, y }));
  };
  const convertItem = (item: BoardItem) => {
    const convertedItem = transformItem(item, transform);
    const oldGoal =
      item.lineStyle === 'shot' && findGoalAt(from, getEndPoint(item));
    const newGoal = oldGoal && getGoalCenters(to)[oldGoal.x < 0.5 ? 0 : 1];
    if (!newGoal || from.kind === to.kind || lengthScale < 1) {
      return convertedItem;
    }
    const { x: x2, y: y2 } = roundPoint(newGoal);
    return { ...convertedItem, x2, y2 };
  };
  const frames = board.frames.map(frame => ({
    ...frame,
    items: frame.items.map(convertItem),
  }));
  return resolveBoard({ sport, surface, frames });
}

/** The surface that a new board of `sport` starts on. Basketball is mostly coached at one end. */
export function createDefaultSurface(
  sport: Sport,
  hockeyVariant: Surface['variant'],
): Surface {
  return sport === 'hockey'
    ? { view: 'full', variant: hockeyVariant }
    : { view: sport === 'basketball' ? 'half' : 'full' };
}

/** `surface` with its view kept, and the variant that `sport` calls for. */
export function adaptSurface(
  surface: Surface | undefined,
  sport: Sport,
  hockeyVariant: Surface['variant'],
): Surface {
  const { variant = hockeyVariant, ...view } = surface ?? {};
  return sport === 'hockey' ? { ...view, variant } : view;
}
