import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { expect, it } from 'vitest';
import { startTestRelay } from '../../relay/test/support/test-relay';
import { advanceClock, startClaimedServer } from './support/test-server';
import { createCaptchaId, failSignIns, sendSignIn } from './support/test-sign-in';

async function startLockedServer() {
  const { server, owner } = await startClaimedServer();
  await failSignIns(server, 5);
  return { server, owner };
}

it('answers 423 with the retry time after five failures, even to the correct password', async () => {
  const { server } = await startLockedServer();

  const response = await sendSignIn(server);

  expect(response).toMatchObject({ status: 423, body: { error: { code: 'account_locked' } } });
  expect(Math.ceil((Date.parse(response.body.retryAt) - Date.now()) / MINUTE_MS)).toBe(15);
});

it('unlocks after 15 minutes, despite attempts during the lockout', async () => {
  const { server } = await startLockedServer();
  advanceClock(10 * MINUTE_MS);
  await failSignIns(server, 5);

  advanceClock(5 * MINUTE_MS);

  expect((await sendSignIn(server)).status).toBe(200);
});

it('stays locked after a restart', async () => {
  const { server } = await startLockedServer();

  await server.restart();

  expect((await sendSignIn(server)).status).toBe(423);
});

it('leaves existing sessions and other users unaffected', async () => {
  const { server, owner } = await startLockedServer();
  await server.createMember('anna');

  expect((await owner.get('/me')).status).toBe(200);
  expect((await sendSignIn(server, { username: 'anna' })).status).toBe(200);
});

it('does not count failures that are more than 15 minutes old', async () => {
  const { server } = await startClaimedServer();
  await failSignIns(server, 4);
  advanceClock(16 * MINUTE_MS);

  await failSignIns(server, 1);

  expect((await sendSignIn(server)).status).toBe(200);
});

it('still locks after a failure that was recorded while the clock ran ahead', async () => {
  const { server } = await startClaimedServer();
  await failSignIns(server, 1);
  advanceClock(-DAY_MS);

  await failSignIns(server, 5);

  expect((await sendSignIn(server)).status).toBe(423);
});

it('resets the count at a successful sign-in', async () => {
  const { server } = await startClaimedServer();
  await failSignIns(server, 4);
  await sendSignIn(server);

  await failSignIns(server, 1);

  expect((await sendSignIn(server)).status).toBe(200);
});

it('checks only five of twelve concurrent guesses', async () => {
  const { server } = await startClaimedServer();
  const captchaIds = await Promise.all(Array.from({ length: 12 }, () => createCaptchaId(server)));

  const responses = await Promise.all(
    captchaIds.map(captchaId => sendSignIn(server, { captchaId, password: 'wrong password' })),
  );

  const statuses = responses.map(response => response.status).sort();
  expect(statuses).toEqual([...Array(5).fill(400), ...Array(7).fill(423)]);
});

it('locks an unknown username like a known one', async () => {
  const { server } = await startClaimedServer();

  await failSignIns(server, 5, { username: 'nobody' });

  expect((await sendSignIn(server, { username: 'nobody' })).status).toBe(423);
});

it('counts wrong captcha answers on the local listener', async () => {
  const { server } = await startClaimedServer();

  await failSignIns(server, 5, { answer: 'XXXXX' });

  expect((await sendSignIn(server)).status).toBe(423);
});

it.each([
  [{ answer: 'XXXXX' }, 200],
  [{ password: 'wrong password' }, 423],
])('through the relay, five attempts with %j lead to %i', async (wrongFields, expectedStatus) => {
  const { server } = await startClaimedServer({ relay: await startTestRelay() });

  await failSignIns(server, 5, wrongFields);

  expect((await sendSignIn(server)).status).toBe(expectedStatus);
});
