import type { Page, ShareLink } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';

export class ShareLinkService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
  ) {}

  listLinks(cursor: string | null): Promise<Page<ShareLink>> {
    return this.apiClient.get('/share-links', { cursor, limit: 30 });
  }

  async createLink(fileItemIds: string[]): Promise<ShareLink> {
    const link = await this.apiClient.post<ShareLink>('/share-links', { fileItemIds });
    this.queryCache.scheduleInvalidation('shareLinks');
    return link;
  }

  async setIncludeLocation(shareLinkId: string, includeLocation: boolean): Promise<void> {
    await this.apiClient.patch(`/share-links/${shareLinkId}`, { includeLocation });
    await this.queryCache.invalidateTopic('shareLinks');
  }

  async revokeLink(shareLinkId: string): Promise<void> {
    await this.apiClient.delete(`/share-links/${shareLinkId}`);
    await this.queryCache.invalidateTopic('shareLinks');
  }
}
