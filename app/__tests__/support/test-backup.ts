import { getBackupStatus } from '../../src/domain/backup-state';
import { addCleanup } from './cleanup';
import { startClaimedDevice } from './test-device';
import { createSignedInPhone, startServices } from './test-phone';

/** Resolves as soon as the state of a zustand store satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve(store.getState());
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Returns a hook for a fake. It holds the calls that match `predicate` until `release`. */
export function createBarrier(predicate = () => true) {
  let markReached;
  const barrier = argument => {
    if (predicate(argument)) {
      markReached(argument);
      return released;
    }
  };
  const released = new Promise(resolve => (barrier.release = resolve));
  barrier.reached = new Promise(resolve => (markReached = resolve));
  return barrier;
}

/** Time keeps passing, and `jest.advanceTimersByTime` skips ahead. */
export function installFakeTimers() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  addCleanup(() => jest.useRealTimers());
}

/** One user's phone, which runs the backup engine without React. */
export class BackupPhone {
  constructor(client) {
    this.client = client;
    this.phone = createSignedInPhone(client);
    this.library = this.phone.photoLibrary;
    this.fileTransfer = this.phone.fileTransfer;
  }

  get state() {
    return this.engine.store.getState();
  }

  async launch() {
    const { account, stopServices } = await startServices(this.phone);
    Object.assign(this, { account, engine: account.backup, stop: stopServices });
  }

  /** Discards everything that the app writes while it stops, as a killed process would. */
  async kill() {
    const { backupRecordStore, settingsStorage } = this.phone;
    const { accountKey } = this.account;
    const records = new Map(backupRecordStore.recordsByAccount[accountKey]);
    const settings = new Map(settingsStorage.items);
    await this.stop();
    backupRecordStore.recordsByAccount[accountKey] = records;
    settingsStorage.items = settings;
    this.library.isVideoExportBlocked = false;
  }

  addPhoto(name, options = {}) {
    const { content = `content of ${name}`, type, takenAtMs, ...assetOptions } = options;
    return this.library.addAsset(name, new Blob([content], { type }), takenAtMs, assetOptions);
  }

  addVideo(name, options) {
    return this.addPhoto(name, { type: 'video/mp4', ...options });
  }

  /** The extension is not an image's, so the drive starts no thumbnail worker. */
  addPhotos(count, options) {
    return Array.from({ length: count }, (_, index) => this.addPhoto(`${index}.bin`, options));
  }

  getRecord({ localAssetId }) {
    return this.phone.backupRecordStore.findRecord(this.account.accountKey, localAssetId);
  }

  /** Resolves to the status, or to the pause reason, once neither a scan nor a transfer runs. */
  async waitUntilIdle() {
    const state = await waitForState(
      this.engine.store,
      ({ scanStatus, isTransferring }) => scanStatus !== 'stale' && !isTransferring,
    );
    const status = getBackupStatus(state);
    return status === 'paused' ? state.pauseReason : status;
  }

  waitForStatus(status) {
    return waitForState(this.engine.store, state => getBackupStatus(state) === status);
  }

  async enableBackup() {
    await this.engine.setEnabled(true);
    return this.waitUntilIdle();
  }

  async runManualBackup() {
    await this.engine.runManualBackup();
    return this.waitUntilIdle();
  }

  /** Lists the files in the root's directories. */
  async listUploadedFiles() {
    const directories = (await this.client.listFiles()).filter(item => item.isFolder);
    const pages = directories.map(({ id }) => this.client.listFiles({ parentId: id, limit: 500 }));
    return (await Promise.all(pages)).flat();
  }

  async listUploadedNames() {
    return (await this.listUploadedFiles()).map(file => file.name);
  }
}

export async function launchBackupPhone(client) {
  const backup = new BackupPhone(client);
  await backup.launch();
  return backup;
}

/** Starts a drive and its owner's phone, with backup still off. */
export async function startBackupTest() {
  const { device, owner } = await startClaimedDevice();
  const backup = await launchBackupPhone(owner);
  return { device, owner, backup, phone: backup.phone };
}
