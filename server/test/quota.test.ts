import { MEGABYTE } from '@homestow/contract';
import { expect, it } from 'vitest';
import { startClaimedServer } from './support/test-server';

function reserveSpace(client, name, sizeBytes) {
  return client.createUpload(name, name, { sizeBytes });
}

it('admits an upload that fills the quota exactly', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 100);
  await member.uploadFile('first.bin', Buffer.alloc(60));

  expect((await reserveSpace(member, 'second.bin', 40)).status).toBe(201);
});

it('answers 413 for an upload that exceeds the quota', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 100);
  await member.uploadFile('first.bin', Buffer.alloc(60));

  const response = await reserveSpace(member, 'second.bin', 41);

  expect(response).toMatchObject({ status: 413, body: { trashBytes: 0 } });
});

it('admits one of three concurrent 42 MB uploads under a 45 MB quota', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 45 * MEGABYTE);

  const responses = await Promise.all(
    ['a', 'b', 'c'].map(name => reserveSpace(member, name, 42 * MEGABYTE)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 413, 413]);
});

it('releases the reservation of a cancelled upload', async () => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member', 100);
  const { body: upload } = await reserveSpace(member, 'first.bin', 100);

  await member.delete(`/uploads/${upload.id}`);

  expect((await reserveSpace(member, 'second.bin', 100)).status).toBe(201);
});

it('answers 507 for an upload that exceeds the free disk space', async () => {
  const { server, owner } = await startClaimedServer();
  server.adapters.diskSpaceReader.freeBytes = 1_000 * MEGABYTE;

  expect((await reserveSpace(owner, 'video.mp4', 1_001 * MEGABYTE)).status).toBe(507);
});
