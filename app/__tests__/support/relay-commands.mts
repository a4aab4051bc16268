import { setTimeout } from 'node:timers/promises';
import { trustRootCertificate } from '../../../relay/test/support/loopback-tls';
import { createRelayProcess } from '../../../relay/test/support/relay-process';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

async function waitUntil(condition) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!condition()) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** The commands of device-process.mts for the relay of a server. */
export function createRelayCommands(servers) {
  const relays = new Map();
  return {
    async createRelay(id) {
      const relay = await createRelayProcess();
      relays.set(id, relay);
      await relay.installTestCertificate();
      trustRootCertificate(relay.rootCertificate);
      return { environment: relay.environment, rootCertificate: relay.rootCertificate };
    },

    startRelay: id => relays.get(id).start(),

    async killRelay(id) {
      await relays.get(id).stop('SIGKILL');
    },

    destroyRelay: id => relays.get(id).destroy(),

    async waitForRemoteAccess(id) {
      const { services, adapters } = servers.get(id);
      await waitUntil(() => services.remoteAccess.getStatus() === 'online');
      const rootCertificate = await adapters.certificateIssuer.getRootCertificate();
      return { remoteUrl: services.remoteAccess.getRemoteUrl(), rootCertificate };
    },

    async waitForEventSocket(id, accessToken) {
      const { session, eventHub } = servers.get(id).services;
      const { sessionId } = await session.authenticateAccessToken(accessToken);
      await waitUntil(() => eventHub.hasSocket(sessionId));
    },
  };
}
