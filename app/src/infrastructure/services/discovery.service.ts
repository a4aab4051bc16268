import { formatRemoteUrl, type DeviceIdentity } from '@homestow/contract';
import { fetchLocalIdentity } from '../../data/device-identity';
import { locateDevice } from '../../data/device-locator';
import { scanLocalDevices } from '../../data/local-discovery';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';
import { ConnectionError } from '../../domain/errors';

export interface DiscoveredDevice {
  identity: DeviceIdentity;
  profile: DeviceProfile;
}

function describeDevice(
  identity: DeviceIdentity,
  localUrls: string[],
  remoteUrl: string | null = null,
): DiscoveredDevice {
  const { deviceCode, name } = identity;
  return { identity, profile: { deviceCode, name, localUrls, remoteUrl } };
}

/** Finds drives before there is a session. The identity of every result is verified. */
export class DiscoveryService {
  constructor(
    private readonly adapters: AppAdapters,
    private readonly defaultRelayHost: string | null,
  ) {}

  /** Returns the function that stops the scan. */
  startScan(
    onDeviceFound: (device: DiscoveredDevice) => void,
    onPermissionDenied: () => void,
  ): () => void {
    return scanLocalDevices(
      this.adapters,
      ({ identity, localUrl }) => onDeviceFound(describeDevice(identity, [localUrl])),
      onPermissionDenied,
    );
  }

  async findDeviceByUrl(localUrl: string): Promise<DiscoveredDevice> {
    const identity = await fetchLocalIdentity(localUrl, this.adapters.randomSource);
    return describeDevice(identity, [localUrl]);
  }

  /** Looks on the LAN, then at `remoteUrl` or, without one, at the build's default relay. */
  async findDeviceByCode(
    deviceCode: string,
    remoteUrl: string | null = null,
  ): Promise<DiscoveredDevice> {
    const defaultUrl = this.defaultRelayHost && formatRemoteUrl(deviceCode, this.defaultRelayHost);
    const endpoint = await locateDevice(this.adapters, {
      deviceCode,
      localUrls: [],
      remoteUrl: remoteUrl ?? defaultUrl,
    });
    if (!endpoint) {
      throw new ConnectionError('no local or remote host has the requested deviceCode');
    }
    const { identity, reachability, baseUrl } = endpoint;
    return reachability === 'local'
      ? describeDevice(identity, [baseUrl], remoteUrl)
      : describeDevice(identity, [], baseUrl);
  }
}
