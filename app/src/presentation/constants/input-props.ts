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

export const CURRENT_PASSWORD_INPUT_PROPS: TextInputProps = {
  ...NEW_PASSWORD_INPUT_PROPS,
  autoComplete: 'current-password',
};

export const NO_AUTOFILL_INPUT_PROPS: TextInputProps = {
  ...USERNAME_INPUT_PROPS,
  autoComplete: 'off',
  importantForAutofill: 'no',
};

export const CODE_INPUT_PROPS: TextInputProps = {
  ...NO_AUTOFILL_INPUT_PROPS,
  autoCapitalize: 'characters',
};
