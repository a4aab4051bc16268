import {
  deriveDeviceCode,
  formatIdentityMessage,
  isRemoteUrlOfDevice,
  parseLocalUrl,
  SECOND_MS,
  type DeviceIdentity,
} from '@homestow/contract';
import { ed25519 } from '@noble/curves/ed25519.js';
import { asciiToBytes, bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import { Hex, SHA256 } from 'crypto-es';
import type { RandomSource } from '../domain/adapters/random-source';
import { ConnectionError } from '../domain/errors';
import { parseResponse, sendHttpRequest } from './http';

export const LOCAL_TIMEOUT_MS = 3 * SECOND_MS;
const NONCE_BYTES = 16;

function isAuthenticIdentity(identity: DeviceIdentity, message: string): boolean {
  try {
    const { deviceCode, publicKey, signature = '' } = identity;
    const publicKeyDigest = hexToBytes(SHA256(Hex.parse(publicKey)).toString());
    return (
      deriveDeviceCode(publicKeyDigest) === deviceCode &&
      ed25519.verify(hexToBytes(signature), asciiToBytes(message), hexToBytes(publicKey))
    );
  } catch {
    // The libraries throw for a malformed key or signature.
    return false;
  }
}

/**
 * Runs the challenge-response. When it resolves, the host at `localUrl` holds the private key of
 * the returned device code; the caller compares that code with the one it expects.
 */
export async function fetchLocalIdentity(
  localUrl: string,
  randomSource: RandomSource,
  signal?: AbortSignal,
): Promise<DeviceIdentity> {
  const endpoint = parseLocalUrl(localUrl);
  if (!endpoint) {
    throw new ConnectionError('localUrl is not a private IP address');
  }
  const nonce = bytesToHex(randomSource.generateBytes(NONCE_BYTES));
  const identity = parseResponse<DeviceIdentity>(
    await sendHttpRequest({
      method: 'GET',
      url: `${endpoint.url}/device/identity?nonce=${nonce}`,
      timeoutMs: LOCAL_TIMEOUT_MS,
      signal,
    }),
  );
  if (!isAuthenticIdentity(identity, formatIdentityMessage(nonce, endpoint.address))) {
    throw new ConnectionError('the host at localUrl failed the challenge-response');
  }
  return identity;
}

/** TLS authenticates the host of `remoteUrl`. Both its name and its answer must be `deviceCode`. */
export async function fetchRemoteIdentity(
  remoteUrl: string,
  deviceCode: string,
  signal?: AbortSignal,
): Promise<DeviceIdentity> {
  if (!isRemoteUrlOfDevice(remoteUrl, deviceCode)) {
    throw new ConnectionError('remoteUrl is not https://<deviceCode>.<relay domain>');
  }
  const identity = parseResponse<DeviceIdentity>(
    await sendHttpRequest({ method: 'GET', url: `${remoteUrl}/device/identity`, signal }),
  );
  if (identity.deviceCode !== deviceCode) {
    throw new ConnectionError('the host at remoteUrl has another device code');
  }
  return identity;
}
