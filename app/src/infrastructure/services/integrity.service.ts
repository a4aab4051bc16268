import type { FileItem, Page } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';

export class IntegrityService {
  constructor(private readonly apiClient: ApiClient) {}

  /** Lists only the user's own files. */
  listCorruptedFiles(cursor: string | null): Promise<Page<FileItem>> {
    return this.apiClient.get('/corrupted-files', { cursor });
  }
}
