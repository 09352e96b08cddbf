import { useEffect, useState } from 'react';
import type { Frame } from '../../domain/documents/types';
import { buildTimeline } from '../../domain/playback/buildTimeline';
import { showFlash } from '../../services/flashMessage';
import { END_HOLD_MS, usePlayback } from '../BoardPlayer/usePlayback';
import type { BoardEditor } from './useBoardEditor';

const NO_FRAMES: readonly Frame[] = [];

/** Playback inside the editor. The board returns to editing at the end, or at any edit or change of frame or tool. */
export function useEditorPlayback({
  board,
  frameIndex,
  tool,
  selectItem,
}: BoardEditor) {
  const [startState, setStartState] =
    useState<Pick<BoardEditor, 'board' | 'frameIndex' | 'tool'>>();
  const isActive =
    startState?.board === board &&
    startState.frameIndex === frameIndex &&
    startState.tool === tool;
  if (startState && !isActive) {
    setStartState(undefined);
  }

  // The timeline is built when Play is pressed, not after every edit.
  const playback = usePlayback(isActive ? board.frames : NO_FRAMES);
  const { isPlaying, hasEnded, play, pause, seek } = playback;

  useEffect(() => {
    if (!isActive) {
      seek(0);
    }
  }, [isActive, seek]);

  useEffect(() => {
    const timer = hasEnded
      ? setTimeout(() => setStartState(undefined), END_HOLD_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [hasEnded]);

  function togglePlayback() {
    if (
      board.frames.length === 1 &&
      buildTimeline(board.frames).durationMs === 0
    ) {
      showFlash({
        type: 'info',
        message:
          'Nothing moves yet. Draw a pass or a run from a player, or add a frame.',
      });
    } else if (isPlaying) {
      pause();
    } else {
      selectItem(undefined);
      setStartState({ board, frameIndex, tool });
      play();
    }
  }

  return {
    activePlayback: isActive ? playback : undefined,
    togglePlayback,
    stopPlayback: () => setStartState(undefined),
  };
}
