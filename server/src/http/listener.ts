import { once } from 'node:events';
import http from 'node:http';
import type https from 'node:https';
import { isIP } from 'node:net';
import { isPrivateAddress, MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { createUnboundListener, OperatorError } from '@homestow/runtime';
import type { Express, NextFunction, Request, Response } from 'express';
import { ApiError } from './api-error';

const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 20;

/** The local listener serves plain HTTP; only the relay listener terminates TLS. */
export function isLocalRequest(request: Request): boolean {
  return !request.secure;
}

function isLocalHostHeader(host = ''): boolean {
  const hostname = host
    .toLowerCase()
    .replace(/:\d+$/, '')
    .replace(/^\[(.*)\]$/, '$1');
  return isIP(hostname) !== 0 || hostname === 'localhost' || /\.local\.?$/.test(hostname);
}

/** The rule of the local listener. The check of `Host` stops DNS rebinding. */
export function isAllowedLocalClient(peerAddress: string | undefined, host?: string): boolean {
  return isPrivateAddress(peerAddress ?? '') && isLocalHostHeader(host);
}

export function guardLocalListener(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const isAllowed = isAllowedLocalClient(request.socket.remoteAddress, request.headers.host);
  if (isLocalRequest(request) && !isAllowed) {
    throw new ApiError(
      'forbidden',
      'the peer address must be private, and Host must be an IP literal, localhost or a .local name',
    );
  }
  next();
}

/** A transfer times out on inactivity, never on its total duration. */
function configureTimeouts(listener: http.Server): void {
  listener.requestTimeout = 0;
  listener.timeout = INACTIVITY_TIMEOUT_MS;
  listener.keepAliveTimeout = INACTIVITY_TIMEOUT_MS;
}

export async function startLocalListener(
  app: Express,
  host: string,
  port: number,
): Promise<http.Server> {
  const listener = http.createServer(app);
  configureTimeouts(listener);
  try {
    await once(listener.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on HOMESTOW_HOST ${host}, HOMESTOW_PORT ${port}: ${String(error)}`,
    );
  }
  return listener;
}

/** The relay listener has no port: its connections arrive through the tunnel. */
export function createRelayListener(app: Express): https.Server {
  const listener = createUnboundListener(app);
  configureTimeouts(listener);
  return listener;
}

/** Stops accepting connections and gives running requests `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function stopListener(listener: http.Server): Promise<void> {
  const deadline = setTimeout(() => listener.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() leaves a keep-alive connection open if its request finishes after the call.
  const poll = setInterval(() => listener.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
  await once(listener.close(), 'close');
  clearTimeout(deadline);
  clearInterval(poll);
}
