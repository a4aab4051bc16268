import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import { startClaimedServer, TEST_PASSWORD } from './support/test-server';
import { refreshSession, sendSignIn } from './support/test-sign-in';

/** The member has one file and one unfinished upload; `dataPaths` holds their bytes. */
async function startServerWithMember() {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('anna');
  const file = await member.uploadFile('notes.txt');
  const upload = (await member.createUpload('video.mp4', '0123456789')).body;
  await member.sendChunk(upload.id, 0, '01234');
  const { dataDirectory } = server.running.context;
  const dataPaths = [
    dataDirectory.getOriginalPath(file.id),
    dataDirectory.getUploadPath(upload.id),
  ];
  return { server, owner, member, dataPaths };
}

/** Until the next restart, the deletion of a removed user's data fails before it reaches the files. */
function interruptDeletion(server) {
  server.running.context.events.on('userRemoving', () => {
    throw new Error('injected fault');
  });
}

function waitForUserCount(server, expectedCount) {
  const { database } = server.running.context;
  return expect.poll(() => database.selectNumber('SELECT COUNT(*) FROM users')).toBe(expectedCount);
}

it('deletes the files and unfinished uploads of the user', async () => {
  const { server, owner, member, dataPaths } = await startServerWithMember();
  expect(dataPaths.filter(existsSync)).toHaveLength(2);

  expect((await owner.delete(`/users/${member.userId}`)).status).toBe(204);

  await waitForUserCount(server, 1);
  expect(dataPaths.filter(existsSync)).toEqual([]);
});

it("keeps another user's file with the same content", async () => {
  const { server, owner, member } = await startServerWithMember();
  const ownerFile = await owner.uploadFile('notes.txt');

  await owner.delete(`/users/${member.userId}`);

  await waitForUserCount(server, 1);
  expect(String(await owner.downloadFile(ownerFile.id))).toBe('content of notes.txt');
});

it('ends all access before the data is deleted', async () => {
  const { server, owner, member } = await startServerWithMember();
  interruptDeletion(server);

  await owner.delete(`/users/${member.userId}`);

  expect((await member.get('/me')).status).toBe(401);
  expect((await refreshSession(member)).status).toBe(401);
  expect((await sendSignIn(server, { username: 'anna' })).status).toBe(400);
});

it('gives the username to a new, empty account before the data is deleted', async () => {
  const { server, owner, member } = await startServerWithMember();
  interruptDeletion(server);
  await owner.delete(`/users/${member.userId}`);

  await owner.post('/users', { username: 'anna', password: TEST_PASSWORD });

  expect((await owner.get('/users')).body.items).toMatchObject([
    { username: 'owner' },
    { username: 'anna', usedBytes: 0 },
  ]);
});

it('finishes an interrupted deletion after a restart', async () => {
  const { server, owner, member, dataPaths } = await startServerWithMember();
  interruptDeletion(server);
  await owner.delete(`/users/${member.userId}`);
  await server.stop();
  expect(dataPaths.some(existsSync)).toBe(true);

  await server.start();

  await waitForUserCount(server, 1);
  expect(dataPaths.filter(existsSync)).toEqual([]);
});

it('answers 409 when the owner removes themselves', async () => {
  const { owner } = await startClaimedServer();

  expect((await owner.delete(`/users/${owner.userId}`)).status).toBe(409);
  expect((await owner.get('/me')).status).toBe(200);
});
