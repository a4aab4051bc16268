import type { FileCategory, FileItem, Page } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';

export interface FileFilter {
  parentId?: string;
  category?: FileCategory;
}

export class FileService {
  constructor(private readonly apiClient: ApiClient) {}

  listFiles(filter: FileFilter, cursor: string | null): Promise<Page<FileItem>> {
    return this.apiClient.get('/files', { ...filter, cursor });
  }
}
