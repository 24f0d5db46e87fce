import type { TextInputProps } from 'react-native';

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'one-time-code',
} satisfies TextInputProps;
