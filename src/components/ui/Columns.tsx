import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Column } from './Stack';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of content: side by side in a wide window, and stacked in a narrow one. */
export function Columns({ first, second }: ColumnsProps) {
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.columns, isWide && styles.sideBySide]}>
      <Column gap="lg" isFlexible={isWide}>
        {first}
      </Column>
      <Column gap="lg" isFlexible={isWide}>
        {second}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});
