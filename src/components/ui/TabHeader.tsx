import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as the club switcher. */
  overline?: ReactNode;
  actions?: ReactNode;
  /** Search fields and filters under the title. */
  children?: ReactNode;
}

/** The large header of a tab. */
export function TabHeader({
  title,
  overline,
  actions,
  children,
}: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          {overline}
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
}));
