import { MAX_DIMENSIONS, MAX_IMAGE_PIXELS } from '../../media/decoders/media-decoder';
import { MediaQueue, type JobPriority } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import { NoPreviewError } from '../../media/no-preview-error';
import { THUMBNAIL_NAME } from '../../media/rendition-cache';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { getIntactOriginalPath } from '../files/intact-original';
import { createRenderingError } from './rendering-error';

export type ImageSize = keyof typeof MAX_DIMENSIONS;

/** Renders and caches the JPEG renditions of a file. The caller checks access. */
export class ThumbnailService {
  /** The larger sizes decode the whole image, and must not delay small thumbnails. */
  private readonly fullImageQueue = new MediaQueue(2);

  constructor(
    private readonly context: ServerContext,
    private readonly mediaTools: MediaTools,
  ) {}

  /** Returns the path of the rendition for a request, which waits if it must be rendered. */
  async getImagePath(file: FileItemRow, size: ImageSize): Promise<string> {
    try {
      if (file.mediaStatus === 'none' || file.mediaStatus === 'failed') {
        const pixelCount = (file.width ?? 0) * (file.height ?? 0);
        throw new NoPreviewError(pixelCount > MAX_IMAGE_PIXELS ? 'too_large' : 'undecodable');
      }
      return await this.ensureImage(file, size, 'interactive');
    } catch (error) {
      throw createRenderingError(error, file.id, this.context.logger);
    }
  }

  async ensureImage(file: FileItemRow, size: ImageSize, priority: JobPriority): Promise<string> {
    const { cache } = this.mediaTools;
    const name = size === 'small' ? THUMBNAIL_NAME : `${size}.jpg`;
    // Selecting the decoder reads the original, which a cache hit must not do.
    const cachedPath = await cache.findRendition(file.id, name);
    if (cachedPath) {
      return cachedPath;
    }
    const inputPath = await getIntactOriginalPath(this.context.dataDirectory, file);
    const decoder = await this.mediaTools.selectDecoder(inputPath, file.category);
    const maxDimension = MAX_DIMENSIONS[size];
    return cache.ensureRendition({
      fileItemId: file.id,
      name,
      estimatedBytes: maxDimension * maxDimension,
      queue: size === 'small' ? decoder.queue : this.fullImageQueue,
      priority,
      writeOutput: outputPath => decoder.renderImage({ inputPath, outputPath, maxDimension }),
    });
  }
}
