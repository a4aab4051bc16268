import { MEGABYTE } from '@homestow/contract';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import type { DiskSpace, DiskSpaceReader } from './disk-space';
import { getFileSize } from './file-system';

/** Free space that only the database may use. A very small volume reserves a tenth instead. */
export const DISK_RESERVE_BYTES = 256 * MEGABYTE;

/** Bounds the stat() calls of one check. Smaller uploads count with their whole size. */
const MAX_INSPECTED_UPLOADS = 100;

interface Reservation {
  id: string;
  sizeBytes: number;
}

export function subtractReserve({ freeBytes, totalBytes }: DiskSpace): number {
  return freeBytes - Math.min(DISK_RESERVE_BYTES, Math.floor(totalBytes / 10));
}

function assertBytesFit(sizeBytes: number, remainingBytes: number): void {
  const availableBytes = Math.max(0, remainingBytes);
  if (sizeBytes > availableBytes) {
    throw new ApiError(
      'disk_full',
      `sizeBytes ${sizeBytes} exceeds the ${availableBytes} bytes available`,
      { shortfallBytes: sizeBytes - remainingBytes },
    );
  }
}

/** The disk space that originals and the cache may use. Every writer of files checks it first. */
export class DiskReserve {
  constructor(
    private readonly context: ServerContext,
    private readonly diskSpaceReader: DiskSpaceReader,
  ) {}

  /** The free bytes above the reserve; negative when other programs have used part of it. */
  async getUsableBytes(): Promise<number> {
    const { rootDirectory } = this.context.dataDirectory;
    return subtractReserve(await this.diskSpaceReader.readDiskSpace(rootDirectory));
  }

  /**
   * The usable bytes that no unfinished upload has reserved. It can be negative. A result of at
   * least `requiredBytes` may be too low, because it takes no stat() of the uploads' files.
   */
  async getUnreservedBytes(requiredBytes: number, transaction?: Transaction): Promise<number> {
    const uploads = await this.context.database.selectRows<Reservation>(
      'SELECT id, sizeBytes FROM uploads WHERE fileItemId IS NULL ORDER BY sizeBytes DESC',
      {},
      transaction,
    );
    const reservedBytes = uploads.reduce((sum, upload) => sum + upload.sizeBytes, 0);
    const minBytes = (await this.getUsableBytes()) - reservedBytes;
    if (minBytes >= requiredBytes) {
      return minBytes;
    }
    // In this order, bytes that arrive between the two readings lower the result.
    const writtenBytes = await this.getWrittenBytes(uploads.slice(0, MAX_INSPECTED_UPLOADS));
    return (await this.getUsableBytes()) - reservedBytes + writtenBytes;
  }

  async getAvailableBytes(requiredBytes = Infinity): Promise<number> {
    return Math.max(0, await this.getUnreservedBytes(requiredBytes));
  }

  /** Throws `disk_full` unless `sizeBytes` more bytes fit. */
  async assertBytesAvailable(sizeBytes: number): Promise<void> {
    assertBytesFit(sizeBytes, await this.getUnreservedBytes(sizeBytes));
  }

  /** The same check for bytes that an upload has already reserved. */
  async assertBytesUsable(sizeBytes: number): Promise<void> {
    assertBytesFit(sizeBytes, await this.getUsableBytes());
  }

  private async getWrittenBytes(uploads: Reservation[]): Promise<number> {
    const { dataDirectory } = this.context;
    const fileSizes = await Promise.all(
      uploads.map(({ id }) => getFileSize(dataDirectory.getUploadPath(id))),
    );
    return fileSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  }
}
