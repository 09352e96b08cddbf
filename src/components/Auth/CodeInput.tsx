import type { RefObject } from 'react';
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

export type CodeInputRef = OtpInputRef;

interface CodeInputProps {
  isInvalid: boolean;
  onChange: (code: string) => void;
  ref: RefObject<CodeInputRef | null>;
}

/** The boxes of a mailed code. A pasted code may hold spaces or surrounding text. */
export function CodeInput({ isInvalid, onChange, ref }: CodeInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.primary}
      hideStick
      onTextChange={onChange}
      textProps={{ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }}
      textInputProps={{
        'aria-label': 'Code',
        keyboardAppearance: isDark ? 'dark' : 'light',
        maxLength: undefined,
        onChangeText: text => ref.current?.setValue(extractCode(text)),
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
