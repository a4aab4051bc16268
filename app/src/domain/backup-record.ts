export type BackupRecordStatus = 'queued' | 'uploading' | 'done' | 'failed' | 'skipped';

export interface BackupRecord {
  localAssetId: string;
  name: string;
  isVideo: boolean;
  takenAtMs: number;
  contentHash: string | null;
  fileItemId: string | null;
  status: BackupRecordStatus;
  attempts: number;
  error: string | null;
}
