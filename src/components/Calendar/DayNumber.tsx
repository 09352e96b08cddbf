import { View } from 'react-native';
import { getDayOfMonth } from '../../domain/calendar/dates';
import type { DateKey } from '../../domain/time';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii } from '../../theme';
import { Text } from '../ui';

interface DayNumberProps {
  date: DateKey;
  isFilled?: boolean;
  isOutlined?: boolean;
  isMuted?: boolean;
}

export function DayNumber({
  date,
  isFilled,
  isOutlined,
  isMuted,
}: DayNumberProps) {
  const styles = useStyles();
  const restingColor = isMuted ? 'textSecondary' : 'text';
  return (
    <View
      style={[
        styles.circle,
        isOutlined && styles.outlined,
        isFilled && styles.filled,
      ]}
    >
      <Text
        variant={isMuted ? 'caption' : 'subheading'}
        color={isFilled ? 'onPrimary' : restingColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    // Without it, Android drops the radius of a view whose background is set later.
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
