import { createBarrier, startBackupTest, installFakeTimers } from '../../support/test-backup';

/** Ends the process, and starts one without a user interface. */
async function relaunchHeadless({ backup, phone }) {
  await backup.stop();
  phone.appLifecycle.setForeground(false);
  await backup.launch();
}

it('finds a photo that was taken while the app was in the background', async () => {
  const { backup, phone } = await startBackupTest();
  await backup.enableBackup();
  phone.appLifecycle.setForeground(false);
  backup.library.listeners.clear();
  backup.addPhoto('new.bin');

  phone.appLifecycle.setForeground(true);
  await backup.waitUntilIdle();

  expect(await backup.listUploadedNames()).toEqual(['new.bin']);
});

it('runs "Back up now" once while automatic backup is off', async () => {
  const { backup } = await startBackupTest();
  backup.engine.observeLibrary();
  backup.addPhoto('first.bin');
  expect(await backup.runManualBackup()).toBe('complete');

  backup.addPhoto('second.bin');

  expect(await backup.waitUntilIdle()).toBe('off');
  expect(await backup.listUploadedNames()).toEqual(['first.bin']);
});

it('ends "Back up now" when only failed assets remain', async () => {
  const { backup } = await startBackupTest();
  backup.addPhoto('unreadable.bin', { errorReason: 'asset_unreadable' });

  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await backup.runManualBackup();
  }

  expect(backup.state).toMatchObject({ isManualRun: false, counts: { failed: 1 } });
});

it('stops the transfer when backup is turned off', async () => {
  const { backup } = await startBackupTest();
  const [asset] = backup.addPhotos(1);
  backup.fileTransfer.beforePut = createBarrier();
  await backup.engine.setEnabled(true);
  await backup.fileTransfer.beforePut.reached;
  expect(backup.getRecord(asset).status).toBe('uploading');

  await backup.engine.setEnabled(false);

  expect(await backup.waitUntilIdle()).toBe('off');
  expect(backup.getRecord(asset).status).toBe('queued');
});

it('leaves no timer and no subscription after stop', async () => {
  installFakeTimers();
  const { backup, phone } = await startBackupTest();
  backup.addPhoto('unreadable.bin', { errorReason: 'asset_unreadable' });
  await backup.enableBackup();
  backup.addPhoto('new.bin');

  await backup.stop();
  const stoppedState = backup.state;
  jest.runOnlyPendingTimers();

  expect(backup.state).toBe(stoppedState);
  expect([...backup.library.listeners, ...phone.appLifecycle.listeners]).toEqual([]);
});

describe('background task', () => {
  it('backs up a new photo from the first page alone', async () => {
    const { backup, phone } = await startBackupTest();
    backup.addPhotos(260, { content: 'same' });
    await backup.enableBackup();
    await relaunchHeadless({ backup, phone });
    const asset = backup.addPhoto('new.bin');
    backup.library.listedPageCount = 0;

    await phone.backgroundScheduler.runTask();

    expect(backup.getRecord(asset).status).toBe('done');
    expect(backup.library.listedPageCount).toBe(1);
  });

  it('continues a backlog that lies beyond the newest assets', async () => {
    const { backup, phone } = await startBackupTest();
    const [oldestAsset] = backup.addPhotos(260, { content: 'same' });
    phone.networkMonitor.setNetworkType('cellular');
    await backup.enableBackup();
    await relaunchHeadless({ backup, phone });
    phone.networkMonitor.setNetworkType('wifi');

    await phone.backgroundScheduler.runTask();

    expect(backup.getRecord(oldestAsset).status).toBe('skipped');
  });

  it('continues a backlog that lies beyond 250 unreadable assets', async () => {
    const { backup, phone } = await startBackupTest();
    const oldestAsset = backup.addPhoto('oldest.bin');
    backup.addPhotos(250, { errorReason: 'asset_unreadable' });
    phone.networkMonitor.setNetworkType('cellular');
    await backup.enableBackup();
    await relaunchHeadless({ backup, phone });
    phone.networkMonitor.setNetworkType('wifi');

    await phone.backgroundScheduler.runTask();

    expect(backup.getRecord(oldestAsset).status).toBe('done');
  });

  it('ends with the record queued at its deadline', async () => {
    const { backup, phone } = await startBackupTest();
    await backup.enableBackup();
    await relaunchHeadless({ backup, phone });
    const asset = backup.addPhoto('new.bin', { isCloudOnly: true });
    const abortController = new AbortController();
    backup.fileTransfer.beforePut = () => abortController.abort();

    await phone.backgroundScheduler.runTask(abortController.signal);

    expect(backup.getRecord(asset)).toMatchObject({ status: 'queued', attempts: 0 });
    expect(backup.library.temporaryUris.size).toBe(0);
  });

  it('does not read the library while backup is off', async () => {
    const { backup, phone } = await startBackupTest();
    await relaunchHeadless({ backup, phone });

    await phone.backgroundScheduler.runTask();

    expect(backup.library.listedPageCount).toBe(0);
  });
});

describe('foreground service', () => {
  async function leaveAppDuringLongBackup() {
    const context = await startBackupTest();
    const barrier = (context.backup.fileTransfer.beforePut = createBarrier());
    context.backup.addPhotos(6);
    await context.backup.engine.setEnabled(true);
    await barrier.reached;
    context.phone.appLifecycle.setForeground(false);
    return { ...context, barrier };
  }

  it('shows the progress of a long backup', async () => {
    const { phone } = await leaveAppDuringLongBackup();

    expect(phone.foregroundService.notification).toMatchObject({ body: '6 items left' });
  });

  it('stops when the backup has completed', async () => {
    const { backup, phone, barrier } = await leaveAppDuringLongBackup();

    barrier.release();
    await backup.waitUntilIdle();

    expect(await backup.listUploadedFiles()).toHaveLength(6);
    expect(phone.foregroundService.notification).toBeNull();
  });

  it('is not interrupted by the deadline of a background task', async () => {
    const { backup, phone, barrier } = await leaveAppDuringLongBackup();
    const abortController = new AbortController();

    const task = phone.backgroundScheduler.runTask(abortController.signal);
    abortController.abort();
    barrier.release();
    await Promise.allSettled([task]);

    expect(await backup.waitUntilIdle()).toBe('complete');
  });
});
