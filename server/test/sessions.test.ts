import { CLIENT_MODEL_HEADER, HOUR_MS } from '@homestow/contract';
import { expect, it } from 'vitest';
import { advanceClock, startClaimedServer } from './support/test-server';
import { createSignedInClient, refreshSession } from './support/test-sign-in';

it('rejects an access token after an hour', async () => {
  const { owner } = await startClaimedServer();

  advanceClock(HOUR_MS + 1);

  expect((await owner.get('/me')).status).toBe(401);
});

it('authenticates each of many concurrent requests by its own token', async () => {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('member');
  const signedOutMember = await server.createMember('signed_out');
  await signedOutMember.post('/auth/sign-out');
  const clients = Array(10).fill([owner, signedOutMember, member]).flat();

  const responses = await Promise.all(clients.map(client => client.get('/me')));

  expect(responses.map(({ status, body }) => body.id ?? status)).toEqual(
    Array(10).fill([owner.userId, 401, member.userId]).flat(),
  );
});

it('issues a new access token for the refresh token', async () => {
  const { owner } = await startClaimedServer();
  advanceClock(2 * HOUR_MS);

  owner.session = (await refreshSession(owner)).body;

  expect((await owner.get('/me')).status).toBe(200);
});

it('accepts a refresh that is repeated after a lost response', async () => {
  const { owner } = await startClaimedServer();
  await refreshSession(owner);

  owner.session = (await refreshSession(owner)).body;

  expect((await owner.get('/me')).status).toBe(200);
});

it('revokes both tokens at sign-out', async () => {
  const { owner } = await startClaimedServer();

  await owner.post('/auth/sign-out');

  expect((await owner.get('/me')).status).toBe(401);
  expect((await refreshSession(owner)).status).toBe(401);
});

it("lists the user's own sessions with their phone models, the current one first", async () => {
  const { server } = await startClaimedServer();
  await server.createMember('anna');
  const headers = { [CLIENT_MODEL_HEADER]: encodeURIComponent('Téléphone 8') };
  const client = await createSignedInClient(server, {}, headers);

  const firstPage = (await client.get('/me/sessions?limit=1')).body;
  const secondPage = (await client.get(`/me/sessions?cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ clientModel: 'Téléphone 8', isCurrent: true }]);
  expect(secondPage.items).toMatchObject([{ clientModel: null, isCurrent: false }]);
});

it('revokes only the selected session', async () => {
  const { server, owner } = await startClaimedServer();
  const secondClient = await createSignedInClient(server);
  const [, secondSession] = (await owner.get('/me/sessions')).body.items;

  await owner.delete(`/me/sessions/${secondSession.id}`);

  expect((await secondClient.get('/me')).status).toBe(401);
  expect((await owner.get('/me')).status).toBe(200);
});
