import { useIsFocused } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Board } from '../../domain/documents/types';
import { formatCount } from '../../domain/text';
import { createThemedStyles, radii, spacing, ThemeProvider } from '../../theme';
import { IconButton, Text } from '../ui';
import { FrameNote } from './FrameNote';
import { PlaybackBoard } from './PlaybackBoard';
import { LoopButton, PlayButton, SpeedButton } from './PlaybackControls';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

const DEFAULT_ASPECT_RATIO = 1.3;

interface BoardPlayerProps {
  board: Board;
  /** The board's width over its height. The controls are under it. */
  aspectRatio?: number;
  /** Adds a full screen button. */
  onFullScreen?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card that plays a board, with its frame notes and controls under it. */
export function BoardPlayer({
  board,
  aspectRatio = DEFAULT_ASPECT_RATIO,
  onFullScreen,
  style,
}: BoardPlayerProps) {
  const styles = useStyles();
  const playback = usePlayback(board.frames);
  const { isPlaying, play, pause, timeline } = playback;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      pause();
    }
  }, [isFocused, pause]);

  return (
    <View style={[styles.card, style]}>
      <ThemeProvider name="navy">
        <PlaybackBoard
          board={board}
          playback={playback}
          style={{ aspectRatio }}
        />
        <FrameNote frames={board.frames} playback={playback} />
        <View style={styles.controls}>
          {timeline.durationMs > 0 ? (
            <>
              <PlayButton
                isPlaying={isPlaying}
                onPress={isPlaying ? pause : play}
              />
              <Scrubber playback={playback} />
              <SpeedButton playback={playback} />
              <LoopButton playback={playback} />
            </>
          ) : (
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.stillCaption}
            >
              {formatCount(board.frames.length, 'frame')}, no animation
            </Text>
          )}
          {onFullScreen && (
            <IconButton
              label="Full screen"
              icon={Maximize2}
              onPress={onFullScreen}
            />
          )}
        </View>
      </ThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.surface : colors.navy,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  stillCaption: { flex: 1, padding: spacing.md },
}));
