import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { listFilePaths } from './support/temporary-directory';
import {
  createDirectory,
  createTaxTree,
  getUsedBytes,
  listAllItems,
  listPaths,
  listTrashNames,
  purgeItems,
  restoreItems,
  trashItems,
} from './support/test-files';
import { createJpeg } from './support/test-images';
import { advanceClock, startClaimedServer } from './support/test-server';

const TAX_PATHS = ['Tax', 'Tax/2024', 'Tax/2024/return.pdf'];

async function startWithTaxTree() {
  const { server, owner } = await startClaimedServer();
  const paths = server.running.context.dataDirectory;
  return { server, owner, paths, ...(await createTaxTree(owner)) };
}

describe('a deleted directory', () => {
  it('is one entry of Trash', async () => {
    const { owner, tax } = await startWithTaxTree();

    await owner.delete(`/files/${tax.id}`);

    expect(await listTrashNames(owner)).toEqual(['Tax']);
  });

  it('hides its descendants', async () => {
    const { owner, tax, file } = await startWithTaxTree();

    await trashItems(owner, tax);

    expect(await owner.listFiles({ category: 'document' })).toEqual([]);
    expect((await owner.get(`/files/${file.id}/stream`)).status).toBe(404);
  });

  it('counts toward the quota, and a rejection reports its bytes', async () => {
    const { server } = await startClaimedServer();
    const member = await server.createMember('member', 10);
    await trashItems(member, (await createTaxTree(member)).tax);

    const response = await member.createUpload('new.txt', '12345');

    expect(response).toMatchObject({ status: 413, body: { trashBytes: 6, shortfallBytes: 1 } });
  });

  it('does not take along an upload that ends after the delete', async () => {
    const { owner, tax, year } = await startWithTaxTree();
    const { body: upload } = await owner.createUpload('late.txt', 'late', { parentId: year.id });
    await trashItems(owner, tax);

    await owner.sendChunk(upload.id, 0, 'late');

    expect(await listPaths(owner)).toEqual(['late.txt']);
  });

  it('is not in the Trash of another user', async () => {
    const { server, owner, tax } = await startWithTaxTree();
    await trashItems(owner, tax);

    expect(await listTrashNames(await server.createMember('member'))).toEqual([]);
  });
});

it('pages through Trash from the latest delete', async () => {
  const { owner, tax, year, file } = await startWithTaxTree();
  for (const item of [file, year, tax]) {
    await trashItems(owner, item);
  }

  const items = await listAllItems(owner, '/trash', { limit: 1 });

  expect(items.map(item => item.name)).toEqual(['Tax', '2024', 'return.pdf']);
});

describe('a restore', () => {
  it('returns the subtree with its bytes', async () => {
    const { owner, tax, file } = await startWithTaxTree();
    await trashItems(owner, tax);

    await restoreItems(owner, tax);

    expect(await listPaths(owner)).toEqual(TAX_PATHS);
    expect(String(await owner.downloadFile(file.id))).toBe('return');
  });

  it('appends " (n)" if the name was taken meanwhile', async () => {
    const { owner, tax } = await startWithTaxTree();
    await trashItems(owner, tax);
    await createDirectory(owner, 'tax');

    await restoreItems(owner, tax);

    expect(await owner.listFileNames()).toEqual(['tax', 'Tax (1)']);
  });

  it('leaves in Trash a descendant that was deleted earlier', async () => {
    const { owner, tax, file } = await startWithTaxTree();
    await trashItems(owner, file);
    await trashItems(owner, tax);

    await restoreItems(owner, tax);

    expect(await listTrashNames(owner)).toEqual(['return.pdf']);
  });

  it('puts an item whose directory is in Trash at the root', async () => {
    const { owner, tax, file } = await startWithTaxTree();
    await trashItems(owner, file, tax);

    await restoreItems(owner, file);

    expect(await listPaths(owner)).toEqual(['return.pdf']);
  });

  it('of an item together with its ancestor keeps the item in place', async () => {
    const { owner, tax, file } = await startWithTaxTree();
    await trashItems(owner, file, tax);

    await restoreItems(owner, file, tax);

    expect(await listPaths(owner)).toEqual(TAX_PATHS);
  });
});

describe('a purge', () => {
  it('releases the space and removes the originals of the subtree', async () => {
    const { owner, tax, paths } = await startWithTaxTree();
    await trashItems(owner, tax);

    await purgeItems(owner, tax);

    expect(await getUsedBytes(owner)).toBe(0);
    expect(await listFilePaths(paths.originalsDirectory)).toEqual([]);
  });

  it('removes the thumbnail and the renditions', async () => {
    const { owner, paths } = await startWithTaxTree();
    const photo = await owner.uploadFile('photo.jpg', await createJpeg());
    await expect.poll(async () => (await owner.getFile(photo.id)).width).not.toBeNull();
    await owner.get(`/files/${photo.id}/thumbnail`);
    await owner.get(`/files/${photo.id}/image`);
    await trashItems(owner, photo);

    await purgeItems(owner, photo);

    expect(await listFilePaths(paths.thumbnailsDirectory)).toEqual([]);
    expect(await listFilePaths(paths.renditionsDirectory)).toEqual([]);
  });

  it('deletes nothing if one item is not in Trash', async () => {
    const { owner, tax, file } = await startWithTaxTree();
    await trashItems(owner, file);

    const response = await purgeItems(owner, file, tax);

    expect(response.status).toBe(404);
    expect(await listTrashNames(owner)).toEqual(['return.pdf']);
  });

  it('works, like listing, while the disk is full', async () => {
    const { server, owner, tax } = await startWithTaxTree();
    server.adapters.diskSpaceReader.freeBytes = 0;
    expect((await owner.createUpload('new.txt', 'new')).status).toBe(507);

    await trashItems(owner, tax);
    await purgeItems(owner, tax);

    expect(await owner.listFiles()).toEqual([]);
    expect(await getUsedBytes(owner)).toBe(0);
  });
});

it('empties only the Trash of the caller', async () => {
  const { server, owner, tax } = await startWithTaxTree();
  const member = await server.createMember('member');
  await trashItems(member, await member.uploadFile('diary.txt'));
  await owner.uploadFile('kept.txt', 'kept');
  await trashItems(owner, tax);

  await owner.delete('/trash');

  expect(await getUsedBytes(owner)).toBe('kept'.length);
  expect(await listTrashNames(member)).toEqual(['diary.txt']);
});

it('purges an item after 30 days, and not before', async () => {
  const { server, owner, tax, paths } = await startWithTaxTree();
  const note = await owner.uploadFile('note.txt');
  await trashItems(owner, tax);
  advanceClock(10 * MINUTE_MS);
  await trashItems(owner, note);

  advanceClock(30 * DAY_MS - 5 * MINUTE_MS);
  await server.restart();

  await expect
    .poll(() => listFilePaths(paths.originalsDirectory))
    .toEqual([expect.stringContaining(note.id)]);
});

describe('after the clock jumps years ahead', () => {
  async function trashAndAdvanceClock() {
    const { server, owner, tax } = await startWithTaxTree();
    const { trash } = server.running.services;
    await trashItems(owner, tax);
    advanceClock(5 * 365 * DAY_MS);
    await trash.maintainTrash();
    const listTrash = async () => (await trash.listTrash(owner.userId, { limit: 10 })).items;
    return { trash, listTrash };
  }

  it('an item has its 30 days in Trash again', async () => {
    const { listTrash } = await trashAndAdvanceClock();

    const [{ expiresAt }] = await listTrash();

    expect(Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS)).toBe(30);
  });

  it('an item is purged 30 days later', async () => {
    const { trash, listTrash } = await trashAndAdvanceClock();

    advanceClock(30 * DAY_MS + MINUTE_MS);
    await trash.maintainTrash();

    expect(await listTrash()).toEqual([]);
  });
});
