import type { DeviceIdentity } from '@homestow/contract';
import type { AppAdapters } from '../domain/adapters/app-adapters';
import type { DeviceProfile } from '../domain/device-profile';
import { fetchRemoteIdentity } from './device-identity';
import { findLocalDevice } from './local-discovery';

/** An address at which the drive has proved its identity. */
export interface DeviceEndpoint {
  reachability: 'local' | 'remote';
  baseUrl: string;
  identity: DeviceIdentity;
}

/** Tries the LAN first, then the relay. Resolves with null if the drive answers on neither. */
export async function locateDevice(
  adapters: AppAdapters,
  { deviceCode, localUrls, remoteUrl }: Omit<DeviceProfile, 'name'>,
): Promise<DeviceEndpoint | null> {
  const localDevice = await findLocalDevice(adapters, deviceCode, localUrls);
  if (localDevice) {
    return { reachability: 'local', baseUrl: localDevice.localUrl, identity: localDevice.identity };
  }
  if (!remoteUrl) {
    return null;
  }
  const identity = await fetchRemoteIdentity(remoteUrl, deviceCode).catch(() => null);
  return identity && { reachability: 'remote', baseUrl: remoteUrl, identity };
}
