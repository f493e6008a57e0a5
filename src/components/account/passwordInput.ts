import type { TextInputProps } from 'react-native';

// Once the eye reveals a password, the keyboard would capitalise and correct it.
const passwordInput = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const currentPasswordInput = {
  ...passwordInput,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const newPasswordInput = {
  ...passwordInput,
  autoComplete: 'new-password',
} satisfies TextInputProps;
