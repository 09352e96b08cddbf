import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

/** The leading card of a club screen, with the corner of a pitch chalked on it. */
export function NavyCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { onNavy } = useTheme().colors;
  return (
    <View style={styles.card}>
      <Svg aria-hidden width={150} height={150} style={styles.markings}>
        <Path
          d="M150 18H62V132H150 M150 50H118V100H150 M62 52a29 29 0 0 0 0 46"
          fill="none"
          stroke={onNavy}
          strokeOpacity={0.09}
          strokeWidth={2}
        />
      </Svg>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.navyRaised : colors.navy,
    overflow: 'hidden',
  },
  markings: { position: 'absolute', top: 0, right: 0 },
}));
