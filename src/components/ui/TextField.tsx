import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Hides the text and adds a button that shows it. */
  isPassword?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  labelAccessory,
  isPassword,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      labelAccessory={labelAccessory}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isPasswordShown}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {isPassword && (
          <IconButton
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            icon={isPasswordShown ? EyeOff : Eye}
            color="textSecondary"
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
