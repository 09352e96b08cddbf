import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 54;

/** The bottom padding that lets a list's last row scroll clear of an `AddButton`. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface AddButtonProps {
  label: string;
  onPress: () => void;
  isIconOnly?: boolean;
}

/** The main action of a tab, floating at the bottom right of its `Screen`. */
export const AddButton = memo(function AddButton({
  label,
  onPress,
  isIconOnly,
}: AddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, !isIconOnly && styles.labelled]}
    >
      <Icon icon={Plus} size={22} color="onPrimary" />
      {!isIconOnly && (
        <Text
          variant="subheading"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minWidth: BUTTON_SIZE,
    height: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labelled: { paddingLeft: spacing.lg, paddingRight: 20 },
}));
