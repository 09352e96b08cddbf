import type { TextInputProps } from 'react-native';

export const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
