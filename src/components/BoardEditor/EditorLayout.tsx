import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { IconButton, Screen, ScreenHeader } from '../ui';

/** Under this height, a landscape window has no room for a header above the board. */
const MIN_HEADER_WINDOW_HEIGHT = 500;

interface EditorLayoutProps {
  title: string;
  actions: ReactNode;
  banner?: ReactNode;
  canvas: ReactNode;
  contextBar: ReactNode;
  frameStrip?: ReactNode;
  renderToolbar: (layout: 'row' | 'wrapped' | 'rail') => ReactNode;
  children?: ReactNode;
}

/** Arranges the controls around the board: under it in portrait, and beside it in landscape. */
export function EditorLayout({
  title,
  actions,
  banner,
  canvas,
  contextBar,
  frameStrip,
  renderToolbar,
  children,
}: EditorLayoutProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isWide } = useWindowLayout();
  const hasActionRail = isLandscape && height < MIN_HEADER_WINDOW_HEIGHT;
  const hasOneBar = isLandscape || isWide;
  return (
    <Screen>
      {!hasActionRail && (
        <ScreenHeader title={title} isModal actions={actions} />
      )}
      <View
        style={[
          styles.body,
          {
            paddingTop: hasActionRail ? insets.top : 0,
            paddingBottom: Math.max(insets.bottom, spacing.xs),
          },
        ]}
      >
        {hasActionRail && (
          <View style={styles.actionRail}>
            <IconButton label="Close" icon={X} onPress={navigation.goBack} />
            <View style={styles.railActions}>{actions}</View>
          </View>
        )}
        <View style={styles.flexible}>
          {banner}
          {canvas}
          <View style={hasOneBar && styles.oneBar}>
            <View style={hasOneBar && styles.barPart}>{contextBar}</View>
            {frameStrip && (
              <View style={hasOneBar && styles.barPart}>{frameStrip}</View>
            )}
          </View>
          {!isLandscape && renderToolbar(isWide ? 'wrapped' : 'row')}
        </View>
        {isLandscape && renderToolbar('rail')}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  flexible: { flex: 1 },
  actionRail: { alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  /** Reversed, which keeps Save away from Play. */
  railActions: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: spacing.sm,
  },
  oneBar: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  barPart: { flex: 1 },
});
