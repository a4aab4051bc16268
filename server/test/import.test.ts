import fs from 'node:fs/promises';
import path from 'node:path';
import { fileNameSchema } from '@homestow/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getImportName } from '../src/features/archive/archive-name';
import { runWithLock } from '../src/storage/file-lock';
import { createSystemError, interceptCalls } from './support/file-system-faults';
import { runCli } from './support/run-cli';
import { listFilePaths } from './support/temporary-directory';
import { createTree, readUserTree, startArchiveServer } from './support/test-archive';
import { createJpeg } from './support/test-images';
import { flipBit } from './support/test-durability';
import { startClaimedServer } from './support/test-server';

describe('an import', () => {
  it('merges into existing directories and keeps a file whose name it shares', async () => {
    const { owner, importFiles } = await startArchiveServer();
    const { body: directory } = await owner.post('/files', { name: 'Taxes' });
    await owner.uploadFile('a.txt', 'uploaded', { parentId: directory.id });

    await importFiles(await createTree({ 'taxes/a.txt': 'imported' }));

    expect(await readUserTree(owner)).toEqual({
      Taxes: null,
      'Taxes/a.txt': 'uploaded',
      'Taxes/a (1).txt': 'imported',
    });
  });

  it('converts every entry name into a valid name', () => {
    const unit = fc.constantFrom(' ', '.', '\n', '\u00a0', '\u0085', 'a', '\u0308', '\u0958', '😀');
    const entryNames = fc.oneof(fc.string({ unit }), fc.string({ unit, minLength: 250 }));

    fc.assert(
      fc.property(entryNames, entryName => {
        const name = getImportName(entryName);
        expect(fileNameSchema.parse(name)).toBe(name);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('dates a photo without EXIF by its modification time', async () => {
    const { owner, importFiles } = await startArchiveServer();
    const directory = await createTree({ 'scan.jpg': await createJpeg() });
    await fs.utimes(path.join(directory, 'scan.jpg'), 0, new Date('2009-05-04T12:00:00Z'));

    await importFiles(directory);

    expect(await owner.listFiles()).toMatchObject([{ takenAt: '2009-05-04T12:00:00.000Z' }]);
  });

  it('follows no symbolic link', async () => {
    const { owner, importFiles } = await startArchiveServer();
    const directory = await createTree({});
    await fs.symlink(await createTree({ 'outside.txt': 'private' }), path.join(directory, 'link'));

    const { notices } = await importFiles(directory);

    expect(notices).toEqual(['link: skipped: symbolic link']);
    expect(await readUserTree(owner)).toEqual({});
  });

  it('reports an unreadable file and directory, and continues', async () => {
    const { owner, paths, importFiles } = await startArchiveServer();
    const directory = await createTree({ 'a.bad': '1', 'b.bad/c.txt': '2', 'd.txt': '3' });
    for (const name of ['open', 'readdir']) {
      interceptCalls(name, (call, target) =>
        String(target).endsWith('.bad') ? Promise.reject(createSystemError('EACCES')) : call(),
      );
    }

    const { failures } = await importFiles(directory);

    expect(failures.sort()).toEqual([
      'a.bad: EACCES: injected fault',
      'b.bad: EACCES: injected fault',
    ]);
    expect(await readUserTree(owner)).toEqual({ 'b.bad': null, 'd.txt': '3' });
    expect(await listFilePaths(paths.uploadsDirectory)).toEqual([]);
  });

  it('reports a directory below level 64', async () => {
    const { importFiles } = await startArchiveServer();
    const deepestPath = 'd/'.repeat(64);
    const entries = { [`${deepestPath}a.txt`]: '1', [`${deepestPath}deeper/b.txt`]: '2' };

    const report = await importFiles(await createTree(entries));

    expect(report).toMatchObject({
      newCount: 1,
      failures: ['deeper: exceeds 64 directory levels'],
    });
  });

  it('rejects an input directory within the data directory', async () => {
    const { paths, importFiles } = await startArchiveServer();

    await expect(importFiles(paths.originalsDirectory)).rejects.toThrow('the drive manages');
  });
});

describe('import-files', () => {
  it('stops at the quota', async () => {
    const { server } = await startArchiveServer();
    const member = await server.createMember('member', 10);
    const directory = await createTree({ 'a.txt': '123456', 'b.txt': 'abcdef' });

    const result = await runCli(server.dataDirectory, ['import-files', 'member', directory]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'quota_exceeded: sizeBytes 6 exceeds the 4 bytes available',
    });
    expect((await member.get('/me')).body.usedBytes).toBe(6);
  });

  it('skips the data directory inside its input', async () => {
    const directory = await createTree({ 'a.txt': '1' });
    const dataDirectory = path.join(directory, 'homestow');
    const environment = { HOMESTOW_DATA_DIRECTORY: dataDirectory };
    const { owner } = await startClaimedServer({ environment });

    await runCli(dataDirectory, ['import-files', 'owner', directory]);

    expect(await readUserTree(owner)).toEqual({ 'a.txt': '1' });
  });
});

describe('a second import', () => {
  it('adds nothing, also where names were changed', async () => {
    const { owner, importFiles } = await startArchiveServer();
    await owner.uploadFile('a.txt', 'uploaded');
    await owner.uploadFile('b', 'a file with the name of a directory');
    const directory = await createTree({ 'a.txt': '1', 'a.txt ': '1', 'b/c\n.txt': '2' });
    expect((await importFiles(directory)).newCount).toBe(3);
    const expectedTree = await readUserTree(owner);

    await importFiles(directory);

    expect(await readUserTree(owner)).toEqual(expectedTree);
  });

  it('repairs a corrupted file', async () => {
    const { server, owner, paths, importFiles } = await startArchiveServer();
    const directory = await createTree({ 'a.txt': '1' });
    await importFiles(directory);
    await flipBit((await listFilePaths(paths.originalsDirectory))[0]);
    await server.running.services.verification.verifyAllOriginals();

    await importFiles(directory);

    expect(await readUserTree(owner)).toEqual({ 'a.txt': '1' });
  });
});

describe('a server that starts', () => {
  /** Creates the state of an import between the rename of its file and its transaction. */
  async function createUncommittedImport() {
    const { server, paths } = await startArchiveServer();
    const member = await server.createMember('member', 4);
    const { body: upload } = await member.createUpload('a.txt', 'data');
    await server.running.context.database.writeConnection.query('UPDATE uploads SET isImport = 1');
    await server.stop();
    const originalPath = paths.getOriginalPath(upload.id);
    await fs.mkdir(path.dirname(originalPath));
    await fs.writeFile(originalPath, 'data');
    return { server, member, paths, originalPath };
  }

  it('leaves the file of a running import where it is', async () => {
    const { server, paths, originalPath } = await createUncommittedImport();

    await runWithLock(paths, 'import', async () => {
      await server.start();
      await server.stop();
    });

    expect(await listFilePaths(paths.originalsDirectory)).toEqual([originalPath]);
  });

  it('releases the bytes and the quota of a killed import', async () => {
    const { server, member, paths } = await createUncommittedImport();

    await server.start();

    await expect.poll(() => member.createUpload('b.txt', 'data')).toMatchObject({ status: 201 });
    expect(await listFilePaths(paths.originalsDirectory)).toEqual([]);
  });
});
