import { createHash, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Compares digests, because timingSafeEqual needs inputs of equal length. */
export function hasRelayToken(request: IncomingMessage, token: string): boolean {
  return timingSafeEqual(
    hashText(request.headers.authorization ?? ''),
    hashText(`Bearer ${token}`),
  );
}
