import fs from 'node:fs/promises';
import {
  MAX_DIMENSIONS,
  MAX_IMAGE_PIXELS,
  type MediaDecoder,
} from '../../media/decoders/media-decoder';
import { MediaQueue, type JobPriority } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import { NoPreviewError } from '../../media/no-preview-error';
import { THUMBNAIL_NAME } from '../../media/rendition-cache';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { getIntactOriginalPath } from '../files/intact-original';
import { createRenderingError } from './rendering-error';

export type ImageSize = keyof typeof MAX_DIMENSIONS;

interface ImageSource {
  fileItemId: string;
  inputPath: string;
  decoder: MediaDecoder;
}

function getRenditionName(size: ImageSize): string {
  return size === 'small' ? THUMBNAIL_NAME : `${size}.jpg`;
}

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
      // Selecting the decoder reads the original, which a cache hit must not do.
      return (
        (await this.mediaTools.cache.findRendition(file.id, getRenditionName(size))) ??
        (await this.ensureImage(await this.resolveSource(file), size, 'interactive'))
      );
    } catch (error) {
      throw createRenderingError(error, file.id, this.context.logger);
    }
  }

  /** A grid requests hundreds of small thumbnails, for which a stream costs more than the read. */
  async readSmallThumbnail(file: FileItemRow): Promise<Buffer> {
    const cachedBytes =
      file.mediaStatus === 'ready' && (await this.mediaTools.cache.readThumbnail(file.id));
    return cachedBytes || fs.readFile(await this.getImagePath(file, 'small'));
  }

  async resolveSource(file: FileItemRow): Promise<ImageSource> {
    const inputPath = await getIntactOriginalPath(this.context.dataDirectory, file);
    const decoder = await this.mediaTools.selectDecoder(inputPath, file.category);
    return { fileItemId: file.id, inputPath, decoder };
  }

  ensureImage(source: ImageSource, size: ImageSize, priority: JobPriority): Promise<string> {
    const { fileItemId, inputPath, decoder } = source;
    const maxDimension = MAX_DIMENSIONS[size];
    return this.mediaTools.cache.ensureRendition({
      fileItemId,
      name: getRenditionName(size),
      estimatedBytes: maxDimension * maxDimension,
      queue: size === 'small' ? decoder.queue : this.fullImageQueue,
      priority,
      writeOutput: outputPath => decoder.renderImage({ inputPath, outputPath, maxDimension }),
    });
  }
}
