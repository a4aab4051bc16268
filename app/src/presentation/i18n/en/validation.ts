import { MAX_DEVICE_NAME_LENGTH } from '@homestow/contract';

/** By form field, then by the reason of the rejection. See `describeIssue`. */
export const validation = {
  invalid: 'Check what you entered here.',
  codeOrAddress: {
    invalid_format:
      'Enter the 16-character device code, or a home network address like 192.168.1.20.',
  },
  deviceName: {
    empty: 'Give your drive a name.',
    too_big: `Use at most ${MAX_DEVICE_NAME_LENGTH} characters.`,
  },
  password: {
    too_small: 'Use at least {{minimum}} characters.',
    too_big: 'Use at most {{maximum}} characters.',
  },
  passwordConfirmation: { mismatch: 'The passwords don’t match.' },
  username: {
    too_small: 'A username has at least {{minimum}} characters.',
    too_big: 'A username has at most {{maximum}} characters.',
    invalid_format: 'Use only the letters a–z, digits and underscores.',
  },
};
