import { DeviceStatusService } from './features/admin/device-status.service';
import { UserRemovalService } from './features/admin/user-removal.service';
import { EntryImporter } from './features/archive/entry-importer';
import { ExportService } from './features/archive/export.service';
import { ImportService } from './features/archive/import.service';
import { BackupService } from './features/backup/backup.service';
import { CircleServices } from './features/circles/circle-services';
import type { DeviceKey } from './features/device/device-key';
import { DeviceService } from './features/device/device.service';
import { CorruptionService } from './features/files/corruption.service';
import { FileAccessService } from './features/files/file-access.service';
import { FileCommitService } from './features/files/file-commit.service';
import { FileListService } from './features/files/file-list.service';
import { FileSelectionService } from './features/files/file-selection.service';
import { FileTreeRepository } from './features/files/file-tree.repository';
import { FileTreeService } from './features/files/file-tree.service';
import { FileRepository } from './features/files/file.repository';
import { HealthService } from './features/health/health.service';
import { OriginalVerifier } from './features/integrity/original-verifier';
import { VerificationService } from './features/integrity/verification.service';
import { EventHub } from './features/notifications/event-hub';
import { NotificationService } from './features/notifications/notification.service';
import { PushService } from './features/notifications/push.service';
import { RelayPushSender } from './features/notifications/relay-push-sender';
import { PhotoService } from './features/photos/photo.service';
import { QuotaService } from './features/quota/quota.service';
import { RemoteAccessService } from './features/remote-access/remote-access.service';
import { ReplicaService } from './features/replica/replica.service';
import { SessionService } from './features/sessions/session.service';
import { ShareLinkServices } from './features/share-links/share-link-services';
import { CaptchaService } from './features/sign-in/captcha.service';
import { LockoutService } from './features/sign-in/lockout.service';
import { PasswordService } from './features/sign-in/password.service';
import { SignInService } from './features/sign-in/sign-in.service';
import { FilePurgeService } from './features/trash/file-purge.service';
import { TrashQueue } from './features/trash/trash-queue';
import { TrashService } from './features/trash/trash.service';
import { FileCopyService } from './features/uploads/file-copy.service';
import { UploadCleanupService } from './features/uploads/upload-cleanup.service';
import { UploadReservationService } from './features/uploads/upload-reservation.service';
import { UploadService } from './features/uploads/upload.service';
import { UserService } from './features/users/user.service';
import { RequestActivity } from './http/request-activity';
import { MediaServices } from './media-services';
import { MediaTools } from './media/media-tools';
import type { ServerAdapters } from './server-adapters';
import type { ServerContext } from './server-context';
import { DiskReserve } from './storage/disk-reserve';

/** Constructs every service, in dependency order. Construction starts no background work. */
export class Services {
  readonly requestActivity = new RequestActivity();
  readonly user: UserService;
  readonly session: SessionService;
  readonly quota: QuotaService;
  readonly health: HealthService;
  readonly remoteAccess: RemoteAccessService;
  readonly device: DeviceService;
  readonly captcha: CaptchaService;
  readonly signIn: SignInService;
  readonly password: PasswordService;
  readonly eventHub: EventHub;
  readonly push: PushService;
  readonly notification: NotificationService;
  readonly fileAccess: FileAccessService;
  readonly fileList: FileListService;
  readonly photo: PhotoService;
  readonly fileSelection: FileSelectionService;
  readonly fileTree: FileTreeService;
  readonly filePurge: FilePurgeService;
  readonly trash: TrashService;
  readonly corruption: CorruptionService;
  readonly upload: UploadService;
  readonly uploadCleanup: UploadCleanupService;
  readonly fileCopy: FileCopyService;
  readonly backup: BackupService;
  readonly mediaTools: MediaTools;
  readonly media: MediaServices;
  readonly circles: CircleServices;
  readonly shareLinks: ShareLinkServices;
  readonly replica: ReplicaService;
  readonly verification: VerificationService;
  readonly fileImport: ImportService;
  readonly fileExport: ExportService;
  readonly deviceStatus: DeviceStatusService;
  readonly userRemoval: UserRemovalService;

  constructor(context: ServerContext, deviceKey: DeviceKey, adapters: ServerAdapters) {
    const { database } = context;

    const diskReserve = new DiskReserve(context, adapters.diskSpaceReader);
    this.mediaTools = new MediaTools(context, diskReserve);

    this.user = new UserService(context);
    this.session = new SessionService(context);
    this.quota = new QuotaService(context, diskReserve, this.mediaTools.cache, this.user);
    this.health = new HealthService(context, adapters.diskSpaceReader, adapters.diskHealthReader);
    this.remoteAccess = new RemoteAccessService(context, deviceKey, adapters.certificateIssuer);
    this.device = new DeviceService(context, deviceKey, this.user, this.session, this.quota);

    const lockout = new LockoutService(database);
    this.captcha = new CaptchaService(adapters.captchaTextSource);
    this.signIn = new SignInService(database, this.user, this.session, this.captcha, lockout);
    this.password = new PasswordService(this.user, this.session, lockout);

    this.eventHub = new EventHub(context, this.session);
    const { relay } = context.configuration;
    const pushSender = adapters.pushSender ?? (relay ? new RelayPushSender(relay) : undefined);
    this.push = new PushService(context, this.eventHub, pushSender);
    this.notification = new NotificationService(context, this.eventHub, this.push);

    const fileRepository = new FileRepository(database);
    this.corruption = new CorruptionService(context);
    const fileCommit = new FileCommitService(context, fileRepository, this.corruption);
    const treeRepository = new FileTreeRepository(database);
    this.fileAccess = new FileAccessService(database, fileRepository);
    this.fileList = new FileListService(database, this.fileAccess);
    this.photo = new PhotoService(database);
    this.fileSelection = new FileSelectionService(database, treeRepository);
    this.fileTree = new FileTreeService(context, fileRepository, treeRepository, this.fileAccess);

    const trashQueue = new TrashQueue(database, treeRepository);
    this.filePurge = new FilePurgeService(context, trashQueue);
    this.trash = new TrashService(context, treeRepository, trashQueue, this.filePurge);

    const uploadReservation = new UploadReservationService(database, this.fileAccess, this.quota);
    this.upload = new UploadService(
      context,
      uploadReservation,
      fileRepository,
      fileCommit,
      this.quota,
    );
    this.uploadCleanup = new UploadCleanupService(context, uploadReservation, this.upload);
    this.fileCopy = new FileCopyService(context, this.fileAccess, this.upload);
    this.backup = new BackupService(context, fileRepository, this.notification);

    this.media = new MediaServices(context, {
      deviceKey,
      fileAccess: this.fileAccess,
      fileRepository,
      mediaTools: this.mediaTools,
      rendererClient: adapters.mediaRendererClient,
      session: this.session,
    });

    this.circles = new CircleServices(context, this);
    this.shareLinks = new ShareLinkServices(context, this);

    this.replica = new ReplicaService(context, deviceKey.deviceCode, this.corruption);
    this.verification = new VerificationService(
      context,
      new OriginalVerifier(context, this.corruption, diskReserve),
      this.corruption,
      this.replica,
      this.requestActivity,
    );
    const entryImporter = new EntryImporter(
      context,
      fileRepository,
      this.fileAccess,
      fileCommit,
      uploadReservation,
      this.upload,
    );
    this.fileImport = new ImportService(context, entryImporter, this.uploadCleanup);
    this.fileExport = new ExportService(context, diskReserve);

    this.userRemoval = new UserRemovalService(context, this.user, this.session, this.filePurge);
    this.deviceStatus = new DeviceStatusService(
      this.device,
      this.health,
      this.remoteAccess,
      this.replica,
      this.verification,
    );
  }

  /** Runs crash recovery and starts background work. The CLI does not call this. */
  async start(): Promise<void> {
    this.health.start();
    this.eventHub.start();
    this.notification.start();
    this.circles.event.start();
    await this.upload.start();
    this.uploadCleanup.start();
    this.replica.start();
    this.verification.start();
    this.trash.start();
    await this.mediaTools.start();
    this.media.start();
    this.userRemoval.start();
  }

  async stop(): Promise<void> {
    await this.captcha.stop();
    await this.mediaTools.stop();
  }
}
