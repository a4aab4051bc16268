import {
  API_VERSION,
  formatIdentityMessage,
  type ClaimDeviceRequest,
  type DeviceIdentity,
  type Session,
} from '@homestow/contract';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { QuotaService } from '../quota/quota.service';
import type { SessionService } from '../sessions/session.service';
import { hashPassword } from '../users/password';
import type { UserService } from '../users/user.service';
import type { DeviceKey } from './device-key';
import { defineDeviceModel, type DeviceRow } from './device.model';

const DEVICE_MODEL = 'Homestow Drive';
const DEFAULT_DEVICE_NAME = 'Homestow';

export class DeviceService {
  private readonly deviceModel: TableModel<DeviceRow>;

  constructor(
    private readonly context: ServerContext,
    private readonly deviceKey: DeviceKey,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly quotaService: QuotaService,
  ) {
    this.deviceModel = defineDeviceModel(context.database.writeConnection);
  }

  async getIdentity(): Promise<DeviceIdentity> {
    const device = await this.findDevice();
    return {
      deviceCode: this.deviceKey.deviceCode,
      name: device?.name ?? DEFAULT_DEVICE_NAME,
      model: DEVICE_MODEL,
      claimed: device !== undefined,
      apiVersion: API_VERSION,
      publicKey: this.deviceKey.publicKey,
    };
  }

  /** `localAddress` is the drive's own IP address on the connection of the request. */
  async getLocalIdentity(localAddress: string, nonce?: string): Promise<DeviceIdentity> {
    return {
      ...(await this.getIdentity()),
      diskFreeBytes: await this.quotaService.getAvailableDiskBytes(),
      signature: nonce && this.deviceKey.signMessage(formatIdentityMessage(nonce, localAddress)),
    };
  }

  async claimDevice(
    { deviceName, username, password }: ClaimDeviceRequest,
    clientModel: string | null,
  ): Promise<Session> {
    const deviceId = this.deviceKey.deviceCode;
    const passwordHash = await hashPassword(password);
    return this.context.database.runTransaction(async transaction => {
      if (await this.findDevice(transaction)) {
        throw new ApiError('already_claimed', `device ${deviceId} already has an owner`);
      }
      await transaction.insertRow(this.deviceModel, {
        id: deviceId,
        name: deviceName,
        claimedAt: getTimestamp(),
      });
      const owner = await this.userService.insertUser(
        { deviceId, username, passwordHash, role: 'owner', quotaBytes: null },
        transaction,
      );
      return this.sessionService.createSession(owner, clientModel, transaction);
    });
  }

  private findDevice(transaction?: Transaction): Promise<DeviceRow | undefined> {
    return this.context.database.selectRow('SELECT * FROM devices', {}, transaction);
  }
}
