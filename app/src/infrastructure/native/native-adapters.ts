import type Realm from 'realm';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { CrashReporter } from '../../domain/adapters/crash-reporter';
import type { Translate } from '../../domain/translate';
import { AppStateLifecycle } from './app-state-lifecycle';
import { createSettingsStorage } from './async-storage';
import { BackgroundFetchScheduler } from './background-fetch-scheduler';
import { BlobUtilFileTransfer } from './blob-util-file-transfer';
import { CameraRollGalleryWriter } from './camera-roll/camera-roll-gallery-writer';
import { CameraRollPhotoLibrary } from './camera-roll/camera-roll-photo-library';
import { IosAssetExporter } from './camera-roll/ios-asset-exporter';
import { readPhoneInfo } from './device-info';
import { DocumentsFilePicker } from './documents-file-picker';
import { FastImageCache } from './fast-image-cache';
import { FirebasePushMessaging } from './firebase/firebase-push-messaging';
import { FsFileDownloader } from './fs-file-downloader';
import { FsPdfCache } from './fs-pdf-cache';
import { KeepAwakeScreenWakeLock } from './keep-awake-screen-wake-lock';
import { KeychainStorage } from './keychain-storage';
import { NativeClipboard } from './native-clipboard';
import { NativeRandomSource } from './native-random-source';
import { NativeShareSheet } from './native-share-sheet';
import { NetInfoNetworkMonitor } from './netinfo-network-monitor';
import { NotifeeForegroundService } from './notifee/notifee-foreground-service';
import { NotifeeLocalNotifier } from './notifee/notifee-local-notifier';
import { RealmBackupRecordStore } from './realm/realm-backup-record-store';
import { RealmCacheStorage } from './realm/realm-cache-storage';
import { ZeroconfServiceBrowser } from './zeroconf-service-browser';

export function createNativeAdapters(
  crashReporter: CrashReporter,
  realm: Realm,
  translate: Translate,
): AppAdapters {
  const iosAssetExporter = new IosAssetExporter();
  return {
    appLifecycle: new AppStateLifecycle(),
    backgroundScheduler: new BackgroundFetchScheduler(),
    backupRecordStore: new RealmBackupRecordStore(realm),
    cacheStorage: new RealmCacheStorage(realm),
    clipboard: new NativeClipboard(),
    crashReporter,
    fileDownloader: new FsFileDownloader(),
    filePicker: new DocumentsFilePicker(),
    fileTransfer: new BlobUtilFileTransfer(() => iosAssetExporter.isExportingVideo()),
    foregroundService: new NotifeeForegroundService(),
    galleryWriter: new CameraRollGalleryWriter(),
    imageCache: new FastImageCache(),
    localNotifier: new NotifeeLocalNotifier(),
    networkMonitor: new NetInfoNetworkMonitor(),
    pdfCache: new FsPdfCache(),
    phoneInfo: readPhoneInfo(),
    photoLibrary: new CameraRollPhotoLibrary(iosAssetExporter),
    pushMessaging: new FirebasePushMessaging(),
    randomSource: new NativeRandomSource(),
    screenWakeLock: new KeepAwakeScreenWakeLock(),
    secureStorage: new KeychainStorage(),
    serviceBrowser: new ZeroconfServiceBrowser(),
    settingsStorage: createSettingsStorage(),
    shareSheet: new NativeShareSheet(),
    translate,
  };
}
