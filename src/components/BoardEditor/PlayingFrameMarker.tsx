import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import { findFrameIndex } from '../../domain/playback/sampleTimeline';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { Playback } from '../BoardPlayer/usePlayback';
import { FRAME_TILE_PITCH, FRAME_TILE_SIZE } from './FrameTile';

interface PlayingFrameMarkerProps {
  playback: Playback;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/** Outlines the tile of the frame at the playhead and keeps it in view, on the UI thread. */
export function PlayingFrameMarker({
  playback: { timeline, timeMs },
  scrollViewRef,
}: PlayingFrameMarkerProps) {
  const styles = useStyles();
  const { frameTimesMs } = timeline;
  const left = useDerivedValue(
    () => findFrameIndex(frameTimesMs, timeMs.get()) * FRAME_TILE_PITCH,
  );
  useAnimatedReaction(
    () => left.get(),
    x => scrollTo(scrollViewRef, Math.max(0, x - FRAME_TILE_PITCH), 0, false),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }],
  }));
  return <Animated.View style={[styles.marker, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    ...FRAME_TILE_SIZE,
    position: 'absolute',
    top: spacing.xs,
    left: 0,
    zIndex: 1,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
