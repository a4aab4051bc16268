import { promisify } from 'node:util';
import { OperatorError } from '@homestow/runtime';
import sqlite3 from 'sqlite3';
import type { DataDirectory } from './data-directory';
import { hasErrorCode } from './file-system';

const LOCK_HOLDERS = {
  server: 'server or restore',
  replica: 'replica sync',
  import: 'import',
};
type LockName = keyof typeof LOCK_HOLDERS;

export interface FileLock {
  release(): Promise<void>;
}

function openConnection(lockPath: string): Promise<sqlite3.Database> {
  return new Promise((resolve, reject) => {
    const connection = new sqlite3.Database(lockPath, error =>
      error ? reject(error) : resolve(connection),
    );
  });
}

/**
 * Takes an exclusive lock between processes, or returns null if it is still held after 1 s. Node
 * has no flock(), so this uses SQLite's fcntl() lock, which the kernel releases on any exit.
 */
export async function tryAcquireLock(
  dataDirectory: DataDirectory,
  lockName: LockName,
): Promise<FileLock | null> {
  const connection = await openConnection(dataDirectory.getLockPath(lockName));
  const release = promisify(connection.close.bind(connection));
  try {
    // Without a journal, the lock needs no disk space.
    await promisify(connection.exec.bind(connection))('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
    return { release };
  } catch (error) {
    await release();
    if (hasErrorCode(error, 'SQLITE_BUSY')) {
      return null;
    }
    throw error;
  }
}

export async function acquireLock(
  dataDirectory: DataDirectory,
  lockName: LockName,
): Promise<FileLock> {
  const lock = await tryAcquireLock(dataDirectory, lockName);
  if (!lock) {
    throw new OperatorError(
      `Another ${LOCK_HOLDERS[lockName]} is already running on ${dataDirectory.rootDirectory}.`,
    );
  }
  return lock;
}

export async function runWithLock<Result>(
  dataDirectory: DataDirectory,
  lockName: LockName,
  operation: () => Promise<Result>,
): Promise<Result> {
  const lock = await acquireLock(dataDirectory, lockName);
  return operation().finally(lock.release);
}
