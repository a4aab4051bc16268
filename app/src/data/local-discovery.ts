import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import { fetchLocalIdentity, LOCAL_TIMEOUT_MS } from './device-identity';

/** How long the first known URL may take before the other URLs and mDNS are tried as well. */
const FALLBACK_DELAY_MS = 500;
const RETRY_DELAY_MS = 500;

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
    const timers: ReturnType<typeof setTimeout>[] = [];
    let stopScan: (() => void) | undefined;
    let isFinished = false;

    scheduleStep(() => finishSearch(null), LOCAL_TIMEOUT_MS);
    scheduleStep(startFallback, knownUrls.length > 0 ? FALLBACK_DELAY_MS : 0);
    knownUrls.slice(0, 1).forEach(probeUrl);

    function scheduleStep(step: () => void, delayMs: number): void {
      if (!isFinished) {
        timers.push(setTimeout(step, delayMs));
      }
    }

    function startFallback(): void {
      knownUrls.slice(1).forEach(probeUrl);
      stopScan = scanLocalDevices(adapters, checkDevice);
    }

    function probeUrl(localUrl: string): void {
      fetchLocalIdentity(localUrl, adapters.randomSource).then(
        identity => checkDevice({ identity, localUrl }),
        // A request fails at once while the phone is still joining a network.
        () => scheduleStep(() => probeUrl(localUrl), RETRY_DELAY_MS),
      );
    }

    function checkDevice(device: LocalDevice): void {
      if (!isFinished && device.identity.deviceCode === deviceCode) {
        finishSearch(device);
      }
    }

    function finishSearch(device: LocalDevice | null): void {
      isFinished = true;
      timers.forEach(timer => clearTimeout(timer));
      stopScan?.();
      resolve(device);
    }
  });
}
