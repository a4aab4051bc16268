import path from 'node:path';
import { getTagName } from '../../media/exiftool';
import type { MediaTools } from '../../media/media-tools';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import type { FileRepository } from '../files/file.repository';
import { getIntactOriginalPath } from '../files/intact-original';

/** The clip of a motion photo has its own metadata, which exiftool does not descend into. */
const EMBEDDED_VIDEO_TAGS = ['EmbeddedVideoFile', 'MotionPhotoVideo'];

/** Cameras write these also with location turned off. MCCData is the mobile network's country. */
const IGNORED_TAGS = ['GPSVersionID', 'MCCData'];

const READ_ARGUMENTS = [
  // -ee includes the tracks of action cameras and dashcams, and the secondary images of a JPEG.
  ...['-ee', '-location:all', '-*gps*', '-*latitude*'],
  // Without the document and copy numbers in its key, only a tag's first value is reported.
  '-G1:3:4',
  // A file that exiftool cannot parse yields the tag Error, and so counts as having a location.
  '-Error',
  ...EMBEDDED_VIDEO_TAGS.map(tagName => `-${tagName}`),
  ...IGNORED_TAGS.map(tagName => `--${tagName}`),
];

/** Tells whether a file records where it was taken. In doubt, the answer is true. */
export class LocationService {
  constructor(
    private readonly context: ServerContext,
    private readonly fileRepository: FileRepository,
    private readonly mediaTools: MediaTools,
  ) {}

  /**
   * Use this instead of the column. Indexing stores 1 when the main header has a position, and
   * otherwise leaves null: the full scan that proves 0 would nearly double the work of a backup.
   */
  async hasLocation(file: FileItemRow): Promise<boolean> {
    const { database, dataDirectory, logger } = this.context;
    if (file.hasLocation !== null || file.sizeBytes === 0) {
      return file.hasLocation === 1;
    }
    try {
      const isFound = await this.scanForLocation(await getIntactOriginalPath(dataDirectory, file));
      await database.runTransaction(transaction =>
        this.fileRepository.updateFileItem(file.id, { hasLocation: isFound ? 1 : 0 }, transaction),
      );
      return isFound;
    } catch (error) {
      logger.warn({ error, fileItemId: file.id }, 'location scan failed');
      return true;
    }
  }

  /** Reads all metadata of any file: EXIF, XMP, IPTC, QuickTime and maker notes. */
  async scanForLocation(filePath: string): Promise<boolean> {
    const { cache, exiftool } = this.mediaTools;
    const tagKeys = await this.listLocationTagKeys(filePath);
    if (tagKeys.some(tagKey => !EMBEDDED_VIDEO_TAGS.includes(getTagName(tagKey)))) {
      return true;
    }
    const [videoKey] = tagKeys;
    if (videoKey === undefined) {
      return false;
    }
    return cache.runInTemporaryDirectory(async directory => {
      const videoPath = path.join(directory, 'embedded.mp4');
      await exiftool.extractBinaryTag(filePath, getTagName(videoKey), videoPath);
      return (await this.listLocationTagKeys(videoPath)).length > 0;
    });
  }

  /** A phone without a GPS fix writes zeros. */
  private async listLocationTagKeys(filePath: string): Promise<string[]> {
    const tags = await this.mediaTools.exiftool.readTags(filePath, READ_ARGUMENTS);
    return Object.keys(tags).filter(tagKey => /[^0\s]/.test(String(tags[tagKey])));
  }
}
