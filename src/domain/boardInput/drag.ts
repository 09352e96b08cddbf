import { listSourceAnchors } from '../board/lineEdits';
import { isBall } from '../board/items';
import { getMidpoint, isBallStyle } from '../board/lines';
import { listPlayerAnchors } from '../board/snapping';
import type { BoardItem, Frame } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import {
  projectPoint,
  unprojectPoint,
  type Viewport,
} from '../surfaces/viewport';
import {
  buildHandleTargets,
  buildHitTargets,
  findHitTarget,
  TOUCH_RADIUS,
  type HitTarget,
} from './hitTargets';
import { isLineTool, type Tool } from './tools';

/** A dragged token ends up this far above the finger. It rises gradually, so a small nudge stays exact. */
export const TOKEN_LIFT = 40;
const LIFT_START_DISTANCE = 24;
const LIFT_RAMP_DISTANCE = 70;
/** A thumb arcs by itself, so a flatter stroke than this share of its length is straight. */
const MIN_BEND_RATIO = 0.11;
const MIN_BEND = 9;

/** A drag in progress, in screen points. Plain data, so that it can be a shared value. */
export interface Drag {
  kind: HitTarget['dragKind'] | 'drawLine' | 'drawZone' | 'pan';
  itemId?: string;
  touchStart: Point;
  touch: Point;
  /** The dragged point before the drag, or the start of what is being drawn. */
  origin: Point;
  /** The dragged point now. */
  point: Point;
  /** The control point of a line that is being drawn with a curved stroke. */
  control?: Point;
  /** The player, or path end, that releasing here would attach to. */
  snapPoint?: Point;
  /** The signed area between the stroke and its chord. */
  sweptArea: number;
  maxDistance: number;
  /** True once the finger has lifted. */
  isEnded?: boolean;
}

/** What the UI thread needs to start and follow a drag on one frame with one tool. */
export interface DragContext {
  viewport: Viewport;
  /** What a drag that holds no target does. */
  defaultKind: 'drawLine' | 'drawZone' | 'pan';
  dragTargets: HitTarget[];
  sourcePoints: Point[];
  receiverPoints: Point[];
  /** The balls and passes, which attach to `receiverPoints` when dragged. */
  snappingItemIds: string[];
  isDrawnLineSnapping: boolean;
}

export function createDragContext(
  viewport: Viewport,
  frame: Frame,
  tool: Tool,
  selectedItem?: BoardItem,
): DragContext {
  const project = (point: Point) => projectPoint(viewport, point);
  const isDrawingLines = isLineTool(tool);
  const handleTargets = selectedItem
    ? buildHandleTargets(viewport, selectedItem)
    : [];
  const drawKind = isDrawingLines ? 'drawLine' : 'drawZone';
  return {
    viewport,
    defaultKind: isDrawingLines || tool === 'zone' ? drawKind : 'pan',
    dragTargets: isDrawingLines
      ? handleTargets
      : buildHitTargets(viewport, frame.items, tool, selectedItem),
    sourcePoints: isDrawingLines
      ? listSourceAnchors(frame, tool).map(project)
      : [],
    receiverPoints: listPlayerAnchors(frame).map(project),
    snappingItemIds: frame.items
      .filter(
        item =>
          isBall(item) ||
          item.lineStyle === 'pass' ||
          item.lineStyle === 'handOff',
      )
      .map(item => item.id),
    isDrawnLineSnapping: isDrawingLines && isBallStyle(tool) && tool !== 'shot',
  };
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function findNearestPoint(
  points: readonly Point[],
  touch: Point,
): Point | undefined {
  'worklet';
  return points
    .filter(point => measureDistance(point, touch) <= TOUCH_RADIUS)
    .sort(
      (first, second) =>
        measureDistance(first, touch) - measureDistance(second, touch),
    )[0];
}

export function startDrag(context: DragContext, touch: Point): Drag {
  'worklet';
  const target = findHitTarget(context.dragTargets, touch);
  const origin =
    target?.origin ?? findNearestPoint(context.sourcePoints, touch) ?? touch;
  return {
    kind: target?.dragKind ?? context.defaultKind,
    itemId: target?.itemId,
    touchStart: touch,
    touch,
    origin,
    point: origin,
    sweptArea: 0,
    maxDistance: 0,
  };
}

/** The control point of the curve that encloses the same area as the stroke, or undefined for a straight stroke. */
function fitControlPoint(drag: Drag): Point | undefined {
  'worklet';
  const { touchStart, touch, origin, point, sweptArea } = drag;
  const length = measureDistance(touchStart, touch);
  // A parabolic segment covers two thirds of its bounding rectangle.
  const height = (1.5 * sweptArea) / Math.max(1, length);
  if (
    length < 1 ||
    Math.abs(height) < Math.max(MIN_BEND, length * MIN_BEND_RATIO)
  ) {
    return undefined;
  }
  const share = (2 * Math.min(length, Math.max(-length, height))) / length;
  const midpoint = getMidpoint(origin, point);
  return {
    x: midpoint.x + (touch.y - touchStart.y) * share,
    y: midpoint.y - (touch.x - touchStart.x) * share,
  };
}

function calculateDraggedPoint(drag: Drag): Point {
  'worklet';
  const { kind, origin, touchStart, touch, maxDistance } = drag;
  if (kind === 'drawLine' || kind === 'drawZone') {
    return touch;
  }
  const liftShare =
    kind === 'moveToken'
      ? (maxDistance - LIFT_START_DISTANCE) / LIFT_RAMP_DISTANCE
      : 0;
  return {
    x: origin.x + touch.x - touchStart.x,
    y:
      origin.y +
      touch.y -
      touchStart.y -
      TOKEN_LIFT * Math.min(1, Math.max(0, liftShare)),
  };
}

/** A ball can be aimed with the lifted token or with the finger itself. */
function findSnapPoint(context: DragContext, drag: Drag): Point | undefined {
  'worklet';
  const isSnapping =
    drag.kind === 'drawLine'
      ? context.isDrawnLineSnapping
      : (drag.kind === 'moveToken' || drag.kind === 'moveLineEnd') &&
        context.snappingItemIds.includes(drag.itemId ?? '');
  if (!isSnapping || drag.maxDistance < TOUCH_RADIUS) {
    return undefined;
  }
  return (
    findNearestPoint(context.receiverPoints, drag.point) ??
    findNearestPoint(context.receiverPoints, drag.touch)
  );
}

export function updateDrag(
  context: DragContext,
  previous: Drag,
  touch: Point,
): Drag {
  'worklet';
  const { viewport } = context;
  const { touchStart: start, touch: last } = previous;
  const triangleArea =
    ((last.x - start.x) * (touch.y - start.y) -
      (last.y - start.y) * (touch.x - start.x)) /
    2;
  const drag = {
    ...previous,
    touch,
    sweptArea: previous.sweptArea + triangleArea,
    maxDistance: Math.max(previous.maxDistance, measureDistance(start, touch)),
  };
  // The round trip clamps the point to the surface's view.
  drag.point = projectPoint(
    viewport,
    unprojectPoint(viewport, calculateDraggedPoint(drag)),
  );
  drag.control = drag.kind === 'drawLine' ? fitControlPoint(drag) : undefined;
  drag.snapPoint = findSnapPoint(context, drag);
  return drag;
}
