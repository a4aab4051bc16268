import { z } from 'zod';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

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

export const refreshSessionSchema = z.object({ refreshToken: z.string() });

export type UserRole = 'owner' | 'member';

export interface User {
  id: string;
  deviceId: string;
  username: string;
  role: UserRole;
  quotaBytes: number | null;
  usedBytes: number;
  createdAt: string;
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
