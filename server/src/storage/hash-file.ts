import { createHash } from 'node:crypto';
import type { PathLike } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode, STREAM_BUFFER_BYTES } from './file-system';

/** Errors that describe this process rather than the file. */
const PROCESS_ERROR_CODES = ['ABORT_ERR', 'EMFILE', 'ENFILE', 'ENOMEM'];

/** Returns the file's SHA-256 in hexadecimal. */
export async function hashFile(filePath: PathLike, signal?: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  const source = (await fs.open(filePath)).createReadStream({ highWaterMark: STREAM_BUFFER_BYTES });
  await pipeline(source, hash, { signal });
  return hash.digest('hex');
}

/** Returns false for a file that is missing, unreadable or does not match `contentHash`. */
export async function isFileIntact(
  filePath: PathLike,
  contentHash: string,
  signal?: AbortSignal,
): Promise<boolean> {
  try {
    return (await hashFile(filePath, signal)) === contentHash;
  } catch (error) {
    if (PROCESS_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      throw error;
    }
    return false;
  }
}
