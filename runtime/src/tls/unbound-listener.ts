import type { RequestListener } from 'node:http';
import https from 'node:https';
import { SECOND_MS } from '@homestow/contract';

const TLS_HANDSHAKE_TIMEOUT_MS = 20 * SECOND_MS;

/** Creates an HTTPS server without a port. A `CertificateManager` passes it its connections. */
export function createUnboundListener(handleRequest: RequestListener): https.Server {
  const listener = https.createServer(
    { handshakeTimeout: TLS_HANDSHAKE_TIMEOUT_MS },
    handleRequest,
  );
  // Node enforces headersTimeout, and tracks connections for closeAllConnections, from this event.
  listener.emit('listening');
  return listener;
}
