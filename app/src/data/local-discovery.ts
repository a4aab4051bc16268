import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import { ConnectionError } from '../domain/errors';
import { fetchLocalIdentity, LOCAL_TIMEOUT_MS } from './device-identity';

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

/** Rejects with `ConnectionError` if the drive is not found within `LOCAL_TIMEOUT_MS`. */
export function findLocalDevice(adapters: AppAdapters, deviceCode: string): Promise<LocalDevice> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      stopScan();
      reject(new ConnectionError('no advertised host has the requested deviceCode'));
    }, LOCAL_TIMEOUT_MS);
    const stopScan = scanLocalDevices(adapters, device => {
      if (device.identity.deviceCode === deviceCode) {
        clearTimeout(timer);
        stopScan();
        resolve(device);
      }
    });
  });
}
