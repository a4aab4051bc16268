import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import {
  CONNECTION_PATH_PREFIX,
  CONTROL_PATH,
  MAX_CONTROL_MESSAGE_BYTES,
  REVERSE_CONNECTION_PROTOCOL,
} from '@homestow/runtime';
import { WebSocketServer } from 'ws';
import { hasRelayToken } from '../authentication';
import type { RelayContext } from '../relay-context';
import type { ConnectionBroker } from './connection-broker';
import type { DeviceRegistry } from './device-registry';

function formatResponse(status: number, headerLines: string[]): string {
  return [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headerLines, '', ''].join('\r\n');
}

function rejectUpgrade(socket: Socket, status: number): void {
  socket.write(formatResponse(status, ['Connection: close', 'Content-Length: 0']));
  socket.destroySoon();
}

/** pipe() stops reading `source` while `target` is full, so a slow reader costs no memory. */
function forwardBytes(source: Socket, target: Socket, inactivityTimeoutMs: number): void {
  source.setTimeout(inactivityTimeoutMs, () => source.destroy());
  source.once('close', () => target.destroySoon());
  source.pipe(target);
}

/** Handles the two upgrades that drives request: the control socket and a reverse connection. */
export function createUpgradeHandler(
  { configuration, limits }: RelayContext,
  registry: DeviceRegistry,
  broker: ConnectionBroker,
): (request: IncomingMessage, socket: Socket, head: Buffer) => void {
  const controlServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_CONTROL_MESSAGE_BYTES,
  });

  function acceptReverseConnection(connectionId: string, socket: Socket): void {
    const clientSocket = broker.takePendingSocket(connectionId);
    if (!clientSocket) {
      rejectUpgrade(socket, 404);
      return;
    }
    socket.write(
      formatResponse(101, ['Connection: Upgrade', `Upgrade: ${REVERSE_CONNECTION_PROTOCOL}`]),
    );
    forwardBytes(clientSocket, socket, limits.inactivityTimeoutMs);
    forwardBytes(socket, clientSocket, limits.inactivityTimeoutMs);
  }

  return (request, socket, head) => {
    const { url = '' } = request;
    socket.on('error', () => socket.destroy());
    if (!hasRelayToken(request, configuration.token)) {
      rejectUpgrade(socket, 401);
    } else if (url === CONTROL_PATH) {
      controlServer.handleUpgrade(request, socket, head, controlSocket =>
        registry.challengeDevice(controlSocket),
      );
    } else if (url.startsWith(CONNECTION_PATH_PREFIX)) {
      acceptReverseConnection(url.slice(CONNECTION_PATH_PREFIX.length), socket);
    } else {
      rejectUpgrade(socket, 404);
    }
  };
}
