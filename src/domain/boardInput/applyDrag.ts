import { getFrame, type EditResult } from '../board/editResult';
import { addToken, moveItem, resizeZone } from '../board/itemEdits';
import { findItem } from '../board/items';
import { addLine, bendLine, moveLineEnd } from '../board/lineEdits';
import {
  calculateControlPoint,
  getLineCurve,
  getMidpoint,
} from '../board/lines';
import type { Board } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import {
  projectPoint,
  unprojectPoint,
  type Viewport,
} from '../surfaces/viewport';
import { measureDistance, type Drag } from './drag';
import { TOUCH_RADIUS } from './hitTargets';
import { isLineTool, type Tool } from './tools';

/** A bend handle released this near the chord, in points, straightens its line. */
const STRAIGHTEN_DISTANCE = 8;

/** Where a gesture took place. */
export interface GestureScope {
  board: Board;
  frameIndex: number;
  viewport: Viewport;
  tool: Tool;
}

export function getSnapRadiusMeters(viewport: Viewport): number {
  return TOUCH_RADIUS / viewport.pointsPerMeter;
}

/** True for a drag that holds nothing and is too short to draw, which is a tap by an unsteady finger. */
export function isTapLike(drag: Drag): boolean {
  return drag.itemId === undefined && drag.maxDistance < TOUCH_RADIUS;
}

/** Adds a zone between two opposite corners, in screen points. */
export function addZone(
  { board, frameIndex, viewport }: GestureScope,
  start: Point,
  end: Point,
): EditResult {
  const { x: x2, y: y2 } = unprojectPoint(viewport, end);
  return addToken(board, frameIndex, {
    type: 'zone',
    ...unprojectPoint(viewport, start),
    x2,
    y2,
  });
}

function applyBend(
  { board, frameIndex, viewport }: GestureScope,
  lineId: string,
  apex: Point,
): Board {
  const line = findItem(getFrame(board, frameIndex), lineId);
  if (!line) {
    return board;
  }
  const { start, end } = getLineCurve(line);
  const isStraight =
    measureDistance(apex, projectPoint(viewport, getMidpoint(start, end))) <
    STRAIGHTEN_DISTANCE;
  const control = calculateControlPoint(
    start,
    unprojectPoint(viewport, apex),
    end,
  );
  return bendLine(board, frameIndex, lineId, isStraight ? undefined : control);
}

/** The one edit that a finished drag stands for. */
export function applyDrag(scope: GestureScope, drag: Drag): EditResult {
  const { board, frameIndex, viewport, tool } = scope;
  const { itemId = '', origin, control } = drag;
  const point = unprojectPoint(viewport, drag.snapPoint ?? drag.point);
  const radiusMeters = getSnapRadiusMeters(viewport);
  const isLongEnough = measureDistance(origin, drag.point) >= TOUCH_RADIUS;
  switch (drag.kind) {
    case 'moveToken':
    case 'moveShape':
      return {
        board: moveItem(board, frameIndex, itemId, point, radiusMeters),
      };
    case 'moveLineEnd':
      return {
        board: moveLineEnd(board, frameIndex, itemId, point, radiusMeters),
      };
    case 'bendLine':
      return { board: applyBend(scope, itemId, drag.point) };
    case 'resizeZone':
      return { board: resizeZone(board, frameIndex, itemId, point) };
    case 'drawZone':
      return isLongEnough ? addZone(scope, origin, drag.point) : { board };
    case 'drawLine':
      return isLongEnough && isLineTool(tool)
        ? addLine(
            board,
            frameIndex,
            {
              lineStyle: tool,
              start: unprojectPoint(viewport, origin),
              end: point,
              control: control && unprojectPoint(viewport, control),
            },
            radiusMeters,
          )
        : { board };
    case 'pan':
      return { board };
  }
}
