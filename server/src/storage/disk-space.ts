import fs from 'node:fs/promises';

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
