import { getBackupStatus } from '../../../src/domain/backup-state';
import { createBarrier, launchBackupPhone, startBackupTest } from '../../support/test-backup';

it('uploads the newest photo first', async () => {
  const { backup } = await startBackupTest();
  const assets = backup.addPhotos(3);

  await backup.enableBackup();

  const newestFirst = assets.map(asset => asset.localAssetId).reverse();
  expect(backup.library.openedAssetIds.slice(-3)).toEqual(newestFirst);
});

it('starts uploading before the scan ends', async () => {
  const { backup } = await startBackupTest();
  backup.addPhotos(300);
  backup.library.beforeListAssets = createBarrier(query => query.cursor !== null);
  backup.fileTransfer.beforePut = createBarrier();

  await backup.engine.setEnabled(true);
  await backup.fileTransfer.beforePut.reached;

  expect(backup.state).toMatchObject({ scanStatus: 'stale', counts: { queued: 250 } });
});

it('uploads a photo from 2015 that arrives today', async () => {
  const { backup } = await startBackupTest();
  backup.addPhoto('recent.jpg');
  await backup.enableBackup();

  backup.addPhoto('2015.jpg', { takenAtMs: Date.parse('2015-06-01T12:00:00Z') });
  await backup.waitUntilIdle();

  const [file] = await backup.listUploadedFiles();
  expect(file).toMatchObject({ name: '2015.jpg', takenAt: '2015-06-01T12:00:00.000Z' });
});

it('stops reporting completion as soon as the library changes', async () => {
  const { backup } = await startBackupTest();
  await backup.enableBackup();

  backup.addPhotos(1);

  expect(getBackupStatus(backup.state)).toBe('checking');
});

it('uploads an edit and keeps the earlier version', async () => {
  const { backup, owner } = await startBackupTest();
  const asset = backup.addPhoto('photo.bin', { content: 'original' });
  await backup.enableBackup();

  backup.library.editAsset(asset, new Blob(['edited']));
  await backup.waitUntilIdle();

  const files = await backup.listUploadedFiles();
  const contents = await Promise.all(files.map(file => owner.downloadFile(file.id)));
  expect(contents.map(String).sort()).toEqual(['edited', 'original']);
});

it('uploads an edit that is made while the original is in transit', async () => {
  const { backup } = await startBackupTest();
  const asset = backup.addPhoto('photo.bin');
  const barrier = (backup.fileTransfer.beforePut = createBarrier());
  await backup.engine.setEnabled(true);
  await barrier.reached;

  backup.library.editAsset(asset, new Blob(['edited']));
  backup.library.beforeListAssets = barrier.release;
  await backup.waitUntilIdle();

  expect(await backup.listUploadedFiles()).toHaveLength(2);
});

it('uploads nothing and creates no directory after the app data was cleared', async () => {
  const { backup, owner } = await startBackupTest();
  backup.addPhotos(3);
  await backup.enableBackup();
  const reinstalled = await launchBackupPhone(owner);
  reinstalled.addPhotos(3);

  expect(await reinstalled.enableBackup()).toBe('complete');

  expect(reinstalled.fileTransfer.putRequests).toEqual([]);
  expect(await owner.listFileNames()).toEqual(['Demo phone']);
});

it('misses no asset when one is deleted between two pages', async () => {
  const { backup } = await startBackupTest();
  const [oldestAsset] = backup.addPhotos(260, { content: 'same' });
  const barrier = (backup.library.beforeListAssets = createBarrier(query => query.cursor));
  await backup.engine.setEnabled(true);
  await barrier.reached;

  backup.library.listeners.clear();
  backup.library.deleteAsset(oldestAsset);
  barrier.release();

  expect(await backup.waitUntilIdle()).toBe('complete');
  expect(backup.state.counts.stored).toBe(259);
});

it('does not report completion after a scan that failed', async () => {
  const { backup } = await startBackupTest();
  backup.library.beforeListAssets = () => Promise.reject(new Error('E_UNABLE_TO_LOAD'));

  expect(await backup.enableBackup()).toBe('scan_failed');
  expect(backup.state.settings.lastRunAt).toBeNull();
});

it('removes a queued asset that was deleted from the phone', async () => {
  const { backup, phone } = await startBackupTest();
  const [asset] = backup.addPhotos(1);
  phone.networkMonitor.setNetworkType('cellular');
  await backup.enableBackup();

  backup.library.deleteAsset(asset);

  expect(await backup.waitUntilIdle()).toBe('complete');
  expect(backup.getRecord(asset)).toBeUndefined();
});

it('makes no hash and no upload when it rescans 50,000 unchanged assets', async () => {
  const { backup, phone } = await startBackupTest();
  const firstAsset = backup.addPhoto('first.bin');
  await backup.enableBackup();
  await backup.stop();
  const records = Array.from({ length: 49_999 }, (_, index) => {
    const asset = backup.library.addAsset(`${index}.bin`, firstAsset.content);
    const { localAssetId, modifiedAtMs } = asset;
    return { ...backup.getRecord(firstAsset), localAssetId, modifiedAtMs };
  });
  phone.backupRecordStore.saveRecords(backup.account.accountKey, records);

  await backup.launch();

  expect(await backup.runManualBackup()).toBe('complete');
  expect(backup.state.counts.stored).toBe(50_000);
  expect(backup.fileTransfer.hashCount).toBe(1);
  expect(backup.fileTransfer.putRequests).toHaveLength(1);
});

describe('scope', () => {
  it('leaves videos out when they are not included', async () => {
    const { backup } = await startBackupTest();
    backup.addPhoto('photo.bin');
    backup.addVideo('video.bin');
    await backup.engine.setScope({ includeVideos: false });

    expect(await backup.enableBackup()).toBe('up_to_date');
    expect(await backup.listUploadedNames()).toEqual(['photo.bin']);
  });

  it('stops uploading an album as soon as it is excluded', async () => {
    const { backup } = await startBackupTest();
    backup.addPhoto('camera.bin');
    backup.addPhotos(3, { albumTitle: 'Private' });
    const barrier = (backup.fileTransfer.beforePut = createBarrier());
    await backup.engine.setEnabled(true);
    await barrier.reached;

    await backup.engine.setScope({ albumIds: ['Camera'] });
    barrier.release();
    await backup.waitUntilIdle();

    expect(await backup.listUploadedNames()).toEqual(['camera.bin']);
  });

  it('hashes nothing again when an excluded album returns', async () => {
    const { backup } = await startBackupTest();
    backup.addPhotos(2);
    await backup.enableBackup();
    await backup.engine.setScope({ albumIds: [] });
    await backup.waitUntilIdle();

    await backup.engine.setScope({ albumIds: null });

    expect(await backup.waitUntilIdle()).toBe('complete');
    expect(backup.fileTransfer.hashCount).toBe(2);
  });
});
