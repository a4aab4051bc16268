import fs from 'node:fs/promises';
import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { describe, expect, it, vi } from 'vitest';
import { runCli } from './support/run-cli';
import {
  CONTENT,
  flipBit,
  getDevice,
  startReplicatedServer,
  startServerWithFile,
  unmountReplica,
} from './support/test-durability';
import { advanceClock } from './support/test-server';

async function startServerWithCorruptedFile() {
  const fixture = await startServerWithFile();
  await flipBit(fixture.originalPath);
  await fixture.services.verification.verifyAllOriginals();
  return fixture;
}

describe('verify-checksums', () => {
  it('exits with 1 and names a file with a flipped bit when there is no replica', async () => {
    const { server, owner, paths } = await startServerWithFile();
    const { body: directory } = await owner.post('/files', { name: 'Taxes' });
    const file = await owner.uploadFile('2026.txt', 'figures', { parentId: directory.id });
    await flipBit(paths.getOriginalPath(file.id));

    const result = await runCli(server.dataDirectory, ['verify-checksums']);

    expect(result).toMatchObject({ exitCode: 1, stderr: 'Corrupted: owner: Taxes/2026.txt' });
  });

  it('exits with 0 after it has repaired a flipped bit from the replica', async () => {
    const { server, owner, file, originalPath, environment } = await startReplicatedServer();
    await flipBit(originalPath);

    const result = await runCli(server.dataDirectory, ['verify-checksums'], { environment });

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/the drive: 1,/) });
    expect(String(await owner.downloadFile(file.id))).toBe(CONTENT);
    expect(await getDevice(owner)).toMatchObject({
      health: 'ok',
      verification: { lastVerifiedAt: expect.any(String), corruptedFileCount: 0 },
    });
  });
});

describe('with a replica, verification', () => {
  it('repairs a missing original', async () => {
    const { services, owner, file, originalPath } = await startReplicatedServer();
    await fs.rm(originalPath);

    await services.verification.verifyAllOriginals();

    expect(String(await owner.downloadFile(file.id))).toBe(CONTENT);
  });

  it("repairs the replica's copy from the original", async () => {
    const { services, copyPath } = await startReplicatedServer();
    await flipBit(copyPath);

    await services.verification.verifyAllOriginals();

    expect(await fs.readFile(copyPath, 'utf8')).toBe(CONTENT);
  });

  it('keeps both versions when both are corrupted', async () => {
    const { services, originalPath, copyPath } = await startReplicatedServer();
    await fs.writeFile(originalPath, 'the only cop?');
    await fs.writeFile(copyPath, '?he only copy');

    await services.verification.verifyAllOriginals();

    expect(await fs.readFile(originalPath, 'utf8')).toBe('the only cop?');
    expect(await fs.readFile(copyPath, 'utf8')).toBe('?he only copy');
  });

  it('retries a repair once the disk is connected again', async () => {
    const { services, owner, file, originalPath, replica } = await startReplicatedServer();
    const mountReplica = await unmountReplica(replica);
    await flipBit(originalPath);
    await services.verification.verifyAllOriginals();

    await mountReplica();
    await services.verification.retryRepairs();

    expect(String(await owner.downloadFile(file.id))).toBe(CONTENT);
  });
});

describe('a corrupted file', () => {
  it('turns health to warning', async () => {
    const { owner } = await startServerWithCorruptedFile();

    const device = await getDevice(owner);

    expect(device).toMatchObject({ health: 'warning', healthProblems: ['files_corrupted'] });
  });

  it('is absent from hash-check', async () => {
    const { owner, file } = await startServerWithCorruptedFile();

    const { body } = await owner.post('/backup/hash-check', { contentHashes: [file.contentHash] });

    expect(body).toEqual({ existingFiles: [], deletedContentHashes: [] });
  });

  it('is listed only for its owner', async () => {
    const { server, owner, file } = await startServerWithCorruptedFile();
    const member = await server.createMember('member');

    expect((await owner.get('/corrupted-files')).body.items).toMatchObject([{ id: file.id }]);
    expect((await member.get('/corrupted-files')).body.items).toEqual([]);
  });

  it.each([
    ['a backup under another name', 'IMG_1.txt', { skipDuplicate: true }],
    ['an upload under its own name', 'Notes.txt', {}],
  ])('is repaired by %s, which adds no file', async (_description, name, fields) => {
    const { owner, file } = await startServerWithCorruptedFile();

    await owner.uploadFile(name, CONTENT, fields);

    expect(await owner.listFileNames()).toEqual(['notes.txt']);
    expect(String(await owner.downloadFile(file.id))).toBe(CONTENT);
    expect((await getDevice(owner)).health).toBe('ok');
  });

  it('is repaired by an upload under another name, which is stored too', async () => {
    const { owner, file } = await startServerWithCorruptedFile();

    const newFile = await owner.uploadFile('other.txt', CONTENT);

    expect(await owner.listFileNames()).toEqual(['notes.txt', 'other.txt']);
    expect(String(await owner.downloadFile(file.id))).toBe(CONTENT);
    expect(String(await owner.downloadFile(newFile.id))).toBe(CONTENT);
  });

  it('is repaired although the quota is full', async () => {
    const { server, services, paths } = await startServerWithFile();
    const member = await server.createMember('member', CONTENT.length);
    const file = await member.uploadFile('notes.txt', CONTENT);
    await flipBit(paths.getOriginalPath(file.id));
    await services.verification.verifyAllOriginals();

    await member.uploadFile('notes.txt', CONTENT);

    expect(String(await member.downloadFile(file.id))).toBe(CONTENT);
    expect((await member.get('/me')).body.usedBytes).toBe(CONTENT.length);
  });

  it("is not repaired by another user's upload", async () => {
    const { server, owner } = await startServerWithCorruptedFile();
    const member = await server.createMember('member');

    await member.uploadFile('notes.txt', CONTENT);

    expect((await getDevice(owner)).verification.corruptedFileCount).toBe(1);
  });

  it('no longer affects health once it is in Trash', async () => {
    const { owner, file } = await startServerWithCorruptedFile();

    await owner.delete(`/files/${file.id}`);

    expect((await getDevice(owner)).health).toBe('ok');
  });
});

describe('the scheduled pass', () => {
  /** Returns the status after one scheduled run, `delayMs` from now. */
  async function runScheduledPass({ verification }, delayMs) {
    advanceClock(delayMs);
    await verification.verifyWhileIdle();
    return verification.getStatus();
  }

  it('waits until the drive is idle', async () => {
    const { services, originalPath } = await startServerWithFile();
    await flipBit(originalPath);

    expect((await runScheduledPass(services, 0)).corruptedFileCount).toBe(0);
    expect((await runScheduledPass(services, 2 * MINUTE_MS)).corruptedFileCount).toBe(1);
  });

  it('repeats after 30 days', async () => {
    const { services, originalPath } = await startServerWithFile();
    await runScheduledPass(services, 2 * MINUTE_MS);
    await flipBit(originalPath);

    expect((await runScheduledPass(services, 29 * DAY_MS)).corruptedFileCount).toBe(0);
    expect((await runScheduledPass(services, 2 * DAY_MS)).corruptedFileCount).toBe(1);
  });

  it('continues after the last verified file when a restart has interrupted it', async () => {
    const { server, services, owner, paths, originalPath } = await startServerWithFile();
    const secondFile = await owner.uploadFile('second.txt');
    vi.spyOn(services.requestActivity, 'isIdle').mockReturnValueOnce(true);
    await services.verification.verifyWhileIdle();
    await server.restart();
    await flipBit(originalPath);
    await flipBit(paths.getOriginalPath(secondFile.id));

    await runScheduledPass(server.running.services, 2 * MINUTE_MS);

    expect((await owner.get('/corrupted-files')).body.items).toMatchObject([{ id: secondFile.id }]);
  });

  it('runs after 14 days on a drive that is never idle', async () => {
    const { services } = await startServerWithFile();
    vi.spyOn(services.requestActivity, 'isIdle').mockReturnValue(false);
    await runScheduledPass(services, 0);

    expect((await runScheduledPass(services, 13 * DAY_MS)).lastVerifiedAt).toBeNull();
    expect((await runScheduledPass(services, 2 * DAY_MS)).lastVerifiedAt).not.toBeNull();
  });
});
