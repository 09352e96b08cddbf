import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  getMaxFontScale,
  typography,
  useTheme,
  type TextVariant,
} from '../../theme';
import { useFieldStyles } from './Field';
import { Text } from './Text';

interface PlainTextInputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  isReadOnly?: boolean;
  isStruckThrough?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Text that is edited in place, without a box. It wraps, and is as tall as its text. */
export function PlainTextInput({
  label,
  variant = 'body',
  isReadOnly,
  isStruckThrough,
  style,
  ...inputProps
}: PlainTextInputProps) {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const { value, placeholder } = inputProps;
  const textStyle = [styles.text, isStruckThrough && styles.struckThrough];
  if (isReadOnly) {
    return (
      <View style={style}>
        <Text selectable variant={variant} style={textStyle}>
          {value}
        </Text>
      </View>
    );
  }
  return (
    <View style={style}>
      {/* An invisible copy of the text sets the height, so the input never scrolls by itself. */}
      <Text aria-hidden variant={variant} style={[textStyle, styles.sizer]}>
        {`${value || placeholder}\u200b`}
      </Text>
      <TextInput
        aria-label={label}
        multiline
        scrollEnabled={false}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        {...inputProps}
        style={[
          fieldStyles.input,
          styles.input,
          typography[variant],
          textStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: 12, paddingBottom: 12, paddingHorizontal: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
  sizer: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    textAlignVertical: 'top',
    overflow: 'hidden',
  },
});
