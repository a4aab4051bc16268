import type { PhotoPermission } from './adapters/photo-library';
import type { BackupErrorReason, BackupRecord, BackupRecordGroup } from './backup-record';

/** Selects the assets that are backed up. */
export interface BackupScope {
  includeVideos: boolean;
  /** Null is the whole library, including assets that are in no album. */
  albumIds: string[] | null;
}

export interface BackupSettings extends BackupScope {
  enabled: boolean;
  wifiOnly: boolean;
  targetFolderId: string | null;
  /** The end of the last run that left nothing to upload. */
  lastRunAt: string | null;
  /** When the drive last confirmed the stored hashes. 0 makes the next run check them. */
  verifiedAtMs: number;
}

export type BackupCounts = Record<BackupRecordGroup, number>;

export type PauseReason = BackupErrorReason | 'waiting_for_wifi' | 'phone_offline';

export interface BackupState {
  settings: BackupSettings;
  /** Null until it has been read. */
  permission: PhotoPermission | null;
  /** `current`: a complete scan has seen every change of the library that is known. */
  scanStatus: 'stale' | 'current' | 'failed';
  /** "Back up now" has work left. It runs even while automatic backup is off. */
  isManualRun: boolean;
  isTransferring: boolean;
  pauseReason: PauseReason | null;
  counts: BackupCounts;
}

export interface UploadProgress {
  record: BackupRecord;
  sentBytes: number;
}

export const INITIAL_BACKUP_STATE: BackupState = {
  settings: {
    enabled: false,
    wifiOnly: true,
    includeVideos: true,
    albumIds: null,
    targetFolderId: null,
    lastRunAt: null,
    verifiedAtMs: 0,
  },
  permission: null,
  scanStatus: 'stale',
  isManualRun: false,
  isTransferring: false,
  pauseReason: null,
  counts: { queued: 0, retrying: 0, failed: 0, stored: 0, deleted: 0 },
};

/** `complete` means that every asset on the phone is on the drive; `up_to_date` has exclusions. */
export type BackupStatus =
  | 'off'
  | 'permission_denied'
  | 'no_albums'
  | 'scan_failed'
  | 'paused'
  | 'uploading'
  | 'checking'
  | 'failed'
  | 'retrying'
  | 'up_to_date'
  | 'complete';

type BackupExclusion = 'unselectedPhotos' | 'otherAlbums' | 'videos' | 'deletedItems';

export function isBackupActive({ settings, isManualRun }: BackupState): boolean {
  return settings.enabled || isManualRun;
}

/** Counts the assets that backup will still upload by itself. */
export function countPending({ queued, retrying }: BackupCounts): number {
  return queued + retrying;
}

/** Lists the kinds of assets that are on the phone and that backup leaves out on purpose. */
export function listExclusions({ settings, permission, counts }: BackupState): BackupExclusion[] {
  const conditions: [BackupExclusion, boolean][] = [
    ['unselectedPhotos', permission === 'limited'],
    ['otherAlbums', settings.albumIds !== null],
    ['videos', !settings.includeVideos],
    ['deletedItems', counts.deleted > 0],
  ];
  return conditions.filter(([, isExcluded]) => isExcluded).map(([exclusion]) => exclusion);
}

export function getBackupStatus(state: BackupState): BackupStatus {
  const { settings, permission, scanStatus, isTransferring, pauseReason, counts } = state;
  const hasResult = settings.lastRunAt !== null || counts.failed > 0;
  const isResultCurrent = hasResult && scanStatus === 'current' && countPending(counts) === 0;
  // The first condition that holds decides.
  const conditions: [BackupStatus, boolean][] = [
    ['off', !isBackupActive(state) && !isResultCurrent],
    ['permission_denied', permission === 'denied'],
    ['no_albums', settings.albumIds?.length === 0],
    ['paused', pauseReason !== null],
    ['uploading', counts.queued > 0],
    ['scan_failed', scanStatus === 'failed'],
    ['checking', isTransferring || scanStatus === 'stale'],
    ['failed', counts.failed > 0],
    ['retrying', counts.retrying > 0],
    ['up_to_date', listExclusions(state).length > 0],
  ];
  return conditions.find(([, isMet]) => isMet)?.[0] ?? 'complete';
}
