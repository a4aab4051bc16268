import type { Socket } from 'node:net';
import type { Server, TLSSocket } from 'node:tls';

interface PendingConnection {
  socket: Socket;
  clientAddress: string;
}

/**
 * Tracks reverse connections until their TLS handshake ends, and then gives each TLS socket the
 * address of its client in place of the relay's, so that rate limits apply to each client.
 */
export class ReverseConnectionTable {
  /** A TLS socket has no public reference to the socket that it wraps, but it has the same port. */
  private readonly connectionsByLocalPort = new Map<number | undefined, PendingConnection>();

  constructor(listener: Server) {
    listener.prependListener('secureConnection', socket => this.assignClientAddress(socket));
  }

  addConnection(socket: Socket, clientAddress: string): void {
    const { localPort } = socket;
    this.connectionsByLocalPort.set(localPort, { socket, clientAddress });
    socket.once('close', () => this.connectionsByLocalPort.delete(localPort));
  }

  closePendingConnections(): void {
    this.connectionsByLocalPort.forEach(({ socket }) => socket.destroy());
  }

  private assignClientAddress(tlsSocket: TLSSocket): void {
    const connection = this.connectionsByLocalPort.get(tlsSocket.localPort);
    this.connectionsByLocalPort.delete(tlsSocket.localPort);
    Object.defineProperty(tlsSocket, 'remoteAddress', { value: connection?.clientAddress });
  }
}
