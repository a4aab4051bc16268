import type { Session } from '@homestow/contract';
import { ApiClient, type SessionListener } from '../../data/api-client';
import { DeviceConnection } from '../../data/device-connection';
import { QueryCache } from '../../data/query-cache';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { CastTarget } from '../../domain/adapters/cast-target';
import { reportUnexpectedError } from '../../domain/crash-report';
import type { DeviceProfile } from '../../domain/device-profile';
import { AdminService } from './admin.service';
import { BackupEngine } from './backup/backup-engine';
import { CastService } from './cast.service';
import { CircleService } from './circle.service';
import { DownloadService } from './download.service';
import { FileViewSettings } from './file-view-settings';
import { DeviceAddressService } from './device-address.service';
import { FileService } from './file.service';
import { IntegrityService } from './integrity.service';
import { LiveUpdateService } from './notifications/live-update.service';
import { NotificationService } from './notifications/notification.service';
import { PushRegistrationService } from './notifications/push-registration.service';
import { PhotoService } from './photo.service';
import { AudioPlayer } from './playback/audio-player';
import { PreviewService } from './preview.service';
import { ProfileService } from './profile.service';
import { ShareLinkService } from './share-link.service';
import { UploadEngine } from './upload-engine';
import { UploadQueue } from './upload-queue';

/** The services of one signed-in user on one drive. They are discarded at sign-out. */
export class AccountServices {
  readonly userId: string;
  /** The prefix of every storage key of this account. */
  readonly accountKey: string;
  readonly connection: DeviceConnection;
  readonly apiClient: ApiClient;
  readonly queryCache: QueryCache;
  readonly deviceAddresses: DeviceAddressService;
  readonly notifications: NotificationService;
  readonly pushRegistration: PushRegistrationService;
  readonly liveUpdates: LiveUpdateService;
  readonly circles: CircleService;
  readonly profile: ProfileService;
  readonly admin: AdminService;
  readonly integrity: IntegrityService;
  readonly files: FileService;
  readonly shareLinks: ShareLinkService;
  readonly photos: PhotoService;
  readonly previews: PreviewService;
  readonly castTarget: CastTarget;
  readonly audioPlayer: AudioPlayer;
  readonly fileView: FileViewSettings;
  readonly uploads: UploadQueue;
  readonly downloads: DownloadService;
  readonly backup: BackupEngine;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    private readonly adapters: AppAdapters,
    device: DeviceProfile,
    session: Session,
    sessionListener: SessionListener,
  ) {
    this.userId = session.userId;
    this.accountKey = `${session.deviceId}/${session.userId}`;
    this.connection = new DeviceConnection(device, adapters);
    this.apiClient = new ApiClient(this.connection, session, sessionListener);
    this.queryCache = new QueryCache(
      this.accountKey,
      adapters.cacheStorage,
      adapters.phoneInfo.appVersion,
      error => reportUnexpectedError(adapters.crashReporter, error),
    );
    this.deviceAddresses = new DeviceAddressService(this.connection, this.apiClient);
    const { accountKey, apiClient, queryCache } = this;

    this.notifications = new NotificationService(accountKey, adapters, apiClient);
    this.pushRegistration = new PushRegistrationService(adapters.pushMessaging, apiClient);
    this.liveUpdates = new LiveUpdateService(
      this.connection,
      apiClient,
      adapters.appLifecycle,
      queryCache,
      this.notifications,
      this.pushRegistration,
    );
    this.circles = new CircleService(apiClient, queryCache, this.notifications);

    const uploadEngine = new UploadEngine(apiClient, adapters.fileTransfer, queryCache);
    this.profile = new ProfileService(apiClient, queryCache);
    this.admin = new AdminService(apiClient, queryCache);
    this.integrity = new IntegrityService(apiClient);
    this.files = new FileService(apiClient, queryCache);
    this.shareLinks = new ShareLinkService(apiClient, queryCache);
    this.photos = new PhotoService(apiClient, queryCache);
    this.previews = new PreviewService(apiClient);
    this.castTarget = new CastService(apiClient);
    this.audioPlayer = new AudioPlayer(apiClient, this.connection);
    this.fileView = new FileViewSettings(accountKey, adapters.settingsStorage);
    this.uploads = new UploadQueue(accountKey, adapters, this.connection, uploadEngine);
    this.downloads = new DownloadService(adapters, apiClient, this.files);
    this.backup = new BackupEngine({
      accountKey,
      adapters,
      apiClient,
      connection: this.connection,
      notifications: this.notifications,
      uploadEngine,
    });
  }

  /** Loads the account's stored state. It must not wait for the network. */
  async start(): Promise<void> {
    this.deviceAddresses.start();
    this.connection.start();
    this.startRefetchTriggers();
    await this.fileView.loadSettings();
    await this.uploads.start();
    // A video export that hangs on iOS blocks this call, so the account does not wait for it.
    this.downloads
      .removeTemporaryFiles()
      .catch(error => reportUnexpectedError(this.adapters.crashReporter, error));
    this.pushRegistration.start();
    await this.backup.start();
  }

  /** Stops all timers, subscriptions, requests and transfers. */
  async stop(): Promise<void> {
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.audioPlayer.close();
    this.liveUpdates.stop();
    this.pushRegistration.stop();
    this.uploads.stop();
    this.downloads.stop();
    this.deviceAddresses.stop();
    this.connection.stop();
    this.queryCache.stop();
    await Promise.all([this.backup.stop(), this.notifications.stop()]);
  }

  /** Deletes what the next user of this phone must not see. Call it after `stop`. */
  async deleteCachedData(): Promise<void> {
    this.pushRegistration.invalidateToken();
    // All deletions start at once, so that one that fails or hangs does not prevent the others.
    await Promise.all([
      this.queryCache.deletePersistedQueries(),
      this.adapters.pdfCache.clearDocuments(),
      this.uploads.removeLocalData(),
      this.downloads.removeTemporaryFiles(),
      this.notifications.clearNotificationCenter(),
    ]);
  }

  /** Call it after `connection.start`, whose listener must discard a stale address first. */
  private startRefetchTriggers(): void {
    const refetchQueries = (): Promise<void> => this.queryCache.queryClient.invalidateQueries();
    this.unsubscribeFunctions = [
      this.adapters.appLifecycle.subscribe(isForeground => isForeground && refetchQueries()),
      this.connection.store.subscribe(({ baseUrl }, previousState) => {
        if (baseUrl && baseUrl !== previousState.baseUrl && previousState.status !== 'connecting') {
          void refetchQueries();
        }
      }),
    ];
  }
}
