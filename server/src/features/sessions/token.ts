import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The database holds only hashes, so a copy of it grants no session. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
