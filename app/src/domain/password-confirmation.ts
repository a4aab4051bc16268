import { describeRule } from '@homestow/contract';
import { z } from 'zod';

/** The field in which a form repeats a new password. It is normalized like `passwordSchema`. */
export const PASSWORD_CONFIRMATION_FIELD = { passwordConfirmation: z.string().normalize('NFC') };

export const PASSWORD_MISMATCH_RULE = {
  ...describeRule('mismatch', 'must equal the new password'),
  path: ['passwordConfirmation'],
};
