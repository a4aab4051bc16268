import { SECOND_MS, type Device } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { DeviceConnection } from '../../data/device-connection';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Asks the drive for its current addresses each time that a connection to it is verified. */
export class DeviceAddressService {
  private unsubscribe: (() => void) | null = null;
  private retryTime = 0;

  constructor(
    private readonly connection: DeviceConnection,
    private readonly apiClient: ApiClient,
  ) {}

  start(): void {
    this.unsubscribe = this.connection.store.subscribe(({ baseUrl }, previousState) => {
      if (baseUrl && baseUrl !== previousState.baseUrl) {
        void this.refreshAddresses();
      }
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private async refreshAddresses(): Promise<void> {
    // A failed request starts a new probe, whose success would otherwise repeat it without end.
    if (Date.now() < this.retryTime) {
      return;
    }
    try {
      const { name, localUrls, remoteUrl } = await this.apiClient.get<Device>('/device');
      if (this.unsubscribe) {
        this.connection.updateProfile({ name, localUrls, remoteUrl });
      }
    } catch {
      this.retryTime = Date.now() + RETRY_DELAY_MS;
    }
  }
}
