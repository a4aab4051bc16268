import type { AppAdapters } from '../../../app/src/domain/adapters/app-adapters';
import { createTranslate } from '../../../app/src/presentation/i18n/create-translate';
import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeBackgroundScheduler } from './fake-background-scheduler';
import { FakeBackupRecordStore } from './fake-backup-record-store';
import { FakeClipboard } from './fake-clipboard';
import { FakeCrashReporter } from './fake-crash-reporter';
import { FakeGalleryWriter, FakeShareSheet } from './fake-export-targets';
import { FakeFileDownloader } from './fake-file-downloader';
import { FakeFilePicker } from './fake-file-picker';
import { FakeFileSystem } from './fake-file-system';
import { FakeFileTransfer } from './fake-file-transfer';
import { FakeForegroundService } from './fake-foreground-service';
import { FakeImageCache } from './fake-image-cache';
import { FakeLocalNotifier } from './fake-local-notifier';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakePdfCache } from './fake-pdf-cache';
import { FakePhotoLibrary } from './fake-photo-library';
import { FakePushMessaging } from './fake-push-messaging';
import { FakeScreenWakeLock } from './fake-screen-wake-lock';
import { FakeServiceBrowser } from './fake-service-browser';
import { FakeStorage } from './fake-storage';

/** The state of one phone. It outlives the app: launch a second app on it to simulate a restart. */
export class FakePhone implements AppAdapters {
  readonly fileSystem = new FakeFileSystem();

  readonly appLifecycle = new FakeAppLifecycle();
  readonly backgroundScheduler = new FakeBackgroundScheduler();
  readonly backupRecordStore = new FakeBackupRecordStore();
  readonly cacheStorage = new FakeStorage();
  readonly clipboard = new FakeClipboard();
  readonly crashReporter = new FakeCrashReporter();
  readonly fileDownloader = new FakeFileDownloader(this.fileSystem);
  readonly filePicker = new FakeFilePicker(this.fileSystem);
  readonly fileTransfer = new FakeFileTransfer(this.fileSystem);
  readonly foregroundService = new FakeForegroundService(this.appLifecycle);
  readonly galleryWriter = new FakeGalleryWriter(this.fileSystem);
  readonly imageCache = new FakeImageCache();
  readonly localNotifier = new FakeLocalNotifier();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly pdfCache = new FakePdfCache();
  readonly phoneInfo = { model: 'Demo phone', appVersion: '1.0.0' };
  readonly photoLibrary = new FakePhotoLibrary(this.fileSystem);
  readonly pushMessaging = new FakePushMessaging();
  readonly randomSource = {
    generateBytes: (byteCount: number): Uint8Array =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
  };
  readonly screenWakeLock = new FakeScreenWakeLock();
  readonly secureStorage = new FakeStorage();
  readonly serviceBrowser = new FakeServiceBrowser();
  readonly settingsStorage = new FakeStorage();
  readonly shareSheet = new FakeShareSheet(this.fileSystem);
  readonly translate = createTranslate();
}
