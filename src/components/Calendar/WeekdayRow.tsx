import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { Text } from '../ui';

/** The column headings of a month's grid. `dates` is any one week. */
export const WeekdayRow = memo(function WeekdayRow({
  dates,
}: {
  dates: readonly DateKey[];
}) {
  const { formatDate } = useLocale();
  const { isWide } = useWindowLayout();
  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, isWide ? 'weekday' : 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xs },
  weekday: { flex: 1 },
});
