import { useState } from 'react';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  getFrame,
  MAX_FRAME_COUNT,
  MAX_ITEM_COUNT,
  type EditRefusal,
  type EditResult,
} from '../../domain/board/editResult';
import { isBoardEmpty } from '../../domain/board/frameEdits';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type HistoryStep,
} from '../../domain/board/history';
import { findItem } from '../../domain/board/items';
import type { Tool } from '../../domain/boardInput/tools';
import type { Board } from '../../domain/documents/types';
import { getSurfaceKind } from '../../domain/surfaces/geometry';
import { showFlash } from '../../services/flashMessage';

const REFUSAL_MESSAGES: Record<EditRefusal, string> = {
  frameLimit: `An exercise can have up to ${MAX_FRAME_COUNT} frames.`,
  itemLimit: `A frame can hold up to ${MAX_ITEM_COUNT} items, lines included.`,
};

/** Undo returns to the frame in which the edit was made. */
interface Snapshot {
  board: Board;
  frameIndex: number;
}

export type BoardEditor = ReturnType<typeof useBoardEditor>;

/** The tool, selection, current frame and undo history for a prepared `board` that the caller stores. */
export function useBoardEditor(
  board: Board,
  onChange: (board: Board) => void,
  emptyBoardTool: Tool = 'playerA',
) {
  const [history, setHistory] = useState(createHistory<Snapshot>);
  const [chosenFrameIndex, setChosenFrameIndex] = useState(0);
  const [tool, setTool] = useState<Tool>(
    isBoardEmpty(board) ? emptyBoardTool : 'move',
  );
  const [selectedItemId, selectItem] = useState<string>();
  const frameIndex = Math.min(chosenFrameIndex, board.frames.length - 1);
  const frame = getFrame(board, frameIndex);

  function selectFrame(index: number) {
    setChosenFrameIndex(index);
    selectItem(undefined);
  }

  /** Records `result` as one undo step and shows the frame at `nextFrameIndex`. A refusal shows its message instead. */
  function applyEdit(result: EditResult, nextFrameIndex = frameIndex) {
    if (result.refusal) {
      HapticFeedback.trigger('notificationWarning');
      showFlash({ message: REFUSAL_MESSAGES[result.refusal], type: 'danger' });
      return;
    }
    if (result.board === board) {
      return;
    }
    HapticFeedback.trigger('impactLight');
    setHistory(recordEdit(history, { board, frameIndex }));
    if (nextFrameIndex !== frameIndex) {
      selectFrame(nextFrameIndex);
    }
    onChange(result.board);
  }

  function restoreStep(step: HistoryStep<Snapshot> | undefined) {
    if (step) {
      setHistory(step.history);
      selectFrame(step.value.frameIndex);
      onChange(step.value.board);
    }
  }

  return {
    board,
    kind: getSurfaceKind(board.sport, board.surface),
    frame,
    frameIndex,
    tool,
    selectedItem: findItem(frame, selectedItemId),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    applyEdit,
    selectFrame,
    selectItem,
    selectTool(nextTool: Tool) {
      HapticFeedback.trigger('selection');
      setTool(nextTool);
      selectItem(undefined);
    },
    undo: () => restoreStep(undoEdit(history, { board, frameIndex })),
    redo: () => restoreStep(redoEdit(history, { board, frameIndex })),
  };
}
