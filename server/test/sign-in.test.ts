import { MINUTE_MS } from '@homestow/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { RandomCaptchaTextSource } from '../src/features/sign-in/captcha-text-source';
import { advanceClock, startClaimedServer, TEST_PASSWORD } from './support/test-server';
import { createCaptchaId, createSignedInClient, sendSignIn } from './support/test-sign-in';

const CAPTCHA_REJECTION = { status: 400, body: { error: { code: 'captcha_incorrect' } } };

it('signs in with a device code, username and answer as people type them', async () => {
  const { server } = await startClaimedServer();
  await server.createMember('anna');

  const client = await createSignedInClient(server, {
    deviceCode: server.running.deviceCode.toLowerCase().replaceAll('-', ' '),
    username: 'Anna ',
    answer: ' hea rt',
  });

  expect((await client.get('/me')).body.username).toBe('anna');
});

it('answers a wrong password, username and device code alike', async () => {
  const { server } = await startClaimedServer();

  const wrongPassword = await sendSignIn(server, { password: 'wrong password' });
  const wrongUsername = await sendSignIn(server, { username: 'nobody' });
  const wrongDevice = await sendSignIn(server, { deviceCode: '0000-0000-0000-0000' });

  expect(wrongPassword.status).toBe(400);
  expect(wrongPassword.body.error.code).toBe('credentials_invalid');
  expect(wrongUsername.body.error).toEqual(wrongPassword.body.error);
  expect(wrongDevice.body.error).toEqual(wrongPassword.body.error);
});

it('signs in while the disk is full', async () => {
  const { server } = await startClaimedServer();

  server.adapters.diskSpaceReader.freeBytes = 0;

  expect((await sendSignIn(server)).status).toBe(200);
});

it('stores an Argon2id hash of the password and no token', async () => {
  const { server, owner } = await startClaimedServer();

  const row = await server.running.context.database.selectRow(
    'SELECT * FROM users JOIN sessions ON userId = users.id',
  );

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  for (const secret of [TEST_PASSWORD, owner.session.accessToken, owner.session.refreshToken]) {
    expect(JSON.stringify(row)).not.toContain(secret);
  }
});

describe('captcha', () => {
  it('is a PNG with a drawing on it', async () => {
    const { server } = await startClaimedServer();

    const [prefix, base64] = (await server.anonymous.get('/captcha')).body.image.split(',');

    const image = sharp(Buffer.from(base64, 'base64'));
    expect(prefix).toBe('data:image/png;base64');
    expect((await image.metadata()).format).toBe('png');
    expect((await image.stats()).channels[0].stdev).toBeGreaterThan(30);
  });

  it('has random text without look-alike characters', () => {
    const textSource = new RandomCaptchaTextSource();

    const texts = Array.from({ length: 1_000 }, () => textSource.generateText());

    expect(new Set(texts).size).toBeGreaterThan(980);
    expect(texts.join('')).not.toMatch(/[0OQD1IL2Z5S6G8BUV]/);
  });

  it('creates no session for a wrong answer with the correct password', async () => {
    const { server, owner } = await startClaimedServer();

    const response = await sendSignIn(server, { answer: 'XXXXX' });

    expect(response).toMatchObject(CAPTCHA_REJECTION);
    expect((await owner.get('/me/sessions')).body.items).toHaveLength(1);
  });

  it.each([{ answer: 'XXXXX' }, { password: 'wrong password' }])(
    'is replaced in the response to %j',
    async wrongFields => {
      const { server } = await startClaimedServer();

      const { captcha } = (await sendSignIn(server, wrongFields)).body;

      expect((await sendSignIn(server, { captchaId: captcha.id })).status).toBe(200);
    },
  );

  it.each([
    ['a correct', {}],
    ['a wrong', { answer: 'XXXXX' }],
  ])('is used up by %s answer', async (_description, fields) => {
    const { server } = await startClaimedServer();
    const captchaId = await createCaptchaId(server);

    await sendSignIn(server, { captchaId, ...fields });

    expect(await sendSignIn(server, { captchaId })).toMatchObject(CAPTCHA_REJECTION);
  });

  it('expires after ten minutes', async () => {
    const { server } = await startClaimedServer();
    const captchaId = await createCaptchaId(server);

    advanceClock(10 * MINUTE_MS);

    expect(await sendSignIn(server, { captchaId })).toMatchObject(CAPTCHA_REJECTION);
  });
});
