import { moveItem, removeItem } from '../../domain/board/itemEdits';
import { getSnapRadiusMeters } from '../../domain/boardInput/applyDrag';
import type { BoardItem } from '../../domain/documents/types';
import type { Point } from '../../domain/surfaces/geometry';
import {
  projectPoint,
  unprojectPoint,
  type Viewport,
} from '../../domain/surfaces/viewport';
import type { BoardEditor } from './useBoardEditor';

/** In points. It exceeds the snap radius, so that a step takes a ball off its carrier. */
const STEP = 28;

const OFFSETS_BY_ACTION: Record<string, Point> = {
  moveUp: { x: 0, y: -STEP },
  moveDown: { x: 0, y: STEP },
  moveLeft: { x: -STEP, y: 0 },
  moveRight: { x: STEP, y: 0 },
};

export const LINE_ACTIONS = [
  { name: 'activate' },
  { name: 'delete', label: 'Delete' },
];

export const TOKEN_ACTIONS = [
  ...LINE_ACTIONS,
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'moveLeft', label: 'Move left' },
  { name: 'moveRight', label: 'Move right' },
];

/** Performs one of `TOKEN_ACTIONS`, which stand in for touch gestures with a screen reader or a switch. */
export function performItemAction(
  editor: BoardEditor,
  viewport: Viewport,
  item: BoardItem,
  actionName: string,
): void {
  const { board, frameIndex } = editor;
  const offset = OFFSETS_BY_ACTION[actionName];
  if (offset) {
    const { x, y } = projectPoint(viewport, item);
    const point = unprojectPoint(viewport, {
      x: x + offset.x,
      y: y + offset.y,
    });
    editor.applyEdit({
      board: moveItem(
        board,
        frameIndex,
        item.id,
        point,
        getSnapRadiusMeters(viewport),
      ),
    });
  } else if (actionName === 'delete') {
    editor.applyEdit({ board: removeItem(board, frameIndex, item.id) });
  } else {
    editor.selectItem(item.id);
  }
}
