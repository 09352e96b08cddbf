import { getEndPoint, isLine, isPlayer, isToken } from '../board/items';
import { getCurvePoint, getLineCurve } from '../board/lines';
import type { BoardItem } from '../documents/types';
import { projectToken, sortItemsByLayer } from '../shapes/frameShapes';
import { getTokenExtent } from '../shapes/tokenShapes';
import type { Point } from '../surfaces/geometry';
import { projectPoint, type Viewport } from '../surfaces/viewport';
import { isLineTool, type Tool } from './tools';

/** Half of the 44 pt touch area. */
export const TOUCH_RADIUS = 22;

const CURVE_SHARES = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
/** Lines start under tokens, so a touch must be clearly nearer to the line to choose it. */
const LINE_PENALTY = 14;
const ARROWHEAD_PENALTY = 4;
const ZONE_PENALTY = 2 * TOUCH_RADIUS;

/** Something on the board that a touch can take hold of, in screen points. */
export interface HitTarget {
  itemId: string;
  /** What dragging it does. */
  dragKind:
    'moveToken' | 'moveShape' | 'moveLineEnd' | 'bendLine' | 'resizeZone';
  /** The point that a drag moves. */
  origin: Point;
  /** A polyline, or for an area two opposite corners. */
  points: Point[];
  isArea?: boolean;
  radius: number;
  /** Added to the distance when targets compete. */
  penalty: number;
}

function createPointTarget(
  item: BoardItem,
  dragKind: HitTarget['dragKind'],
  origin: Point,
  radius = TOUCH_RADIUS,
): HitTarget {
  return {
    itemId: item.id,
    dragKind,
    origin,
    points: [origin],
    radius,
    penalty: 0,
  };
}

function projectApex(viewport: Viewport, line: BoardItem): Point {
  return projectPoint(viewport, getCurvePoint(getLineCurve(line), 0.5));
}

/** The handles of a selected line or zone. */
export function buildHandleTargets(
  viewport: Viewport,
  item: BoardItem,
): HitTarget[] {
  const end = projectPoint(viewport, getEndPoint(item));
  if (isLine(item)) {
    return [
      createPointTarget(item, 'moveLineEnd', end),
      createPointTarget(item, 'bendLine', projectApex(viewport, item)),
    ];
  }
  return item.type === 'zone'
    ? [createPointTarget(item, 'resizeZone', end)]
    : [];
}

function buildTokenTarget(
  viewport: Viewport,
  items: readonly BoardItem[],
  token: BoardItem,
): HitTarget {
  const extent = isPlayer(token) ? 0 : getTokenExtent(token, viewport);
  const radius = Math.min(2 * TOUCH_RADIUS, Math.max(TOUCH_RADIUS, extent));
  return createPointTarget(
    token,
    'moveToken',
    projectToken(token, items, viewport),
    radius,
  );
}

/** Dragging a line that starts from a token bends it. Any other line, or a zone, moves as a whole. */
function buildShapeTarget(viewport: Viewport, item: BoardItem): HitTarget {
  const start = projectPoint(viewport, item);
  if (!isLine(item)) {
    return {
      ...createPointTarget(item, 'moveShape', start),
      points: [start, projectPoint(viewport, getEndPoint(item))],
      isArea: true,
      penalty: ZONE_PENALTY,
    };
  }
  const curve = getLineCurve(item);
  return {
    ...(item.sourceItemId === undefined
      ? createPointTarget(item, 'moveShape', start)
      : createPointTarget(item, 'bendLine', projectApex(viewport, item))),
    points: CURVE_SHARES.map(share =>
      projectPoint(viewport, getCurvePoint(curve, share)),
    ),
    penalty: LINE_PENALTY,
  };
}

/** The targets of a frame, topmost first. Lines and zones do not get in the way of a tool that adds tokens. */
export function buildHitTargets(
  viewport: Viewport,
  items: readonly BoardItem[],
  tool: Tool,
  selectedItem?: BoardItem,
): HitTarget[] {
  const isReachable = (item: BoardItem) =>
    isToken(item) ||
    item === selectedItem ||
    tool === 'move' ||
    (isLine(item) && isLineTool(tool));
  const itemTargets = sortItemsByLayer(items)
    .reverse()
    .filter(isReachable)
    .map(item =>
      isToken(item)
        ? buildTokenTarget(viewport, items, item)
        : buildShapeTarget(viewport, item),
    );
  const arrowheadTargets = items
    .filter(item => tool === 'move' && isLine(item))
    .map(line => ({
      ...createPointTarget(
        line,
        'moveLineEnd',
        projectPoint(viewport, getEndPoint(line)),
      ),
      penalty: ARROWHEAD_PENALTY,
    }));
  return [
    ...(selectedItem ? buildHandleTargets(viewport, selectedItem) : []),
    ...itemTargets,
    ...arrowheadTargets,
  ];
}

function measureSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const share = Math.min(1, Math.max(0, projection));
  return Math.hypot(
    point.x - start.x - share * deltaX,
    point.y - start.y - share * deltaY,
  );
}

function measureTargetDistance(
  { points, isArea }: HitTarget,
  point: Point,
): number {
  'worklet';
  const [first = point, second = first] = points;
  if (isArea) {
    const measureGap = (value: number, start: number, end: number) =>
      Math.max(0, Math.min(start, end) - value, value - Math.max(start, end));
    return Math.hypot(
      measureGap(point.x, first.x, second.x),
      measureGap(point.y, first.y, second.y),
    );
  }
  return Math.min(
    ...points.map((start, index) =>
      measureSegmentDistance(point, start, points[index + 1] ?? start),
    ),
  );
}

/** The nearest target whose touch area contains `point`. */
export function findHitTarget(
  targets: readonly HitTarget[],
  point: Point,
): HitTarget | undefined {
  'worklet';
  let nearestTarget: HitTarget | undefined;
  let nearestScore = Infinity;
  for (const target of targets) {
    const distance = measureTargetDistance(target, point);
    if (distance <= target.radius && distance + target.penalty < nearestScore) {
      nearestTarget = target;
      nearestScore = distance + target.penalty;
    }
  }
  return nearestTarget;
}
