import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import { fetchLocalIdentity, LOCAL_TIMEOUT_MS } from './device-identity';

/** How long the first known URL may take before the other URLs and mDNS are tried as well. */
const FALLBACK_DELAY_MS = 500;
const RETRY_DELAY_MS = 500;

interface LocalDevice {
  identity: DeviceIdentity;
  localUrl: string;
}

export interface SearchOptions {
  /** Ends the search with no result. */
  signal?: AbortSignal;
  /** The first known URL has refused a request and its retry. The search continues. */
  onRefused?(): void;
}

/** Reports each advertised host that passes the challenge-response. Returns the stop function. */
export function scanLocalDevices(
  { serviceBrowser, randomSource }: AppAdapters,
  onDeviceFound: (device: LocalDevice) => void,
  onPermissionDenied?: () => void,
): () => void {
  const abortController = new AbortController();
  const stopScan = serviceBrowser.startScan({
    onPermissionDenied,
    onServiceFound: localUrl =>
      fetchLocalIdentity(localUrl, randomSource, abortController.signal).then(
        identity => onDeviceFound({ identity, localUrl }),
        // A drive also advertises addresses that the phone cannot reach, such as a Docker bridge.
        () => undefined,
      ),
  });
  return () => {
    stopScan();
    abortController.abort();
  };
}

/**
 * Looks for the drive at `knownUrls` and by mDNS, which finds it after its address has changed.
 * Resolves with null if it is not found within `LOCAL_TIMEOUT_MS`.
 */
export function findLocalDevice(
  adapters: AppAdapters,
  deviceCode: string,
  knownUrls: string[],
  { signal, onRefused }: SearchOptions = {},
): Promise<LocalDevice | null> {
  return new Promise(resolve => {
    const timers: ReturnType<typeof setTimeout>[] = [];
    const searchController = new AbortController();
    const abortSearch = (): void => finishSearch(null);
    let stopScan: (() => void) | undefined;

    if (signal?.aborted) {
      return abortSearch();
    }
    signal?.addEventListener('abort', abortSearch);
    scheduleStep(abortSearch, LOCAL_TIMEOUT_MS);
    scheduleStep(startFallback, knownUrls.length > 0 ? FALLBACK_DELAY_MS : 0);
    knownUrls.slice(0, 1).forEach(localUrl => probeUrl(localUrl));

    function scheduleStep(step: () => void, delayMs: number): void {
      if (!searchController.signal.aborted) {
        timers.push(setTimeout(step, delayMs));
      }
    }

    function startFallback(): void {
      knownUrls.slice(1).forEach(localUrl => probeUrl(localUrl));
      stopScan = scanLocalDevices(adapters, checkDevice);
    }

    function probeUrl(localUrl: string, retryCount = 0): void {
      fetchLocalIdentity(localUrl, adapters.randomSource, searchController.signal).then(
        identity => checkDevice({ identity, localUrl }),
        () => {
          if (localUrl === knownUrls[0] && retryCount === 1 && !searchController.signal.aborted) {
            onRefused?.();
          }
          // A request fails at once while the phone is still joining a network.
          scheduleStep(() => probeUrl(localUrl, retryCount + 1), RETRY_DELAY_MS);
        },
      );
    }

    function checkDevice(device: LocalDevice): void {
      if (!searchController.signal.aborted && device.identity.deviceCode === deviceCode) {
        finishSearch(device);
      }
    }

    function finishSearch(device: LocalDevice | null): void {
      signal?.removeEventListener('abort', abortSearch);
      searchController.abort();
      timers.forEach(timer => clearTimeout(timer));
      stopScan?.();
      resolve(device);
    }
  });
}
