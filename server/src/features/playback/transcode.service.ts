import type { TranscodeStatus } from '@homestow/contract';
import type { Transaction } from '../../database/transaction';
import { probeVideo } from '../../media/ffmpeg/video-probe';
import {
  estimateTranscodedBytes,
  needsTranscode,
  transcodeVideo,
} from '../../media/ffmpeg/video-transcoder';
import { EVERY_MINUTE, JobLoop } from '../../media/job-loop';
import { MediaQueue } from '../../media/media-queue';
import { NoPreviewError } from '../../media/no-preview-error';
import { isProgramInstalled } from '../../media/programs';
import type { RenditionCache } from '../../media/rendition-cache';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { TranscodeJobRepository, type TranscodeJobRow } from './transcode-job.repository';

export const TRANSCODED_MIME_TYPE = 'video/mp4';

const RENDITION_NAME = '720p.mp4';
const SHARING_PRIORITY = 0;
const PLAYBACK_PRIORITY = 1;

/**
 * Makes the 720p renditions of videos, one at a time. The queue is a table, so it survives a
 * restart. The caller checks access.
 */
export class TranscodeService {
  private readonly jobRepository: TranscodeJobRepository;
  private readonly loop: JobLoop;
  private readonly queue = new MediaQueue(1);

  constructor(
    private readonly context: ServerContext,
    private readonly cache: RenditionCache,
  ) {
    this.jobRepository = new TranscodeJobRepository(context.database);
    this.loop = new JobLoop(context.tasks, 'transcode videos', () => this.runNextJob());
  }

  start(): void {
    this.loop.requestRun();
    this.context.tasks.scheduleTask('resume transcodes', EVERY_MINUTE, async () =>
      this.loop.requestRun(),
    );
  }

  /** Queues the videos among `fileItemIds`, in the `transaction` that shares them. */
  async queueSharedVideos(fileItemIds: readonly string[], transaction: Transaction): Promise<void> {
    await this.jobRepository.insertJobs(fileItemIds, SHARING_PRIORITY, transaction);
    transaction.afterCommit(() => this.loop.requestRun());
  }

  /** Queues a video that somebody is watching, ahead of shared ones, unless its rendition exists. */
  async queueWatchedVideo(file: FileItemRow): Promise<void> {
    if (file.category !== 'video' || (await this.findTranscodedPath(file))) {
      return;
    }
    const job = await this.jobRepository.findJob(file.id);
    if (!job || job.priority < PLAYBACK_PRIORITY) {
      await this.context.database.runTransaction(transaction =>
        this.jobRepository.insertJobs([file.id], PLAYBACK_PRIORITY, transaction),
      );
      this.loop.requestRun();
    }
  }

  /** Queues a video whose original must not be served, whatever its codec and bitrate. */
  async queueRequiredVideo(file: FileItemRow): Promise<void> {
    await this.queueWatchedVideo(file);
    const job = await this.jobRepository.findJob(file.id);
    if (job && !job.isRequired) {
      await this.jobRepository.requireJob(job);
      this.loop.requestRun();
    }
  }

  /** The rendition has no metadata, and so no location. */
  findTranscodedPath(file: FileItemRow): Promise<string | undefined> {
    return this.cache.findRendition(file.id, RENDITION_NAME);
  }

  async getStatus(file: FileItemRow): Promise<TranscodeStatus> {
    // In this order, a job that finishes between the two readings is seen in at least one.
    const job = await this.jobRepository.findJob(file.id);
    if (await this.findTranscodedPath(file)) {
      return 'ready';
    }
    const isPending = job?.status === 'pending' && (await isProgramInstalled('ffmpeg'));
    return isPending ? 'pending' : 'unavailable';
  }

  private async runNextJob(): Promise<boolean> {
    const job = await this.jobRepository.findNextJob();
    if (!job || !(await isProgramInstalled('ffmpeg'))) {
      return false;
    }
    try {
      await this.runJob(job);
    } catch (error) {
      this.context.tasks.shutdownSignal.throwIfAborted();
      this.context.logger.warn({ error, fileItemId: job.fileItemId }, 'transcode failed');
      if (error instanceof NoPreviewError && error.code === 'undecodable') {
        await this.jobRepository.skipJob(job);
      } else {
        await this.jobRepository.deferJob(job);
      }
    }
    return true;
  }

  private async runJob(job: TranscodeJobRow): Promise<void> {
    const { shutdownSignal } = this.context.tasks;
    const inputPath = this.context.dataDirectory.getOriginalPath(job.fileItemId);
    const probe = await probeVideo(inputPath, shutdownSignal);
    if (!job.isRequired && !needsTranscode(probe)) {
      return this.jobRepository.skipJob(job);
    }
    await this.cache.ensureRendition({
      fileItemId: job.fileItemId,
      name: RENDITION_NAME,
      estimatedBytes: estimateTranscodedBytes(probe),
      queue: this.queue,
      priority: 'background',
      writeOutput: outputPath => transcodeVideo({ inputPath, outputPath }, probe, shutdownSignal),
    });
    return this.jobRepository.deleteJob(job);
  }
}
