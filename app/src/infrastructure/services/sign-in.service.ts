import {
  CLIENT_MODEL_HEADER,
  type Captcha,
  type ClaimDeviceRequest,
  type Session,
  type SignInRequest,
} from '@homestow/contract';
import { DeviceConnection } from '../../data/device-connection';
import { locateDevice } from '../../data/device-locator';
import { parseResponse, sendHttpRequest } from '../../data/http';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';
import { ConnectionError } from '../../domain/errors';
import type { DiscoveredDevice, DiscoveryService } from './discovery.service';
import type { SessionService } from './session.service';

/** Sends the requests that precede a session: the lookup, the captcha and the credentials. */
export class SignInService {
  private connection?: DeviceConnection;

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
    const response = await this.getConnection(device).runRequest(
      baseUrl => sendHttpRequest({ method: 'GET', url: `${baseUrl}/captcha` }),
      { isIdempotent: true },
    );
    return parseResponse(response);
  }

  claimDevice(device: DeviceProfile, claim: ClaimDeviceRequest): Promise<void> {
    return this.sendCredentials({ ...device, name: claim.deviceName }, '/devices/claim', claim);
  }

  submitSignIn(device: DeviceProfile, request: SignInRequest): Promise<void> {
    return this.sendCredentials(device, '/auth/sign-in', request);
  }

  /** Posts `credentials` to `path`, and starts the session that the drive returns. */
  private async sendCredentials(
    device: DeviceProfile,
    path: string,
    credentials: object,
  ): Promise<void> {
    const connection = this.getConnection(device);
    const headers = { [CLIENT_MODEL_HEADER]: encodeURIComponent(this.adapters.phoneInfo.model) };
    const session = parseResponse<Session>(
      await connection.runRequest(baseUrl =>
        sendHttpRequest({ method: 'POST', url: baseUrl + path, headers, body: credentials }),
      ),
    );
    connection.stop();
    this.connection = undefined;
    await this.sessionService.startSession(connection.store.getState().device, session);
  }

  /**
   * A new connection verifies a local address right before each request. TLS authenticates the
   * remote address on every network, so its connection is kept, which saves the LAN timeout.
   */
  private getConnection(device: DeviceProfile): DeviceConnection {
    if (
      !this.connection ||
      !device.remoteUrl ||
      this.connection.store.getState().baseUrl !== device.remoteUrl
    ) {
      this.connection = new DeviceConnection(device, this.adapters);
    }
    return this.connection;
  }
}
