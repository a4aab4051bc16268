import { MINUTE_MS } from '@homestow/contract';
import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from './api-error';

/** Counts by client address unless `options` differ. Every call creates a separate counter. */
export function limitRequestRate(
  requestsPerMinute: number,
  options: Partial<Pick<Options, 'keyGenerator' | 'skipSuccessfulRequests'>> = {},
): RequestHandler {
  return rateLimit({
    ...options,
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
