import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { parseQuantity, type QuantityUnit } from '../../domain/quantity';
import {
  createThemedStyles,
  fonts,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { ErrorText } from './ErrorText';
import { useFieldStyles } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: QuantityUnit;
  /** Hides the buttons and the keyboard entry, for viewers. */
  isReadOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A whole number that is stepped or typed. `onChange` only receives values within the range. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  isReadOnly,
  style,
}: StepperProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [typedText, setTypedText] = useState<string>();
  const valueBeforeTypingRef = useRef(value);
  const formatValue = (count: number) =>
    unit ? `${count} ${unit}` : String(count);

  function parseInRange(text: string) {
    const count = parseQuantity(text, unit);
    return count !== undefined && count >= min && count <= max
      ? count
      : undefined;
  }

  function handleTextChange(text: string) {
    if (typedText === undefined) {
      valueBeforeTypingRef.current = value;
    }
    setTypedText(text);
    // An entry such as 25 with a maximum of 20 must not leave its first digit behind.
    const count = parseInRange(text) ?? valueBeforeTypingRef.current;
    if (count !== value) {
      onChange(count);
    }
  }

  function stepBy(difference: number) {
    setTypedText(undefined);
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  const isInvalid = !!typedText && parseInRange(typedText) === undefined;
  return (
    <View style={[styles.tile, style]}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {isReadOnly ? (
        <Text variant="heading" style={styles.label}>
          {formatValue(value)}
        </Text>
      ) : (
        <View style={styles.controls}>
          <IconButton
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            variant="outlined"
            isDisabled={value <= min}
            onPress={() => stepBy(-step)}
          />
          <TextInput
            aria-label={label}
            value={typedText ?? formatValue(value)}
            onChangeText={handleTextChange}
            onBlur={() => isInvalid || setTypedText(undefined)}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[fieldStyles.input, styles.input]}
          />
          <IconButton
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            variant="outlined"
            isDisabled={value >= max}
            onPress={() => stepBy(step)}
          />
        </View>
      )}
      {isInvalid && (
        <ErrorText
          message={`Enter a whole number from ${min} to ${max}. Still using ${formatValue(value)}.`}
          style={styles.label}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.button + 2,
    backgroundColor: colors.fill,
  },
  label: { paddingHorizontal: 6, paddingTop: 2 },
  controls: { flexDirection: 'row' },
  input: {
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.heading,
    fontSize: 16,
  },
}));
