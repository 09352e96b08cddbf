import { getFrame, type EditResult } from '../board/editResult';
import { addToken } from '../board/itemEdits';
import { findItem, isGoal, isPlayer } from '../board/items';
import type { BoardItem } from '../documents/types';
import {
  convertToMeters,
  type Point,
  type SurfaceGeometry,
} from '../surfaces/geometry';
import { getViewBounds, unprojectPoint } from '../surfaces/viewport';
import { addZone, getSnapRadiusMeters, type GestureScope } from './applyDrag';
import { buildHitTargets, findHitTarget } from './hitTargets';
import { isLineTool } from './tools';

/** Half the side of the zone that a tap adds, in points. */
const ZONE_HALF_SIDE = 48;
/** A goal beyond this share of the half width stands on a sideline. */
const SIDELINE_SHARE = 0.7;

export type TapOutcome =
  | { kind: 'select'; itemId: string | undefined }
  | { kind: 'edit'; result: EditResult }
  /** A text item is added once its words are known. */
  | { kind: 'requestText'; point: Point };

/** The quarter turn that makes a goal at `point` face into the view from the nearest edge. */
function chooseGoalRotation(geometry: SurfaceGeometry, point: Point): number {
  const { minX, maxX, maxY } = getViewBounds(geometry);
  const { x, y } = convertToMeters(geometry, point);
  const lengthShare = (2 * x - minX - maxX) / (maxX - minX);
  if (Math.abs(y / maxY) > Math.max(SIDELINE_SHARE, Math.abs(lengthShare))) {
    return y < 0 ? 270 : 90;
  }
  return lengthShare < 0 ? 0 : 180;
}

/** A tap selects what it hits. On free ground it clears the selection, or else adds the tool's item. */
export function interpretTap(
  scope: GestureScope,
  touch: Point,
  selectedItem?: BoardItem,
): TapOutcome {
  const { board, frameIndex, viewport, tool } = scope;
  const frame = getFrame(board, frameIndex);
  const targets = buildHitTargets(viewport, frame.items, tool, selectedItem);
  const hitItem = findItem(frame, findHitTarget(targets, touch)?.itemId);
  const isGivingBall =
    tool === 'ball' &&
    hitItem &&
    isPlayer(hitItem) &&
    !frame.items.some(item => item.carrierItemId === hitItem.id);
  if (isGivingBall) {
    const { x, y } = hitItem;
    return {
      kind: 'edit',
      result: addToken(board, frameIndex, { type: 'ball', x, y }),
    };
  }
  if (hitItem || selectedItem || tool === 'move' || isLineTool(tool)) {
    return {
      kind: 'select',
      itemId: hitItem === selectedItem ? undefined : hitItem?.id,
    };
  }
  const point = unprojectPoint(viewport, touch);
  if (tool === 'text') {
    return { kind: 'requestText', point };
  }
  if (tool === 'zone') {
    const getCorner = (offset: number) => ({
      x: touch.x + offset,
      y: touch.y + offset,
    });
    return {
      kind: 'edit',
      result: addZone(
        scope,
        getCorner(-ZONE_HALF_SIDE),
        getCorner(ZONE_HALF_SIDE),
      ),
    };
  }
  const rotationDegrees = isGoal({ type: tool })
    ? chooseGoalRotation(viewport.geometry, point)
    : undefined;
  const token = { type: tool, ...point, rotationDegrees };
  return {
    kind: 'edit',
    result: addToken(board, frameIndex, token, getSnapRadiusMeters(viewport)),
  };
}
