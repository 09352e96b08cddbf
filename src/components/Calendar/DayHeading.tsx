import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { Text } from '../ui';
import { DayNumber } from './DayNumber';

/** A weekday above its number, at the head of a day in the week view. */
export function DayHeading({
  date,
  isToday,
}: {
  date: DateKey;
  isToday: boolean;
}) {
  const { formatDate } = useLocale();
  return (
    <View
      accessible
      role="heading"
      aria-label={formatDate(date, 'long') + (isToday ? ', today' : '')}
      style={styles.heading}
    >
      <Text
        variant={isToday ? 'captionBold' : 'caption'}
        color={isToday ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <DayNumber date={date} isFilled={isToday} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minWidth: 40, alignItems: 'center' },
});
