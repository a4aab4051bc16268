import type { PathLike } from 'node:fs';
import fs from 'node:fs/promises';
import { moveFileDurably } from './durable-file';
import { STREAM_BUFFER_BYTES } from './file-system';
import { hashFile, isFileIntact } from './hash-file';

export interface CopyRequest {
  sourcePath: PathLike;
  targetPath: string;
  contentHash: string;
  signal?: AbortSignal;
}

/** Unlike fs.copyFile(), this calls no chmod(), which fails on exFAT. */
async function copyBytes({ sourcePath, targetPath, signal }: CopyRequest): Promise<void> {
  const source = await fs.open(sourcePath);
  try {
    const content = source.createReadStream({ highWaterMark: STREAM_BUFFER_BYTES });
    await fs.writeFile(targetPath, content, { flag: 'wx', mode: 0o600, signal });
  } finally {
    await source.close();
  }
}

/**
 * Copies to a new file and reads it back. Returns false if the source is unreadable or does not
 * match `contentHash`, and throws if the target is at fault. The caller removes a failed copy.
 */
export async function copyFileVerified(request: CopyRequest): Promise<boolean> {
  const { sourcePath, targetPath, contentHash, signal } = request;
  try {
    await copyBytes(request);
    const actualHash = await hashFile(targetPath, signal);
    if (actualHash !== contentHash) {
      throw new Error(`${targetPath} has the SHA-256 ${actualHash}; expected ${contentHash}`);
    }
    return true;
  } catch (error) {
    if (await isFileIntact(sourcePath, contentHash, signal)) {
      throw error;
    }
    return false;
  }
}

/**
 * Creates or replaces `targetPath` atomically and durably, through `temporaryPath` on the same file
 * system. Returns false, and leaves `targetPath` as it is, if the source is not intact.
 */
export async function replaceFileVerified(
  request: CopyRequest,
  temporaryPath: string,
): Promise<boolean> {
  try {
    const isIntact = await copyFileVerified({ ...request, targetPath: temporaryPath });
    if (isIntact) {
      await moveFileDurably(temporaryPath, request.targetPath);
    }
    return isIntact;
  } finally {
    await fs.rm(temporaryPath, { force: true });
  }
}
