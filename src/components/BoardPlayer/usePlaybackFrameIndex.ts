import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findFrameIndex } from '../../domain/playback/sampleTimeline';
import type { Playback } from './usePlayback';

/** The index of the frame at the playhead. The caller renders once for each board frame. */
export function usePlaybackFrameIndex({
  timeline: { frameTimesMs },
  timeMs,
}: Pick<Playback, 'timeline' | 'timeMs'>): number {
  const [frameIndex, setFrameIndex] = useState(0);
  useAnimatedReaction(
    () => findFrameIndex(frameTimesMs, timeMs.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setFrameIndex, index);
      }
    },
  );
  return frameIndex;
}
