import { SECOND_MS } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import type { DeviceProfile } from '../domain/device-profile';
import { ConnectionError } from '../domain/errors';
import { fetchLocalIdentity } from './device-identity';

const RECONNECT_INTERVAL_MS = 10 * SECOND_MS;

/** `offline` is the drive's reachability; `phone_offline` means that the phone has no network. */
export type ConnectionStatus = 'connecting' | 'local' | 'remote' | 'offline' | 'phone_offline';

export interface ConnectionState {
  /** The result of the last probe. It does not change while the next probe runs. */
  status: ConnectionStatus;
  /** The address that is verified on the current network. Credentials go nowhere else. */
  baseUrl: string | null;
  device: DeviceProfile;
}

/** Finds a verified address of one drive, and finds it again after a failure or a network change. */
export class DeviceConnection {
  readonly store: StoreApi<ConnectionState>;
  private runningProbe: Promise<string> | null = null;
  private networkChangeCount = 0;
  private reconnectTimer?: ReturnType<typeof setInterval>;
  private unsubscribeFromNetwork?: () => void;

  constructor(
    device: DeviceProfile,
    private readonly adapters: AppAdapters,
  ) {
    this.store = createStore<ConnectionState>(() => ({
      status: 'connecting',
      baseUrl: null,
      device,
    }));
  }

  /** Follows network changes, and probes periodically while the drive is unreachable. */
  start(): void {
    this.unsubscribeFromNetwork = this.adapters.networkMonitor.subscribe(() => {
      this.networkChangeCount++;
      this.store.setState({ baseUrl: null });
      void this.reconnect();
    });
    this.reconnectTimer = setInterval(() => this.reconnect(), RECONNECT_INTERVAL_MS);
    void this.reconnect();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    clearInterval(this.reconnectTimer);
  }

  /** Probes unless an address is verified. The outcome is in `store`, so this never rejects. */
  async reconnect(): Promise<void> {
    await this.resolveBaseUrl().catch(() => undefined);
  }

  /** Runs `operation` against a verified address. A `ConnectionError` starts a new probe. */
  async runRequest<Result>(operation: (baseUrl: string) => Promise<Result>): Promise<Result> {
    const baseUrl = await this.resolveBaseUrl();
    try {
      return await operation(baseUrl);
    } catch (error) {
      if (error instanceof ConnectionError && this.store.getState().baseUrl === baseUrl) {
        this.store.setState({ baseUrl: null });
        void this.reconnect();
      }
      throw error;
    }
  }

  private async resolveBaseUrl(): Promise<string> {
    const { baseUrl } = this.store.getState();
    if (baseUrl) {
      return baseUrl;
    }
    this.runningProbe ??= this.probeDevice().finally(() => {
      this.runningProbe = null;
    });
    return this.runningProbe;
  }

  private async probeDevice(): Promise<string> {
    const initialChangeCount = this.networkChangeCount;
    const isPhoneOnline = (await this.adapters.networkMonitor.getNetworkType()) !== 'none';
    const baseUrl = isPhoneOnline ? await this.findLocalUrl() : null;
    if (this.networkChangeCount !== initialChangeCount) {
      // On the new network, the same address can belong to another host.
      return this.probeDevice();
    }
    if (!baseUrl) {
      this.store.setState({ status: isPhoneOnline ? 'offline' : 'phone_offline' });
      throw new ConnectionError('no address of the device answers');
    }
    this.store.setState({ status: 'local', baseUrl });
    return baseUrl;
  }

  private findLocalUrl(): Promise<string | null> {
    const { deviceCode, localUrls } = this.store.getState().device;
    const attempts = localUrls.map(async localUrl => {
      const identity = await fetchLocalIdentity(localUrl, this.adapters.randomSource);
      if (identity.deviceCode !== deviceCode) {
        throw new ConnectionError('the host at localUrl has another device code');
      }
      return localUrl;
    });
    return Promise.any(attempts).catch(() => null);
  }
}
