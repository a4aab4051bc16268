import { createLogger } from '@homestow/runtime';
import { onTestFinished, vi } from 'vitest';
import { FakeCertificateIssuer } from '../../../dev/fakes/server/fake-certificate-issuer';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';
import { parseRelayConfiguration } from '../../src/configuration';
import { startRelay } from '../../src/relay';
import { RELAY_LIMITS } from '../../src/relay-context';
import { trustRootCertificate } from './loopback-tls';
import { createRelayEnvironment, createRelayProcess, findFreePort } from './relay-process';

/** Starts the relay in this process. It stops when the current test ends. */
export async function startTestRelay({ limits, environment, isTrusted = true } = {}) {
  const port = await findFreePort();
  const issuer = new FakeCertificateIssuer();
  const trustedIssuer = isTrusted ? issuer : new FakeCertificateIssuer();
  trustRootCertificate(await trustedIssuer.getRootCertificate());
  const configuration = parseRelayConfiguration({
    ...createRelayEnvironment(port),
    HOMESTOW_RELAY_DATA_DIRECTORY: await createTemporaryDirectory(),
    ...environment,
  });

  const logLines = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const context = { configuration, limits: { ...RELAY_LIMITS, ...limits }, logger };
  const { stop } = await startRelay(context, issuer);
  onTestFinished(stop);
  await vi.waitUntil(() => logLines.join().includes('certificate issued'), 30_000);
  return {
    port,
    url: `https://localhost:${port}`,
    environment: createRelayEnvironment(port),
    logLines,
  };
}

/** Starts the relay in its own process. It stops when the current test ends. */
export async function startRelayProcess({ environment, nodeArguments = [] } = {}) {
  const relay = await createRelayProcess(environment);
  onTestFinished(() => relay.destroy());
  relay.nodeArguments = nodeArguments;
  await relay.installTestCertificate();
  trustRootCertificate(relay.rootCertificate);
  await relay.start();
  return relay;
}
