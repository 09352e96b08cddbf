import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  typography,
  useTheme,
} from '../../theme';
import { ErrorText, Text } from '../ui';

const PLACEHOLDER = 'Session title';
const MAX_FONT_SCALE = 1.5;

interface TitleInputProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A heading that is edited in place. A hidden copy of the text gives it its height as it wraps. */
export function TitleInput({ value, error, onChangeText }: TitleInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <View
        style={
          (value === '' || !!error) && [styles.blank, !!error && styles.invalid]
        }
      >
        <Text
          aria-hidden
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.hiddenCopy]}
        >
          {value || PLACEHOLDER}
        </Text>
        <TextInput
          aria-label="Title"
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, ' '))}
          maxLength={MAX_TITLE_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          style={[styles.text, StyleSheet.absoluteFill]}
        />
      </View>
      {!!error && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: {
    ...typography.title,
    paddingHorizontal: 0,
    paddingVertical: (MIN_TOUCH_SIZE - typography.title.lineHeight) / 2,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hiddenCopy: { opacity: 0 },
  blank: { borderBottomWidth: 1, borderBottomColor: colors.borderStrong },
  invalid: { borderBottomColor: colors.danger },
}));
