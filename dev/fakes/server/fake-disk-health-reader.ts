import type {
  DiskHealth,
  DiskHealthReader,
} from '../../../server/src/features/health/disk-health-reader';

export class FakeDiskHealthReader implements DiskHealthReader {
  diskHealth: DiskHealth = 'ok';

  async readDiskHealth(): Promise<DiskHealth> {
    return this.diskHealth;
  }
}
