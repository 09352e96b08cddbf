import { useRef, type Ref, useImperativeHandle } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH, extractCode } from '../../domain/account/schemas';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';

interface CodeInputProps {
  isInvalid: boolean;
  onFilled: (code: string) => void;
  ref: Ref<Pick<OtpInputRef, 'clear'>>;
}

/** The boxes of a mailed code. A pasted code may hold spaces or surrounding text. */
export function CodeInput({ isInvalid, onFilled, ref }: CodeInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<OtpInputRef>(null);
  useImperativeHandle(ref, () => ({ clear: () => inputRef.current?.clear() }));
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.primary}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }}
      textInputProps={{
        'aria-label': 'Code',
        keyboardAppearance: isDark ? 'dark' : 'light',
        maxLength: undefined,
        onChangeText: text => inputRef.current?.setValue(extractCode(text)),
      }}
      theme={{
        containerStyle: styles.boxes,
        pinCodeContainerStyle: isInvalid ? styles.invalidBox : styles.box,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const box = {
    flex: 1,
    height: 58,
    borderRadius: radii.input,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  };
  return {
    boxes: { gap: spacing.sm },
    box,
    invalidBox: { ...box, borderColor: colors.danger },
    digit: { ...typography.title, color: colors.text },
  };
});
