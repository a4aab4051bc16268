import { DAY_MS, MINUTE_MS } from '@homestow/contract';
import { createBarrier, startBackupTest, installFakeTimers } from '../../support/test-backup';

const UNREADABLE = { errorReason: 'asset_unreadable' };

/** Leaves an unreadable asset with one retry to go. */
async function prepareLastRetry() {
  const context = await startBackupTest();
  const asset = context.backup.addPhoto('unreadable.bin', UNREADABLE);
  await context.backup.enableBackup();
  await context.backup.runManualBackup();
  await context.backup.runManualBackup();
  return { ...context, asset };
}

it('completes the other assets when the first is unreadable', async () => {
  const { backup } = await startBackupTest();
  backup.addPhotos(2);
  backup.addPhoto('unreadable.bin', UNREADABLE);

  expect(await backup.enableBackup()).toBe('retrying');
  expect(await backup.listUploadedNames()).toEqual(['0.bin', '1.bin']);
});

it('completes the other assets when every transfer of the first one breaks', async () => {
  const { backup } = await startBackupTest();
  backup.addPhotos(2);
  const { localAssetId } = backup.addPhoto('broken.bin');
  backup.fileTransfer.beforePut = put =>
    put.fileUri === localAssetId && Promise.reject(new Error('EIO'));

  expect(await backup.enableBackup()).toBe('retrying');
  expect(await backup.listUploadedNames()).toEqual(['0.bin', '1.bin']);
});

it('retries after 1, 5 and 30 minutes, and then fails the record', async () => {
  installFakeTimers();
  const { backup } = await startBackupTest();
  const asset = backup.addPhoto('unreadable.bin', UNREADABLE);
  await backup.enableBackup();
  const delayMinutes = [];

  while (backup.getRecord(asset).status === 'queued') {
    const delayMs = backup.getRecord(asset).retryAtMs - Date.now();
    delayMinutes.push(Math.ceil(delayMs / MINUTE_MS));
    jest.advanceTimersByTime(delayMs);
    await backup.waitUntilIdle();
  }

  expect(delayMinutes).toEqual([1, 5, 30]);
  expect(backup.getRecord(asset)).toMatchObject({ status: 'failed', attempts: 3 });
});

it('raises backup_failed only after the last retry', async () => {
  const { backup, owner, asset } = await prepareLastRetry();
  expect((await owner.get('/notifications')).body.items).toEqual([]);

  await backup.runManualBackup();

  const { items } = (await owner.get('/notifications')).body;
  expect(items).toMatchObject([{ type: 'backup_failed', refId: asset.localAssetId }]);
});

it('shows the failure on the phone when the drive cannot be told', async () => {
  const { backup, device, phone } = await prepareLastRetry();
  backup.library.beforeOpenAsset = () => device.sendCommand('setConnected', false);

  await backup.runManualBackup();

  expect([...phone.localNotifier.shownNotifications.values()]).toMatchObject([
    { title: 'Backup needs attention', target: { screen: 'backup' } },
  ]);
});

describe('a video export that hangs', () => {
  it('costs the videos behind it no attempt', async () => {
    const { backup } = await startBackupTest();
    const waitingVideo = backup.addVideo('waiting.bin');
    backup.addVideo('hanging.bin', { errorReason: 'export_timeout' });

    expect(await backup.enableBackup()).toBe('export_blocked');
    expect(backup.getRecord(waitingVideo)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  it('does not stop photos', async () => {
    const { backup } = await startBackupTest();
    backup.addPhoto('photo.bin');
    backup.addVideo('waiting.bin');
    backup.library.isVideoExportBlocked = true;

    await backup.enableBackup();

    expect(await backup.listUploadedNames()).toEqual(['photo.bin']);
  });

  it('does not block the other videos again after a kill', async () => {
    const { backup } = await startBackupTest();
    backup.addVideo('waiting.bin');
    backup.addVideo('hanging.bin');
    backup.library.beforeOpenAsset = createBarrier(asset => asset.name === 'hanging.bin');
    await backup.engine.setEnabled(true);
    await backup.library.beforeOpenAsset.reached;

    await backup.kill();
    await backup.launch();

    expect(await backup.waitUntilIdle()).toBe('retrying');
    expect(await backup.listUploadedNames()).toEqual(['waiting.bin']);
  });
});

describe('reminder', () => {
  async function queuePhotoOnCellular() {
    const context = await startBackupTest();
    context.backup.addPhotos(1);
    context.phone.networkMonitor.setNetworkType('cellular');
    await context.backup.enableBackup();
    await context.backup.stop();
    const listReminders = () => [...context.phone.localNotifier.scheduledNotifications.values()];
    return { ...context, listReminders };
  }

  it('is due three days after a photo became pending', async () => {
    const { listReminders } = await queuePhotoOnCellular();

    const [reminder] = listReminders();

    expect((reminder.timestampMs - Date.now()) / DAY_MS).toBeCloseTo(3);
  });

  it('is not postponed by a later launch', async () => {
    const { backup, listReminders } = await queuePhotoOnCellular();
    const [reminder] = listReminders();

    await backup.launch();
    await backup.waitUntilIdle();
    await backup.stop();

    expect(listReminders()[0]).toBe(reminder);
  });

  it('is cancelled when the backup completes', async () => {
    const { backup, phone, listReminders } = await queuePhotoOnCellular();
    phone.networkMonitor.setNetworkType('wifi');

    await backup.launch();
    await backup.waitUntilIdle();
    await backup.stop();

    expect(listReminders()).toEqual([]);
  });
});
