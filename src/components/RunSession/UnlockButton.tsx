import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { RUN_CONTROL_HEIGHT } from './RunControls';

/** Longer than a raindrop's touch. */
const HOLD_DURATION_MS = 1200;

/**
 * Fills while it is held, and unlocks when it is released full, so that no finger is left
 * on the controls that replace it. A screen reader activates it directly.
 */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const [isFull, setIsFull] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  useEffect(() => {
    if (!isHeld) {
      progress.set(withTiming(0));
      return undefined;
    }
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => setIsFull(true), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHeld, progress]);

  function startHold() {
    setIsFull(false);
    setIsHeld(true);
  }

  return (
    <Touchable
      label="Hold to unlock"
      onPressIn={startHold}
      onPressOut={() => setIsHeld(false)}
      onPress={() => isFull && onUnlock()}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onUnlock()}
      // On iOS a double tap arrives here, and not as the activate action.
      onAccessibilityTap={() => onUnlock()}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon icon={Lock} size={22} color="onNavy" />
      <Text variant="heading" color="onNavy" maxFontSizeMultiplier={1.3}>
        {isHeld && isFull ? 'Release to unlock' : 'Hold to unlock'}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: RUN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.onNavySecondary,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: colors.teamA,
  },
}));
