import {
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  randomUUID,
  sign,
} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { deriveDeviceCode } from '@homestow/contract';
import { syncPath } from '../../storage/durable-file';
import { hasErrorCode, statIfExists } from '../../storage/file-system';

const ED25519_KEY_BYTES = 32;

export interface DeviceKey {
  deviceCode: string;
  /** The raw Ed25519 public key in hexadecimal. */
  publicKey: string;
  /** Returns a hexadecimal signature. Each kind of `message` must have its own prefix. */
  signMessage(message: string): string;
}

async function createKeyFile(keyPath: string): Promise<void> {
  const pem = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  const temporaryPath = `${keyPath}.${randomUUID()}`;
  await fs.writeFile(temporaryPath, pem, { mode: 0o600, flush: true });
  try {
    // Unlike rename(), link() cannot replace a key that the CLI created at the same time.
    await fs.link(temporaryPath, keyPath);
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) {
      throw error;
    }
  } finally {
    await fs.rm(temporaryPath);
  }
  await syncPath(path.dirname(keyPath));
}

async function readDeviceKey(keyPath: string): Promise<DeviceKey> {
  const privateKey = createPrivateKey(await fs.readFile(keyPath));
  const rawPublicKey = createPublicKey(privateKey)
    .export({ type: 'spki', format: 'der' })
    .subarray(-ED25519_KEY_BYTES);
  return {
    deviceCode: deriveDeviceCode(createHash('sha256').update(rawPublicKey).digest()),
    publicKey: rawPublicKey.toString('hex'),
    signMessage: message => sign(null, Buffer.from(message), privateKey).toString('hex'),
  };
}

/** Loads the drive's key from `keyPath`, and generates it on the first start. */
export async function loadDeviceKey(keyPath: string): Promise<DeviceKey> {
  if (!(await statIfExists(keyPath))) {
    await createKeyFile(keyPath);
  }
  return readDeviceKey(keyPath);
}

/** Returns null if `keyPath` is missing, unreadable or not a key. */
export function readDeviceCode(keyPath: string): Promise<string | null> {
  return readDeviceKey(keyPath).then(
    deviceKey => deviceKey.deviceCode,
    () => null,
  );
}
