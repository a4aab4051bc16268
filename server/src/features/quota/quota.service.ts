import { MEGABYTE } from '@homestow/contract';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { RenditionCache } from '../../media/rendition-cache';
import type { ServerContext } from '../../server-context';
import type { DiskReserve } from '../../storage/disk-reserve';
import type { UserService } from '../users/user.service';

/** Covers what the database writes between an eviction and the retry. */
const EVICTION_MARGIN_BYTES = 8 * MEGABYTE;

/** Decides whether new bytes fit. Every unfinished upload is a reservation of its whole size. */
export class QuotaService {
  constructor(
    private readonly context: ServerContext,
    private readonly diskReserve: DiskReserve,
    private readonly renditionCache: RenditionCache,
    private readonly userService: UserService,
  ) {}

  getAvailableDiskBytes(): Promise<number> {
    return this.diskReserve.getAvailableBytes();
  }

  /** If the disk lacks space for `operation`, evicts that much cache and runs it once more. */
  async retryAfterEviction<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'disk_full')) {
        throw error;
      }
      await this.renditionCache.evictBytes(
        (error.details.shortfallBytes ?? 0) + EVICTION_MARGIN_BYTES,
      );
      return operation();
    }
  }

  /** Another program may have filled the disk since `sizeBytes` were reserved. */
  ensureReservedBytesFit(sizeBytes: number): Promise<void> {
    return this.retryAfterEviction(() => this.diskReserve.assertBytesUsable(sizeBytes));
  }

  /** The caller inserts its reservation in the same `transaction`. */
  async assertSpaceAvailable(
    userId: string,
    { sizeBytes, isRepair }: { sizeBytes: number; isRepair: boolean },
    transaction: Transaction,
  ): Promise<void> {
    // A repair replaces bytes that `usedBytes` already counts.
    const quotaBytes = isRepair ? Infinity : await this.getRemainingQuotaBytes(userId, transaction);
    const diskBytes = await this.diskReserve.getUnreservedBytes(sizeBytes, transaction);
    const remainingBytes = Math.min(quotaBytes, diskBytes);
    const availableBytes = Math.max(0, remainingBytes);
    if (sizeBytes > availableBytes) {
      throw new ApiError(
        sizeBytes > quotaBytes ? 'quota_exceeded' : 'disk_full',
        `sizeBytes ${sizeBytes} exceeds the ${availableBytes} bytes available`,
        {
          trashBytes: await this.getTrashBytes(userId, transaction),
          shortfallBytes: sizeBytes - remainingBytes,
        },
      );
    }
  }

  /** Negative once the quota is lowered below the usage. */
  private async getRemainingQuotaBytes(userId: string, transaction: Transaction): Promise<number> {
    const { quotaBytes, usedBytes } = await this.userService.getUser(userId, transaction);
    if (quotaBytes === null) {
      return Infinity;
    }
    const reservedBytes = await this.context.database.selectNumber(
      'SELECT SUM(sizeBytes) FROM uploads WHERE ownerId = $userId AND fileItemId IS NULL',
      { userId },
      transaction,
    );
    return quotaBytes - usedBytes - reservedBytes;
  }

  private getTrashBytes(userId: string, transaction: Transaction): Promise<number> {
    return this.context.database.selectNumber(
      'SELECT SUM(sizeBytes) FROM file_items WHERE ownerId = $userId AND trashedAt IS NOT NULL',
      { userId },
      transaction,
    );
  }
}
