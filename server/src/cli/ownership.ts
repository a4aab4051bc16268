import fs from 'node:fs/promises';
import { OperatorError } from '@homestow/runtime';

/** Another account, root included, would create files that the server cannot use. */
export async function assertOwnedPath(targetPath: string): Promise<void> {
  const { uid } = await fs.stat(targetPath);
  if (process.getuid && process.getuid() !== uid) {
    throw new OperatorError(
      `Run this command as the account that owns ${targetPath}, with uid ${uid}.`,
    );
  }
}
