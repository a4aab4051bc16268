import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { normalizeAddress } from '@homestow/contract';
import { sendControlMessage } from '@homestow/runtime';
import type { ClientHello } from '../client-hello';
import type { RelayContext } from '../relay-context';
import type { DeviceRegistry } from './device-registry';

/** Holds each client's connection until its drive opens the matching reverse connection. */
export class ConnectionBroker {
  private readonly pendingSocketsById = new Map<string, Socket>();
  /** Pending and forwarded connections, by hostname and by client address with hostname. */
  private readonly connectionCounts = new Map<string, number>();

  constructor(
    private readonly context: RelayContext,
    private readonly registry: DeviceRegistry,
  ) {}

  /** Closes `socket` if its drive is not registered or has reached a connection limit. */
  forwardConnection(socket: Socket, { hostname, isAcmeValidation }: ClientHello): void {
    const controlSocket = this.registry.findControlSocket(hostname);
    const clientAddress = socket.remoteAddress && normalizeAddress(socket.remoteAddress);
    if (!controlSocket || !clientAddress || !this.admitSocket(socket, hostname, clientAddress)) {
      socket.destroy();
      return;
    }
    const connectionId = randomUUID();
    this.pendingSocketsById.set(connectionId, socket);
    const timer = setTimeout(
      () => this.takePendingSocket(connectionId)?.destroy(),
      this.context.limits.handshakeTimeoutMs,
    );
    socket.once('close', () => {
      clearTimeout(timer);
      this.pendingSocketsById.delete(connectionId);
    });
    sendControlMessage(controlSocket, {
      type: 'connection',
      connectionId,
      clientAddress,
      isAcmeValidation,
    });
  }

  /** Returns the client's socket for the first call with `connectionId`, and undefined after. */
  takePendingSocket(connectionId: string): Socket | undefined {
    const socket = this.pendingSocketsById.get(connectionId);
    this.pendingSocketsById.delete(connectionId);
    return socket;
  }

  /** Counts `socket` against both limits until it closes. Returns false if either is reached. */
  private admitSocket(socket: Socket, hostname: string, clientAddress: string): boolean {
    const { limits, logger } = this.context;
    const clientKey = `${clientAddress} ${hostname}`;
    if (
      this.getCount(hostname) >= limits.maxConnectionsPerDevice ||
      this.getCount(clientKey) >= limits.maxConnectionsPerClient
    ) {
      logger.debug({ hostname }, 'connection limit reached');
      return false;
    }
    for (const key of [hostname, clientKey]) {
      this.addToCount(key, 1);
      socket.once('close', () => this.addToCount(key, -1));
    }
    return true;
  }

  private getCount(key: string): number {
    return this.connectionCounts.get(key) ?? 0;
  }

  private addToCount(key: string, difference: number): void {
    const count = this.getCount(key) + difference;
    if (count > 0) {
      this.connectionCounts.set(key, count);
    } else {
      this.connectionCounts.delete(key);
    }
  }
}
