import type { Stats } from 'node:fs';
import fs from 'node:fs/promises';

/** Large reads and writes take a fraction of the system calls of the 64 KiB default. */
export const STREAM_BUFFER_BYTES = 1024 * 1024;

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}

export async function statIfExists(filePath: string): Promise<Stats | null> {
  try {
    return await fs.stat(filePath);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) {
      return null;
    }
    throw error;
  }
}

/** Returns 0 for a missing file. */
export async function getFileSize(filePath: string): Promise<number> {
  return (await statIfExists(filePath))?.size ?? 0;
}

export async function isOnSameFileSystem(firstPath: string, secondPath: string): Promise<boolean> {
  return (await fs.stat(firstPath)).dev === (await fs.stat(secondPath)).dev;
}

/** For the operator's terminal only: the message of a file system error quotes paths. */
export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
