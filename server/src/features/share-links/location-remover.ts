import fs from 'node:fs/promises';
import { HOUR_MS } from '@homestow/contract';
import { LRUCache } from 'lru-cache';
import { MediaQueue } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import type { LocationService } from '../previews/location.service';

/**
 * The exiftool arguments of each pass; the next runs only if a location is left. A JPEG's trailer
 * can hold a motion photo's clip with its own position, but also the HDR gain map, so it goes last.
 */
const REMOVAL_PASSES = [
  ['-*gps*=', '-location*=', '-location:all=', '-*latitude*=', '-*longitude*='],
  ['-trailer:all=', '-makernotes:all=', '-xmp:all='],
];

/** Another attempt on the same file would fail too. */
class PermanentRemovalError extends Error {
  override readonly name = 'PermanentRemovalError';
}

/** exiftool ends an error about a file with its path, and a timeout follows from the file's size. */
function isCausedByFile(error: unknown, filePath: string): boolean {
  return String(error).endsWith(filePath) || /timeout: waited/.test(String(error));
}

/** Makes copies of photos and videos that record no location. The picture is not re-encoded. */
export class LocationRemover {
  private readonly queue = new MediaQueue(2);
  /** Spares each range request of a video a new attempt. */
  private readonly failedFileIds = new LRUCache<string, true>({ max: 10_000, ttl: HOUR_MS });

  constructor(
    private readonly context: ServerContext,
    private readonly mediaTools: MediaTools,
    private readonly locationService: LocationService,
  ) {}

  /** Returns the path of the cached copy, or undefined if the location cannot be removed. */
  async ensureCopy(file: FileItemRow, originalPath: string): Promise<string | undefined> {
    if (this.failedFileIds.has(file.id)) {
      return undefined;
    }
    try {
      return await this.mediaTools.cache.ensureRendition({
        fileItemId: file.id,
        name: 'without-location',
        // exiftool writes a second file beside the one that it edits.
        estimatedBytes: 2 * file.sizeBytes,
        queue: this.queue,
        priority: 'interactive',
        writeOutput: outputPath => this.writeCopy(originalPath, outputPath),
      });
    } catch (error) {
      this.context.logger.warn({ error, fileItemId: file.id }, 'location cannot be removed');
      if (error instanceof PermanentRemovalError) {
        this.failedFileIds.set(file.id, true);
      }
      return undefined;
    }
  }

  private async writeCopy(originalPath: string, outputPath: string): Promise<void> {
    // exiftool never receives the path of an original together with a write argument.
    await fs.copyFile(originalPath, outputPath, fs.constants.COPYFILE_FICLONE);
    const exiftool = await this.mediaTools.exiftool.getInstance();
    for (const removalArguments of REMOVAL_PASSES) {
      const writeArgs = ['-overwrite_original', '-api', 'LargeFileSupport=1', ...removalArguments];
      await exiftool.write(outputPath, {}, { writeArgs }).catch((error: unknown) => {
        throw isCausedByFile(error, outputPath) ? new PermanentRemovalError(String(error)) : error;
      });
      if (!(await this.locationService.scanForLocation(outputPath))) {
        return;
      }
    }
    throw new PermanentRemovalError('the copy still records a location after every removal pass');
  }
}
