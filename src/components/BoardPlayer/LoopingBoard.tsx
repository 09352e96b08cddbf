import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Board } from '../../domain/documents/types';
import { PlaybackBoard } from './PlaybackBoard';
import { usePlayback } from './usePlayback';

interface LoopingBoardProps {
  board: Board;
  isPaused?: boolean;
  /** Must give the board a size. */
  style?: StyleProp<ViewStyle>;
}

/** Plays a board over and over, without controls. With reduced motion it shows the first frame. */
export function LoopingBoard({ board, isPaused, style }: LoopingBoardProps) {
  const playback = usePlayback(board.frames, { isInitiallyLooping: true });
  const { play, pause } = playback;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isPaused || isMotionReduced) {
      pause();
    } else {
      play();
    }
  }, [isMotionReduced, isPaused, pause, play]);

  return <PlaybackBoard board={board} playback={playback} style={style} />;
}
