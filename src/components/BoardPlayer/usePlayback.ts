import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '../../domain/documents/types';
import { buildTimeline } from '../../domain/playback/buildTimeline';
import type { Timeline } from '../../domain/playback/types';

const SPEEDS = [1, 1.5, 2, 0.5];
/** The pause on the last positions before a loop restarts, and on the first ones after. */
export const END_HOLD_MS = 700;

export interface Playback {
  timeline: Timeline;
  /** The playhead. It advances on the UI thread, with no React render. */
  timeMs: SharedValue<number>;
  isPlaying: boolean;
  /** True from playing to the end until the next command. */
  hasEnded: boolean;
  isLooping: boolean;
  speed: number;
  /** Plays to the end, or as far as `stopMs`. From the end it starts again. */
  play: (stopMs?: number) => void;
  pause: () => void;
  /** Pauses at `timeMs`. */
  seek: (timeMs: number) => void;
  toggleLoop: () => void;
  cycleSpeed: () => void;
}

interface PlaybackOptions {
  isInitiallyLooping?: boolean;
}

/** One uninterrupted advance of the playhead. */
interface Run {
  stopMs?: number;
  isLoopRestart?: boolean;
}

export function usePlayback(
  frames: readonly Frame[],
  { isInitiallyLooping = false }: PlaybackOptions = {},
): Playback {
  const timeline = useMemo(() => buildTimeline(frames), [frames]);
  const { durationMs } = timeline;
  const timeMs = useSharedValue(0);
  const [run, setRun] = useState<Run>();
  const [hasEnded, setHasEnded] = useState(false);
  const [isLooping, setIsLooping] = useState(isInitiallyLooping);
  const [speed, setSpeed] = useState(1);

  useEffect(() => {
    if (!run || durationMs === 0) {
      return undefined;
    }
    const finishRun = () => {
      const hasReachedEnd = run.stopMs === undefined;
      setRun(hasReachedEnd && isLooping ? { isLoopRestart: true } : undefined);
      setHasEnded(hasReachedEnd && !isLooping);
    };
    const stopMs = run.stopMs ?? durationMs;
    const isRestart = timeMs.get() >= durationMs && run.stopMs === undefined;
    const startMs = isRestart ? 0 : timeMs.get();
    const holdMs = run.isLoopRestart ? END_HOLD_MS : 0;
    // The movement is the content, so the reduced motion setting does not skip it.
    const reduceMotion = ReduceMotion.Never;
    const advance = withTiming(
      stopMs,
      {
        duration: Math.abs(stopMs - startMs) / speed,
        easing: Easing.linear,
        reduceMotion,
      },
      isFinished => {
        if (isFinished) {
          scheduleOnRN(finishRun);
        }
      },
    );
    timeMs.set(
      isRestart
        ? withSequence(
            reduceMotion,
            withDelay(
              holdMs,
              withTiming(0, { duration: 0, reduceMotion }),
              reduceMotion,
            ),
            withDelay(holdMs, advance, reduceMotion),
          )
        : advance,
    );
    return () => cancelAnimation(timeMs);
  }, [run, durationMs, speed, isLooping, timeMs]);

  const play = useCallback((stopMs?: number) => {
    setRun({ stopMs });
    setHasEnded(false);
  }, []);
  const pause = useCallback(() => {
    setRun(undefined);
    setHasEnded(false);
  }, []);
  const seek = useCallback(
    (targetMs: number) => {
      pause();
      timeMs.set(targetMs);
    },
    [pause, timeMs],
  );

  return {
    timeline,
    timeMs,
    isPlaying: run !== undefined && durationMs > 0,
    hasEnded,
    isLooping,
    speed,
    play,
    pause,
    seek,
    toggleLoop: () => setIsLooping(!isLooping),
    cycleSpeed: () => setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1),
  };
}
