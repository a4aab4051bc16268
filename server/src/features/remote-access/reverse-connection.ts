import https from 'node:https';
import type { Socket } from 'node:net';
import {
  CONNECTION_PATH_PREFIX,
  HANDSHAKE_TIMEOUT_MS,
  REVERSE_CONNECTION_PROTOCOL,
} from '@homestow/runtime';
import type { RelaySettings } from '../../configuration';

/**
 * Resolves with a socket that carries the TLS stream of the client that waits at the relay under
 * `connectionId`. `relayAddress` is the peer of the control socket, which saves a DNS lookup.
 */
export function openReverseConnection(
  relay: RelaySettings,
  relayAddress: string | undefined,
  connectionId: string,
): Promise<Socket> {
  const { hostname, port } = new URL(`https://${relay.host}`);
  return new Promise((resolve, reject) => {
    const request = https.get({
      host: relayAddress ?? hostname,
      port,
      servername: hostname,
      path: CONNECTION_PATH_PREFIX + connectionId,
      headers: {
        Authorization: `Bearer ${relay.token}`,
        Connection: 'Upgrade',
        Upgrade: REVERSE_CONNECTION_PROTOCOL,
      },
      timeout: HANDSHAKE_TIMEOUT_MS,
    });
    request.on('error', reject);
    request.on('timeout', () =>
      request.destroy(new Error(`the relay did not answer within ${HANDSHAKE_TIMEOUT_MS} ms`)),
    );
    request.on('response', ({ statusCode }) =>
      request.destroy(new Error(`the relay answered with status ${statusCode}`)),
    );
    request.on('upgrade', (_response, socket, head) => {
      socket.on('error', () => socket.destroy());
      socket.setTimeout(0).setNoDelay().unshift(head);
      resolve(socket);
    });
  });
}
