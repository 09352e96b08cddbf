import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - 3,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
