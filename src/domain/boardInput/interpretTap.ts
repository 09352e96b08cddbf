import { getFrame, type EditResult } from '../board/editResult';
import { addToken } from '../board/itemEdits';
import { findItem, isPlayer } from '../board/items';
import type { BoardItem } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import { unprojectPoint } from '../surfaces/viewport';
import { addZone, getSnapRadiusMeters, type GestureScope } from './applyDrag';
import { buildHitTargets, findHitTarget } from './hitTargets';
import { isLineTool } from './tools';

/** Half the side of the zone that a tap adds, in points. */
const ZONE_HALF_SIDE = 48;

export type TapOutcome =
  | { kind: 'select'; itemId: string | undefined }
  | { kind: 'edit'; result: EditResult }
  /** A text item is added once its words are known. */
  | { kind: 'requestText'; point: Point };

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
  const getCorner = (offset: number) => ({
    x: touch.x + offset,
    y: touch.y + offset,
  });
  return {
    kind: 'edit',
    result:
      tool === 'zone'
        ? addZone(scope, getCorner(-ZONE_HALF_SIDE), getCorner(ZONE_HALF_SIDE))
        : addToken(
            board,
            frameIndex,
            { type: tool, ...point },
            getSnapRadiusMeters(viewport),
          ),
  };
}
