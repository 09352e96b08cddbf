import { View } from 'react-native';
import { parseDateKey, type DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii } from '../../theme';
import { Text } from '../ui';

/** A plan's weekday and day of the month. The control around it names the date. */
export function DateTile({
  date,
  isToday,
}: {
  date: DateKey;
  isToday: boolean;
}) {
  const styles = useStyles();
  const { formatDate } = useLocale();
  return (
    <View aria-hidden style={[styles.tile, isToday && styles.todayTile]}>
      <Text
        variant="overline"
        color={isToday ? 'onPrimary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text
        variant="heading"
        color={isToday ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {parseDateKey(date).getDate()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  todayTile: { backgroundColor: colors.primary },
}));
