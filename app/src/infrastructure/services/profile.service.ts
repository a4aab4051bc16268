import type {
  ChangePasswordRequest,
  Page,
  SessionSummary,
  StorageUsage,
  User,
} from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';

/** The signed-in user's own account. */
export class ProfileService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
  ) {}

  getCurrentUser(): Promise<User> {
    return this.apiClient.get('/me');
  }

  getStorageUsage(): Promise<StorageUsage> {
    return this.apiClient.get('/me/usage');
  }

  async changePassword(request: ChangePasswordRequest): Promise<void> {
    await this.apiClient.post('/me/password', request);
    await this.queryCache.invalidateTopic('account');
  }

  listSessions(cursor: string | null): Promise<Page<SessionSummary>> {
    return this.apiClient.get('/me/sessions', { cursor });
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.apiClient.delete(`/me/sessions/${sessionId}`);
    await this.queryCache.invalidateTopic('account');
  }
}
