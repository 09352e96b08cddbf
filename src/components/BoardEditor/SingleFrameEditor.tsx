import { useMemo } from 'react';
import { getFrame } from '../../domain/board/editResult';
import { prepareBoard } from '../../domain/board/frameEdits';
import type { Tool } from '../../domain/boardInput/tools';
import type { Frame, Sport, Surface } from '../../domain/documents/types';
import { BoardWorkspace } from './BoardWorkspace';
import { useBoardEditor } from './useBoardEditor';

export interface SingleFrameBoard {
  sport: Sport;
  surface?: Surface;
  frame: Frame;
}

interface SingleFrameEditorProps {
  title: string;
  sport: Sport;
  surface?: Surface;
  /** Undefined starts an empty board. */
  frame?: Frame;
  /** Runs once for each edit, undo and redo. */
  onChange: (board: SingleFrameBoard) => void;
  onDone: () => void;
  canChangeSport?: boolean;
  canChangeSurface?: boolean;
  hasFormations?: boolean;
  /** Defaults to every tool of the sport. */
  tools?: readonly Tool[];
}

/** A whole screen that edits a board of one frame, for a line-up or a sketch. */
export function SingleFrameEditor({
  title,
  sport,
  surface,
  frame,
  onChange,
  onDone,
  canChangeSport = false,
  canChangeSurface = true,
  hasFormations = true,
  tools,
}: SingleFrameEditorProps) {
  const board = useMemo(
    () => prepareBoard({ sport, surface, frames: frame ? [frame] : [] }),
    [frame, sport, surface],
  );
  const editor = useBoardEditor(
    board,
    editedBoard =>
      onChange({
        sport: editedBoard.sport,
        surface: editedBoard.surface,
        frame: getFrame(editedBoard, 0),
      }),
    tools && !tools.includes('playerA') ? 'move' : 'playerA',
  );
  return (
    <BoardWorkspace
      editor={editor}
      features={{
        isAnimated: false,
        canChangeSport,
        canChangeSurface,
        hasFormations,
      }}
      title={title}
      primaryAction={{ label: 'Done', onPress: onDone }}
      tools={tools}
    />
  );
}
