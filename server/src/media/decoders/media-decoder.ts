import type { MediaQueue } from '../media-queue';

/** Larger images are stored without a preview. */
export const MAX_IMAGE_PIXELS = 300_000_000;

/** The limit of the longer side of each JPEG rendition, in pixels. */
export const MAX_DIMENSIONS = { small: 400, large: 1000, screen: 2560 };

export interface MediaMetadata {
  /** Pixels, after orientation is applied. */
  width?: number;
  height?: number;
  durationSeconds?: number;
  /** The camera's wall clock in ISO 8601, with its UTC offset if the file records one. */
  cameraTime?: string;
  /** A time in UTC, which does not tell the wall clock. */
  creationTime?: string;
  /** False does not prove that the file has no location: only its main header was read. */
  hasLocationTag?: boolean;
  /** False for audio without cover art. */
  hasImage: boolean;
}

export interface RenderImageInput {
  inputPath: string;
  outputPath: string;
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
  /** Clockwise. Applies only to an image that declares no orientation of its own. */
  rotationDegrees?: number;
}

/** Reads one family of formats. Both methods throw `NoPreviewError` if the file is at fault. */
export interface MediaDecoder {
  /** The queue for this decoder's metadata and small thumbnails. */
  readonly queue: MediaQueue;
  readMetadata(inputPath: string): Promise<MediaMetadata>;
  /** Writes an upright JPEG: the photo, the poster frame or the cover art. */
  renderImage(input: RenderImageInput): Promise<void>;
}
