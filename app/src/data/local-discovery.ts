import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import { fetchLocalIdentity, LOCAL_TIMEOUT_MS } from './device-identity';

/** How long the first known URL may take before the other URLs and mDNS are tried as well. */
const FALLBACK_DELAY_MS = 500;

export interface LocalDevice {
  identity: DeviceIdentity;
  localUrl: string;
}

/** Reports each advertised host that passes the challenge-response. Returns the stop function. */
export function scanLocalDevices(
  { serviceBrowser, randomSource }: AppAdapters,
  onDeviceFound: (device: LocalDevice) => void,
  onPermissionDenied?: () => void,
): () => void {
  return serviceBrowser.startScan({
    onPermissionDenied,
    onServiceFound: localUrl =>
      fetchLocalIdentity(localUrl, randomSource).then(
        identity => onDeviceFound({ identity, localUrl }),
        // A drive also advertises addresses that the phone cannot reach, such as a Docker bridge.
        () => undefined,
      ),
  });
}

/**
 * Looks for the drive at `knownUrls` and by mDNS, which finds it after its address has changed.
 * Resolves with null if it is not found within `LOCAL_TIMEOUT_MS`.
 */
export function findLocalDevice(
  adapters: AppAdapters,
  deviceCode: string,
  knownUrls: string[],
): Promise<LocalDevice | null> {
  return new Promise(resolve => {
    let stopScan: (() => void) | undefined;
    const timeoutTimer = setTimeout(() => finishSearch(null), LOCAL_TIMEOUT_MS);
    const fallbackTimer = setTimeout(startFallback, knownUrls.length > 0 ? FALLBACK_DELAY_MS : 0);
    knownUrls.slice(0, 1).forEach(probeUrl);

    function startFallback(): void {
      knownUrls.slice(1).forEach(probeUrl);
      stopScan = scanLocalDevices(adapters, checkDevice);
    }

    function probeUrl(localUrl: string): void {
      fetchLocalIdentity(localUrl, adapters.randomSource).then(
        identity => checkDevice({ identity, localUrl }),
        // Another address can still answer before the timeout.
        () => undefined,
      );
    }

    function checkDevice(device: LocalDevice): void {
      if (device.identity.deviceCode === deviceCode) {
        finishSearch(device);
      }
    }

    function finishSearch(device: LocalDevice | null): void {
      clearTimeout(timeoutTimer);
      clearTimeout(fallbackTimer);
      stopScan?.();
      stopScan = undefined;
      resolve(device);
    }
  });
}
