import fs from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { onTestFinished, vi } from 'vitest';
import { FakeCertificateIssuer } from '../../../dev/fakes/server/fake-certificate-issuer';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';
import { trustRootCertificate } from './loopback-tls';
import { findFreePort, waitForOutput } from './relay-process';

function startProgram(program, programArguments, environment) {
  const subprocess = execa(program, programArguments, { env: environment, reject: false });
  onTestFinished(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });
  return subprocess;
}

/** Starts a DNS server that resolves every name to 127.0.0.1, and returns its address. */
async function startDnsServer() {
  const address = `127.0.0.1:${await findFreePort()}`;
  const subprocess = startProgram('pebble-challtestsrv', [
    `-dns01=${address}`,
    `-management=127.0.0.1:${await findFreePort()}`,
    '-defaultIPv4=127.0.0.1',
    ...['-defaultIPv6=', '-http01=', '-https01=', '-tlsalpn01='],
  ]);
  await waitForOutput(subprocess, 'Starting management server');
  return address;
}

/**
 * Starts the ACME test authority, which validates at 127.0.0.1:`validationPort`. Returns the
 * environment of a process that orders from it.
 */
export async function startPebble(validationPort) {
  const directory = await createTemporaryDirectory();
  const [bundlePath, rootPath, configurationPath] = ['api.pem', 'root.pem', 'pebble.json'].map(
    fileName => path.join(directory, fileName),
  );
  const apiIssuer = new FakeCertificateIssuer();
  await fs.writeFile(bundlePath, await apiIssuer.issueCertificate({ hostname: 'localhost' }));
  await fs.writeFile(rootPath, await apiIssuer.getRootCertificate());
  trustRootCertificate(await apiIssuer.getRootCertificate());

  const [apiPort, managementPort] = [await findFreePort(), await findFreePort()];
  const pebble = {
    listenAddress: `127.0.0.1:${apiPort}`,
    managementListenAddress: `127.0.0.1:${managementPort}`,
    certificate: bundlePath,
    privateKey: bundlePath,
    httpPort: validationPort,
    tlsPort: validationPort,
  };
  await fs.writeFile(configurationPath, JSON.stringify({ pebble }));
  startProgram('pebble', ['-config', configurationPath, '-dnsserver', await startDnsServer()], {
    PEBBLE_VA_NOSLEEP: '1',
    PEBBLE_AUTHZREUSE: '0',
  });

  const rootUrl = `https://localhost:${managementPort}/roots/0`;
  trustRootCertificate(await vi.waitFor(async () => (await fetch(rootUrl)).text(), 30_000));
  const directoryUrl = `https://localhost:${apiPort}/dir`;
  await vi.waitFor(() => fetch(directoryUrl), 30_000);
  return { HOMESTOW_ACME_DIRECTORY_URL: directoryUrl, NODE_EXTRA_CA_CERTS: rootPath };
}
