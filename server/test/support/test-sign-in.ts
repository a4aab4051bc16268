import { DEFAULT_CAPTCHA_ANSWER } from '../../../dev/fakes/server/fake-captcha-text-source';
import { getSuccessBody, TestClient } from './test-client';
import { OWNER_CLAIM } from './test-server';

export async function createCaptchaId(server) {
  return getSuccessBody(await server.anonymous.get('/captcha')).id;
}

/** Sends the owner's correct sign-in with a new captcha, except for what `fields` replaces. */
export async function sendSignIn(server, fields = {}, headers = {}) {
  const json = {
    deviceCode: server.running.deviceCode,
    username: OWNER_CLAIM.username,
    password: OWNER_CLAIM.password,
    captchaId: fields.captchaId ?? (await createCaptchaId(server)),
    answer: DEFAULT_CAPTCHA_ANSWER,
    ...fields,
  };
  return server.anonymous.sendRequest('POST', '/auth/sign-in', { json, headers });
}

/** Returns a client with a new session. */
export async function createSignedInClient(server, fields, headers) {
  return new TestClient(server, getSuccessBody(await sendSignIn(server, fields, headers)));
}

export async function failSignIns(server, attemptCount, fields = { password: 'wrong password' }) {
  for (let index = 0; index < attemptCount; index++) {
    await sendSignIn(server, fields);
  }
}

export function refreshSession(client) {
  return client.post('/auth/refresh', { refreshToken: client.session.refreshToken });
}
