import { memo, useMemo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findStepTimeMs } from '../../domain/playback/sampleTimeline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import type { Playback } from './usePlayback';
import { usePlaybackFrameIndex } from './usePlaybackFrameIndex';

const THUMB_SIZE = 14;
const TRACK_HEIGHT = 4;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface NotchesProps {
  frameTimesMs: readonly number[];
  pointsPerMs: number;
}

const Notches = memo(function Notches({
  frameTimesMs,
  pointsPerMs,
}: NotchesProps) {
  const styles = useStyles();
  return frameTimesMs
    .slice(1)
    .map(frameMs => (
      <View
        key={frameMs}
        style={[styles.notch, { left: frameMs * pointsPerMs }]}
      />
    ));
});

/** The playhead as a slider, with a notch at each frame. */
export function Scrubber({ playback }: { playback: Playback }) {
  const styles = useStyles();
  const { timeline, timeMs, pause, seek } = playback;
  const { durationMs, frameTimesMs } = timeline;
  const frameIndex = usePlaybackFrameIndex(playback);
  const { size, onLayout } = useLayoutSize();
  const trackWidth = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);
  const pointsPerMs = trackWidth / Math.max(1, durationMs);

  const gesture = useMemo(() => {
    const movePlayhead = ({ x }: { x: number }) => {
      'worklet';
      timeMs.set(clamp((x - THUMB_SIZE / 2) / pointsPerMs, 0, durationMs));
    };
    return Gesture.Pan()
      .withTestId('scrubber')
      .minDistance(0)
      .onBegin(event => {
        movePlayhead(event);
        scheduleOnRN(pause);
      })
      .onUpdate(movePlayhead);
  }, [durationMs, pause, pointsPerMs, timeMs]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: timeMs.get() * pointsPerMs - trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: timeMs.get() * pointsPerMs }],
  }));

  function stepFrame({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seek(findStepTimeMs(timeline, timeMs.get(), direction));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={1}
        aria-valuemax={frameTimesMs.length}
        aria-valuenow={frameIndex + 1}
        aria-valuetext={`Frame ${frameIndex + 1} of ${frameTimesMs.length}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepFrame}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
          <Notches frameTimesMs={frameTimesMs} pointsPerMs={pointsPerMs} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
  notch: {
    position: 'absolute',
    width: 2,
    height: TRACK_HEIGHT,
    backgroundColor: colors.navy,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
