import os from 'node:os';
import path from 'node:path';
import { MediaQueue } from '../media-queue';
import type { MediaWorkerPool } from '../media-worker-pool';
import type { RenditionCache } from '../rendition-cache';
import {
  MAX_DIMENSIONS,
  type MediaDecoder,
  type MediaMetadata,
  type RenderImageInput,
} from './media-decoder';

/** The size of the shared worker's libuv thread pool, on which sharp runs. */
const MAX_CONCURRENCY = 4;

/** JPEG, PNG, GIF, WebP, AVIF and HEIC. */
export class ImageDecoder implements MediaDecoder {
  readonly queue = new MediaQueue(Math.min(os.availableParallelism(), MAX_CONCURRENCY));

  constructor(
    private readonly workerPool: MediaWorkerPool,
    private readonly cache: RenditionCache,
  ) {}

  readMetadata(inputPath: string): Promise<MediaMetadata> {
    return this.workerPool.runSharedTask('readImageMetadata', inputPath);
  }

  renderImage(input: RenderImageInput): Promise<void> {
    return input.maxDimension <= MAX_DIMENSIONS.small
      ? this.workerPool.runSharedTask('renderImage', input)
      : this.workerPool.runIsolatedTask('renderImage', input);
  }

  /** Renders the image that `extractImage` takes out of another format and writes to `imagePath`. */
  renderExtractedImage(
    input: RenderImageInput,
    extractImage: (imagePath: string) => Promise<void>,
  ): Promise<void> {
    return this.cache.runInTemporaryDirectory(async directory => {
      const imagePath = path.join(directory, 'extracted.image');
      await extractImage(imagePath);
      await this.renderImage({ ...input, inputPath: imagePath });
    });
  }
}
