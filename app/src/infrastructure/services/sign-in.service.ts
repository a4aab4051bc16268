import type { Captcha } from '@homestow/contract';
import { DeviceConnection } from '../../data/device-connection';
import { locateDevice } from '../../data/device-locator';
import { parseResponse, sendHttpRequest } from '../../data/http';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';
import { ConnectionError } from '../../domain/errors';
import type { DiscoveredDevice, DiscoveryService } from './discovery.service';
import type { SessionService } from './session.service';

/** Provides what a sign-in needs before it is sent: the drive and a captcha. */
export class SignInService {
  constructor(
    private readonly adapters: AppAdapters,
    private readonly discoveryService: DiscoveryService,
    private readonly sessionService: SessionService,
  ) {}

  /** The last-used drive is also found without mDNS, at its remembered addresses. */
  async findDevice(deviceCode: string, remoteUrl: string | null = null): Promise<DiscoveredDevice> {
    const { lastDevice } = this.sessionService.store.getState();
    if (lastDevice?.deviceCode !== deviceCode) {
      return this.discoveryService.findDeviceByCode(deviceCode, remoteUrl);
    }
    // Anyone can print a label, so its address does not replace one that the drive reported.
    const profile = { ...lastDevice, remoteUrl: lastDevice.remoteUrl ?? remoteUrl };
    const endpoint = await locateDevice(this.adapters, profile);
    if (!endpoint) {
      throw new ConnectionError('no address of the last-used device answers');
    }
    return { identity: endpoint.identity, profile };
  }

  async fetchCaptcha(device: DeviceProfile): Promise<Captcha> {
    const response = await new DeviceConnection(device, this.adapters).runRequest(
      baseUrl => sendHttpRequest({ method: 'GET', url: `${baseUrl}/captcha` }),
      { isIdempotent: true },
    );
    return parseResponse(response);
  }
}
