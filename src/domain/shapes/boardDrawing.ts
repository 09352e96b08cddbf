import type { Board } from '../documents/types';
import { getSurfaceGeometry } from '../surfaces/geometry';
import {
  createCroppedViewport,
  createViewport,
  type Size,
} from '../surfaces/viewport';
import { buildFrameShapes } from './frameShapes';
import type { PaletteName } from './palette';
import type { Drawing } from './types';

export interface BoardDrawingOptions {
  frameIndex?: number;
  /**
   * `frame` crops to the drawn frame's items. `board` crops to those of every frame, so
   * that frames drawn side by side line up. `none` shows the whole view.
   */
  crop?: 'frame' | 'board' | 'none';
  paletteName?: PaletteName;
}

/** One frame of `board`, filling `size`. A board with no frames gives its empty surface. */
export function buildBoardDrawing(
  board: Board,
  size: Size,
  { frameIndex = 0, crop = 'frame', paletteName }: BoardDrawingOptions = {},
): Drawing {
  const geometry = getSurfaceGeometry(board.sport, board.surface);
  const items = board.frames[frameIndex]?.items ?? [];
  const cropItems =
    crop === 'board' ? board.frames.flatMap(frame => frame.items) : items;
  const viewport =
    crop === 'none'
      ? createViewport(geometry, size)
      : createCroppedViewport(geometry, size, cropItems);
  return { size, shapes: buildFrameShapes(viewport, { items }, paletteName) };
}
