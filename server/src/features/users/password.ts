import { hash, verify } from '@node-rs/argon2';

/** Uses Argon2id with the library's defaults: 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes the same time without a `passwordHash`, so that the delay reveals no username. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
