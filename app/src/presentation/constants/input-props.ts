import type { TextInputProps } from 'react-native';

// `autoComplete` lets password managers fill and save the form on both platforms.
export const USERNAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
};

export const NEW_PASSWORD_INPUT_PROPS: TextInputProps = {
  ...USERNAME_INPUT_PROPS,
  autoComplete: 'new-password',
  secureTextEntry: true,
};
