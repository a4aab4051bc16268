import { expect, it } from 'vitest';
import { createJpeg } from './support/test-images';
import { startClaimedServer } from './support/test-server';

it('sorts by name without regard to case, accents or the length of numbers', async () => {
  const { owner } = await startClaimedServer();
  for (const name of ['zebra', 'Scan 10', 'Éclair', 'scan 2', 'apple']) {
    await owner.uploadFile(name);
  }

  expect(await owner.listFileNames()).toEqual(['apple', 'Éclair', 'scan 2', 'Scan 10', 'zebra']);
});

it('pages through the directories and then the files', async () => {
  const { owner } = await startClaimedServer();
  for (const name of ['a', 'b', 'c']) {
    await owner.post('/backup/directory', { name });
    await owner.uploadFile(`${name}.txt`);
  }

  const pages = [];
  let cursor = '';
  do {
    const { body } = await owner.get(`/files?sortOrder=desc&limit=2&cursor=${cursor}`);
    pages.push(body.items.map(item => item.name));
    cursor = body.nextCursor;
  } while (cursor);

  expect(pages).toEqual([
    ['c', 'b'],
    ['a', 'c.txt'],
    ['b.txt', 'a.txt'],
  ]);
});

it('lists a category across directories', async () => {
  const { owner } = await startClaimedServer();
  const { body: directory } = await owner.post('/backup/directory', { name: 'Albums' });
  await owner.uploadFile('song.mp3', 'song', { parentId: directory.id });
  await owner.uploadFile('notes.txt');

  expect(await owner.listFileNames({ category: 'music' })).toEqual(['song.mp3']);
});

it('rejects a malformed cursor', async () => {
  const { owner } = await startClaimedServer();

  const response = await owner.get('/files?cursor=abc');

  expect(response).toMatchObject({ status: 400, body: { field: 'cursor' } });
});

it.each([
  ['IMG_1.HEIC', 'photo'],
  ['clip.mp4', 'video'],
  ['memo.m4a', 'music'],
  ['talk.pptx', 'document'],
  ['logo.svg', 'other'],
  ['archive.zip', 'other'],
])('puts %s in the category %s', async (name, category) => {
  const { owner } = await startClaimedServer();

  expect((await owner.uploadFile(name)).category).toBe(category);
});

it('detects the type of a file without an extension', async () => {
  const { owner } = await startClaimedServer();

  expect((await owner.uploadFile('scan', await createJpeg())).mimeType).toBe('image/jpeg');
});
