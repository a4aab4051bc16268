import { CLIENT_MODEL_HEADER, type ClaimDeviceRequest, type Session } from '@homestow/contract';
import { createStore } from 'zustand/vanilla';
import { DeviceConnection } from '../../data/device-connection';
import { parseResponse, sendHttpRequest } from '../../data/http';
import { StoredValue } from '../../data/stored-value';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';
import { AccountServices } from './account-services';

export interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  account: AccountServices | null;
}

/** Starts, restores and ends the phone's session. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({ isRestored: false, account: null }));
  private readonly storedDevice: StoredValue<DeviceProfile>;
  private readonly storedSession: StoredValue<Session>;
  private restoration?: Promise<void>;

  constructor(private readonly adapters: AppAdapters) {
    this.storedDevice = new StoredValue(adapters.settingsStorage, 'lastDevice');
    this.storedSession = new StoredValue(adapters.secureStorage, 'session');
  }

  /** Opens the stored session, once per process. It needs no network. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.openStoredSession().finally(() =>
      this.store.setState({ isRestored: true }),
    );
    return this.restoration;
  }

  async claimDevice(device: DeviceProfile, claim: ClaimDeviceRequest): Promise<void> {
    const response = await new DeviceConnection(device, this.adapters).runRequest(baseUrl =>
      sendHttpRequest({
        method: 'POST',
        url: `${baseUrl}/devices/claim`,
        headers: { [CLIENT_MODEL_HEADER]: encodeURIComponent(this.adapters.phoneInfo.model) },
        body: claim,
      }),
    );
    await this.startSession({ ...device, name: claim.deviceName }, parseResponse(response));
  }

  private async startSession(device: DeviceProfile, session: Session): Promise<void> {
    await this.storedDevice.write(device);
    await this.storedSession.write(session);
    await this.openAccount(device, session);
  }

  private async openStoredSession(): Promise<void> {
    const device = await this.storedDevice.read();
    const session = await this.storedSession.read();
    // The iOS keychain outlives an uninstall; the stored device does not.
    if (device && session?.deviceId === device.deviceCode) {
      await this.openAccount(device, session);
    }
  }

  private async openAccount(device: DeviceProfile, session: Session): Promise<void> {
    const account: AccountServices = new AccountServices(this.adapters, device, session, {
      onSessionRefreshed: async refreshedSession => {
        if (this.store.getState().account === account) {
          await this.storedSession.write(refreshedSession);
        }
      },
      onSessionRejected: () => {
        void this.endSession(account);
      },
    });
    await account.start();
    this.store.setState({ account });
  }

  private async endSession(account: AccountServices): Promise<void> {
    if (this.store.getState().account === account) {
      this.store.setState({ account: null });
      await this.storedSession.remove();
      await account.stop();
      await account.deleteCachedData();
    }
  }
}
