import type { MediaQueue } from '../../media/media-queue';
import type { MediaWorkerPool } from '../../media/media-worker-pool';
import type { ServerContext } from '../../server-context';
import { hasErrorCode } from '../../storage/file-system';
import type { FileItemRow } from '../files/file-item.model';
import type { FileRepository } from '../files/file.repository';
import type { ThumbnailService } from './thumbnail.service';

/** The results of one batch share a transaction. */
const BATCH_SIZE = 16;

/**
 * Reads the metadata and renders the small thumbnail of every file whose `mediaStatus` is
 * `pending`. That column is the queue, so pending work survives a restart.
 */
export class MediaIndexService {
  private isRunning = false;
  private isRunRequested = false;

  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly thumbnailService: ThumbnailService,
    private readonly mediaQueue: MediaQueue,
    private readonly workerPool: MediaWorkerPool,
  ) {}

  start(): void {
    this.context.events.on('filesChanged', () => this.requestRun());
    this.requestRun();
  }

  private requestRun(): void {
    this.isRunRequested = true;
    if (!this.isRunning) {
      this.context.tasks.startTask('index media', signal => this.indexPendingFiles(signal));
    }
  }

  private async indexPendingFiles(signal: AbortSignal): Promise<void> {
    this.isRunning = true;
    try {
      // Each indexed batch emits filesChanged, which requests the next one.
      while (this.isRunRequested && !signal.aborted) {
        this.isRunRequested = false;
        const files = await this.context.database.selectRows<FileItemRow>(
          `SELECT * FROM file_items WHERE mediaStatus = 'pending' ORDER BY sequence LIMIT $rowCount`,
          { rowCount: BATCH_SIZE },
        );
        if (files.length > 0) {
          await this.indexBatch(files, signal);
        }
      }
    } finally {
      this.isRunning = false;
    }
  }

  private async indexBatch(files: FileItemRow[], signal: AbortSignal): Promise<void> {
    const results = await Promise.all(
      files.map(async file => ({ file, values: await this.analyzeFile(file, signal) })),
    );
    await this.context.database.runTransaction(async transaction => {
      for (const { file, values } of results) {
        await this.fileRepository.updateFileItem(file.id, values, transaction);
      }
    });
    for (const userId of new Set(files.map(file => file.ownerId))) {
      await this.context.events.emit('filesChanged', { userId });
    }
  }

  private async analyzeFile(file: FileItemRow, signal: AbortSignal): Promise<Partial<FileItemRow>> {
    const originalPath = this.context.dataDirectory.getOriginalPath(file.id);
    try {
      const { width, height, captureTime } = await this.mediaQueue.runJob(
        `metadata:${file.id}`,
        'background',
        () => this.workerPool.runTask('readImageMetadata', originalPath),
      );
      await this.thumbnailService.ensureImage(file, 'small', 'background');
      return { mediaStatus: 'ready', width, height, ...captureTime };
    } catch (error) {
      // A shutdown or a full disk says nothing about the file, which stays pending.
      if (signal.aborted || hasErrorCode(error, 'ENOSPC')) {
        throw error;
      }
      this.context.logger.warn({ error, fileItemId: file.id }, 'file cannot be decoded');
      return { mediaStatus: 'failed' };
    }
  }
}
