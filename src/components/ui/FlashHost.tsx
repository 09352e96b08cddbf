import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Flash } from '../../services/flashMessage';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar or bottom bar, and the add button above it. */
const BOTTOM_CLEARANCE = 136;

const icons = { success: CircleCheck, info: Info, danger: CircleAlert };

function FlashToast({ message: flash }: { message: Flash }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, type = 'success', action } = flash;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}>
      <Animated.View role="alert" entering={FadeInDown} style={styles.toast}>
        <Icon
          icon={icons[type]}
          color={type === 'danger' ? 'intensityHard' : 'accent'}
        />
        <Text color="onNavy" onPress={hideMessage} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="subheading" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

/** Draws the messages of `showFlash`. Mounted once, above the navigator. */
export function FlashHost() {
  return (
    <FlashMessage
      position="bottom"
      animated={false}
      MessageComponent={FlashToast}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.raised : colors.navy,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
