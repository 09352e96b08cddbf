import type { Board, BoardItem } from '../documents/types';
import { measureDistanceMeters, type Point } from '../surfaces/geometry';
import {
  finishEdit,
  getFrame,
  insertToken,
  updateFrameItems,
  type EditResult,
} from './editResult';
import { moveItem, removeItem, updateItemAppearance } from './itemEdits';
import { createItemId, roundCoordinate, roundPoint } from './items';
import { createSnapContext } from './snapping';

export type FormationSlot = Pick<BoardItem, 'type' | 'x' | 'y' | 'label'>;

function mirrorItem(item: BoardItem): BoardItem {
  const { y, y2, controlY, rotationDegrees } = item;
  return {
    ...item,
    y: roundCoordinate(1 - y),
    ...(y2 !== undefined && { y2: roundCoordinate(1 - y2) }),
    ...(controlY !== undefined && { controlY: roundCoordinate(1 - controlY) }),
    ...(rotationDegrees !== undefined && {
      rotationDegrees: (360 - rotationDegrees) % 360,
    }),
  };
}

/** Reflects every frame about the surface's long axis. */
export function mirrorBoard(board: Board): Board {
  return updateFrameItems(board, [0, Infinity], items => items.map(mirrorItem));
}

/** Goalkeepers have no team, so one belongs to a formation when it stands within this share of the length of its slot. */
const GOALKEEPER_RANGE_RATIO = 0.25;

/** The token that takes `slot`: the one with its label, else the nearest of its type. */
function findTokenForSlot(
  board: Board,
  tokens: readonly BoardItem[],
  slot: FormationSlot,
): BoardItem | undefined {
  const { geometry } = createSnapContext(board);
  const measure = (point: Point) =>
    measureDistanceMeters(geometry, point, slot);
  const candidates = tokens
    .filter(
      token =>
        token.type === slot.type &&
        (token.type !== 'goalkeeper' ||
          measure(token) <= geometry.length * GOALKEEPER_RANGE_RATIO),
    )
    .sort((first, second) => measure(first) - measure(second));
  return candidates.find(token => token.label === slot.label) ?? candidates[0];
}

/**
 * Arranges a team in `slots`. Its tokens move, so that a later frame animates the change
 * of shape; missing players are added and surplus outfield players removed.
 */
export function applyFormation(
  board: Board,
  frameIndex: number,
  slots: readonly FormationSlot[],
): EditResult {
  let freeTokens = getFrame(board, frameIndex).items;
  let editedBoard = board;
  const hasToken = (slot: FormationSlot) =>
    freeTokens.some(
      token => token.type === slot.type && token.label === slot.label,
    );
  // Slots whose label is on the board choose first, so that no other slot takes their token.
  const orderedSlots = [
    ...slots.filter(hasToken),
    ...slots.filter(slot => !hasToken(slot)),
  ];
  for (const slot of orderedSlots) {
    const { type, label } = slot;
    const token = findTokenForSlot(board, freeTokens, slot);
    freeTokens = freeTokens.filter(other => other !== token);
    editedBoard = token
      ? updateItemAppearance(
          moveItem(editedBoard, frameIndex, token.id, slot),
          token.id,
          { label },
        )
      : insertToken(editedBoard, frameIndex, {
          id: createItemId(editedBoard),
          type,
          label,
          ...roundPoint(slot),
        });
  }
  const surplusTokens = freeTokens.filter(
    token =>
      token.type !== 'goalkeeper' &&
      slots.some(slot => slot.type === token.type),
  );
  for (const token of surplusTokens) {
    editedBoard = removeItem(editedBoard, frameIndex, token.id);
  }
  return finishEdit(board, editedBoard);
}
