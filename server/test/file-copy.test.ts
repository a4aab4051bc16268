import { EventEmitter, once } from 'node:events';
import fs from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { createSystemError } from './support/file-system-faults';
import { createDirectory, getUsedBytes, purgeItems, trashItems } from './support/test-files';
import { startClaimedServer } from './support/test-server';

function copyFile(client, file, parentId = null) {
  return client.post(`/files/${file.id}/copy`, { parentId });
}

it('creates a copy that outlives its source', async () => {
  const { owner } = await startClaimedServer();
  const source = await owner.uploadFile('note.txt', 'content');
  const directory = await createDirectory(owner, 'Copies');

  const response = await copyFile(owner, source, directory.id);
  await trashItems(owner, source);
  await purgeItems(owner, source);

  expect(response).toMatchObject({
    status: 201,
    body: { name: 'note.txt', parentId: directory.id },
  });
  expect(String(await owner.downloadFile(response.body.id))).toBe('content');
});

it('copies an empty file', async () => {
  const { owner } = await startClaimedServer();

  const { body } = await copyFile(owner, await owner.uploadFile('empty.txt', ''));

  expect(body).toMatchObject({ name: 'empty (1).txt', sizeBytes: 0 });
});

it('keeps the capture time with its UTC offset', async () => {
  const { owner } = await startClaimedServer();
  const source = await owner.uploadFile('a.jpg', 'x', { takenAt: '2019-05-04T23:30:00-03:30' });

  const { body } = await copyFile(owner, source);

  expect(body).toMatchObject({
    takenAt: '2019-05-05T03:00:00.000Z',
    takenAtLocal: '2019-05-04T23:30:00',
  });
});

it('makes two copies for two concurrent requests', async () => {
  const { owner } = await startClaimedServer();
  const source = await owner.uploadFile('note.txt', '12345');

  await Promise.all([copyFile(owner, source), copyFile(owner, source)]);

  expect(await getUsedBytes(owner)).toBe(15);
});

it('answers 202 for a slow copy, which finishes after the response', async () => {
  const { server, owner } = await startClaimedServer();
  const source = await owner.uploadFile('note.txt');
  const lock = new EventEmitter();
  server.running.context.database.runTransaction(() => once(lock, 'release'));

  const response = await copyFile(owner, source);
  lock.emit('release');

  expect(response).toMatchObject({ status: 202, body: null });
  await expect.poll(() => owner.listFileNames()).toContain('note (1).txt');
});

it('answers 413 if the copy exceeds the quota', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 9);

  const response = await copyFile(member, await member.uploadFile('note.txt', '12345'));

  expect(response.status).toBe(413);
});

it('releases the quota of a copy that fails after its reservation', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 10);
  const source = await member.uploadFile('note.txt', '12345');
  const writeChunk = vi.spyOn(server.running.services.upload, 'writeChunk');
  writeChunk.mockRejectedValueOnce(createSystemError('ENOSPC'));

  expect((await copyFile(member, source)).status).toBe(507);

  expect((await member.createUpload('other.txt', '67890')).status).toBe(201);
});

it.each([
  ['truncated', '123'],
  ['altered', '54321'],
])('does not copy an original that is %s', async (_damage, storedContent) => {
  const { server, owner } = await startClaimedServer();
  const source = await owner.uploadFile('note.txt', '12345');
  await fs.writeFile(
    server.running.context.dataDirectory.getOriginalPath(source.id),
    storedContent,
  );

  const response = await copyFile(owner, source);

  expect(response.body.error.code).toBe('file_corrupted');
  expect(await owner.listFileNames()).toEqual(['note.txt']);
});
