import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { STREAM_BUFFER_BYTES } from './file-system';

/** Returns the file's SHA-256 in hexadecimal. */
export async function hashFile(filePath: string, signal?: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  const source = createReadStream(filePath, { highWaterMark: STREAM_BUFFER_BYTES });
  await pipeline(source, hash, { signal });
  return hash.digest('hex');
}
