import { MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import { mergeDeviceProfile, type DeviceProfile } from '../domain/device-profile';
import { ConnectionError, throwIfCancelled } from '../domain/errors';
import { locateKnownDevice, locateOnLan, type DeviceEndpoint } from './device-locator';

const RECONNECT_INTERVAL_MS = 10 * SECOND_MS;
const LOCAL_PROBE_INTERVAL_MS = MINUTE_MS;
const MIN_SUSPENSION_MS = 2 * RECONNECT_INTERVAL_MS;
/** A verified address triggers refetches, so a request that always fails would probe without end. */
const MAX_FAILURE_PROBES_PER_INTERVAL = 5;

/** `offline` is the drive's reachability; `phone_offline` means that the phone has no network. */
export type ConnectionStatus = 'connecting' | 'local' | 'remote' | 'offline' | 'phone_offline';

export interface ConnectionState {
  /** The result of the last probe. A running probe can only change it to `offline`. */
  status: ConnectionStatus;
  /** The address that is verified on the current network. Credentials go nowhere else. */
  baseUrl: string | null;
  /** Increases at a network change, and after a suspension, which can hide one. */
  networkNumber: number;
  device: DeviceProfile;
}

export interface RequestOptions {
  /** The request is safe to send again when it is unknown whether the drive received it. */
  isIdempotent?: boolean;
}

/** `signal` aborts at `stop`, and when the phone leaves the network of a local `baseUrl`. */
type Operation<Result> = (baseUrl: string, signal: AbortSignal) => Promise<Result>;

/** Finds a verified address of one drive, and finds it again after a failure or a network change. */
export class DeviceConnection {
  readonly store: StoreApi<ConnectionState>;
  private runningProbe: Promise<string> | null = null;
  private requestController = new AbortController();
  private networkChangeCount = 0;
  private failureProbeCount = 0;
  private lastActivityTime = Date.now();
  private timers: ReturnType<typeof setInterval>[] = [];
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    device: DeviceProfile,
    private readonly adapters: AppAdapters,
  ) {
    this.store = createStore<ConnectionState>(() => ({
      status: 'connecting',
      baseUrl: null,
      networkNumber: 0,
      device,
    }));
  }

  /** Follows network changes, and probes periodically while the drive is unreachable or remote. */
  start(): void {
    const { networkMonitor, appLifecycle } = this.adapters;
    this.unsubscribeFunctions = [
      networkMonitor.subscribe(() => this.handleNetworkChange()),
      appLifecycle.subscribe(isForeground => isForeground && this.verifyAddress()),
    ];
    this.timers = [
      setInterval(() => {
        this.failureProbeCount = 0;
        void this.reconnect();
      }, RECONNECT_INTERVAL_MS),
      setInterval(() => this.switchToLocalAddress(), LOCAL_PROBE_INTERVAL_MS),
    ];
    void this.reconnect();
  }

  /** Aborts the running requests and probes. Later requests reject with `CancellationError`. */
  stop(): void {
    this.requestController.abort();
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.timers.forEach(timer => clearInterval(timer));
  }

  /** Probes unless an address is verified. The outcome is in `store`, so this never rejects. */
  async reconnect(): Promise<void> {
    await this.resolveBaseUrl().catch(() => undefined);
  }

  /** Applies the name and the addresses that the drive reports. */
  updateProfile(reportedProfile: Omit<DeviceProfile, 'deviceCode'>): void {
    const { device } = this.store.getState();
    // The drive does not report a verified URL whose port is forwarded, so that URL is kept.
    const localUrls = [...device.localUrls.slice(0, 1), ...reportedProfile.localUrls];
    const updatedDevice = mergeDeviceProfile(device, { ...reportedProfile, localUrls });
    if (updatedDevice !== device) {
      this.store.setState({ device: updatedDevice });
      void this.switchToLocalAddress();
    }
  }

  /**
   * Runs `operation` against a verified address. A `ConnectionError` starts a new probe. An
   * idempotent operation then runs once more, unless the route to the drive is the same as before.
   */
  async runRequest<Result>(
    operation: Operation<Result>,
    { isIdempotent = false }: RequestOptions = {},
  ): Promise<Result> {
    const baseUrl = await this.resolveBaseUrl();
    const initialChangeCount = this.networkChangeCount;
    try {
      return await this.runOperation(operation, baseUrl);
    } catch (error) {
      if (!(isIdempotent && error instanceof ConnectionError)) {
        throw error;
      }
      const nextBaseUrl = await this.resolveBaseUrl();
      // Behind an unchanged remote address, the relay or the drive's uplink may have restarted.
      const isSameRoute =
        nextBaseUrl === baseUrl &&
        this.networkChangeCount === initialChangeCount &&
        !this.isRemote();
      if (isSameRoute) {
        throw error;
      }
      return this.runOperation(operation, nextBaseUrl);
    }
  }

  private async runOperation<Result>(
    operation: Operation<Result>,
    baseUrl: string,
  ): Promise<Result> {
    try {
      return await operation(baseUrl, this.requestController.signal);
    } catch (error) {
      const hasAddressFailed =
        error instanceof ConnectionError && this.store.getState().baseUrl === baseUrl;
      if (hasAddressFailed && this.failureProbeCount < MAX_FAILURE_PROBES_PER_INTERVAL) {
        this.failureProbeCount++;
        this.discardAddress();
      }
      throw error;
    }
  }

  private isRemote(): boolean {
    const { status, baseUrl } = this.store.getState();
    return status === 'remote' && baseUrl !== null;
  }

  private handleNetworkChange(): void {
    if (this.store.getState().status !== 'remote') {
      // Android's HTTP client would send a broken request again, with its token, on the new network.
      this.requestController.abort();
      this.requestController = new AbortController();
    }
    this.restartProbe();
    this.store.setState(({ networkNumber }) => ({ networkNumber: networkNumber + 1 }));
  }

  /** Checks the address after a period in which the app may have missed a network change. */
  private verifyAddress(): void {
    if (this.isRemote()) {
      // TLS authenticates the remote address on every network, so requests need not wait.
      void this.switchToLocalAddress();
    } else {
      this.restartProbe();
    }
  }

  private restartProbe(): void {
    this.networkChangeCount++;
    this.failureProbeCount = 0;
    this.discardAddress();
  }

  private discardAddress(): void {
    this.store.setState({ baseUrl: null });
    void this.reconnect();
  }

  /**
   * The reconnect timer gets here periodically, so a longer gap means that the app was suspended.
   * A background task or a push message resumes it without a lifecycle event.
   */
  private verifyAfterSuspension(): void {
    const gapMs = Date.now() - this.lastActivityTime;
    this.lastActivityTime += gapMs;
    if (gapMs > MIN_SUSPENSION_MS) {
      this.verifyAddress();
      this.store.setState(({ networkNumber }) => ({ networkNumber: networkNumber + 1 }));
    }
  }

  private async resolveBaseUrl(): Promise<string> {
    throwIfCancelled(this.requestController.signal);
    this.verifyAfterSuspension();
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
    const endpoint = isPhoneOnline ? await this.findEndpoint() : null;
    if (this.networkChangeCount !== initialChangeCount) {
      // On the new network, the same address can belong to another host.
      return this.probeDevice();
    }
    if (!endpoint) {
      this.store.setState({ status: isPhoneOnline ? 'offline' : 'phone_offline' });
      throw new ConnectionError('no address of the device answers');
    }
    this.selectEndpoint(endpoint);
    return endpoint.baseUrl;
  }

  private findEndpoint(): Promise<DeviceEndpoint | null> {
    const { device } = this.store.getState();
    return locateKnownDevice(this.adapters, device, this.requestController.signal, () =>
      this.store.setState({ status: 'offline' }),
    );
  }

  /** Leaves the relay if the drive answers on the LAN. Requests continue during the probe. */
  private async switchToLocalAddress(): Promise<void> {
    if (!this.isRemote()) {
      return;
    }
    const initialChangeCount = this.networkChangeCount;
    const { signal } = this.requestController;
    const endpoint = await locateOnLan(this.adapters, this.store.getState().device, { signal });
    if (endpoint && this.isRemote() && this.networkChangeCount === initialChangeCount) {
      this.selectEndpoint(endpoint);
    }
  }

  private selectEndpoint({ reachability, baseUrl }: DeviceEndpoint): void {
    const { device } = this.store.getState();
    const localUrls = reachability === 'local' ? [baseUrl, ...device.localUrls] : device.localUrls;
    this.store.setState({
      status: reachability,
      baseUrl,
      device: mergeDeviceProfile(device, { localUrls }),
    });
  }
}
