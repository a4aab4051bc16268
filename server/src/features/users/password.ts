import { hash } from '@node-rs/argon2';

/** Uses Argon2id with the library's defaults: 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}
