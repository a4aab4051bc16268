import type { CreateUserRequest, Device, Page, User } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';

/** The drive's status, and the owner's management of its users. */
export class AdminService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
  ) {}

  getDevice(): Promise<Device> {
    return this.apiClient.get('/device');
  }

  listUsers(cursor: string | null): Promise<Page<User>> {
    return this.apiClient.get('/users', { cursor });
  }

  async createUser(request: CreateUserRequest): Promise<void> {
    await this.apiClient.post('/users', request);
    await this.queryCache.invalidateTopic('device');
  }

  async updateQuota(userId: string, quotaBytes: number | null): Promise<void> {
    await this.apiClient.patch(`/users/${userId}`, { quotaBytes });
    // The owner's own quota is part of their storage usage.
    this.queryCache.scheduleInvalidation('files');
    await this.queryCache.invalidateTopic('device');
  }

  async removeUser(userId: string): Promise<void> {
    await this.apiClient.delete(`/users/${userId}`);
    await this.queryCache.invalidateTopic('device');
  }
}
