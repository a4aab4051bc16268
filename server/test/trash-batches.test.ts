import { describe, expect, it, vi } from 'vitest';
import { BATCH_ROW_COUNT } from '../src/features/trash/run-batches';
import { insertFileRows } from './support/bulk-files';
import { listFilePaths } from './support/temporary-directory';
import { createCircle, createPost, listPosts } from './support/test-circles';
import {
  createDirectory,
  createTaxTree,
  getUsedBytes,
  listAllItems,
  listPaths,
  moveItems,
  purgeItems,
  restoreItems,
  trashItems,
} from './support/test-files';
import { createLink } from './support/test-links';
import { startClaimedServer } from './support/test-server';

const SCAN_COUNT = 3 * BATCH_ROW_COUNT;

/** `Tax/2024` holds `return.pdf` and enough other files for several batches. */
async function startWithLargeTree() {
  const { server, owner } = await startClaimedServer();
  const tree = await createTaxTree(owner);
  await insertFileRows(server.running, SCAN_COUNT, {
    ownerId: owner.userId,
    parentId: tree.year.id,
  });
  return { server, owner, ...tree };
}

/** Runs a request whose work fails after `batchCount` batches, which leaves the rest pending. */
async function interruptAfterBatches(server, batchCount, sendRequest) {
  let remainingCount = batchCount;
  const check = vi.spyOn(server.running.context.tasks.shutdownSignal, 'throwIfAborted');
  check.mockImplementation(() => {
    if (remainingCount-- <= 0) {
      throw new Error('interrupted by the test');
    }
  });
  const response = await sendRequest();
  check.mockRestore();
  expect(response.status).toBe(500);
}

async function countDocuments(client) {
  return (await listAllItems(client, '/files', { category: 'document' })).length;
}

describe('after a restart', () => {
  it('an interrupted delete completes', async () => {
    const { server, owner, tax } = await startWithLargeTree();
    await interruptAfterBatches(server, 1, () => trashItems(owner, tax));
    expect(await countDocuments(owner)).toBeGreaterThan(0);

    await server.restart();

    await expect.poll(() => countDocuments(owner)).toBe(0);
  });

  it('an interrupted restore completes', async () => {
    const { server, owner, tax } = await startWithLargeTree();
    await trashItems(owner, tax);
    await interruptAfterBatches(server, 1, () => restoreItems(owner, tax));

    await server.restart();

    await expect.poll(() => countDocuments(owner)).toBe(SCAN_COUNT + 1);
  });

  it.each([
    ['before any row is deleted', 0],
    ['between the rows', 1],
    ['between the rows and the data', 4],
  ])('emptying Trash that was interrupted %s completes', async (_phase, batchCount) => {
    const { server, owner, tax } = await startWithLargeTree();
    const { originalsDirectory } = server.running.context.dataDirectory;
    await trashItems(owner, tax);
    await interruptAfterBatches(server, batchCount, () => owner.delete('/trash'));
    expect(await listFilePaths(originalsDirectory)).toHaveLength(1);

    await server.restart();

    await expect.poll(() => listFilePaths(originalsDirectory)).toEqual([]);
    expect(await getUsedBytes(owner)).toBe(0);
  });
});

describe('between two batches', () => {
  it('an upload into the deleted subtree goes to the root and survives the purge', async () => {
    const { server, owner, tax, year } = await startWithLargeTree();
    const { body: upload } = await owner.createUpload('late.txt', 'late', { parentId: year.id });
    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    await owner.sendChunk(upload.id, 0, 'late');
    await purgeItems(owner, tax);

    expect(await listPaths(owner)).toEqual(['late.txt']);
    await expect.poll(() => getUsedBytes(owner)).toBe('late'.length);
  });

  it('a move into the deleted subtree is rejected', async () => {
    const { server, owner, tax, year } = await startWithLargeTree();
    const note = await owner.uploadFile('note.txt');
    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    expect((await moveItems(owner, [note], year.id)).status).toBe(404);
  });

  it('a link to a file in the deleted subtree has ended', async () => {
    const { server, owner, tax, file } = await startWithLargeTree();
    const link = await createLink(owner, [file]);

    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    expect((await server.anonymous.get(`${link.path}/files/${file.id}/download`)).status).toBe(410);
  });

  it('a posted file in the deleted subtree is no longer shared', async () => {
    const { server, owner, tax, file } = await startWithLargeTree();
    const member = await server.createMember('member');
    const circle = await createCircle(owner, [member]);
    await createPost(owner, circle, [file]);

    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    expect(await listPosts(member, circle)).toMatchObject([{ items: [{ fileItem: null }] }]);
    expect((await member.get(`/files/${file.id}/stream`)).status).toBe(404);
  });

  it('a restore does not share a file again that no batch had reached', async () => {
    const { server, owner, tax, file } = await startWithLargeTree();
    const link = await createLink(owner, [file]);
    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    await restoreItems(owner, tax);

    expect((await server.anonymous.get(link.path)).status).toBe(410);
  });

  it('a restore undoes a partial delete', async () => {
    const { server, owner, tax } = await startWithLargeTree();
    await interruptAfterBatches(server, 1, () => trashItems(owner, tax));

    await restoreItems(owner, tax);

    await expect.poll(() => countDocuments(owner)).toBe(SCAN_COUNT + 1);
  });

  it('an upload can take the name of a file that is not restored yet', async () => {
    const { server, owner, year } = await startWithLargeTree();
    await trashItems(owner, year);
    await interruptAfterBatches(server, 0, () => restoreItems(owner, year));

    await owner.uploadFile('return.pdf', 'new', { parentId: year.id });
    await server.restart();

    await expect
      .poll(() => owner.listFileNames({ search: 'return' }))
      .toEqual(['return.pdf', 'return (1).pdf']);
  });

  it('a half-restored directory that is moved out survives the purge of its old parent', async () => {
    const { server, owner, tax, year } = await startWithLargeTree();
    await trashItems(owner, tax);
    await interruptAfterBatches(server, 1, () => restoreItems(owner, tax));
    await moveItems(owner, [year], null);
    await interruptAfterBatches(server, 0, () => trashItems(owner, tax));

    await purgeItems(owner, tax);

    await expect.poll(() => countDocuments(owner)).toBe(SCAN_COUNT + 1);
  });
});

describe('a directory of 10,000 files', () => {
  async function startWithScans() {
    const { server, owner } = await startClaimedServer();
    const scans = await createDirectory(owner, 'Scans');
    await insertFileRows(server.running, 10_000, { ownerId: owner.userId, parentId: scans.id });
    return { server, owner, scans };
  }

  it('opens with one page', async () => {
    const { owner, scans } = await startWithScans();

    const { body } = await owner.get(`/files?parentId=${scans.id}`);

    expect(body.items).toHaveLength(100);
    expect(body.nextCursor).not.toBeNull();
  });

  it('lets another user write while it is being deleted', async () => {
    const { server, owner, scans } = await startWithScans();
    const member = await server.createMember('member');
    const { database, events } = server.running.context;
    const countActiveScans = () =>
      database.selectNumber(
        'SELECT COUNT(*) FROM file_items WHERE parentId = $parentId AND trashedAt IS NULL',
        { parentId: scans.id },
      );
    const deletion = trashItems(owner, scans);
    await vi.waitUntil(async () => (await countActiveScans()) < 10_000, {
      interval: 1,
      timeout: 30_000,
    });
    const firstChange = events.once('filesChanged');

    await createDirectory(member, 'Notes');

    expect(await firstChange).toEqual({ userId: member.userId });
    await deletion;
  });
});
