import { once } from 'node:events';
import https from 'node:https';
import { describe, expect, it, vi } from 'vitest';
import { FakeCertificateIssuer } from '../../dev/fakes/server/fake-certificate-issuer';
import { runCli } from '../../server/test/support/run-cli';
import { TestClient } from '../../server/test/support/test-client';
import {
  OWNER_CLAIM,
  startClaimedServer,
  startTestServer,
} from '../../server/test/support/test-server';
import { ConnectionBroker } from '../src/tunnel/connection-broker';
import { startTestRelay } from './support/test-relay';

describe('the relay listener', () => {
  it('rejects a claim', async () => {
    const server = await startTestServer({ relay: await startTestRelay() });

    const response = await server.anonymous.post('/devices/claim', OWNER_CLAIM);

    expect(response.status).toBe(403);
  });

  it('signs no nonce and reveals no free space', async () => {
    const server = await startTestServer({ relay: await startTestRelay() });

    const { body } = await server.anonymous.get('/device/identity?nonce=abc123');

    expect(Object.keys(body).sort()).toEqual([
      'apiVersion',
      'claimed',
      'deviceCode',
      'model',
      'name',
      'publicKey',
    ]);
  });

  it('limits the request rate of each client address separately', async () => {
    const server = await startTestServer({ relay: await startTestRelay() });

    /** Makes the relay see `clientAddress` as the peer of one new loopback connection. */
    async function getRemainingRequestCount(clientAddress) {
      const spy = vi.spyOn(ConnectionBroker.prototype, 'forwardConnection');
      spy.mockImplementation(function forwardFromAddress(socket, clientHello) {
        spy.mockRestore();
        Object.defineProperty(socket, 'remoteAddress', { value: clientAddress });
        this.forwardConnection(socket, clientHello);
      });
      const request = https.get(`${server.url}/device/identity`, { agent: false });
      const [response] = await once(request, 'response');
      return response.resume().headers['ratelimit-remaining'];
    }

    await getRemainingRequestCount('203.0.113.5');

    expect(await getRemainingRequestCount('203.0.113.5')).toBe('598');
    expect(await getRemainingRequestCount('203.0.113.6')).toBe('599');
  });
});

describe('remoteAccessStatus', () => {
  async function expectStatus(serverOptions, expectedStatus) {
    const { owner } = await startClaimedServer(serverOptions);
    await expect
      .poll(async () => (await owner.get('/device')).body.remoteAccessStatus)
      .toBe(expectedStatus);
  }

  it('is disabled without a relay', async () => {
    await expectStatus({}, 'disabled');
  });

  it('is online once the device is registered and has its certificate', async () => {
    const { environment } = await startTestRelay();

    await expectStatus({ environment }, 'online');
  });

  it('is token_rejected for a wrong relay token', async () => {
    const relay = await startTestRelay();
    const environment = { ...relay.environment, HOMESTOW_RELAY_TOKEN: 'token-of-another-relay' };

    await expectStatus({ environment }, 'token_rejected');
  });

  it("is relay_untrusted when the relay's certificate has an unknown authority", async () => {
    const { environment } = await startTestRelay({ isTrusted: false });

    await expectStatus({ environment }, 'relay_untrusted');
  });

  it('is certificate_pending during the first order', async () => {
    const { environment } = await startTestRelay();
    const certificateIssuer = { issueCertificate: () => new Promise(() => {}) };

    await expectStatus({ environment, adapters: { certificateIssuer } }, 'certificate_pending');
  });

  it('is certificate_failed when the authority rejects the order', async () => {
    const { environment } = await startTestRelay();
    const certificateIssuer = new FakeCertificateIssuer();
    certificateIssuer.isValidationFailing = true;

    await expectStatus({ environment, adapters: { certificateIssuer } }, 'certificate_failed');
  });
});

it('reports the remote URL and remote reachability through the relay', async () => {
  const relay = await startTestRelay();
  const { server, owner } = await startClaimedServer({ relay });

  const { body } = await owner.get('/device');

  expect(body).toMatchObject({
    reachability: 'remote',
    remoteUrl: `https://${server.running.deviceCode.toLowerCase()}.localhost:${relay.port}`,
  });
});

it('prints the remote URL on the label', async () => {
  const relay = await startTestRelay();
  const server = await startTestServer({ relay });

  const { stdout } = await runCli(server.dataDirectory, ['print-label'], {
    environment: relay.environment,
  });

  expect(stdout).toContain(server.url);
});

it('gives a link that was made on the local listener a URL that works through the relay', async () => {
  const { server, owner } = await startClaimedServer({ relay: await startTestRelay() });
  const localOwner = new TestClient({ url: server.localUrl }, owner.session);
  const file = await localOwner.uploadFile('recipe.bin');

  const { body: link } = await localOwner.post('/share-links', { fileItemIds: [file.id] });

  expect(link.url).toBe(`${server.url}/s/${link.token}`);
  expect(await (await fetch(link.url)).text()).toContain('recipe.bin');
});
