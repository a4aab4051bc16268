import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that is deleted when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-test-'));
  onTestFinished(() => fs.rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

/** Lists the paths of all regular files under `directory`. */
export async function listFilePaths(directory) {
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
