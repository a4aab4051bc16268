import {
  MAX_CIRCLE_NAME_LENGTH,
  MAX_DEVICE_NAME_LENGTH,
  MAX_FILE_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '@homestow/contract';

const passwordLength = {
  too_small: 'Use at least {{minimum}} characters.',
  too_big: 'Use at most {{maximum}} characters.',
};

/** By form field, then by the reason of the rejection. See `describeIssue`. */
export const validation = {
  invalid: 'Check what you entered here.',
  answer: {
    too_small: 'Type the code that the picture shows.',
    too_big: 'That’s longer than the code in the picture.',
  },
  circleName: {
    empty: 'Give your circle a name.',
    too_big: `Use at most ${MAX_CIRCLE_NAME_LENGTH} characters.`,
  },
  codeOrAddress: {
    invalid_format:
      'Enter the 16-character device code, or a home network address like 192.168.1.20.',
  },
  currentPassword: { ...passwordLength, too_small: 'Enter your current password.' },
  deviceCode: { invalid_format: 'Enter the 16 letters and digits of the device code.' },
  deviceName: {
    empty: 'Give your drive a name.',
    too_big: `Use at most ${MAX_DEVICE_NAME_LENGTH} characters.`,
  },
  fileName: {
    control_character: 'A name can’t contain line breaks or other invisible characters.',
    dots: 'A name can’t be just “.” or “..”.',
    empty: 'Enter a name.',
    slash: 'A name can’t contain “/”.',
    too_big: `A name has at most ${MAX_FILE_NAME_LENGTH} characters.`,
  },
  inviteCode: { invalid_format: 'Enter the 8 letters and digits of the invite code.' },
  newPassword: { ...passwordLength, unchanged: 'Choose a password other than your current one.' },
  password: passwordLength,
  passwordConfirmation: { mismatch: 'The passwords don’t match.' },
  quota: {
    invalid_format: 'Enter a size such as 50 GB or 1.5 TB, or leave it empty for no limit.',
    ambiguous: 'That separator could mean thousands or decimals. Write it like 1500 or 1.5.',
    too_small: 'A quota is at least 1 MB. Leave it empty for no limit.',
    too_big: 'A quota is at most 1000 TB. Leave it empty for no limit.',
  },
  text: { too_big: `Use at most ${MAX_TEXT_LENGTH.toLocaleString()} characters.` },
  username: {
    too_small: 'A username has at least {{minimum}} characters.',
    too_big: 'A username has at most {{maximum}} characters.',
    invalid_format: 'Use only the letters a–z, digits and underscores.',
  },
};
