import type { ErrorCode, ErrorDetails, ErrorResponse } from '@homestow/contract';

/** The drive answered with an error. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor({ error, ...details }: ErrorResponse) {
    super(error.message);
    this.code = error.code;
    this.details = details;
  }
}

/** The drive did not answer, or the host that answered is not the drive. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The caller's abort signal stopped the operation. */
export class CancellationError extends Error {
  override readonly name = 'CancellationError';
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new CancellationError('the operation was aborted by its signal');
  }
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Identifies the text that the user reads for an error. */
export type FailureReason = ErrorCode | 'unreachable' | 'unexpected';

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof ConnectionError ? 'unreachable' : 'unexpected';
}
