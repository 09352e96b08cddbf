import { StyleSheet, View } from 'react-native';
import {
  getIntensityLabel,
  MAX_INTENSITY,
} from '../../domain/exercise/intensity';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';
import { getIntensityColor } from './getIntensityColor';

const INTENSITIES = Array.from(
  { length: MAX_INTENSITY },
  (_, index) => index + 1,
);

interface IntensityPickerProps {
  value: number | undefined;
  /** Pressing the current value clears it. */
  onChange: (intensity: number | undefined) => void;
}

export function IntensityPicker({ value, onChange }: IntensityPickerProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Intensity" style={styles.grid}>
      {INTENSITIES.map(intensity => {
        const isSelected = intensity === value;
        const bandColor = colors[getIntensityColor(intensity)];
        return (
          <Touchable
            key={intensity}
            role="radio"
            label={`Intensity ${intensity}, ${getIntensityLabel(intensity)}`}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : intensity)}
            style={[
              styles.cell,
              { backgroundColor: isSelected ? colors.primary : colors.fill },
            ]}
          >
            <Text
              variant="subheading"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {intensity}
            </Text>
            <View style={[styles.band, { backgroundColor: bandColor }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  band: { width: 18, height: 3, borderRadius: radii.pill },
});
