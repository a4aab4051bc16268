import { ApiError, getFailureReason, type FailureReason } from './errors';

export interface UploadFailure {
  /** `unreadable`: the app has no copy of the picked file, so a retry cannot succeed. */
  reason: FailureReason | 'unreadable';
  fitsAfterEmptyingTrash: boolean;
}

/** One picked file in the upload queue. Its `id` is also the id of its private copy. */
export interface UploadEntry {
  id: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number;
  parentId: string | null;
  status: 'copying' | 'queued' | 'done' | 'failed';
  contentHash?: string;
  /** The drive's id of the upload, once the space is reserved. */
  uploadId?: string;
  failure?: UploadFailure;
}

export const UNREADABLE_FAILURE: UploadFailure = {
  reason: 'unreadable',
  fitsAfterEmptyingTrash: false,
};

export function createUploadFailure(error: unknown): UploadFailure {
  const { trashBytes = 0, shortfallBytes = Infinity } =
    error instanceof ApiError ? error.details : {};
  return { reason: getFailureReason(error), fitsAfterEmptyingTrash: trashBytes >= shortfallBytes };
}

export function isPendingUpload({ status }: UploadEntry): boolean {
  return status === 'copying' || status === 'queued';
}

export function isRetryableUpload({ failure }: UploadEntry): boolean {
  return failure !== undefined && !['unreadable', 'invalid_input'].includes(failure.reason);
}
