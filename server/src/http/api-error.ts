import type { ErrorCode, ErrorDetails } from '@homestow/contract';

/** An error that the error handler sends to the client, with the status of its `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}
