import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import type { DeviceProfile } from '../domain/device-profile';
import { runWithLinkedAbort } from '../domain/linked-abort';
import { fetchRemoteIdentity } from './device-identity';
import { findLocalDevice, type SearchOptions } from './local-discovery';

/** An address at which the drive has proved its identity. */
export interface DeviceEndpoint {
  reachability: 'local' | 'remote';
  baseUrl: string;
  identity: DeviceIdentity;
}

type DeviceAddresses = Omit<DeviceProfile, 'name'>;

export async function locateOnLan(
  adapters: AppAdapters,
  { deviceCode, localUrls }: DeviceAddresses,
  options: SearchOptions,
): Promise<DeviceEndpoint | null> {
  const device = await findLocalDevice(adapters, deviceCode, localUrls, options);
  return device && { reachability: 'local', baseUrl: device.localUrl, identity: device.identity };
}

export async function locateAtRelay(
  { deviceCode, remoteUrl }: DeviceAddresses,
  signal?: AbortSignal,
): Promise<DeviceEndpoint | null> {
  if (!remoteUrl) {
    return null;
  }
  const identity = await fetchRemoteIdentity(remoteUrl, deviceCode, signal).catch(() => null);
  return identity && { reachability: 'remote', baseUrl: remoteUrl, identity };
}

/** Tries the LAN first, then the relay. Resolves with null if the drive answers on neither. */
export async function locateDevice(
  adapters: AppAdapters,
  addresses: DeviceAddresses,
  options: SearchOptions = {},
): Promise<DeviceEndpoint | null> {
  return (
    (await locateOnLan(adapters, addresses, options)) ?? locateAtRelay(addresses, options.signal)
  );
}

/**
 * Like `locateDevice`, for a drive that has answered before. It calls `onUnreachable` as soon as the
 * last local address and the relay have both failed, and continues to search the LAN.
 */
export function locateKnownDevice(
  adapters: AppAdapters,
  addresses: DeviceAddresses,
  callerSignal: AbortSignal,
  onUnreachable: () => void,
): Promise<DeviceEndpoint | null> {
  return runWithLinkedAbort([callerSignal], async abortController => {
    const { signal } = abortController;
    if (addresses.localUrls.length === 0) {
      // During a sign-in away from home, there is no local address to wait for.
      return (
        (await locateAtRelay(addresses, signal)) ?? locateOnLan(adapters, addresses, { signal })
      );
    }
    const checkRelay = async (): Promise<void> => {
      if (!(await locateAtRelay(addresses, signal)) && !signal.aborted) {
        onUnreachable();
      }
    };
    const endpoint = await locateDevice(adapters, addresses, { signal, onRefused: checkRelay });
    abortController.abort();
    return endpoint;
  });
}
