import { z } from 'zod';
import { describeRule, MINUTE_MS } from './common';
import { deviceCodeSchema } from './device-code';
import { FILE_CATEGORIES } from './files';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_CAPTCHA_ANSWER_LENGTH = 32;

export const CAPTCHA_LIFETIME_MS = 10 * MINUTE_MS;
export const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;

/** Request header with the phone's model, percent-encoded. It labels a new session. */
export const CLIENT_MODEL_HEADER = 'x-client-model';

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(MIN_USERNAME_LENGTH)
  .max(MAX_USERNAME_LENGTH)
  .regex(/^[a-z0-9_]*$/, 'must contain only a-z, 0-9 and underscores');

// Keyboards differ in how they compose accented letters.
export const passwordSchema = z
  .string()
  .normalize('NFC')
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** A password that is only compared. One that is too short is a wrong password like any other. */
const enteredPasswordSchema = z.string().normalize('NFC').min(1).max(MAX_PASSWORD_LENGTH);

/** Letter case, spaces and character width are ignored. */
export const captchaAnswerSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/\s/g, '').toUpperCase())
  .min(1)
  .max(MAX_CAPTCHA_ANSWER_LENGTH);

export const signInSchema = z.object({
  deviceCode: deviceCodeSchema,
  username: usernameSchema,
  password: enteredPasswordSchema,
  captchaId: z.string(),
  answer: captchaAnswerSchema,
});
export type SignInRequest = z.output<typeof signInSchema>;

export const refreshSessionSchema = z.object({ refreshToken: z.string() });

export const changePasswordSchema = z
  .object({ currentPassword: enteredPasswordSchema, newPassword: passwordSchema })
  .refine(request => request.newPassword !== request.currentPassword, {
    ...describeRule('unchanged', 'must differ from currentPassword'),
    path: ['newPassword'],
  });
export type ChangePasswordRequest = z.output<typeof changePasswordSchema>;

/** Null is no limit. */
const quotaBytesSchema = z.int().nonnegative().nullable();

export const createUserSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
  quotaBytes: quotaBytesSchema.default(null),
});
export type CreateUserRequest = z.output<typeof createUserSchema>;

export const updateUserSchema = z.object({ quotaBytes: quotaBytesSchema });

export interface Captcha {
  id: string;
  /** A PNG data URI. */
  image: string;
}

export type UserRole = 'owner' | 'member';

export interface User {
  id: string;
  deviceId: string;
  username: string;
  role: UserRole;
  quotaBytes: number | null;
  usedBytes: number;
  /** True until the user replaces a password that the owner or `reset-password` assigned. */
  hasInitialPassword: boolean;
  createdAt: string;
}

/** A file in Trash counts under `trash`, and not under its own category. */
export const USAGE_CATEGORIES = [...FILE_CATEGORIES, 'trash'] as const;
export type UsageCategory = (typeof USAGE_CATEGORIES)[number];

export interface StorageUsage extends Pick<User, 'usedBytes' | 'quotaBytes'> {
  /** The categories that hold any bytes, in the order of `USAGE_CATEGORIES`. */
  categories: { category: UsageCategory; usedBytes: number }[];
}

export interface Session {
  userId: string;
  /** The device code. */
  deviceId: string;
  accessToken: string;
  refreshToken: string;
  /** The expiry of `accessToken`. */
  expiresAt: string;
}

/** A session as its user sees it in the list of signed-in phones. */
export interface SessionSummary {
  id: string;
  clientModel: string | null;
  /** True for the session that made the request. */
  isCurrent: boolean;
  /** The last refresh, so it is accurate to the lifetime of an access token. */
  lastActiveAt: string;
  createdAt: string;
}
