import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { hashContent } from './support/test-client';
import { startClaimedServer } from './support/test-server';

it('answers 202 while a commit is slow, and the offset query then returns the file', async () => {
  const { server, owner } = await startClaimedServer();
  const { body: upload } = await owner.createUpload('video.bin', 'content');
  const lock = new EventEmitter();
  server.running.context.database.runTransaction(() => once(lock, 'release'));

  const response = await owner.sendChunk(upload.id, 0, 'content');
  lock.emit('release');

  expect(response).toMatchObject({ status: 202, body: { offset: 7, fileItem: null } });
  const { body } = await owner.get(`/uploads/${upload.id}`);
  expect(String(await owner.downloadFile(body.fileItem.id))).toBe('content');
});

it.each([
  ['too few bytes', 'cont'],
  ['other bytes', 'CONTENT'],
])('reports the hash of an upload with %s as absent', async (_fault, sentContent) => {
  const { owner } = await startClaimedServer();
  const { body: upload } = await owner.createUpload('note.txt', 'content');
  await owner.sendChunk(upload.id, 0, sentContent);

  const { body } = await owner.post('/backup/hash-check', {
    contentHashes: [hashContent('content')],
  });

  expect(body.existingFiles).toEqual([]);
});
