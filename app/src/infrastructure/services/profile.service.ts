import type { User } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';

export class ProfileService {
  constructor(private readonly apiClient: ApiClient) {}

  getCurrentUser(): Promise<User> {
    return this.apiClient.get('/me');
  }
}
