import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS saves a password only beside a field that is marked as the user name.
  textContentType: 'username',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
