import type { Page } from '@homestow/contract';
import { StaleCursorError, type PhotoAsset } from '../../../domain/adapters/photo-library';
import { reportUnexpectedError } from '../../../domain/crash-report';
import { rejectOnAbort } from '../../../domain/reject-on-abort';
import type { BackupContext } from './backup-context';
import { CoalescingTask } from './coalescing-task';

/** A page is compared with its records in one synchronous step, which must fit in a frame. */
const SCAN_PAGE_SIZE = 250;
const MAX_SCAN_RESTARTS = 5;

/**
 * Compares the photo library with the records. It lists every id, because a filter by time would
 * miss an old photo that has just arrived.
 */
export class LibraryScanner {
  /** Runs a complete scan. */
  readonly task = new CoalescingTask(signal => this.runScan(signal));
  private invalidationCount = 0;

  constructor(
    private readonly context: BackupContext,
    private readonly requestTransfer: () => void,
  ) {}

  /** Notes that the library may have changed, also behind a scan that is running. */
  invalidateScan(): void {
    this.invalidationCount++;
    this.context.store.setState({ scanStatus: 'stale' });
  }

  /** Lists each album only as far as its first page that contains a known asset. */
  async scanNewestAssets(signal: AbortSignal): Promise<void> {
    if (await this.checkPermission()) {
      await this.scanAlbums('newest', signal);
    }
  }

  async checkPermission(): Promise<boolean> {
    const permission = await this.context.adapters.photoLibrary.getPermission();
    this.context.store.setState({ permission });
    return permission !== 'denied';
  }

  private async runScan(signal: AbortSignal): Promise<void> {
    const initialInvalidationCount = this.invalidationCount;
    const isComplete = await this.scanAllAssets(signal).catch(error => {
      reportUnexpectedError(this.context.adapters.crashReporter, error);
      return false;
    });
    if (signal.aborted) {
      return;
    }
    this.requestTransfer();
    if (this.invalidationCount === initialInvalidationCount) {
      this.context.store.setState({ scanStatus: isComplete ? 'current' : 'failed' });
    }
  }

  /** Resolves to whether every asset was listed. */
  private async scanAllAssets(signal: AbortSignal): Promise<boolean> {
    const { queue } = this.context;
    if (!(await this.checkPermission())) {
      return false;
    }
    for (let restartCount = 0; restartCount <= MAX_SCAN_RESTARTS; restartCount++) {
      try {
        queue.startScan();
        await this.scanAlbums('all', signal);
        queue.finishScan();
        return true;
      } catch (error) {
        if (!(error instanceof StaleCursorError)) {
          throw error;
        }
      }
    }
    return false;
  }

  private async scanAlbums(range: 'all' | 'newest', signal: AbortSignal): Promise<void> {
    const { adapters, queue, store } = this.context;
    const { albumIds, includeVideos } = store.getState().settings;
    for (const albumId of albumIds ?? [null]) {
      const query = { albumId, includeVideos, limit: SCAN_PAGE_SIZE };
      let cursor: string | null = null;
      do {
        const page: Page<PhotoAsset> = await rejectOnAbort(
          adapters.photoLibrary.listAssets({ ...query, cursor }),
          signal,
        );
        const hasKnownAsset = queue.addAssets(page.items) < page.items.length;
        cursor = range === 'newest' && hasKnownAsset ? null : page.nextCursor;
        const { counts, pauseReason } = store.getState();
        if (counts.queued > 0 && !pauseReason) {
          this.requestTransfer();
        }
      } while (cursor);
    }
  }
}
