import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';

const CLIENT_EMAIL = 'relay@test-project.example';
const KEY_PAIR = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function createFcmError(status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, details } } };
}

/** Serves Google's token endpoint and FCM's send route on loopback. */
export async function startFakeFcm() {
  const fcm = { messages: [], queuedErrors: [], tokenRequestCount: 0, environment: {} };
  const app = express();
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close().closeAllConnections());
  const url = `http://127.0.0.1:${listener.address().port}`;

  app.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, KEY_PAIR.publicKey, {
      algorithms: ['RS256'],
      audience: `${url}/token`,
      issuer: CLIENT_EMAIL,
    });
    fcm.tokenRequestCount++;
    response.json({ access_token: `token for ${payload.scope}`, expires_in: 3_599 });
  });

  app.post('/v1/projects/test-project/messages\\:send', express.json(), (request, response) => {
    const isAuthorized = request.headers.authorization?.endsWith('/auth/firebase.messaging');
    const error = isAuthorized ? fcm.queuedErrors.shift() : createFcmError(401);
    if (error) {
      response.status(error.status).set('Retry-After', '0').json(error.body);
    } else {
      fcm.messages.push(request.body.message);
      response.json({ name: 'projects/test-project/messages/1' });
    }
  });

  const credentialsPath = path.join(await createTemporaryDirectory(), 'service-account.json');
  const credentials = {
    project_id: 'test-project',
    client_email: CLIENT_EMAIL,
    private_key: KEY_PAIR.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  await fs.writeFile(credentialsPath, JSON.stringify(credentials));
  fcm.environment = { HOMESTOW_FCM_CREDENTIALS_FILE: credentialsPath, HOMESTOW_FCM_URL: url };
  return fcm;
}
