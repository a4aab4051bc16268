import { base32crockford } from '@scure/base';
import { z } from 'zod';

const DEVICE_CODE_BYTES = 10;

/** Applies Crockford's reading rules: case and separators are ignored, O is 0, I and L are 1. */
export function normalizeCrockfordText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s._\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function insertSeparators(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Accepts a device code as typed and yields `XXXX-XXXX-XXXX-XXXX`. */
export const deviceCodeSchema = z
  .string()
  .overwrite(normalizeCrockfordText)
  .regex(/^[0-9A-HJKMNP-TV-Z]{16}$/, 'must have 16 Crockford base32 characters')
  .overwrite(insertSeparators);

/** `publicKeyDigest` is the SHA-256 of the raw 32-byte Ed25519 public key. */
export function deriveDeviceCode(publicKeyDigest: Uint8Array): string {
  return insertSeparators(base32crockford.encode(publicKeyDigest.subarray(0, DEVICE_CODE_BYTES)));
}
