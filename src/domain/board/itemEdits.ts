import type { Board, BoardItem, BoardItemType } from '../documents/types';
import {
  convertToMeters,
  convertToNormalized,
  type Point,
} from '../surfaces/geometry';
import { getViewBounds } from '../surfaces/viewport';
import {
  finishEdit,
  getFrame,
  insertToken,
  patchItem,
  updateFrameItems,
  type EditResult,
} from './editResult';
import { listPlayedLines, planTransition } from './framePlan';
import {
  createItemId,
  createItemLabel,
  findItem,
  isBall,
  isLine,
  isPlayer,
  roundPoint,
  translateItem,
} from './items';
import { isBallLine, listMovementLines, setLineEnds } from './lines';
import { resolveBoard } from './resolveBoard';
import { createSnapContext, findBallCarrier } from './snapping';

/** A duplicate lands this many snap radii beside its original. */
const DUPLICATE_OFFSET_RADII = 2;

export type TokenType = Exclude<BoardItemType, 'line'>;

export type ItemAppearance = Partial<
  Pick<BoardItem, 'label' | 'color' | 'rotationDegrees' | 'playerName'>
>;

export interface NewToken extends Point, ItemAppearance {
  type: TokenType;
  /** Generated when omitted. */
  id?: string;
  /** A zone's opposite corner. */
  x2?: number;
  y2?: number;
}

/** Adds a token to a frame and all later ones. A player gets the next number, and a ball snaps to a player. */
export function addToken(
  board: Board,
  frameIndex: number,
  newToken: NewToken,
  snapRadiusMeters?: number,
): EditResult {
  const {
    id = createItemId(board),
    label = createItemLabel(board, newToken.type),
  } = newToken;
  const token = translateItem({ ...newToken, id, label }, newToken);
  const carrier = isBall(token)
    ? findBallCarrier(
        createSnapContext(board, snapRadiusMeters),
        getFrame(board, frameIndex),
        token,
        id,
      )
    : undefined;
  const editedBoard = insertToken(board, frameIndex, {
    ...token,
    carrierItemId: carrier?.id,
  });
  return finishEdit(board, editedBoard, id);
}

/** The line of the previous frame that brings `token` to its position in the frame at `frameIndex`. */
function findArrivalLine(
  board: Board,
  frameIndex: number,
  token: BoardItem,
): BoardItem | undefined {
  const frame = board.frames[frameIndex];
  const previousFrame = board.frames[frameIndex - 1];
  if (!previousFrame) {
    return undefined;
  }
  if (!isBall(token)) {
    const lines = listPlayedLines(previousFrame, frame);
    return listMovementLines(lines, token.id).at(-1);
  }
  const plan = planTransition(previousFrame, frame);
  const lastLine = plan.linesByBallId.get(token.id)?.at(-1);
  return lastLine && isBallLine(lastLine) ? lastLine : undefined;
}

/**
 * Moves an item, and with it the later frames that do not keyframe it. When a line of the
 * previous frame brought the token here, that line's end moves instead, so the two agree.
 */
export function moveItem(
  board: Board,
  frameIndex: number,
  itemId: string,
  point: Point,
  snapRadiusMeters?: number,
): Board {
  const frame = getFrame(board, frameIndex);
  const item = findItem(frame, itemId);
  if (!item) {
    return board;
  }
  const context = createSnapContext(board, snapRadiusMeters);
  const movedItem = translateItem(item, point);
  if (isLine(item)) {
    return resolveBoard(patchItem(board, frameIndex, itemId, movedItem));
  }
  const carrier = isBall(item)
    ? findBallCarrier(context, frame, point, itemId)
    : undefined;
  const arrivalLine = findArrivalLine(board, frameIndex, item);
  if (!arrivalLine || (carrier && carrier.id === arrivalLine.sourceItemId)) {
    return resolveBoard(
      patchItem(board, frameIndex, itemId, {
        ...movedItem,
        carrierItemId: carrier?.id,
        isKeyframed: true,
      }),
    );
  }
  const isCaughtShot = carrier && arrivalLine.lineStyle === 'shot';
  const retargetedBoard = patchItem(board, frameIndex - 1, arrivalLine.id, {
    ...setLineEnds(arrivalLine, arrivalLine, point),
    ...(isCaughtShot && { lineStyle: 'pass' }),
    targetItemId: carrier?.id,
  });
  return resolveBoard(
    patchItem(retargetedBoard, frameIndex, itemId, { isKeyframed: false }),
  );
}

/** Sets a zone's second corner in a frame and all later ones. */
export function resizeZone(
  board: Board,
  frameIndex: number,
  zoneId: string,
  corner: Point,
): Board {
  const zone = findItem(getFrame(board, frameIndex), zoneId);
  if (!zone) {
    return board;
  }
  const { x: x2, y: y2 } = roundPoint(corner);
  return updateFrameItems(board, [frameIndex, Infinity], items =>
    items.map(item =>
      item.id === zoneId
        ? translateItem({ ...item, x: zone.x, y: zone.y, x2, y2 }, item)
        : item,
    ),
  );
}

/** Changes an item's label, color, rotation or player name in every frame. */
export function updateItemAppearance(
  board: Board,
  itemId: string,
  appearance: ItemAppearance,
): Board {
  return resolveBoard(
    updateFrameItems(board, [0, Infinity], items =>
      items.map(item =>
        item.id === itemId ? { ...item, ...appearance } : item,
      ),
    ),
  );
}

/** Removes an item, and the lines that start from it, from a frame and all later ones. */
export function removeItem(
  board: Board,
  frameIndex: number,
  itemId: string,
): Board {
  return resolveBoard(
    updateFrameItems(board, [frameIndex, Infinity], items =>
      items.filter(item => item.id !== itemId && item.sourceItemId !== itemId),
    ),
  );
}

/** Adds a copy beside the item, toward the side with room. A player's copy gets the next number, and a line's is detached. */
export function duplicateItem(
  board: Board,
  frameIndex: number,
  itemId: string,
  snapRadiusMeters?: number,
): EditResult {
  const item = findItem(getFrame(board, frameIndex), itemId);
  if (!item) {
    return { board };
  }
  const { geometry, radiusMeters } = createSnapContext(board, snapRadiusMeters);
  const offset = radiusMeters * DUPLICATE_OFFSET_RADII;
  const { x, y } = convertToMeters(geometry, item);
  const hasRoom = y + offset <= getViewBounds(geometry).maxY;
  const point = convertToNormalized(geometry, {
    x,
    y: hasRoom ? y + offset : y - offset,
  });
  const copy: BoardItem = {
    ...translateItem(item, point),
    id: createItemId(board),
    label: isPlayer(item) ? createItemLabel(board, item.type) : item.label,
    sourceItemId: undefined,
    targetItemId: undefined,
    carrierItemId: undefined,
    playerName: undefined,
  };
  const editedBoard = isLine(item)
    ? updateFrameItems(board, [frameIndex, frameIndex], items => [
        ...items,
        copy,
      ])
    : insertToken(board, frameIndex, copy);
  return finishEdit(board, editedBoard, copy.id);
}
