import type { IncomingMessage } from 'node:http';
import querystring from 'node:querystring';
import { CLIENT_MODEL_HEADER, createNameSchema } from '@homestow/contract';
import type { NextFunction, RequestHandler } from 'express';
import { ApiError } from '../../http/api-error';
import type { AuthenticatedUser, SessionService } from './session.service';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set on every route that is added after `requireSession`. */
    user: AuthenticatedUser;
  }
}

const clientModelSchema = createNameSchema(100);

export function getBearerToken(request: IncomingMessage): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthenticated', 'Authorization: must be "Bearer <accessToken>"');
  }
  return token;
}

/** The model only labels a session, so an invalid value is dropped and does not fail the request. */
export function getClientModel(request: IncomingMessage): string | null {
  const headerValue = String(request.headers[CLIENT_MODEL_HEADER] ?? '');
  return clientModelSchema.safeParse(querystring.unescape(headerValue)).data ?? null;
}

export function requireSession(sessionService: SessionService): RequestHandler {
  return async (request, _response, next) => {
    request.user = await sessionService.authenticateAccessToken(getBearerToken(request));
    next();
  };
}

/** Route middleware that admits only the drive's owner. */
export function requireOwner(
  { user }: { user: AuthenticatedUser },
  _response: unknown,
  next: NextFunction,
): void {
  if (user.role !== 'owner') {
    throw new ApiError('forbidden', `this route requires the role owner; the role is ${user.role}`);
  }
  next();
}
