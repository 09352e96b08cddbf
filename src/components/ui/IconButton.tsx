import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  type ColorName,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} size={variant === 'plain' ? 22 : 18} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  plain: {},
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.primary },
}));
