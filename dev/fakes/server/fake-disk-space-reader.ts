import { GIGABYTE } from '@homestow/contract';
import type { DiskSpace, DiskSpaceReader } from '../../../server/src/storage/disk-space';

export class FakeDiskSpaceReader implements DiskSpaceReader {
  totalBytes = 2_000 * GIGABYTE;
  freeBytes = 1_640 * GIGABYTE;

  async readDiskSpace(): Promise<DiskSpace> {
    return { totalBytes: this.totalBytes, freeBytes: this.freeBytes };
  }
}
