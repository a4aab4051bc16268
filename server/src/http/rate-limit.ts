import { MINUTE_MS } from '@homestow/contract';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './api-error';

/** Limits the requests of each client address. Every call creates a separate counter. */
export function limitRequestRate(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // No HTTP proxy is trusted, so forwarding headers are ignored on purpose.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `the limit is ${requestsPerMinute} requests a minute`)),
  });
}
