import { MINUTE_MS } from '@homestow/contract';
import type { AssetErrorReason, PhotoAsset } from './adapters/photo-library';
import type { FailureReason } from './errors';

const RETRY_DELAYS_MS = [1 * MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];

/** `skipped`: the drive already had the content, or the user deleted it there. */
export type BackupRecordStatus = 'queued' | 'uploading' | 'done' | 'failed' | 'skipped';

export type BackupErrorReason = FailureReason | AssetErrorReason;

export interface BackupRecord extends PhotoAsset {
  contentHash: string | null;
  /** Measured together with `contentHash`; 0 until then. */
  sizeBytes: number;
  fileItemId: string | null;
  status: BackupRecordStatus;
  /** The number of retries that have been scheduled. */
  attempts: number;
  error: BackupErrorReason | null;
  retryAtMs: number;
  /** The user asked to upload the content although it was deleted from the drive. */
  ignoresTombstone: boolean;
}

/** Hashing also sets the name under which the asset is uploaded. */
export type HashedRecord = BackupRecord & { contentHash: string; name: string };

/** How the user sees a record. `stored` content is on the drive; `deleted` content was. */
export type BackupRecordGroup = 'queued' | 'retrying' | 'failed' | 'stored' | 'deleted';

export const QUEUED_FIELDS = {
  status: 'queued',
  fileItemId: null,
  attempts: 0,
  error: null,
  retryAtMs: 0,
} as const;

export function createRecord(asset: PhotoAsset): BackupRecord {
  return { ...asset, ...QUEUED_FIELDS, contentHash: null, sizeBytes: 0, ignoresTombstone: false };
}

export function isHashed(record: BackupRecord): record is HashedRecord {
  return record.contentHash !== null;
}

export function isFinished({ status }: BackupRecord): boolean {
  return status === 'done' || status === 'skipped';
}

export function getRecordGroup(record: BackupRecord): BackupRecordGroup {
  if (isFinished(record)) {
    return record.fileItemId ? 'stored' : 'deleted';
  }
  if (record.status === 'failed') {
    return 'failed';
  }
  return record.error ? 'retrying' : 'queued';
}

export function finishRecord(
  record: HashedRecord,
  status: 'done' | 'skipped',
  fileItemId: string | null,
): HashedRecord {
  return { ...record, status, fileItemId, error: null, ignoresTombstone: false };
}

/** Schedules the next retry, or fails the record after the last one. */
export function applyFailure(
  record: BackupRecord,
  error: BackupErrorReason,
  nowMs: number,
): BackupRecord {
  // The bytes may have changed since they were hashed, so a retry hashes them again.
  const failedRecord = { ...record, error, contentHash: null };
  const delayMs = RETRY_DELAYS_MS[record.attempts];
  if (delayMs === undefined) {
    return { ...failedRecord, status: 'failed' };
  }
  const attempts = record.attempts + 1;
  return { ...failedRecord, status: 'queued', attempts, retryAtMs: nowMs + delayMs };
}

/**
 * Applies the drive's answer for the record's hash: the id of a file with that content, null for
 * content that the user deleted, or undefined for unknown content. Returns `record` if unchanged.
 */
export function applyHashCheck(
  record: HashedRecord,
  fileItemId: string | null | undefined,
): HashedRecord {
  if (fileItemId === undefined || (fileItemId === null && record.ignoresTombstone)) {
    return isFinished(record) ? { ...record, ...QUEUED_FIELDS } : record;
  }
  const isUnchanged = isFinished(record) && record.fileItemId === fileItemId;
  return isUnchanged ? record : finishRecord(record, 'skipped', fileItemId);
}
