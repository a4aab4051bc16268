import type { Logger } from '@homestow/runtime';
import type { RequestHandler } from 'express';

/** Logs the route pattern in place of the URL, which can hold a token or a search term. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger[response.statusCode >= 400 ? 'info' : 'debug'](entry, 'request finished');
    });
    next();
  };
}
