import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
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

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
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
