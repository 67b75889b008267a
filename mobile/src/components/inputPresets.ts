import type { TextInputProps } from 'react-native';

export const PHONE_INPUT_PROPS = {
  inputMode: 'tel',
  autoComplete: 'tel',
  placeholder: '+678',
} as const satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;
