import type { Socket } from 'node:net';
import { SECOND_MS } from '@homestow/contract';
import {
  CONTROL_HEARTBEAT_INTERVAL_MS,
  CONTROL_PATH,
  formatRegistrationMessage,
  HANDSHAKE_TIMEOUT_MS,
  MAX_CONTROL_MESSAGE_BYTES,
  parseControlMessage,
  relayMessageSchema,
  sendControlMessage,
  startHeartbeat,
  type ConnectionRequest,
  type Logger,
  type RelayMessage,
} from '@homestow/runtime';
import { WebSocket } from 'ws';
import type { RelaySettings } from '../../configuration';
import { openReverseConnection } from './reverse-connection';

const MIN_RECONNECT_DELAY_MS = SECOND_MS / 2;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

type TunnelFailure = 'relay_unreachable' | 'relay_untrusted' | 'token_rejected';
type TunnelStatus = 'connecting' | 'registered' | TunnelFailure;

export interface RegistrationKey {
  deviceCode: string;
  publicKey: string;
  signMessage(message: string): string;
}

interface TunnelClientOptions {
  relay: RelaySettings;
  deviceKey: RegistrationKey;
  logger: Logger;
  onRegistered(): void;
  onConnection(socket: Socket, request: ConnectionRequest): void;
}

function isCertificateError({ code = '' }: NodeJS.ErrnoException): boolean {
  return /CERT|UNABLE_TO_VERIFY/.test(code);
}

/** Keeps the drive registered at its relay, and opens a reverse connection for each client. */
export class TunnelClient {
  private status: TunnelStatus = 'connecting';
  private controlSocket?: WebSocket;
  private relayAddress?: string;
  private failureCount = 0;
  /** The registration deadline while a socket is open; the reconnection delay after it closes. */
  private timer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly options: TunnelClientOptions) {}

  getStatus(): TunnelStatus {
    return this.status;
  }

  connect(): void {
    const { relay } = this.options;
    const socket = new WebSocket(`wss://${relay.host}${CONTROL_PATH}`, {
      headers: { Authorization: `Bearer ${relay.token}` },
      maxPayload: MAX_CONTROL_MESSAGE_BYTES,
    });
    this.controlSocket = socket;
    this.timer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);

    let failure: TunnelFailure = 'relay_unreachable';
    let reason: string | undefined;
    socket.on('unexpected-response', (_request, { statusCode }) => {
      failure = statusCode === 401 ? 'token_rejected' : failure;
      reason = `the relay answered with status ${statusCode}`;
      socket.terminate();
    });
    socket.on('error', (error: NodeJS.ErrnoException) => {
      failure = isCertificateError(error) ? 'relay_untrusted' : failure;
      reason ??= error.code ?? error.message;
    });
    socket.on('upgrade', response => {
      this.relayAddress = response.socket.remoteAddress;
    });
    socket.on('open', () => startHeartbeat(socket, CONTROL_HEARTBEAT_INTERVAL_MS));
    // Only a connection that lasts resets the backoff: two drives with one key displace each other.
    socket.on('pong', () => {
      this.failureCount = 0;
    });
    socket.on('message', data =>
      this.handleMessage(socket, parseControlMessage(relayMessageSchema, data)),
    );
    socket.on('close', () => this.scheduleReconnection(failure, reason));
  }

  /** Leaves the reverse connections open, so that their requests can finish. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.controlSocket?.terminate();
  }

  private handleMessage(socket: WebSocket, message: RelayMessage | null): void {
    const { relay, deviceKey, logger, onRegistered } = this.options;
    switch (message?.type) {
      case 'challenge':
        sendControlMessage(socket, {
          deviceCode: deviceKey.deviceCode,
          publicKey: deviceKey.publicKey,
          signature: deviceKey.signMessage(formatRegistrationMessage(message.nonce, relay.host)),
        });
        break;
      case 'registered':
        clearTimeout(this.timer);
        this.status = 'registered';
        logger.info({ relayHost: relay.host }, 'registered at the relay');
        onRegistered();
        break;
      case 'connection':
        this.acceptClient(message).catch((error: unknown) =>
          logger.debug({ reason: String(error) }, 'reverse connection failed'),
        );
        break;
      default:
        logger.warn('ignored an invalid message from the relay');
    }
  }

  private async acceptClient(request: ConnectionRequest): Promise<void> {
    const { relay, onConnection } = this.options;
    const socket = await openReverseConnection(relay, this.relayAddress, request.connectionId);
    if (this.isStopped) {
      socket.destroy();
    } else {
      onConnection(socket, request);
    }
  }

  private scheduleReconnection(failure: TunnelFailure, reason?: string): void {
    clearTimeout(this.timer);
    if (this.isStopped) {
      return;
    }
    if (this.status !== failure) {
      this.status = failure;
      this.options.logger.warn({ failure, reason }, 'relay connection failed');
    }
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    // The jitter spreads the reconnections of all drives after a relay restart.
    this.timer = setTimeout(() => this.connect(), delayMs * (1 - Math.random() / 2));
  }
}
