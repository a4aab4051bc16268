import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { idSchema, type ReplicaFailure } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import { z } from 'zod';
import { replaceFileVerified } from '../../storage/copy-file';
import { getShardedPath } from '../../storage/data-directory';
import { listContentNames } from '../../storage/directory-content';
import { createSubdirectoryDurably, moveFileDurably } from '../../storage/durable-file';
import { statIfExists } from '../../storage/file-system';
import type { OriginalRow } from '../files/originals';

const identitySchema = z.object({
  deviceCode: z.string(),
  /** Distinguishes two databases under one device key. Null until the drive is claimed. */
  claimedAt: z.string().nullable(),
});
export type ReplicaIdentity = z.output<typeof identitySchema>;

export class ReplicaError extends OperatorError {
  constructor(
    readonly failure: ReplicaFailure,
    message: string,
  ) {
    super(message);
  }
}

/**
 * The layout of a replica. It needs no links, permissions or letter case, so the disk may be exFAT.
 * Every write starts in `temporaryDirectory` and creates no ancestors, so it fails once the disk is
 * unplugged instead of filling the mount point.
 */
export class ReplicaDirectory {
  readonly deviceKeyPath: string;
  readonly snapshotsDirectory: string;
  private readonly identityPath: string;
  private readonly originalsDirectory: string;
  private readonly temporaryDirectory: string;

  constructor(readonly rootDirectory: string) {
    this.deviceKeyPath = path.join(rootDirectory, 'device-key.pem');
    this.snapshotsDirectory = path.join(rootDirectory, 'snapshots');
    this.identityPath = path.join(rootDirectory, 'homestow-replica.json');
    this.originalsDirectory = path.join(rootDirectory, 'originals');
    this.temporaryDirectory = path.join(rootDirectory, 'homestow-temporary');
  }

  getOriginalPath(fileItemId: string): string {
    return getShardedPath(this.originalsDirectory, fileItemId);
  }

  createTemporaryPath(): string {
    return path.join(this.temporaryDirectory, randomUUID());
  }

  async readIdentity(): Promise<ReplicaIdentity> {
    if (!(await statIfExists(this.identityPath))) {
      throw new ReplicaError(
        'unavailable',
        `HOMESTOW_REPLICA_DIRECTORY ${this.rootDirectory} holds no replica. Check that the disk ` +
          'is mounted. sync-replica initializes only a directory that exists and is empty.',
      );
    }
    try {
      return identitySchema.parse(JSON.parse(await fs.readFile(this.identityPath, 'utf8')));
    } catch (error) {
      throw new ReplicaError('failed', `Cannot read ${this.identityPath}: ${String(error)}`);
    }
  }

  /** Throws unless the replica is present and belongs to the drive with `expected` identity. */
  async assertIdentity(expected: ReplicaIdentity): Promise<void> {
    const { deviceCode, claimedAt } = await this.readIdentity();
    if (deviceCode !== expected.deviceCode || (claimedAt && claimedAt !== expected.claimedAt)) {
      throw new ReplicaError(
        'device_mismatch',
        `${this.rootDirectory} is the replica of another drive (device code ${deviceCode}, ` +
          `claimed ${claimedAt ?? 'never'}); this one has device code ${expected.deviceCode}. ` +
          'Nothing was written. To recover that drive, run restore-replica.',
      );
    }
  }

  /** Returns false, and changes nothing, unless the directory exists and is empty. */
  async initializeIfEmpty(identity: ReplicaIdentity): Promise<boolean> {
    const isEmpty =
      (await statIfExists(this.rootDirectory))?.isDirectory() === true &&
      (await listContentNames(this.rootDirectory)).every(
        name => name === path.basename(this.temporaryDirectory),
      );
    if (isEmpty) {
      await createSubdirectoryDurably(this.temporaryDirectory);
      await this.writeFile(this.identityPath, JSON.stringify(identity));
    }
    return isEmpty;
  }

  /** Checks the identity, then removes what an interrupted sync left. */
  async prepareSync(identity: ReplicaIdentity): Promise<void> {
    await this.assertIdentity(identity);
    await fs.rm(this.temporaryDirectory, { recursive: true, force: true });
    await createSubdirectoryDurably(this.temporaryDirectory);
    await createSubdirectoryDurably(this.originalsDirectory);
    if ((await this.readIdentity()).claimedAt !== identity.claimedAt) {
      await this.writeFile(this.identityPath, JSON.stringify(identity));
    }
  }

  /** Replaces a small file atomically. */
  async writeFile(targetPath: string, content: string): Promise<void> {
    const temporaryPath = this.createTemporaryPath();
    await fs.writeFile(temporaryPath, content, { mode: 0o600 });
    await moveFileDurably(temporaryPath, targetPath);
  }

  /** Returns false, and keeps an existing copy, if the file at `sourcePath` is not intact. */
  storeOriginal(original: OriginalRow, sourcePath: string, signal: AbortSignal): Promise<boolean> {
    const { id, contentHash } = original;
    return replaceFileVerified(
      { sourcePath, targetPath: this.getOriginalPath(id), contentHash, signal },
      this.createTemporaryPath(),
    );
  }

  /** Yields the ids of the stored originals, one subdirectory at a time. */
  async *iterateOriginalIds(): AsyncGenerator<string[]> {
    for (const entry of await fs.readdir(this.originalsDirectory, { withFileTypes: true })) {
      if (entry.isDirectory()) {
        const names = await fs.readdir(path.join(this.originalsDirectory, entry.name));
        yield names.filter(name => idSchema.safeParse(name).success);
      }
    }
  }
}
