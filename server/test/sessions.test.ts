import { HOUR_MS } from '@homestow/contract';
import { expect, it } from 'vitest';
import { advanceClock, startClaimedServer } from './support/test-server';

function refreshSession(client) {
  return client.post('/auth/refresh', { refreshToken: client.session.refreshToken });
}

it('rejects an access token after an hour', async () => {
  const { owner } = await startClaimedServer();

  advanceClock(HOUR_MS + 1);

  expect((await owner.get('/me')).status).toBe(401);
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
