/** Why the last replica sync stored no snapshot. */
export type ReplicaFailure = 'unavailable' | 'device_mismatch' | 'disk_full' | 'failed';

export type ReplicaState = 'not_configured' | 'not_initialized' | 'ok' | 'overdue' | ReplicaFailure;

export interface ReplicaStatus {
  state: ReplicaState;
  /** The time of the newest snapshot. Null means that there is no second copy. */
  lastSyncedAt: string | null;
}

export interface VerificationStatus {
  /** The end of the last pass over all originals. */
  lastVerifiedAt: string | null;
  /** Counts the files of all users. */
  corruptedFileCount: number;
}
