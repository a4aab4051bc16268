import type { CastTargetInfo, Page } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../../data/api-client';
import type { CastTarget } from '../../domain/adapters/cast-target';

/** Casts through the drive, which finds the TVs on its own network. */
export class CastService implements CastTarget {
  private readonly requestMutex = new Mutex();
  private targetId: string | null = null;
  private latestPhotoUrl: string | null = null;

  constructor(private readonly apiClient: ApiClient) {}

  async list(): Promise<CastTargetInfo[]> {
    return (await this.apiClient.get<Page<CastTargetInfo>>('/cast/targets')).items;
  }

  select(targetId: string): void {
    this.targetId = targetId;
  }

  show(photoUrl: string): Promise<void> {
    this.latestPhotoUrl = photoUrl;
    return this.requestMutex.runExclusive(async () => {
      // A TV is slower than a swipe, so a photo that was replaced while it waited is skipped.
      if (photoUrl === this.latestPhotoUrl) {
        await this.apiClient.post('/cast/show', { targetId: this.targetId, photoUrl });
      }
    });
  }
}
