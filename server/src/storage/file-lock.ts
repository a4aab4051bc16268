import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { hasErrorCode } from './file-system';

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
export async function tryAcquireLock(lockPath: string): Promise<FileLock | null> {
  const connection = await openConnection(lockPath);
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
