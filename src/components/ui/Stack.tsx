import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface StackProps {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Column({
  children,
  gap = 'md',
  isFlexible,
  style,
}: StackProps) {
  return (
    <View
      style={[
        { rowGap: spacing[gap], columnGap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {children}
    </View>
  );
}

export function Row({
  isWrapping,
  gap = 'sm',
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Column
      {...stackProps}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
