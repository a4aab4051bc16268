import type { Session } from '@homestow/contract';
import { createStore } from 'zustand/vanilla';
import { StoredValue } from '../../data/stored-value';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import { reportUnexpectedError } from '../../domain/crash-report';
import type { DeviceProfile } from '../../domain/device-profile';
import { AccountServices } from './account-services';
import { RevocationQueue } from './revocation-queue';

interface SessionState {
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
    adapters.networkMonitor.subscribe(() => this.revocationQueue.sendRevocations());
  }

  /** Opens the stored session, once per process. It needs no network and never rejects. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.openStoredSession()
      .catch(error => {
        // The keychain can be unavailable during a background launch, so the next call tries again.
        this.restoration = undefined;
        this.reportError(error);
      })
      .finally(() => this.store.setState({ isRestored: true }));
    return this.restoration;
  }

  /** Stores and opens the session that a sign-in or a claim returned. */
  async startSession(device: DeviceProfile, session: Session): Promise<void> {
    this.restoration ??= Promise.resolve();
    void this.revocationQueue.sendRevocations();
    // A session that ended in a background task could not clear the images.
    await this.adapters.imageCache.clearImages();
    // The device is stored last, because it would activate a session from before a reinstall.
    await this.storedSession.write(session);
    await this.saveLastDevice(device);
    await this.openAccount(device, session);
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

  private async openStoredSession(): Promise<void> {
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
    try {
      await account.start();
    } catch (error) {
      await account.stop();
      throw error;
    }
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
    if (!this.isCurrentAccount(account)) {
      return;
    }
    this.store.setState({ account: null, wasRejected });
    await this.settleSteps([
      account.stop(),
      this.storedSession.remove(),
      this.storedRejection.write(wasRejected),
    ]);
    await this.settleSteps([account.deleteCachedData(), this.adapters.imageCache.clearImages()]);
    if (wasRejected) {
      await this.settleSteps([account.backup.notifier.reportSessionRejection()]);
    }
  }

  /** A step that fails does not prevent the steps that follow. */
  private async settleSteps(steps: Promise<void>[]): Promise<void> {
    await Promise.all(steps.map(step => step.catch(error => this.reportError(error))));
  }

  private reportError(error: unknown): void {
    reportUnexpectedError(this.adapters.crashReporter, error);
  }

  /** A request that finishes after its session has ended must not affect the next session. */
  private isCurrentAccount(account: AccountServices): boolean {
    return this.store.getState().account === account;
  }
}
