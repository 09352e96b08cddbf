import type { Board, Frame, Sport, Surface } from '../documents/types';
import { finishEdit, getFrame, type EditResult } from './editResult';
import { planFrame } from './framePlan';
import { isLine } from './items';
import { inferKeyframes, resolveBoard } from './resolveBoard';

export const MIN_FRAME_DURATION_MS = 200;
export const MAX_FRAME_DURATION_MS = 5000;
const DEFAULT_FRAME_DURATION_MS = 1500;
export const MAX_FRAME_NOTE_LENGTH = 280;

/** The time that each action of a chain, such as pass, pass, shot, gets by default. */
const ACTION_DURATION_MS = 1000;

export function createEmptyFrame(): Frame {
  return { index: 0, durationMs: DEFAULT_FRAME_DURATION_MS, items: [] };
}

export function createEmptyBoard(sport: Sport, surface?: Surface): Board {
  return { sport, surface, frames: [createEmptyFrame()] };
}

/** Makes a stored board editable: it has at least one frame, and every token says whether it is keyframed. */
export function prepareBoard(board: Board): Board {
  return board.frames.length === 0
    ? { ...board, frames: [createEmptyFrame()] }
    : inferKeyframes(board);
}

export function isBoardEmpty(board: Board): boolean {
  return board.frames.every(frame => frame.items.length === 0);
}

/** A duration that suits the lines of `frame`: longer when the ball goes through several of them. */
export function suggestDurationMs(frame: Frame): number {
  const chainLengths = [...planFrame(frame).linesByBallId.values()].map(
    lines => lines.length,
  );
  const chainDurationMs = Math.max(0, ...chainLengths) * ACTION_DURATION_MS;
  return Math.min(
    MAX_FRAME_DURATION_MS,
    Math.max(DEFAULT_FRAME_DURATION_MS, chainDurationMs),
  );
}

function insertFrame(board: Board, index: number, frame: Frame): EditResult {
  const frames = [...board.frames];
  frames.splice(index, 0, frame);
  return finishEdit(board, { ...board, frames });
}

/** Adds the frame that the lines of the frame at `afterIndex` lead to. */
export function addFrame(
  board: Board,
  afterIndex = board.frames.length - 1,
): EditResult {
  const frame = getFrame(board, afterIndex);
  return insertFrame(board, afterIndex + 1, {
    index: afterIndex + 1,
    durationMs: suggestDurationMs(frame),
    items: frame.items
      .filter(item => !isLine(item))
      .map(token => ({ ...token, isKeyframed: false })),
  });
}

/** Inserts an identical frame after the one at `frameIndex`. Their common lines play from the copy. */
export function duplicateFrame(board: Board, frameIndex: number): EditResult {
  const frame = getFrame(board, frameIndex);
  return insertFrame(board, frameIndex + 1, {
    ...frame,
    items: frame.items.map(item =>
      isLine(item) ? item : { ...item, isKeyframed: false },
    ),
  });
}

/** Sets a new order of frames. Every frame keeps its token positions, so those with a new predecessor infer their keyframes again. */
function rearrangeFrames(board: Board, frames: readonly Frame[]): Board {
  const unflaggedFrames = frames.map((frame, index) => {
    const oldPredecessor = board.frames[board.frames.indexOf(frame) - 1];
    return oldPredecessor === frames[index - 1]
      ? frame
      : {
          ...frame,
          items: frame.items.map(item => ({ ...item, isKeyframed: undefined })),
        };
  });
  return resolveBoard(inferKeyframes({ ...board, frames: unflaggedFrames }));
}

/** Removes a frame. The only frame is emptied instead. */
export function removeFrame(board: Board, frameIndex: number): Board {
  const frames = board.frames.filter((_, index) => index !== frameIndex);
  return frames.length === 0
    ? { ...board, frames: [createEmptyFrame()] }
    : rearrangeFrames(board, frames);
}

export function moveFrame(
  board: Board,
  fromIndex: number,
  toIndex: number,
): Board {
  const frames = board.frames.filter((_, index) => index !== fromIndex);
  frames.splice(toIndex, 0, getFrame(board, fromIndex));
  return rearrangeFrames(board, frames);
}

function replaceFrame(board: Board, frameIndex: number, frame: Frame): Board {
  const frames = board.frames.map((current, index) =>
    index === frameIndex ? frame : current,
  );
  return { ...board, frames };
}

/** Sets the time that playback takes to reach the frame, clamped to the allowed range. */
export function setFrameDuration(
  board: Board,
  frameIndex: number,
  durationMs: number,
): Board {
  return replaceFrame(board, frameIndex, {
    ...getFrame(board, frameIndex),
    durationMs: Math.min(
      MAX_FRAME_DURATION_MS,
      Math.max(MIN_FRAME_DURATION_MS, Math.round(durationMs)),
    ),
  });
}

/** Sets the trimmed note. A blank note is removed. */
export function setFrameNote(
  board: Board,
  frameIndex: number,
  note: string,
): Board {
  const { index, durationMs, items } = getFrame(board, frameIndex);
  const trimmedNote = note.trim();
  return replaceFrame(board, frameIndex, {
    index,
    durationMs,
    items,
    ...(trimmedNote !== '' && { note: trimmedNote }),
  });
}
