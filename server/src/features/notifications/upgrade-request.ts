import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { ERROR_STATUSES, type ErrorResponse } from '@homestow/contract';
import { ApiError } from '../../http/api-error';
import { isAllowedLocalClient } from '../../http/listener';
import { getBearerToken } from '../sessions/authentication';
import type { AuthenticatedUser, SessionService } from '../sessions/session.service';

/** An upgrade request bypasses Express, so this applies the checks of its middleware. */
export async function authenticateUpgrade(
  request: IncomingMessage,
  sessionService: SessionService,
): Promise<AuthenticatedUser> {
  const { socket, headers, url = '' } = request;
  const isLocal = !(socket instanceof TLSSocket);
  if (isLocal && !isAllowedLocalClient(socket.remoteAddress, headers.host)) {
    throw new ApiError('forbidden', 'the local listener rejects this peer address or Host');
  }
  if (url.split('?')[0] !== '/events') {
    throw new ApiError('not_found', 'only /events accepts an upgrade');
  }
  return sessionService.authenticateAccessToken(getBearerToken(request));
}

export function rejectUpgrade(socket: Duplex, { code, message }: ApiError): void {
  const status = ERROR_STATUSES[code];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorResponse);
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  socket.end(lines.join('\r\n'), () => socket.destroy());
}
