import path from 'node:path';
import { ApiError } from '../../http/api-error';
import type { JobPriority, MediaQueue } from '../../media/media-queue';
import type { MediaWorkerPool } from '../../media/media-worker-pool';
import type { ServerContext } from '../../server-context';
import { getFileSize } from '../../storage/file-system';
import type { FileItemRow } from '../files/file-item.model';

/** The limit of the longer side of each JPEG rendition, in pixels. */
const MAX_DIMENSIONS = { small: 400, large: 1000, screen: 2560 };

export type ImageSize = keyof typeof MAX_DIMENSIONS;

/** Renders and caches the JPEG renditions of a file. The caller checks access. */
export class ThumbnailService {
  constructor(
    private readonly context: ServerContext,
    private readonly mediaQueue: MediaQueue,
    private readonly workerPool: MediaWorkerPool,
  ) {}

  /** Returns the path of the rendition for a request, which waits if it must be rendered. */
  async getImagePath(file: FileItemRow, size: ImageSize): Promise<string> {
    if (file.mediaStatus === 'pending' || file.mediaStatus === 'ready') {
      try {
        return await this.ensureImage(file, size, 'interactive');
      } catch (error) {
        this.context.logger.warn({ error, fileItemId: file.id, size }, 'rendering failed');
      }
    }
    throw new ApiError('not_found', `fileItemId ${file.id} has no image of size ${size}`);
  }

  async ensureImage(file: FileItemRow, size: ImageSize, priority: JobPriority): Promise<string> {
    const { dataDirectory } = this.context;
    const outputPath =
      size === 'small'
        ? dataDirectory.getThumbnailPath(file.id)
        : path.join(dataDirectory.getRenditionDirectory(file.id), `${size}.jpg`);
    // The cache is not fsynced, so a power failure can leave an empty file.
    if ((await getFileSize(outputPath)) === 0) {
      await this.mediaQueue.runJob(outputPath, priority, () =>
        this.workerPool.runTask('renderImage', {
          inputPath: dataDirectory.getOriginalPath(file.id),
          outputPath,
          maxDimension: MAX_DIMENSIONS[size],
        }),
      );
    }
    return outputPath;
  }
}
