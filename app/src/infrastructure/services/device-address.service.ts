import type { Device } from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { DeviceConnection } from '../../data/device-connection';

/** Asks the drive for its current addresses each time that a connection to it is verified. */
export class DeviceAddressService {
  private unsubscribe?: () => void;

  constructor(
    private readonly connection: DeviceConnection,
    private readonly apiClient: ApiClient,
  ) {}

  start(): void {
    this.unsubscribe = this.connection.store.subscribe(({ baseUrl }, previousState) => {
      if (baseUrl && baseUrl !== previousState.baseUrl) {
        // After a failure the stored addresses stay, until the next verification.
        this.refreshAddresses().catch(() => undefined);
      }
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private async refreshAddresses(): Promise<void> {
    const { name, localUrls, remoteUrl } = await this.apiClient.get<Device>('/device');
    this.connection.updateProfile({ name, localUrls, remoteUrl });
  }
}
