import { createHash, createPublicKey, randomUUID, verify } from 'node:crypto';
import { deriveDeviceCode, formatRemoteHost } from '@homestow/contract';
import {
  formatRegistrationMessage,
  parseControlMessage,
  registrationSchema,
  sendControlMessage,
  startHeartbeat,
  type Registration,
} from '@homestow/runtime';
import type { WebSocket } from 'ws';
import type { RelayContext } from '../relay-context';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

function isAuthenticRegistration(registration: Registration, message: string): boolean {
  const rawKey = Buffer.from(registration.publicKey, 'hex');
  if (deriveDeviceCode(createHash('sha256').update(rawKey).digest()) !== registration.deviceCode) {
    return false;
  }
  const publicKey = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: rawKey.toString('base64url') },
  });
  return verify(null, Buffer.from(message), publicKey, Buffer.from(registration.signature, 'hex'));
}

/** The control sockets of the drives that have proved their device code. */
export class DeviceRegistry {
  private readonly socketsByHostname = new Map<string, WebSocket>();

  constructor(private readonly context: RelayContext) {}

  findControlSocket(hostname: string): WebSocket | undefined {
    return this.socketsByHostname.get(hostname);
  }

  /** Registers the drive at `socket` if it signs a fresh nonce with the key of its device code. */
  challengeDevice(socket: WebSocket): void {
    const { configuration, limits, logger } = this.context;
    const nonce = randomUUID();
    const timer = setTimeout(() => socket.terminate(), limits.handshakeTimeoutMs);
    socket.once('close', () => clearTimeout(timer));
    socket.on('error', () => socket.terminate());
    socket.once('message', data => {
      const registration = parseControlMessage(registrationSchema, data);
      const message = formatRegistrationMessage(nonce, configuration.publicHost);
      if (registration && isAuthenticRegistration(registration, message)) {
        clearTimeout(timer);
        this.registerDevice(registration.deviceCode, socket);
      } else {
        logger.warn('registration rejected');
        socket.close(POLICY_VIOLATION_CLOSE_CODE, 'the signature does not prove deviceCode');
      }
    });
    sendControlMessage(socket, { type: 'challenge', nonce });
  }

  private registerDevice(deviceCode: string, socket: WebSocket): void {
    const { configuration, limits, logger } = this.context;
    const hostname = formatRemoteHost(deviceCode, configuration.domain);
    // A drive whose public address changed reconnects before its previous socket times out.
    this.socketsByHostname.get(hostname)?.terminate();
    this.socketsByHostname.set(hostname, socket);
    socket.once('close', () => {
      if (this.socketsByHostname.get(hostname) === socket) {
        this.socketsByHostname.delete(hostname);
        logger.info({ deviceCode }, 'device disconnected');
      }
    });
    startHeartbeat(socket, limits.heartbeatIntervalMs);
    sendControlMessage(socket, { type: 'registered' });
    logger.info({ deviceCode }, 'device registered');
  }
}
