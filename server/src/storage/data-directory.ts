import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createSubdirectoryDurably, syncPath } from './durable-file';

/** Spreads ids over 256 subdirectories. */
export function getShardedPath(directory: string, id: string): string {
  return path.join(directory, id.slice(0, 2), id);
}

/** The layout of the data directory. Paths are built from ids, never from users' text. */
export class DataDirectory {
  readonly databasePath: string;
  readonly deviceKeyPath: string;
  /** Exists from the start of a restore to its end. */
  readonly restoreMarkerPath: string;
  /** Exists from the restore of a selected snapshot until `sync-replica --roll-back`. */
  readonly rollbackMarkerPath: string;
  readonly originalsDirectory: string;
  readonly uploadsDirectory: string;
  readonly thumbnailsDirectory: string;
  readonly renditionsDirectory: string;

  constructor(readonly rootDirectory: string) {
    this.databasePath = path.join(rootDirectory, 'homestow.sqlite');
    this.deviceKeyPath = path.join(rootDirectory, 'device-key.pem');
    this.restoreMarkerPath = path.join(rootDirectory, 'restore-in-progress');
    this.rollbackMarkerPath = path.join(rootDirectory, 'rollback-unconfirmed');
    this.originalsDirectory = path.join(rootDirectory, 'originals');
    this.uploadsDirectory = path.join(rootDirectory, 'uploads');
    this.thumbnailsDirectory = path.join(rootDirectory, 'cache', 'thumbnails');
    this.renditionsDirectory = path.join(rootDirectory, 'cache', 'renditions');
  }

  async createDirectories(): Promise<void> {
    if (await fs.mkdir(this.rootDirectory, { recursive: true })) {
      await syncPath(path.dirname(this.rootDirectory));
    }
    await createSubdirectoryDurably(this.originalsDirectory);
    await createSubdirectoryDurably(this.uploadsDirectory);
    // Other accounts on the host must not read the database or the originals.
    await fs.chmod(this.rootDirectory, 0o700);
  }

  getLockPath(lockName: string): string {
    return path.join(this.rootDirectory, `${lockName}.lock`);
  }

  getOriginalPath(fileItemId: string): string {
    return getShardedPath(this.originalsDirectory, fileItemId);
  }

  getUploadPath(uploadId: string): string {
    return path.join(this.uploadsDirectory, uploadId);
  }

  /** A file that a crash leaves at this path expires like an unfinished upload. */
  createTemporaryPath(): string {
    return this.getUploadPath(randomUUID());
  }

  getThumbnailPath(fileItemId: string): string {
    return `${getShardedPath(this.thumbnailsDirectory, fileItemId)}.jpg`;
  }

  /** Holds every cached derivative of one file except its small thumbnail. */
  getRenditionDirectory(fileItemId: string): string {
    return getShardedPath(this.renditionsDirectory, fileItemId);
  }
}
