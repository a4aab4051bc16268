import type { FileDetails, FileItem, ListFilesQuery, Page, TrashItem } from '@homestow/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache, QueryTopic } from '../../data/query-cache';

export type FileFilter = Partial<Omit<ListFilesQuery, 'cursor' | 'limit'>>;

/** A change to a file also shows in the used space, in posts and in links. */
const AFFECTED_TOPICS: QueryTopic[] = ['files', 'account', 'circles', 'shareLinks'];

export class FileService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
  ) {}

  listFiles(filter: FileFilter, cursor: string | null, limit?: number): Promise<Page<FileItem>> {
    return this.apiClient.get('/files', { ...filter, cursor, limit });
  }

  getFile(fileItemId: string): Promise<FileDetails> {
    return this.apiClient.get(`/files/${fileItemId}`);
  }

  listTrash(cursor: string | null, limit?: number): Promise<Page<TrashItem>> {
    return this.apiClient.get('/trash', { cursor, limit });
  }

  createDirectory(parentId: string | null, name: string): Promise<FileItem> {
    return this.applyChange(this.apiClient.post('/files', { parentId, name }));
  }

  renameFile(fileItemId: string, name: string): Promise<FileDetails> {
    return this.applyChange(this.apiClient.patch(`/files/${fileItemId}`, { name }));
  }

  moveFiles(fileItemIds: string[], parentId: string | null): Promise<void> {
    return this.applyChange(this.apiClient.patch('/files', { fileItemIds, parentId }));
  }

  /** Copies the files to the user's root directory. */
  copyFiles(fileItemIds: string[]): Promise<void> {
    const sendRequests = async (): Promise<void> => {
      for (const fileItemId of fileItemIds) {
        await this.apiClient.post(`/files/${fileItemId}/copy`, { parentId: null });
      }
    };
    return this.applyChange(sendRequests());
  }

  trashFiles(fileItemIds: string[]): Promise<void> {
    return this.applyChange(this.apiClient.post('/trash', { fileItemIds }), fileItemIds);
  }

  restoreFiles(fileItemIds: string[]): Promise<void> {
    return this.applyChange(this.apiClient.post('/trash/restore', { fileItemIds }), fileItemIds);
  }

  purgeFiles(fileItemIds: string[]): Promise<void> {
    return this.applyChange(this.apiClient.post('/trash/purge', { fileItemIds }), fileItemIds);
  }

  emptyTrash(): Promise<void> {
    return this.applyChange(this.apiClient.delete('/trash'));
  }

  /** Also refetches after a failure: the drive may have applied a change whose response was lost. */
  private async applyChange<Result>(
    request: Promise<Result>,
    removedIds?: string[],
  ): Promise<Result> {
    try {
      const result = await request;
      if (removedIds) {
        this.removeFromCachedLists(new Set(removedIds));
      }
      return result;
    } finally {
      AFFECTED_TOPICS.forEach(topic => this.queryCache.invalidateTopic(topic));
    }
  }

  /** A long list refetches page by page, so the removed rows would otherwise stay for seconds. */
  private removeFromCachedLists(removedIds: Set<string>): void {
    for (const listName of ['list', 'search', 'trash']) {
      this.queryCache.queryClient.setQueriesData<InfiniteData<Page<FileItem>>>(
        { queryKey: ['files', listName] },
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              items: page.items.filter(item => !removedIds.has(item.id)),
            })),
          },
      );
    }
  }
}
