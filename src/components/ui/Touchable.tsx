import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a name, and dims while pressed or disabled. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
