import { MEGABYTE } from '@homestow/contract';
import type { Transaction } from 'sequelize';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { DiskSpaceReader } from '../../storage/disk-space';
import type { UserService } from '../users/user.service';

/** Free space that files may not use, so that the database works on a full disk. */
const DISK_RESERVE_BYTES = 256 * MEGABYTE;

/** Decides whether new bytes fit. Every unfinished upload is a reservation of its whole size. */
export class QuotaService {
  constructor(
    private readonly context: ServerContext,
    private readonly diskSpaceReader: DiskSpaceReader,
    private readonly userService: UserService,
  ) {}

  async getAvailableDiskBytes(transaction?: Transaction): Promise<number> {
    const { database, dataDirectory } = this.context;
    const { freeBytes } = await this.diskSpaceReader.readDiskSpace(dataDirectory.rootDirectory);
    const reservedBytes = await database.selectNumber(
      'SELECT SUM(sizeBytes) FROM uploads WHERE fileItemId IS NULL',
      {},
      transaction,
    );
    return Math.max(0, freeBytes - DISK_RESERVE_BYTES - reservedBytes);
  }

  /** The caller inserts its reservation in the same `transaction`. */
  async assertSpaceAvailable(
    userId: string,
    sizeBytes: number,
    transaction: Transaction,
  ): Promise<void> {
    const quotaBytes = await this.getAvailableQuotaBytes(userId, transaction);
    const diskBytes = await this.getAvailableDiskBytes(transaction);
    const availableBytes = Math.min(quotaBytes, diskBytes);
    if (sizeBytes > availableBytes) {
      throw new ApiError(
        sizeBytes > quotaBytes ? 'quota_exceeded' : 'disk_full',
        `sizeBytes ${sizeBytes} exceeds the ${availableBytes} bytes available`,
        { trashBytes: await this.getTrashBytes(userId, transaction) },
      );
    }
  }

  private async getAvailableQuotaBytes(userId: string, transaction: Transaction): Promise<number> {
    const { quotaBytes, usedBytes } = await this.userService.getUser(userId, transaction);
    if (quotaBytes === null) {
      return Infinity;
    }
    const reservedBytes = await this.context.database.selectNumber(
      'SELECT SUM(sizeBytes) FROM uploads WHERE ownerId = $userId AND fileItemId IS NULL',
      { userId },
      transaction,
    );
    return Math.max(0, quotaBytes - usedBytes - reservedBytes);
  }

  private getTrashBytes(userId: string, transaction: Transaction): Promise<number> {
    return this.context.database.selectNumber(
      'SELECT SUM(sizeBytes) FROM file_items WHERE ownerId = $userId AND trashedAt IS NOT NULL',
      { userId },
      transaction,
    );
  }
}
