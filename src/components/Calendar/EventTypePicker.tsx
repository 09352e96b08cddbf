import { View } from 'react-native';
import {
  EVENT_TYPE_LABELS,
  EVENT_TYPES,
  type EventType,
} from '../../domain/calendar/eventTypes';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { EVENT_TYPE_ICONS, EVENT_TYPE_TONES } from './eventTypeStyles';

interface EventTypePickerProps {
  value: EventType;
  onChange: (type: EventType) => void;
}

export function EventTypePicker({ value, onChange }: EventTypePickerProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.options}>
      {EVENT_TYPES.map(type => {
        const isSelected = type === value;
        const tone = tones[EVENT_TYPE_TONES[type]];
        return (
          <Touchable
            key={type}
            role="radio"
            label={EVENT_TYPE_LABELS[type]}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              isSelected && {
                backgroundColor: tone.background,
                borderColor: colors[type],
              },
            ]}
          >
            <Icon icon={EVENT_TYPE_ICONS[type]} size={22} color={type} />
            <Text
              variant="subheading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={isSelected && { color: tone.text }}
            >
              {EVENT_TYPE_LABELS[type]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
