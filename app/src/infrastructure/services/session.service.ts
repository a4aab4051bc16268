import {
  CLIENT_MODEL_HEADER,
  type ClaimDeviceRequest,
  type Session,
  type SignInRequest,
} from '@homestow/contract';
import { createStore } from 'zustand/vanilla';
import { DeviceConnection } from '../../data/device-connection';
import { parseResponse, sendHttpRequest } from '../../data/http';
import { StoredValue } from '../../data/stored-value';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { DeviceProfile } from '../../domain/device-profile';
import { AccountServices } from './account-services';
import { RevocationQueue } from './revocation-queue';

export interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  account: AccountServices | null;
  /** The drive of the current or the last session. */
  lastDevice: DeviceProfile | null;
  /** The last session ended because the drive rejected its refresh, and not by a sign-out. */
  wasRejected: boolean;
}

/** Starts, restores and ends the phone's session. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    account: null,
    lastDevice: null,
    wasRejected: false,
  }));
  private readonly storedDevice: StoredValue<DeviceProfile>;
  private readonly storedSession: StoredValue<Session>;
  /** Stored, because a background task can meet the rejection long before the next launch. */
  private readonly storedRejection: StoredValue<boolean>;
  private readonly revocationQueue: RevocationQueue;
  private restoration?: Promise<void>;

  constructor(private readonly adapters: AppAdapters) {
    this.storedDevice = new StoredValue(adapters.settingsStorage, 'lastDevice');
    this.storedSession = new StoredValue(adapters.secureStorage, 'session');
    this.storedRejection = new StoredValue(adapters.settingsStorage, 'wasSessionRejected');
    this.revocationQueue = new RevocationQueue(adapters);
  }

  /** Opens the stored session, once per process. It needs no network. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.openStoredSession().finally(() =>
      this.store.setState({ isRestored: true }),
    );
    return this.restoration;
  }

  claimDevice(device: DeviceProfile, claim: ClaimDeviceRequest): Promise<void> {
    return this.startSession({ ...device, name: claim.deviceName }, '/devices/claim', claim);
  }

  signIn(device: DeviceProfile, request: SignInRequest): Promise<void> {
    return this.startSession(device, '/auth/sign-in', request);
  }

  /** It needs no network: the drive revokes the session as soon as the phone reaches it. */
  async signOut(): Promise<void> {
    const { account } = this.store.getState();
    if (account) {
      await this.revocationQueue.addRevocation({
        device: account.connection.store.getState().device,
        session: account.apiClient.sessionStore.getState(),
      });
      void this.revocationQueue.sendRevocations();
      await this.endSession(account, { wasRejected: false });
    }
  }

  /** Posts `credentials` to `path`, and opens the session that the drive returns. */
  private async startSession(
    profile: DeviceProfile,
    path: string,
    credentials: object,
  ): Promise<void> {
    // A new connection verifies the drive's address right before the password is sent.
    const connection = new DeviceConnection(profile, this.adapters);
    const headers = { [CLIENT_MODEL_HEADER]: encodeURIComponent(this.adapters.phoneInfo.model) };
    const session = parseResponse<Session>(
      await connection.runRequest(baseUrl =>
        sendHttpRequest({ method: 'POST', url: baseUrl + path, headers, body: credentials }),
      ),
    );
    const { device } = connection.store.getState();
    void this.revocationQueue.sendRevocations();
    // A session that ended in a background task could not clear the images.
    await this.adapters.imageCache.clearImages();
    await this.saveLastDevice(device);
    await this.storedSession.write(session);
    await this.openAccount(device, session);
  }

  private async openStoredSession(): Promise<void> {
    this.adapters.networkMonitor.subscribe(() => this.revocationQueue.sendRevocations());
    void this.revocationQueue.sendRevocations();

    const lastDevice = await this.storedDevice.read();
    this.store.setState({ lastDevice, wasRejected: (await this.storedRejection.read()) ?? false });
    const session = await this.storedSession.read();
    // The iOS keychain outlives an uninstall; the stored device does not.
    if (lastDevice && session?.deviceId === lastDevice.deviceCode) {
      await this.openAccount(lastDevice, session);
    }
  }

  private async saveLastDevice(lastDevice: DeviceProfile): Promise<void> {
    this.store.setState({ lastDevice });
    await this.storedDevice.write(lastDevice);
  }

  private async openAccount(device: DeviceProfile, session: Session): Promise<void> {
    const account: AccountServices = new AccountServices(this.adapters, device, session, {
      onSessionRefreshed: async refreshedSession => {
        if (this.isCurrentAccount(account)) {
          await this.storedSession.write(refreshedSession);
        }
      },
      onSessionRejected: () => {
        void this.endSession(account, { wasRejected: true });
      },
    });
    await account.start();
    this.store.setState({ account });

    const connectionStore = account.connection.store;
    connectionStore.subscribe((state, previousState) => {
      if (state.device !== previousState.device && this.isCurrentAccount(account)) {
        void this.saveLastDevice(state.device);
      }
    });
    await this.saveLastDevice(connectionStore.getState().device);
  }

  private async endSession(
    account: AccountServices,
    { wasRejected }: Pick<SessionState, 'wasRejected'>,
  ): Promise<void> {
    if (this.isCurrentAccount(account)) {
      this.store.setState({ account: null, wasRejected });
      await this.storedSession.remove();
      await this.storedRejection.write(wasRejected);
      await account.stop();
      await account.deleteCachedData();
      await this.adapters.imageCache.clearImages();
    }
  }

  /** A request that finishes after its session has ended must not affect the next session. */
  private isCurrentAccount(account: AccountServices): boolean {
    return this.store.getState().account === account;
  }
}
