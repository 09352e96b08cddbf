import { memo, type ComponentType } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

/** A component from `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={2}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
