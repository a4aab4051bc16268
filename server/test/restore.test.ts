import fs from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { restoreReplica } from '../src/features/replica/restore-replica';
import { listSnapshots } from '../src/features/replica/snapshot';
import { runCli } from './support/run-cli';
import {
  CONTENT,
  createSessionClient,
  flipBit,
  getDevice,
  hashDirectory,
  purgeFile,
  startReplicatedServer,
} from './support/test-durability';

async function deleteDataDirectory({ server }) {
  await server.stop();
  await fs.rm(server.dataDirectory, { recursive: true });
}

function runRestore({ server, replica, paths }, serialNumber) {
  const { diskSpaceReader } = server.adapters;
  return restoreReplica({ replica, dataDirectory: paths, diskSpaceReader, serialNumber });
}

/** Returns a client of the owner with a new session. */
async function startRestoredServer({ server, owner }) {
  await server.start();
  return createSessionClient(server, owner.userId);
}

describe('restore-replica', () => {
  function runRestoreCommand({ server, environment }) {
    return runCli(server.dataDirectory, ['restore-replica'], { environment });
  }

  async function syncRestoredSnapshot(...flags) {
    const fixture = await startReplicatedServer();
    await fixture.services.replica.syncReplica();
    await deleteDataDirectory(fixture);
    await runRestore(fixture, 1);
    const { server, replica, environment } = fixture;
    const result = await runCli(server.dataDirectory, ['sync-replica', ...flags], { environment });
    return { ...result, snapshots: await listSnapshots(replica) };
  }

  it('of an older snapshot yields a directory that does not sync', async () => {
    const { stderr, snapshots } = await syncRestoredSnapshot();

    expect(stderr).toContain('run sync-replica --roll-back');
    expect(snapshots).toHaveLength(2);
  });

  it('of an older snapshot yields a directory that syncs with --roll-back', async () => {
    const { snapshots } = await syncRestoredSnapshot('--roll-back');

    expect(snapshots).toHaveLength(3);
  });

  it('rebuilds a deleted data directory', async () => {
    const fixture = await startReplicatedServer();
    const { id, replica } = await getDevice(fixture.owner);
    await deleteDataDirectory(fixture);

    const result = await runRestoreCommand(fixture);

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    const owner = await startRestoredServer(fixture);
    expect(await owner.listFileNames()).toEqual(['notes.txt']);
    expect(String(await owner.downloadFile(fixture.file.id))).toBe(CONTENT);
    expect(await getDevice(owner)).toMatchObject({ id, replica, health: 'ok' });
  });

  it('lists a user who was removed after the snapshot', async () => {
    const fixture = await startReplicatedServer();
    const member = await fixture.server.createMember('former_member');
    await fixture.services.replica.syncReplica();
    await fixture.owner.delete(`/users/${member.userId}`);
    await deleteDataDirectory(fixture);

    expect((await runRestoreCommand(fixture)).stdout).toContain('former_member (member)');
  });

  it('lists only the links that were active at the snapshot', async () => {
    const fixture = await startReplicatedServer();
    const { owner, file } = fixture;
    const { body: activeLink } = await owner.post('/share-links', { fileItemIds: [file.id] });
    const { body: revokedLink } = await owner.post('/share-links', { fileItemIds: [file.id] });
    await owner.delete(`/share-links/${revokedLink.id}`);
    await fixture.services.replica.syncReplica();
    await owner.delete(`/share-links/${activeLink.id}`);
    await deleteDataDirectory(fixture);

    const { stdout } = await runRestoreCommand(fixture);

    expect(stdout).toContain(`active again: 1\n  ${activeLink.id}, created by owner`);
  });
});

describe('a restore', () => {
  it('revokes all sessions', async () => {
    const fixture = await startReplicatedServer();
    await deleteDataDirectory(fixture);

    await runRestore(fixture);

    await fixture.server.start();
    const { refreshToken } = fixture.owner.session;
    expect((await fixture.owner.get('/me')).status).toBe(401);
    expect((await fixture.owner.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('does not write to the replica', async () => {
    const fixture = await startReplicatedServer();
    await deleteDataDirectory(fixture);
    const expectedHashes = await hashDirectory(fixture.replica.rootDirectory);

    await runRestore(fixture);

    expect(await hashDirectory(fixture.replica.rootDirectory)).toEqual(expectedHashes);
  });

  it('leaves a data directory that is not empty unchanged', async () => {
    const fixture = await startReplicatedServer();
    await fixture.server.stop();
    const expectedHashes = await hashDirectory(fixture.server.dataDirectory);

    await expect(runRestore(fixture)).rejects.toThrow('is not empty');
    expect(await hashDirectory(fixture.server.dataDirectory)).toEqual(expectedHashes);
  });

  it('uses the previous snapshot when the newest has a flipped bit', async () => {
    const fixture = await startReplicatedServer();
    await fixture.services.replica.syncReplica();
    await flipBit((await listSnapshots(fixture.replica))[0].filePath);
    await deleteDataDirectory(fixture);

    expect(await runRestore(fixture)).toMatchObject({
      snapshot: { serialNumber: 1 },
      corruptedSnapshots: [{ serialNumber: 2 }],
    });
  });

  it('of an older snapshot returns a file that was purged since', async () => {
    const fixture = await startReplicatedServer();
    await purgeFile(fixture.owner, fixture.file.id);
    await fixture.services.replica.syncReplica();
    await deleteDataDirectory(fixture);

    await runRestore(fixture, 1);

    const owner = await startRestoredServer(fixture);
    expect(String(await owner.downloadFile(fixture.file.id))).toBe(CONTENT);
  });

  it('marks a file whose copy in the replica is corrupted', async () => {
    const fixture = await startReplicatedServer();
    await flipBit(fixture.copyPath);
    await deleteDataDirectory(fixture);

    await runRestore(fixture);

    const owner = await startRestoredServer(fixture);
    expect((await owner.get('/corrupted-files')).body.items).toMatchObject([{ name: 'notes.txt' }]);
  });
});

describe('a restore that failed for lack of space', () => {
  async function runFailingRestore() {
    const fixture = await startReplicatedServer();
    await deleteDataDirectory(fixture);
    const { diskSpaceReader } = fixture.server.adapters;
    diskSpaceReader.freeBytes = 0;
    await expect(runRestore(fixture)).rejects.toThrow(`need ${CONTENT.length} bytes`);
    diskSpaceReader.freeBytes = diskSpaceReader.totalBytes;
    return fixture;
  }

  it('keeps the server from starting', async () => {
    const { server } = await runFailingRestore();

    await expect(server.start()).rejects.toThrow('Run restore-replica again');
  });

  it('is finished by a second run', async () => {
    const fixture = await runFailingRestore();

    await runRestore(fixture);

    const owner = await startRestoredServer(fixture);
    expect(String(await owner.downloadFile(fixture.file.id))).toBe(CONTENT);
  });
});
