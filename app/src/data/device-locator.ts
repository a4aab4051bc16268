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

type DeviceAddresses = Omit<DeviceProfile, 'name'>;

export async function locateOnLan(
  adapters: AppAdapters,
  { deviceCode, localUrls }: DeviceAddresses,
): Promise<DeviceEndpoint | null> {
  const device = await findLocalDevice(adapters, deviceCode, localUrls);
  return device && { reachability: 'local', baseUrl: device.localUrl, identity: device.identity };
}

export async function locateAtRelay({
  deviceCode,
  remoteUrl,
}: DeviceAddresses): Promise<DeviceEndpoint | null> {
  if (!remoteUrl) {
    return null;
  }
  const identity = await fetchRemoteIdentity(remoteUrl, deviceCode).catch(() => null);
  return identity && { reachability: 'remote', baseUrl: remoteUrl, identity };
}

/** Tries the LAN first, then the relay. Resolves with null if the drive answers on neither. */
export async function locateDevice(
  adapters: AppAdapters,
  addresses: DeviceAddresses,
): Promise<DeviceEndpoint | null> {
  return (await locateOnLan(adapters, addresses)) ?? locateAtRelay(addresses);
}
