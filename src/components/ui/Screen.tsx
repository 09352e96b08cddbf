import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme';

/**
 * The root of every screen. It keeps its children clear of the side insets;
 * the headers, `ScrollContent` and `BottomBar` handle the top and the bottom.
 */
export function Screen({ children }: { children: ReactNode }) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      testID="screen"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isFocused && <SystemBars style={isDark ? 'light' : 'dark'} />}
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
