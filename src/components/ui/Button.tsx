import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const contentColors = {
  primary: 'onPrimary',
  secondary: 'text',
  accent: 'onAccent',
  danger: 'onDanger',
  plain: 'text',
  dashed: 'text',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `accent` is for navy backgrounds, and `dashed` for "add" rows in a list. */
  variant?: keyof typeof contentColors;
  icon?: IconComponent;
  /** 44 pt high in place of 50 pt, for headers and cards. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = contentColors[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="subheading"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  plain: {},
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.card,
  },
}));
