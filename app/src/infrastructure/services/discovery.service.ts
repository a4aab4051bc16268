import type { DeviceIdentity } from '@homestow/contract';
import { fetchLocalIdentity } from '../../data/device-identity';
import { findLocalDevice, scanLocalDevices, type LocalDevice } from '../../data/local-discovery';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';

export interface DiscoveredDevice {
  identity: DeviceIdentity;
  profile: DeviceProfile;
}

function describeDevice({ identity, localUrl }: LocalDevice): DiscoveredDevice {
  const { deviceCode, name } = identity;
  return { identity, profile: { deviceCode, name, localUrls: [localUrl], remoteUrl: null } };
}

/** Finds drives before there is a session. Every result has passed the challenge-response. */
export class DiscoveryService {
  constructor(private readonly adapters: AppAdapters) {}

  /** Returns the function that stops the scan. */
  startScan(
    onDeviceFound: (device: DiscoveredDevice) => void,
    onPermissionDenied: () => void,
  ): () => void {
    return scanLocalDevices(
      this.adapters,
      device => onDeviceFound(describeDevice(device)),
      onPermissionDenied,
    );
  }

  async findDeviceByUrl(localUrl: string): Promise<DiscoveredDevice> {
    const identity = await fetchLocalIdentity(localUrl, this.adapters.randomSource);
    return describeDevice({ identity, localUrl });
  }

  async findDeviceByCode(deviceCode: string): Promise<DiscoveredDevice> {
    return describeDevice(await findLocalDevice(this.adapters, deviceCode));
  }
}
