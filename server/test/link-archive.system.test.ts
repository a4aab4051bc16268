import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { MEGABYTE, MINUTE_MS } from '@homestow/contract';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { insertFileRows } from './support/bulk-files';
import { createTemporaryDirectory } from './support/temporary-directory';
import { createLink } from './support/test-links';
import { startClaimedServer } from './support/test-server';

/** Returns the path of the downloaded archive, a sparse file. */
async function downloadArchive(link) {
  const archivePath = path.join(await createTemporaryDirectory(), 'files.zip');
  const input = Readable.fromWeb((await fetch(`${link.url}/zip`)).body);
  await execa({ input })`dd of=${archivePath} bs=1M iflag=fullblock conv=sparse`;
  return archivePath;
}

async function runUnzip(...unzipArguments) {
  return (await execa('unzip', unzipArguments, { env: { LC_ALL: 'C.UTF-8' } })).stdout;
}

async function shareFiles(names) {
  const { server, owner } = await startClaimedServer();
  const files = [];
  for (const [index, name] of names.entries()) {
    const { body: directory } = await owner.post('/files', { name: String(index) });
    files.push(await owner.uploadFile(name, `content ${index};`, { parentId: directory.id }));
  }
  return { server, files, link: await createLink(owner, files) };
}

/** Links to a sparse file of zeros and to a small file after it. */
async function shareLargeFile(sizeBytes) {
  const { server, owner } = await startClaimedServer();
  await insertFileRows(server.running, 1, { ownerId: owner.userId, sizeBytes });
  const [largeFile] = await owner.listFiles();
  const originalPath = server.running.context.dataDirectory.getOriginalPath(largeFile.id);
  await fs.mkdir(path.dirname(originalPath), { recursive: true });
  await fs.writeFile(originalPath, '');
  await fs.truncate(originalPath, sizeBytes);
  const link = await createLink(owner, [largeFile, await owner.uploadFile('last.bin', 'last')]);
  return { owner, link, originalPath };
}

async function listOpenFilePaths() {
  const descriptors = await fs.readdir('/proc/self/fd');
  return Promise.all(descriptors.map(name => fs.readlink(`/proc/self/fd/${name}`).catch(() => '')));
}

it('is an archive that unzip accepts', async () => {
  const { link } = await shareFiles(['a.bin', 'b.bin']);

  expect(await runUnzip('-t', await downloadArchive(link))).toContain('No errors detected');
});

it('keeps both of two files with equal names', async () => {
  const { link } = await shareFiles(['notes.bin', 'Notes.bin']);

  const content = await runUnzip('-p', await downloadArchive(link), 'notes.bin', 'Notes (1).bin');

  expect(content).toBe('content 0;content 1;');
});

it('keeps each name one path component on every system', async () => {
  const { link } = await shareFiles(['..\\up.bin', 'C:root.bin', "100% $5 'é' 🎉.bin"]);

  const entryNames = (await runUnzip('-Z1', await downloadArchive(link))).split('\n');

  expect(entryNames).toEqual(['.._up.bin', 'C_root.bin', "100% $5 'é' 🎉.bin"]);
});

it('names a damaged file in a note and still delivers the others', async () => {
  const { server, files, link } = await shareFiles(['damaged.bin', 'intact.bin']);
  await fs.rm(server.running.context.dataDirectory.getOriginalPath(files[0].id));

  const content = await runUnzip('-p', await downloadArchive(link));

  expect(content).toMatch(/^content 1;These files could not be included.*damaged\.bin$/s);
});

it('includes a photo that was taken before 1970', async () => {
  const { owner } = await startClaimedServer();
  const photo = await owner.uploadFile('wedding.jpg', 'scan', { takenAt: '1965-06-12T14:00:00Z' });

  const archivePath = await downloadArchive(
    await createLink(owner, [photo], { includeLocation: true }),
  );

  expect(await runUnzip('-p', archivePath, 'wedding.jpg')).toBe('scan');
});

it('is a valid ZIP64 over 4 GiB', { timeout: 10 * MINUTE_MS }, async () => {
  const { link } = await shareLargeFile(2 ** 32 + MEGABYTE);

  const report = await runUnzip('-t', await downloadArchive(link));

  expect(report).toMatch(/last\.bin +OK\nNo errors detected/);
});

it('leaves no file open after a cancelled download', async () => {
  const { link, originalPath } = await shareLargeFile(500 * MEGABYTE);
  const response = await fetch(`${link.url}/zip`);
  await expect.poll(listOpenFilePaths).toContain(originalPath);

  await response.body.cancel();

  await expect.poll(listOpenFilePaths).not.toContain(originalPath);
});

it('ends a running download when the link is revoked', async () => {
  const { owner, link } = await shareLargeFile(100 * MEGABYTE);
  const response = await fetch(`${link.url}/zip`);

  await owner.delete(`/share-links/${link.id}`);

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});
