import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  useTheme,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import type { Playback } from './usePlayback';

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
  /** The diameter of a filled button. Without it the button is a plain icon. */
  size?: number;
}

export function PlayButton({ isPlaying, onPress, size }: PlayButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Glyph = isPlaying ? Pause : Play;
  const color = size ? colors.onAccent : colors.accent;
  return (
    <Touchable
      label={isPlaying ? 'Pause' : 'Play'}
      onPress={() => onPress()}
      style={[
        styles.button,
        size !== undefined && [styles.filled, { width: size, height: size }],
      ]}
    >
      <Glyph size={size ? size * 0.44 : 20} color={color} fill={color} />
    </Touchable>
  );
}

export function StopButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable label="Stop" onPress={() => onPress()} style={styles.button}>
      <Square size={16} color={colors.onNavy} fill={colors.onNavy} />
    </Touchable>
  );
}

export function LoopButton({ playback }: { playback: Playback }) {
  const styles = useStyles();
  return (
    <Touchable
      label="Loop"
      role="switch"
      aria-checked={playback.isLooping}
      onPress={playback.toggleLoop}
      style={[styles.button, playback.isLooping && styles.checked]}
    >
      <Icon
        icon={Repeat}
        size={18}
        color={playback.isLooping ? 'accent' : 'onNavy'}
      />
    </Touchable>
  );
}

export function SpeedButton({ playback }: { playback: Playback }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Speed ${playback.speed}×`}
      onPress={playback.cycleSpeed}
      style={styles.button}
    >
      <Text
        variant="subheading"
        color="onNavy"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {playback.speed}×
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.accent },
  checked: { backgroundColor: colors.navyRaised },
}));
