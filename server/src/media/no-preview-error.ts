import type { NoPreviewReason } from '@homestow/contract';

/** Repeating the job gives the same result. Every other error of a media job is transient. */
export class NoPreviewError extends Error {
  override readonly name = 'NoPreviewError';

  constructor(readonly code: NoPreviewReason) {
    super(`the file has no preview: ${code}`);
  }
}

/** Decoders report a failed system call or allocation only as text. */
const SYSTEM_FAILURE_PATTERN =
  /no space left|quota exceeded|input\/output error|too many open files|temporarily unavailable|out of memory|(cannot|failed to) allocate|allocation failed/i;

/** Returns `NoPreviewError` unless `decoderMessage` blames the system instead of the file. */
export function createDecoderError(decoderMessage: string): Error {
  return SYSTEM_FAILURE_PATTERN.test(decoderMessage)
    ? new Error(`the decoder lacked a system resource: ${decoderMessage}`)
    : new NoPreviewError('undecodable');
}
