import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { listSnapshots, runWithDatabase } from '../src/features/replica/snapshot';
import { runWithLock } from '../src/storage/file-lock';
import { statIfExists } from '../src/storage/file-system';
import { createSystemError, interceptCalls } from './support/file-system-faults';
import { runCli } from './support/run-cli';
import { listFilePaths } from './support/temporary-directory';
import {
  CONTENT,
  flipBit,
  getDevice,
  hashDirectory,
  purgeFile,
  startReplicatedServer,
  startServerWithEmptyReplica,
  startServerWithFile,
  unmountReplica,
} from './support/test-durability';
import { advanceClock, startClaimedServer } from './support/test-server';

describe('sync-replica', () => {
  it('initializes an empty directory and copies the drive while its server runs', async () => {
    const { server, owner, paths, replica, environment, copyPath } =
      await startServerWithEmptyReplica();
    await fs.mkdir(path.join(replica.rootDirectory, 'System Volume Information'));

    const result = await runCli(server.dataDirectory, ['sync-replica'], { environment });

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/copied: 1,/) });
    expect(await fs.readFile(copyPath, 'utf8')).toBe(CONTENT);
    expect(await fs.readFile(replica.deviceKeyPath)).toEqual(
      await fs.readFile(paths.deviceKeyPath),
    );
    const [{ createdAt }] = await listSnapshots(replica);
    expect((await getDevice(owner)).replica).toEqual({ state: 'ok', lastSyncedAt: createdAt });
  });

  it('does not initialize a directory that holds other files', async () => {
    const { services, replica } = await startServerWithEmptyReplica();
    await fs.writeFile(path.join(replica.rootDirectory, 'holiday.jpg'), 'photo');

    await services.replica.initializeIfEmpty();

    await expect(services.replica.syncReplica()).rejects.toThrow('holds no replica');
    expect(await fs.readdir(replica.rootDirectory)).toEqual(['holiday.jpg']);
  });
});

describe('a sync', () => {
  it('copies only new originals, those in Trash included', async () => {
    const { services, owner, replica } = await startReplicatedServer();
    const newFile = await owner.uploadFile('new.txt', 'new');
    await owner.delete(`/files/${newFile.id}`);

    expect(await services.replica.syncReplica()).toMatchObject({ copiedCount: 1 });
    expect(await fs.readFile(replica.getOriginalPath(newFile.id), 'utf8')).toBe('new');
  });

  it('replaces a truncated copy', async () => {
    const { services, copyPath } = await startReplicatedServer();
    await fs.truncate(copyPath, 3);

    await services.replica.syncReplica();

    expect(await fs.readFile(copyPath, 'utf8')).toBe(CONTENT);
  });

  it('keeps the good copy of an original that was corrupted later', async () => {
    const { services, originalPath, copyPath } = await startReplicatedServer();
    await flipBit(originalPath);

    await services.replica.syncReplica();

    expect(await fs.readFile(copyPath, 'utf8')).toBe(CONTENT);
  });

  it('marks a new original that is corrupted instead of copying it', async () => {
    const { services, owner, paths, replica } = await startReplicatedServer();
    const newFile = await owner.uploadFile('new.txt');
    await flipBit(paths.getOriginalPath(newFile.id));

    expect(await services.replica.syncReplica()).toMatchObject({ corruptedCount: 1 });
    expect(await statIfExists(replica.getOriginalPath(newFile.id))).toBeNull();
    expect((await getDevice(owner)).verification.corruptedFileCount).toBe(1);
  });

  it('publishes no snapshot when a copy reads back altered', async () => {
    const { services, owner, replica } = await startReplicatedServer();
    const newFile = await owner.uploadFile('new.txt');
    interceptCalls('writeFile', (call, target) => call().then(() => fs.truncate(target, 1)));

    await expect(services.replica.syncReplica()).rejects.toThrow(newFile.contentHash);
    expect(await statIfExists(replica.getOriginalPath(newFile.id))).toBeNull();
    expect(await listSnapshots(replica)).toHaveLength(1);
  });

  it('publishes no snapshot of a database that fails its integrity check', async () => {
    const { services, paths, replica } = await startReplicatedServer();
    await runWithDatabase(paths.databasePath, async ({ writeConnection }) => {
      await writeConnection.query('PRAGMA writable_schema = ON');
      await writeConnection.query(
        `UPDATE sqlite_schema SET sql = replace(sql, '(userId)', '(createdAt)')
         WHERE name = 'sessions_by_user'`,
      );
    });

    await expect(services.replica.syncReplica()).rejects.toThrow('integrity check');
    expect(await listSnapshots(replica)).toHaveLength(1);
  });

  it('omits from its snapshot a file that is purged before it is copied', async () => {
    const { services, owner, paths, replica } = await startReplicatedServer();
    const newFile = await owner.uploadFile('new.txt');
    interceptCalls('open', async (call, target) => {
      if (target === paths.getOriginalPath(newFile.id)) {
        await purgeFile(owner, newFile.id);
        await expect.poll(() => statIfExists(target)).toBeNull();
      }
      return call();
    });

    expect(await services.replica.syncReplica()).toMatchObject({ corruptedCount: 0 });

    const [{ filePath }] = await listSnapshots(replica);
    expect(
      await runWithDatabase(filePath, database =>
        database.selectRows('SELECT name FROM file_items'),
      ),
    ).toEqual([{ name: 'notes.txt' }]);
  });

  it('needs no link, chmod or file name that exFAT rejects', async () => {
    const { services, replica } = await startServerWithEmptyReplica();
    for (const name of ['link', 'symlink', 'chmod', 'copyFile']) {
      interceptCalls(name, () => Promise.reject(createSystemError('EPERM')));
    }

    await services.replica.initializeIfEmpty();
    await services.replica.syncReplica();

    expect((await listFilePaths(replica.rootDirectory)).join()).not.toMatch(/["*:<>?\\|]/);
  });

  it('does not start while another one runs', async () => {
    const { services, paths } = await startReplicatedServer();

    const secondSync = runWithLock(paths, 'replica', () => services.replica.syncReplica());

    await expect(secondSync).rejects.toThrow('Another replica sync is already running');
  });
});

describe('the replica stays unchanged', () => {
  it('for a drive with another device code', async () => {
    const { replica, environment } = await startReplicatedServer();
    const expectedHashes = await hashDirectory(replica.rootDirectory);
    const { server, owner } = await startClaimedServer({ environment });

    const result = await runCli(server.dataDirectory, ['sync-replica'], { environment });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/another drive/) });
    expect(await hashDirectory(replica.rootDirectory)).toEqual(expectedHashes);
    expect((await getDevice(owner)).replica.state).toBe('device_mismatch');
  });

  it('for a new database under the same device key', async () => {
    const { server, paths, replica } = await startReplicatedServer();
    const expectedHashes = await hashDirectory(replica.rootDirectory);
    await server.stop();
    await fs.rm(paths.databasePath);
    await fs.rm(paths.originalsDirectory, { recursive: true });
    await server.start();

    await expect(server.running.services.replica.syncReplica()).rejects.toThrow('another drive');
    expect(await hashDirectory(replica.rootDirectory)).toEqual(expectedHashes);
  });
});

describe('pruning', () => {
  it('removes an original together with the last of 30 snapshots that references it', async () => {
    const { services, owner, file, replica, copyPath } = await startReplicatedServer();
    const keptFile = await owner.uploadFile('kept.txt');
    await purgeFile(owner, file.id);
    for (let snapshotCount = 1; snapshotCount < 30; snapshotCount++) {
      await services.replica.syncReplica();
    }
    expect(await statIfExists(copyPath)).not.toBeNull();

    await services.replica.syncReplica();

    expect(await listSnapshots(replica)).toHaveLength(30);
    expect(await statIfExists(copyPath)).toBeNull();
    expect(await statIfExists(replica.getOriginalPath(keptFile.id))).not.toBeNull();
  });

  it('removes no original while a snapshot is unreadable', async () => {
    const { services, owner, file, replica, copyPath } = await startReplicatedServer();
    await purgeFile(owner, file.id);
    await fs.writeFile((await listSnapshots(replica))[0].filePath, 'not a database');

    await services.replica.syncReplica();

    expect(await fs.readFile(copyPath, 'utf8')).toBe(CONTENT);
  });
});

describe('the scheduled sync', () => {
  it('makes up for a missed night at start-up', async () => {
    const { server, replica } = await startReplicatedServer();

    advanceClock(2 * DAY_MS);
    await server.restart();

    await expect.poll(() => listSnapshots(replica)).toHaveLength(2);
  });

  it('reports an unplugged disk and leaves its mount point empty', async () => {
    const { server, replica } = await startReplicatedServer();
    await unmountReplica(replica);

    advanceClock(2 * DAY_MS);
    await server.restart();

    await expect
      .poll(() => server.running.services.replica.getStatus())
      .toEqual({ state: 'unavailable', lastSyncedAt: expect.any(String) });
    expect(await fs.readdir(replica.rootDirectory)).toEqual([]);
  });
});

describe('GET /device', () => {
  it.each([
    ['not_configured', startServerWithFile],
    ['not_initialized', startServerWithEmptyReplica],
  ])('reports %s without a health warning', async (state, startServer) => {
    const { owner } = await startServer();

    const device = await getDevice(owner);

    expect(device).toMatchObject({ health: 'ok', replica: { state, lastSyncedAt: null } });
  });

  it("warns when the replica's disk is full", async () => {
    const { services, owner } = await startReplicatedServer();
    await owner.uploadFile('new.txt');
    interceptCalls('writeFile', () => Promise.reject(createSystemError('ENOSPC')));

    await expect(services.replica.syncReplica()).rejects.toThrow('ENOSPC');

    const device = await getDevice(owner);
    expect(device).toMatchObject({ health: 'warning', replica: { state: 'disk_full' } });
  });
});
