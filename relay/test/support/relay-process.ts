import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { FakeCertificateIssuer } from '../../../dev/fakes/server/fake-certificate-issuer';
import { CertificateStore } from '../../../runtime/src/tls/certificate-store';

export const RELAY_TOKEN = 'token-of-the-test-relay';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** The port is below the ephemeral range, so no outgoing connection takes it during a restart. */
export async function findFreePort() {
  const port = randomInt(10_000, 20_000);
  const listener = net.createServer();
  try {
    await once(listener.listen(port, '127.0.0.1'), 'listening');
  } catch {
    return findFreePort();
  }
  await once(listener.close(), 'close');
  return port;
}

/** The settings that a relay and its drives share. The ACME directory is the relay's own 401. */
export function createRelayEnvironment(port) {
  return {
    HOMESTOW_RELAY_URL: `https://localhost:${port}`,
    HOMESTOW_RELAY_TOKEN: RELAY_TOKEN,
    HOMESTOW_RELAY_LISTEN_HOST: '127.0.0.1',
    HOMESTOW_RELAY_LISTEN_PORT: String(port),
    HOMESTOW_ACME_DIRECTORY_URL: `https://localhost:${port}/directory`,
    HOMESTOW_FCM_CREDENTIALS_FILE: '',
  };
}

/** Resolves when `subprocess` has printed `text`, and rejects if it exits first. */
export function waitForOutput(subprocess, text) {
  return new Promise((resolve, reject) => {
    let output = '';
    subprocess.stdout.on('data', chunk => {
      output += chunk;
      if (output.includes(text)) {
        resolve();
      }
    });
    subprocess.then(({ stderr }) => reject(new Error(`exited before "${text}": ${stderr}`)));
  });
}

/** The production entry point of the relay, in its own process. */
class RelayProcess {
  nodeArguments = [];
  rootCertificate = '';

  constructor(
    readonly port,
    readonly dataDirectory,
    readonly environment,
  ) {}

  /** Stores a certificate of a test authority, so that the relay orders none. */
  async installTestCertificate() {
    const issuer = new FakeCertificateIssuer();
    const store = new CertificateStore(path.join(this.dataDirectory, 'tls/localhost'), 'localhost');
    await store.writeCertificate(await issuer.issueCertificate({ hostname: 'localhost' }));
    this.rootCertificate = await issuer.getRootCertificate();
  }

  async start() {
    this.subprocess = execa('node', ['--import', 'tsx', ...this.nodeArguments, MAIN_PATH], {
      env: {
        HOMESTOW_LOG_LEVEL: 'info',
        HOMESTOW_RELAY_DATA_DIRECTORY: this.dataDirectory,
        ...this.environment,
      },
      reject: false,
    });
    await waitForOutput(this.subprocess, 'relay started');
  }

  stop(signal = 'SIGTERM') {
    this.subprocess?.kill(signal);
    return this.subprocess;
  }

  async destroy() {
    await this.stop();
    await fs.rm(this.dataDirectory, { recursive: true });
  }
}

/** The process is not started yet. The caller must call `destroy`. */
export async function createRelayProcess(environment = {}) {
  const port = await findFreePort();
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-test-'));
  return new RelayProcess(port, dataDirectory, { ...createRelayEnvironment(port), ...environment });
}
