import { once } from 'node:events';
import http from 'node:http';
import { expect, it } from 'vitest';
import { parseConfiguration } from '../src/configuration';
import { isAllowedLocalClient } from '../src/http/listener';
import { startClaimedServer, startTestServer, TEST_PASSWORD } from './support/test-server';

it('rejects a Host header that DNS rebinding would produce', async () => {
  const server = await startTestServer();

  const request = http.get(`${server.url}/device/identity`, { headers: { Host: 'site.example' } });
  const [response] = await once(request, 'response');

  expect(response.resume().statusCode).toBe(403);
});

it.each([
  ['192.168.1.20', '192.168.1.2:8470', true],
  ['::ffff:10.0.0.7', 'drive.local:8470', true],
  ['100.101.102.103', '[fd7a::1]:8470', true],
  ['203.0.113.5', '192.168.1.2:8470', false],
  ['192.168.1.20', 'drive.local.example', false],
])('local listener: peer %s with Host %s is allowed: %s', (peerAddress, host, expected) => {
  expect(isAllowedLocalClient(peerAddress, host)).toBe(expected);
});

it('answers 400 for malformed JSON', async () => {
  const { owner } = await startClaimedServer();

  const response = await owner.sendRequest('POST', '/uploads', {
    body: '{"name":',
    headers: { 'Content-Type': 'application/json' },
  });

  expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
});

it('answers 400, not 413, for a JSON body over 1 MB', async () => {
  const { owner } = await startClaimedServer();

  const response = await owner.post('/uploads', { name: 'a'.repeat(1_000_001) });

  expect(response.status).toBe(400);
});

it('logs no password, token or file name', async () => {
  const { server, owner } = await startClaimedServer();
  const file = await owner.uploadFile('diagnosis.jpg', 'not an image');

  await owner.get(`/files/${file.id}/thumbnail`);
  await owner.get('/files?search=diagnosis');

  const log = server.logLines.join('');
  expect(log).toContain('/files/:id/thumbnail');
  for (const secret of ['diagnosis', TEST_PASSWORD, owner.session.accessToken]) {
    expect(log).not.toContain(secret);
  }
});

it('does not advertise a server that is bound to loopback', async () => {
  const server = await startTestServer();

  expect(server.adapters.serviceAdvertiser.advertisement).toBeNull();
});

it('names an invalid setting', () => {
  expect(() => parseConfiguration({ HOMESTOW_PORT: 'eighty' })).toThrow(/HOMESTOW_PORT/);
});

it('uses the default of an empty setting', () => {
  expect(parseConfiguration({ HOMESTOW_PORT: ' ' }).port).toBe(8470);
});
