import { findTagValue, getTagName, type ExiftoolRunner, type ExiftoolTags } from '../exiftool';
import { MediaQueue } from '../media-queue';
import { NoPreviewError } from '../no-preview-error';
import type { ImageDecoder } from './image-decoder';
import type { MediaDecoder, MediaMetadata, RenderImageInput } from './media-decoder';

const METADATA_TAGS = ['ImageSize', 'DateTimeOriginal', 'OffsetTimeOriginal', 'GPSLatitude'];
const PREVIEW_TAGS = ['PreviewImage', 'JpgFromRaw', 'OtherImage'];

/** EXIF orientations from this value up swap width and height. */
const FIRST_SIDEWAYS_ORIENTATION = 5;
const ROTATION_DEGREES: Record<number, number> = { 3: 180, 6: 90, 8: 270 };

function getOrientation(tags: ExiftoolTags): number {
  return Number(findTagValue(tags, 'Orientation') ?? 1);
}

/** exiftool describes a binary tag as "(Binary data 50798 bytes, …)". */
function findLargestPreviewKey(tags: ExiftoolTags): string | undefined {
  const getByteCount = (key: string): number => Number(/\d+/.exec(String(tags[key])));
  return Object.keys(tags)
    .filter(key => PREVIEW_TAGS.includes(getTagName(key)))
    .sort((first, second) => getByteCount(second) - getByteCount(first))[0];
}

/**
 * Camera raw files and TIFF, whose signature most raw formats share. A raw file is shown by the
 * JPEG that the camera embedded in it.
 */
export class RawDecoder implements MediaDecoder {
  readonly queue = new MediaQueue(1);

  constructor(
    private readonly exiftool: ExiftoolRunner,
    private readonly imageDecoder: ImageDecoder,
  ) {}

  async readMetadata(inputPath: string): Promise<MediaMetadata> {
    const tags = await this.readTags(inputPath, METADATA_TAGS);
    const [width, height] = String(tags['Composite:ImageSize']).split(' ').map(Number);
    if (!Number.isSafeInteger(width) || !Number.isSafeInteger(height)) {
      throw new NoPreviewError('undecodable');
    }
    const isSideways = getOrientation(tags) >= FIRST_SIDEWAYS_ORIENTATION;
    const wallClock = findTagValue(tags, 'DateTimeOriginal')?.replace(/:(\d\d):(\d\d) /, '-$1-$2T');
    return {
      ...(isSideways ? { width: height, height: width } : { width, height }),
      cameraTime: wallClock && wallClock + (findTagValue(tags, 'OffsetTimeOriginal') ?? ''),
      hasLocationTag: findTagValue(tags, 'GPSLatitude') !== undefined,
      hasImage: true,
    };
  }

  async renderImage(input: RenderImageInput): Promise<void> {
    const tags = await this.readTags(input.inputPath, ['FileType', ...PREVIEW_TAGS]);
    const previewKey = findLargestPreviewKey(tags);
    // exiftool takes the strip of a JPEG-compressed TIFF for a preview, which it is not by itself.
    if (previewKey === undefined || findTagValue(tags, 'FileType') === 'TIFF') {
      return this.imageDecoder.renderImage(input);
    }
    const rotationDegrees = ROTATION_DEGREES[getOrientation(tags)];
    return this.imageDecoder.renderExtractedImage({ ...input, rotationDegrees }, imagePath =>
      this.exiftool.extractBinaryTag(input.inputPath, previewKey, imagePath),
    );
  }

  private readTags(inputPath: string, tagNames: string[]): Promise<ExiftoolTags> {
    const readArguments = ['Orientation', ...tagNames].map(tagName => `-${tagName}`);
    return this.exiftool.readTags(inputPath, readArguments);
  }
}
