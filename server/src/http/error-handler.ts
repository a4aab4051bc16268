import { ERROR_STATUSES, MAX_JSON_BYTES, type ErrorResponse } from '@homestow/contract';
import type { Logger } from '@homestow/runtime';
import type { ErrorRequestHandler, Response } from 'express';
import { ZodError } from 'zod';
import { isDiskFullError } from '../storage/disk-space';
import { ApiError } from './api-error';

const FILE_RESPONSE_HEADERS = ['Content-Type', 'Content-Disposition', 'ETag', 'Last-Modified'];

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    const field = issue?.path.join('.') || 'body';
    return new ApiError('invalid_input', `${field}: ${issue?.message}`, { field });
  }
  if (isDiskFullError(error)) {
    return new ApiError('disk_full', 'the disk has no free space');
  }
  // Errors of Express, its JSON parser and its file sender carry an HTTP status.
  switch (error instanceof Error && 'status' in error ? error.status : undefined) {
    case 400:
    case 415:
      return new ApiError('invalid_input', 'the URL or the JSON body is malformed');
    case 412:
      return new ApiError('precondition_failed', 'a conditional header does not match the file');
    case 413:
      return new ApiError('invalid_input', `body: must have at most ${MAX_JSON_BYTES} bytes`, {
        field: 'body',
      });
    case 416:
      return new ApiError('range_not_satisfiable', 'Range: must start before the end of the file');
    default:
      return new ApiError('internal_error', 'the request failed; see the server log');
  }
}

function sendJsonBody(response: Response, body: ErrorResponse): void {
  response.json(body);
}

/** Routes that a browser opens pass a `sendBody` that renders a page. */
export function createErrorHandler(logger: Logger, sendBody = sendJsonBody): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    if (response.destroyed) {
      return;
    }
    const { code, message, details } = convertToApiError(error);
    if (code === 'internal_error') {
      logger.error({ error, method: request.method, route: request.route?.path }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    FILE_RESPONSE_HEADERS.forEach(name => response.removeHeader(name));
    const body: ErrorResponse = { error: { code, message }, ...details };
    response.status(ERROR_STATUSES[code]).set('Cache-Control', 'no-store');
    sendBody(response, body);
  };
}
