import type { Board, BoardItem, Frame } from '../documents/types';
import { resolveBoard } from './resolveBoard';

export const MAX_FRAME_COUNT = 30;
export const MAX_ITEM_COUNT = 60;

export type EditRefusal = 'frameLimit' | 'itemLimit';

/** The outcome of an edit that can exceed a limit. With a `refusal`, `board` is the input, unchanged. */
export interface EditResult {
  board: Board;
  /** The item that the edit created. */
  itemId?: string;
  refusal?: EditRefusal;
}

/** Resolves `editedBoard`, or refuses it and keeps `board` when it exceeds a limit. */
export function finishEdit(
  board: Board,
  editedBoard: Board,
  itemId?: string,
): EditResult {
  if (editedBoard.frames.length > MAX_FRAME_COUNT) {
    return { board, refusal: 'frameLimit' };
  }
  if (editedBoard.frames.some(frame => frame.items.length > MAX_ITEM_COUNT)) {
    return { board, refusal: 'itemLimit' };
  }
  return { board: resolveBoard(editedBoard), itemId };
}

/** Replaces the items of the frames from `firstIndex` to `lastIndex`, inclusive. The result is not resolved. */
export function updateFrameItems(
  board: Board,
  [firstIndex, lastIndex]: readonly [number, number],
  transform: (items: BoardItem[], frameIndex: number) => BoardItem[],
): Board {
  const frames = board.frames.map((frame, index) =>
    index >= firstIndex && index <= lastIndex
      ? { ...frame, items: transform(frame.items, index) }
      : frame,
  );
  return { ...board, frames };
}

/** Merges `changes` into one item of one frame. The result is not resolved. */
export function patchItem(
  board: Board,
  frameIndex: number,
  itemId: string | undefined,
  changes: Partial<BoardItem>,
): Board {
  return updateFrameItems(board, [frameIndex, frameIndex], items =>
    items.map(item => (item.id === itemId ? { ...item, ...changes } : item)),
  );
}

/** Adds `token` to the frame at `frameIndex`, and to every later frame as a derived token. The result is not resolved. */
export function insertToken(
  board: Board,
  frameIndex: number,
  token: BoardItem,
): Board {
  return updateFrameItems(board, [frameIndex, Infinity], (items, index) => [
    ...items,
    { ...token, isKeyframed: index === frameIndex },
  ]);
}

export function getFrame(board: Board, frameIndex: number): Frame {
  const frame = board.frames[frameIndex];
  if (!frame) {
    throw new RangeError(
      `frameIndex ${frameIndex} is outside the board's ${board.frames.length} frames`,
    );
  }
  return frame;
}
