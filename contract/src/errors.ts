import type { NoPreviewReason } from './previews';

import type { Captcha } from './accounts';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  captcha_incorrect: 400,
  credentials_invalid: 400,
  depth_limit_exceeded: 400,
  selection_empty: 400,
  selection_too_large: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  already_claimed: 409,
  file_corrupted: 409,
  member_limit_exceeded: 409,
  offset_mismatch: 409,
  username_taken: 409,
  link_unavailable: 410,
  quota_exceeded: 413,
  precondition_failed: 412,
  range_not_satisfiable: 416,
  hash_mismatch: 422,
  account_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  cast_target_unreachable: 502,
  cast_rejected: 502,
  rendering_interrupted: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Fields that some error responses carry beside `error`. */
export interface ErrorDetails {
  /** `invalid_input`: the path of the rejected field. */
  field?: string;
  /** `not_found` for the thumbnail, image or preview of a readable file. */
  noPreviewReason?: NoPreviewReason;
  /** `offset_mismatch`: the offset at which the upload continues. */
  offset?: number;
  /** `quota_exceeded`, `disk_full`: the bytes that emptying the caller's Trash releases. */
  trashBytes?: number;
  /** `quota_exceeded`, `disk_full`: the bytes to release before the request can succeed. */
  shortfallBytes?: number;
  /** `captcha_incorrect`, `credentials_invalid`: the captcha for the next attempt. */
  captcha?: Captcha;
  /** `account_locked`: the end of the lockout. */
  retryAt?: string;
}

export interface ErrorResponse extends ErrorDetails {
  error: { code: ErrorCode; message: string };
}
