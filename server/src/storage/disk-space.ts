import fs from 'node:fs/promises';
import { DatabaseError } from 'sequelize';
import { hasErrorCode } from './file-system';

export interface DiskSpace {
  totalBytes: number;
  freeBytes: number;
}

export interface DiskSpaceReader {
  readDiskSpace(directory: string): Promise<DiskSpace>;
}

export class StatfsDiskSpaceReader implements DiskSpaceReader {
  async readDiskSpace(directory: string): Promise<DiskSpace> {
    const { bsize, blocks, bavail } = await fs.statfs(directory);
    return { totalBytes: blocks * bsize, freeBytes: bavail * bsize };
  }
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof DatabaseError
    ? hasErrorCode(error.parent, 'SQLITE_FULL')
    : ['ENOSPC', 'EDQUOT', 'disk_full'].some(code => hasErrorCode(error, code));
}
