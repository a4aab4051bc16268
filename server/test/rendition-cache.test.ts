import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@homestow/contract';
import { expect, it } from 'vitest';
import { MediaQueue } from '../src/media/media-queue';
import { THUMBNAIL_NAME } from '../src/media/rendition-cache';
import { listFilePaths } from './support/temporary-directory';
import { startClaimedServer } from './support/test-server';

/** The cache holds 3,900 bytes, and each rendition has 1,000 unless `writeOutput` differs. */
async function setUpCache() {
  const environment = { HOMESTOW_CACHE_LIMIT_GB: '0.0000039' };
  const { server, owner } = await startClaimedServer({ environment });
  const { cache } = server.running.services.mediaTools;
  const fileItemId = (await owner.uploadFile('notes.txt')).id;
  const job = {
    fileItemId,
    estimatedBytes: 1000,
    queue: new MediaQueue(1),
    priority: 'background',
  };

  const addRendition = (
    name,
    writeOutput = outputPath => fs.writeFile(outputPath, Buffer.alloc(1000)),
  ) => cache.ensureRendition({ ...job, name, writeOutput });

  async function addAgedRenditions(...oldestFirstNames) {
    for (const [index, name] of oldestFirstNames.entries()) {
      const time = new Date(Date.now() - (oldestFirstNames.length - index) * DAY_MS);
      await fs.utimes(await addRendition(name), time, time);
    }
  }

  async function listCachedNames() {
    const filePaths = await listFilePaths(`${server.dataDirectory}/cache`);
    return filePaths.map(filePath => path.basename(filePath)).sort();
  }

  return { owner, cache, fileItemId, addRendition, addAgedRenditions, listCachedNames };
}

it('evicts the least recently used rendition above the size limit', async () => {
  const { addRendition, addAgedRenditions, listCachedNames } = await setUpCache();
  await addAgedRenditions('a', 'b', 'c');
  await addRendition('a');

  await addRendition('d');

  await expect.poll(listCachedNames).toEqual(['a', 'c', 'd']);
});

it('keeps the newest rendition although it exceeds the limit by itself', async () => {
  const { addRendition, addAgedRenditions, listCachedNames } = await setUpCache();
  await addAgedRenditions('a');

  await addRendition('large', outputPath => fs.writeFile(outputPath, Buffer.alloc(5000)));

  await expect.poll(listCachedNames).toEqual(['large']);
});

it('evicts no more than the requested bytes', async () => {
  const { cache, addAgedRenditions, listCachedNames } = await setUpCache();
  await addAgedRenditions('a', 'b', 'c');

  await cache.evictBytes(1001);

  expect(await listCachedNames()).toEqual(['c']);
});

it('never evicts a small thumbnail', async () => {
  const { cache, fileItemId, addAgedRenditions, listCachedNames } = await setUpCache();
  await addAgedRenditions(THUMBNAIL_NAME, 'a');

  await cache.evictBytes(Infinity);

  expect(await listCachedNames()).toEqual([`${fileItemId}.jpg`]);
});

it('keeps nothing of a job that failed halfway', async () => {
  const { addRendition, listCachedNames } = await setUpCache();

  const rendition = addRendition('a', async outputPath => {
    await fs.writeFile(outputPath, 'partial');
    throw new Error('interrupted');
  });

  await expect(rendition).rejects.toThrow('interrupted');
  expect(await listCachedNames()).toEqual([]);
});

it('keeps nothing of a file that was purged during the job', async () => {
  const { owner, fileItemId, addRendition, listCachedNames } = await setUpCache();

  const rendition = addRendition('a', async outputPath => {
    await owner.delete(`/files/${fileItemId}`);
    await owner.delete('/trash');
    await fs.writeFile(outputPath, 'content');
  });

  await expect(rendition).rejects.toMatchObject({ code: 'not_found' });
  expect(await listCachedNames()).toEqual([]);
});
