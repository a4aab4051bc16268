import fs from 'node:fs/promises';
import path from 'node:path';
import { findEmbeddedFiles } from '../../media/embedded-media';
import { MediaQueue } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import type { FileRepository } from '../files/file.repository';
import { getIntactOriginalPath } from '../files/intact-original';

/** Cameras write these also with location turned off. MCCData is the mobile network's country. */
const IGNORED_TAGS = ['GPSVersionID', 'MCCData'];

const READ_ARGUMENTS = [
  // -ee includes the tracks of action cameras and dashcams, and the secondary images of a JPEG.
  ...['-ee', '-location:all', '-*gps*', '-*latitude*'],
  // Without the document and copy numbers in its key, only a tag's first value is reported.
  '-G1:3:4',
  // A file that exiftool cannot parse yields the tag Error, and so counts as having a location.
  '-Error',
  ...IGNORED_TAGS.map(tagName => `--${tagName}`),
];

/** Tells whether a file records where it was taken. In doubt, the answer is true. */
export class LocationService {
  /** A scan holds a whole image in memory, and any holder of a link can start one. */
  private readonly scanQueue = new MediaQueue(2);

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

  /** Reads the EXIF, XMP, IPTC, QuickTime and maker tags of any file, and of the files within it. */
  scanForLocation(filePath: string): Promise<boolean> {
    return this.scanQueue.runJob(filePath, 'interactive', () => this.runScan(filePath));
  }

  private async runScan(filePath: string): Promise<boolean> {
    if (await this.hasLocationTag(filePath)) {
      return true;
    }
    const embeddedFiles = await findEmbeddedFiles(filePath);
    if (!embeddedFiles) {
      return true;
    }
    return this.mediaTools.cache.runInTemporaryDirectory(async directory => {
      const embeddedPath = path.join(directory, 'embedded');
      for (const content of embeddedFiles) {
        await fs.writeFile(embeddedPath, content);
        if (await this.hasLocationTag(embeddedPath)) {
          return true;
        }
      }
      return false;
    });
  }

  /** The zeros that a phone without a GPS fix writes do not count. */
  private async hasLocationTag(filePath: string): Promise<boolean> {
    const tags = await this.mediaTools.exiftool.readTags(filePath, READ_ARGUMENTS);
    return Object.values(tags).some(value => /[^0\s]/.test(String(value)));
  }
}
