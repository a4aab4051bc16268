import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createSystemError, interceptCalls } from './support/file-system-faults';
import { runCli } from './support/run-cli';
import { createTree, readTree, startArchiveServer } from './support/test-archive';
import { flipBit } from './support/test-durability';

async function prepareExport(existingEntries = {}) {
  return { ...(await startArchiveServer()), outputDirectory: await createTree(existingEntries) };
}

it('import-files followed by export-files gives the same tree and dates', async () => {
  const { server, outputDirectory } = await prepareExport();
  const tree = {
    'Taxes $1': null,
    'Taxes $1/2019': null,
    'Taxes $1/2019/return "final" 100%.txt': 'figures',
    'Taxes $1/copy.txt': 'figures',
    'Empty directory': null,
    '.hidden': 'settings',
    'empty.txt': '',
    'Ünïcödé 😀.bin': 'x'.repeat(3_000_000),
  };
  const inputDirectory = await createTree(tree);
  const dates = Object.keys(tree).map((name, index) => [
    name,
    new Date(2001 + index, 1, 3, 4, 5, 6, 7),
  ]);
  for (const [relativePath, date] of dates) {
    await fs.utimes(path.join(inputDirectory, relativePath), date, date);
  }

  const imported = await runCli(server.dataDirectory, ['import-files', 'Owner ', inputDirectory]);
  const exported = await runCli(server.dataDirectory, ['export-files', 'owner', outputDirectory]);

  expect(imported).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/%.* of 3 MB/) });
  expect(exported).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/Exported: 5,/) });
  expect(await readTree(outputDirectory)).toEqual(tree);
  for (const [relativePath, date] of dates) {
    expect((await fs.stat(path.join(outputDirectory, relativePath))).mtime).toEqual(date);
  }
});

describe('an export', () => {
  it('omits Trash and the files of other users', async () => {
    const { server, owner, exportFiles, outputDirectory } = await prepareExport();
    await (await server.createMember('member')).uploadFile('private.txt');
    await owner.delete(`/files/${(await owner.uploadFile('deleted.txt')).id}`);
    await owner.uploadFile('a.txt', '1');

    await exportFiles(outputDirectory);

    expect(await readTree(outputDirectory)).toEqual({ 'a.txt': '1' });
  });

  it('overwrites no existing file', async () => {
    const { owner, exportFiles, outputDirectory } = await prepareExport({ 'a.txt': 'existing' });
    await owner.uploadFile('a.txt', 'exported');

    await exportFiles(outputDirectory);

    expect(await readTree(outputDirectory)).toMatchObject({ 'a.txt': 'existing' });
  });

  it('adds no second copy of a numbered file on a second run', async () => {
    const { owner, exportFiles, outputDirectory } = await prepareExport({ 'a.txt': 'existing' });
    await owner.uploadFile('a.txt', 'exported');

    await exportFiles(outputDirectory);
    await exportFiles(outputDirectory);

    expect(await readTree(outputDirectory)).toEqual({
      'a.txt': 'existing',
      'a (1).txt': 'exported',
    });
  });

  it('shortens names to 255 bytes and keeps them distinct', async () => {
    const { owner, exportFiles, outputDirectory } = await prepareExport();
    await owner.uploadFile(`${'写'.repeat(250)}1.txt`, 'same');
    await owner.uploadFile(`${'写'.repeat(250)}2.txt`, 'same');

    await exportFiles(outputDirectory);

    expect(await readTree(outputDirectory)).toEqual({
      [`${'写'.repeat(83)}.txt`]: 'same',
      [`${'写'.repeat(82)} (1).txt`]: 'same',
    });
  });

  it('replaces characters that the file system rejects', async () => {
    const { owner, exportFiles, outputDirectory } = await prepareExport();
    await owner.uploadFile('12:30?.txt', '1');
    interceptCalls('writeFile', (call, target) =>
      /[:?]/.test(target) ? Promise.reject(createSystemError('EINVAL')) : call(),
    );

    await exportFiles(outputDirectory);

    expect(await readTree(outputDirectory)).toEqual({ '12_30_.txt': '1' });
  });

  it('follows no symbolic link out of its output directory', async () => {
    const { importFiles, exportFiles, outputDirectory } = await prepareExport();
    await importFiles(await createTree({ 'Taxes/a.txt': '1', 'b.txt': '2' }));
    const outsideDirectory = await createTree({});
    await fs.symlink(outsideDirectory, path.join(outputDirectory, 'Taxes'));
    await fs.symlink(path.join(outsideDirectory, 'b.txt'), path.join(outputDirectory, 'b.txt'));

    const { newCount } = await exportFiles(outputDirectory);

    expect(newCount).toBe(2);
    expect(await readTree(outsideDirectory)).toEqual({});
  });

  it('reports a corrupted original and does not give it its real name', async () => {
    const { owner, paths, exportFiles, outputDirectory } = await prepareExport();
    await flipBit(paths.getOriginalPath((await owner.uploadFile('a.txt', '10')).id));

    const { failures } = await exportFiles(outputDirectory);

    expect(failures).toEqual([expect.stringContaining('a.txt: the original is corrupted')]);
    expect(await readTree(outputDirectory)).toEqual({ 'a.txt.corrupted': '11' });
  });

  it("leaves the reserve of the drive's own disk free", async () => {
    const { server, owner, exportFiles, outputDirectory } = await prepareExport();
    await owner.uploadFile('a.txt');
    server.adapters.diskSpaceReader.freeBytes = 1_000;

    await expect(exportFiles(outputDirectory)).rejects.toMatchObject({ code: 'disk_full' });
    expect(await readTree(outputDirectory)).toEqual({});
  });

  it('rejects an output directory within the data directory', async () => {
    const { paths, exportFiles } = await prepareExport();

    await expect(exportFiles(paths.uploadsDirectory)).rejects.toThrow('the drive manages');
  });
});
