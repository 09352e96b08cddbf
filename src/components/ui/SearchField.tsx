import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, startTransition, useOptimistic } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

const ClearButton = memo(function ClearButton({
  onPress,
}: {
  onPress: () => void;
}) {
  return (
    <IconButton
      label="Clear search"
      icon={X}
      color="textSecondary"
      onPress={onPress}
    />
  );
});

/** It shows a keystroke at once, and calls `onChangeText` in a transition that the next one can interrupt. */
export function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
}: SearchFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [text, setText] = useOptimistic(value);

  function changeText(newText: string) {
    startTransition(() => {
      setText(newText);
      onChangeText(newText);
    });
  }

  const clearText = useStableCallback(() => changeText(''));

  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        role="searchbox"
        aria-label={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {text !== '' && <ClearButton onPress={clearText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  input: { padding: spacing.sm, alignSelf: 'stretch' },
}));
