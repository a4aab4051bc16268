import type { Translate } from '../translate';
import type { AppLifecycle } from './app-lifecycle';
import type { BackgroundScheduler } from './background-scheduler';
import type { BackupRecordStore } from './backup-record-store';
import type { FileDownloader } from './file-downloader';
import type { FilePicker } from './file-picker';
import type { FileTransfer } from './file-transfer';
import type { ForegroundService } from './foreground-service';
import type { GalleryWriter } from './gallery-writer';
import type { ImageCache } from './image-cache';
import type { CacheStorage, KeyValueStorage } from './key-value-storage';
import type { LocalNotifier } from './local-notifier';
import type { NetworkMonitor } from './network-monitor';
import type { PdfCache } from './pdf-cache';
import type { PhoneInfo } from './phone-info';
import type { PhotoLibrary } from './photo-library';
import type { PushMessaging } from './push-messaging';
import type { RandomSource } from './random-source';
import type { ScreenWakeLock } from './screen-wake-lock';
import type { ServiceBrowser } from './service-browser';
import type { ShareSheet } from './share-sheet';

/** The app's interfaces to the phone. The entry point passes them in. */
export interface AppAdapters {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  backupRecordStore: BackupRecordStore;
  cacheStorage: CacheStorage;
  fileDownloader: FileDownloader;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  foregroundService: ForegroundService;
  galleryWriter: GalleryWriter;
  imageCache: ImageCache;
  localNotifier: LocalNotifier;
  networkMonitor: NetworkMonitor;
  pdfCache: PdfCache;
  phoneInfo: PhoneInfo;
  photoLibrary: PhotoLibrary;
  pushMessaging: PushMessaging;
  randomSource: RandomSource;
  screenWakeLock: ScreenWakeLock;
  secureStorage: KeyValueStorage;
  serviceBrowser: ServiceBrowser;
  settingsStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  translate: Translate;
}
