import { setTimeout as delay } from 'node:timers/promises';
import type { FileCategory } from '@homestow/contract';
import { EVERY_MINUTE, JobLoop } from '../../media/job-loop';
import { INDEXED_CATEGORIES, type MediaStatus } from '../../media/media-status';
import { NoPreviewError } from '../../media/no-preview-error';
import { isProgramInstalled } from '../../media/programs';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { MediaRetryRepository } from './media-retry.repository';
import {
  getMetadataColumns,
  METADATA_COLUMN_NAMES,
  type MetadataColumns,
} from './metadata-columns';
import type { ThumbnailService } from './thumbnail.service';

/** The results of one batch share a transaction. */
const BATCH_SIZE = 32;
/** Lets the files of a running backup accumulate, instead of starting a batch for each. */
const MIN_BATCH_INTERVAL_MS = 250;

/** A column for which a result has no value stays as it is. */
const STORE_RESULTS_STATEMENT = `
  UPDATE file_items SET mediaStatus = value ->> 'mediaStatus',
    ${METADATA_COLUMN_NAMES.map(name => `${name} = IFNULL(value ->> '${name}', ${name})`).join()}
  FROM json_each($results) WHERE file_items.id = value ->> 'fileItemId'`;

interface IndexResult extends MetadataColumns {
  fileItemId: string;
  mediaStatus: MediaStatus;
  awaitsFfmpeg?: boolean;
}

/**
 * Reads the metadata and renders the small thumbnail of every file whose `mediaStatus` is
 * `pending`. That column is the queue, so pending work survives a restart.
 */
export class MediaIndexService {
  private readonly retryRepository: MediaRetryRepository;
  private readonly loops: JobLoop[];

  constructor(
    private readonly context: ServerContext,
    private readonly thumbnailService: ThumbnailService,
  ) {
    this.retryRepository = new MediaRetryRepository(context.database);
    this.loops = INDEXED_CATEGORIES.map(
      category => new JobLoop(context.tasks, 'index media', () => this.indexNextBatch(category)),
    );
  }

  start(): void {
    const { events, tasks } = this.context;
    events.on('filesChanged', () => this.requestRun());
    tasks.startTask('resume media jobs', () => this.resumeJobs());
    // This also finds the files that the CLI imported, whose events stay in its own process.
    tasks.scheduleTask('resume media jobs', EVERY_MINUTE, () => this.resumeJobs());
  }

  async resumeJobs(): Promise<void> {
    await this.retryRepository.requeueDueFiles(await isProgramInstalled('ffmpeg'));
    this.requestRun();
  }

  private requestRun(): void {
    this.loops.forEach(loop => loop.requestRun());
  }

  private async indexNextBatch(category: FileCategory): Promise<boolean> {
    const { database, tasks } = this.context;
    const files = await database.selectRows<FileItemRow>(
      `SELECT * FROM file_items WHERE mediaStatus = 'pending' AND category = $category
       ORDER BY sequence LIMIT $rowCount`,
      { category, rowCount: BATCH_SIZE },
    );
    const nextBatchTime = performance.now() + MIN_BATCH_INTERVAL_MS;
    if (files.length > 0) {
      await this.indexFiles(files);
    }
    if (files.length < BATCH_SIZE) {
      const delayMs = Math.max(0, nextBatchTime - performance.now());
      await delay(delayMs, undefined, { signal: tasks.shutdownSignal });
    }
    return files.length > 0;
  }

  private async indexFiles(files: FileItemRow[]): Promise<void> {
    await this.storeResults(await Promise.all(files.map(file => this.indexFile(file))));
    for (const userId of new Set(files.map(file => file.ownerId))) {
      await this.context.events.emit('filesChanged', { userId });
    }
  }

  /** Never rejects. Metadata is kept when only the thumbnail fails. */
  private async indexFile(file: FileItemRow): Promise<IndexResult> {
    const result: IndexResult = { fileItemId: file.id, mediaStatus: 'none' };
    try {
      const source = await this.thumbnailService.resolveSource(file);
      const { inputPath, decoder } = source;
      const metadata = await decoder.queue.runJob(`${file.id}/metadata`, 'background', () =>
        decoder.readMetadata(inputPath),
      );
      Object.assign(result, getMetadataColumns(file, metadata));
      if (metadata.hasImage) {
        await this.thumbnailService.ensureImage(source, 'small', 'background');
        result.mediaStatus = 'ready';
      }
      return result;
    } catch (error) {
      return { ...result, ...this.classifyFailure(error, file.id) };
    }
  }

  private classifyFailure(
    error: unknown,
    fileItemId: string,
  ): Pick<IndexResult, 'mediaStatus' | 'awaitsFfmpeg'> {
    const { logger, tasks } = this.context;
    if (tasks.shutdownSignal.aborted) {
      return { mediaStatus: 'pending' };
    }
    if (!(error instanceof NoPreviewError)) {
      logger.warn({ error, fileItemId }, 'media job failed and will be repeated');
      return { mediaStatus: 'deferred' };
    }
    if (error.code === 'program_missing') {
      return { mediaStatus: 'deferred', awaitsFfmpeg: true };
    }
    logger.info({ fileItemId, reason: error.code }, 'file has no thumbnail');
    return { mediaStatus: 'failed' };
  }

  private storeResults(results: IndexResult[]): Promise<void> {
    const { database } = this.context;
    return database.runTransaction(async transaction => {
      await database.executeStatement(STORE_RESULTS_STATEMENT, { results }, transaction);
      const settledIds: string[] = [];
      for (const { fileItemId, mediaStatus, awaitsFfmpeg = false } of results) {
        if (mediaStatus === 'deferred') {
          await this.retryRepository.scheduleRetry(fileItemId, awaitsFfmpeg, transaction);
        } else {
          settledIds.push(fileItemId);
        }
      }
      await this.retryRepository.deleteRetries(settledIds, transaction);
    });
  }
}
