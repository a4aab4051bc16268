import type { FileItem } from '@homestow/contract';
import { sanitizeFileName } from '../../../domain/backup-name';
import { isApiError } from '../../../domain/errors';
import type { BackupContext } from './backup-context';

/** The directory that receives this phone's backup. It may be renamed or moved on the drive. */
export class TargetDirectory {
  constructor(private readonly context: BackupContext) {}

  getDefaultName(): string {
    return sanitizeFileName(this.context.adapters.phoneInfo.model, 'Phone');
  }

  /** Resolves to null before the first upload, and after the directory was deleted. */
  async findDirectory(): Promise<FileItem | null> {
    const { apiClient, store } = this.context;
    const { targetFolderId } = store.getState().settings;
    try {
      return targetFolderId ? await apiClient.get<FileItem>(`/files/${targetFolderId}`) : null;
    } catch (error) {
      if (isApiError(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  /** The stored id is not verified: an upload to a deleted directory fails with `not_found`. */
  async getDirectoryId(): Promise<string> {
    return this.context.store.getState().settings.targetFolderId ?? this.ensureDirectory();
  }

  /** Creates the directory if it is missing, and returns its id. */
  async ensureDirectory(): Promise<string> {
    const { apiClient, updateSettings } = this.context;
    const { id } =
      (await this.findDirectory()) ??
      (await apiClient.post<FileItem>('/backup/directory', { name: this.getDefaultName() }));
    await updateSettings({ targetFolderId: id });
    return id;
  }
}
