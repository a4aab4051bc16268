import { once } from 'node:events';
import tls from 'node:tls';
import { DAY_MS } from '@homestow/contract';
import { AcmeCertificateIssuer } from '@homestow/runtime';
import { expect, it, onTestFinished, vi } from 'vitest';
import { advanceClock, startClaimedServer } from '../../server/test/support/test-server';
import { startPebble } from './support/pebble';
import { createRelayProcess } from './support/relay-process';

/** Neither the relay nor the server has a certificate at the start. */
async function startWithPebble() {
  const relay = await createRelayProcess();
  onTestFinished(() => relay.destroy());
  const relayUrl = `https://relay.localhost:${relay.port}`;
  Object.assign(relay.environment, await startPebble(relay.port), { HOMESTOW_RELAY_URL: relayUrl });
  await relay.start();
  await vi.waitFor(() => fetch(`${relayUrl}/health`), { timeout: 60_000, interval: 200 });
  const adapters = { certificateIssuer: new AcmeCertificateIssuer() };
  return { relayUrl, ...(await startClaimedServer({ relay, adapters })) };
}

async function fetchCertificate(url) {
  const { hostname, port } = new URL(url);
  const socket = tls.connect({ host: hostname, servername: hostname, port });
  await once(socket, 'secureConnect');
  const certificate = socket.getPeerX509Certificate();
  socket.destroy();
  return certificate;
}

it('obtains the certificates of the relay and, through it, of a device', async () => {
  const { relayUrl, server, owner } = await startWithPebble();

  expect((await fetchCertificate(relayUrl)).issuer).toContain('Pebble Intermediate CA');
  expect((await fetchCertificate(server.url)).issuer).toContain('Pebble Intermediate CA');
  expect((await owner.get('/me')).body.username).toBe('owner');
});

it('renews a certificate that is about to expire', async () => {
  const { server } = await startWithPebble();
  const { serialNumber, validTo } = await fetchCertificate(server.url);

  advanceClock(Date.parse(validTo) - Date.now() - DAY_MS);
  await server.restart();

  await expect
    .poll(async () => (await fetchCertificate(server.url)).serialNumber, { interval: 200 })
    .not.toBe(serialNumber);
});
