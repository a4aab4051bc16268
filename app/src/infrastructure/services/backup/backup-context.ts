import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../../data/api-client';
import type { DeviceConnection } from '../../../data/device-connection';
import type { AppAdapters } from '../../../domain/adapters/app-adapters';
import type { BackupRecord } from '../../../domain/backup-record';
import type { BackupSettings, BackupState, UploadProgress } from '../../../domain/backup-state';
import type { NotificationService } from '../notifications/notification.service';
import type { UploadEngine } from '../upload-engine';
import type { BackupQueue } from './backup-queue';

/** The account's services that backup uses. */
export interface BackupDependencies {
  accountKey: string;
  adapters: AppAdapters;
  apiClient: ApiClient;
  connection: DeviceConnection;
  notifications: NotificationService;
  uploadEngine: UploadEngine;
}

/** What the parts of the backup engine share. */
export interface BackupContext extends BackupDependencies {
  queue: BackupQueue;
  store: StoreApi<BackupState>;
  progressStore: StoreApi<UploadProgress | null>;
  updateSettings(changes: Partial<BackupSettings>): Promise<void>;
  /** Called when `record` has failed its last retry. */
  onRecordFailed(record: BackupRecord): Promise<void>;
}
