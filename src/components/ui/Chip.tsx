import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress?: () => void;
  /** `radio` and `checkbox` chips announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
}

/** A pill for a filter or a value. Without `onPress` it is plain text. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!onPress) {
    return <View style={styles.touchArea}>{pill}</View>;
  }
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {pill}
    </Touchable>
  );
}

/** One scrolling line of chips that runs through its parent's 16 pt padding to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
