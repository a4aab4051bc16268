import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as statusAppearance from '../../src/presentation/screens/backup/status-appearance';
import {
  isSwitchOn,
  launchApp,
  openTab,
  pressButton,
  selectChip,
  setSwitch,
} from '../support/test-app';
import { createBarrier, startBackupTest } from '../support/test-backup';

const PHOTO_NAMES = ['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg'];

/** Replaces the engine that `backup` runs with the whole app. */
async function openApp(backup) {
  await backup.stop();
  return launchApp(backup.phone);
}

async function openBackupScreen(backup) {
  const app = await openApp(backup);
  await openTab('Backup');
  return app;
}

/** Turns backup on, closes the app, takes three photos and opens the app again. */
async function launchWithNewPhotos() {
  const { backup, device, owner } = await startBackupTest();
  const firstLaunch = await openBackupScreen(backup);
  await setSwitch('Automatic backup', true);
  await screen.findByText('Everything is backed up');
  await firstLaunch.terminate();
  const assets = [];
  for (const [index, name] of PHOTO_NAMES.entries()) {
    assets.push(backup.addPhoto(name, { content: await device.renderPhoto(index) }));
  }
  await launchApp(backup.phone);
  return { backup, owner, assets };
}

async function openWithFailedPhoto() {
  const { backup, owner } = await startBackupTest();
  const asset = backup.addPhoto('broken.bin', { errorReason: 'asset_unreadable' });
  await backup.enableBackup();
  for (let retryCount = 0; retryCount < 3; retryCount++) {
    await backup.runManualBackup();
  }
  await openBackupScreen(backup);
  return { backup, owner, asset };
}

async function openDuringUpload() {
  const { backup, phone } = await startBackupTest();
  backup.addPhoto('large.bin', { content: 'x'.repeat(2_000) });
  const barrier = (backup.fileTransfer.beforePut = createBarrier());
  await openBackupScreen(backup);
  await setSwitch('Automatic backup', true);
  const putRequest = await barrier.reached;
  await screen.findByText('0 B of 2 kB');
  return { phone, barrier, putRequest };
}

it('turns automatic backup on from the status card', async () => {
  const { backup } = await startBackupTest();
  await openBackupScreen(backup);

  await pressButton('Turn on backup');

  expect(await isSwitchOn('Automatic backup')).toBe(true);
});

it('acceptance check 5: opening the app backs up three new photos', async () => {
  const { owner } = await launchWithNewPhotos();

  await selectChip('Photos');

  for (const name of PHOTO_NAMES) {
    expect(await screen.findByText(name)).toBeOnTheScreen();
  }
  const [directory] = await owner.listFiles();
  expect(await owner.listFileNames({ parentId: directory.id })).toEqual(PHOTO_NAMES);
});

it('acceptance check 6: "Back up now" uploads nothing a second time', async () => {
  const { backup, assets } = await launchWithNewPhotos();
  await openTab('Backup');
  await screen.findByText('Everything is backed up');
  const barrier = (backup.library.beforeListAssets = createBarrier());

  await pressButton('Back up now');
  await screen.findByText('Checking your photos…');
  barrier.release();

  await screen.findByText('Everything is backed up');
  expect(backup.fileTransfer.putRequests).toHaveLength(3);
  expect(assets.map(asset => backup.getRecord(asset).status)).toEqual(['done', 'done', 'done']);
});

it('acceptance check 7: "Wi-Fi only" uploads nothing on cellular', async () => {
  const { backup, owner, phone } = await startBackupTest();
  await openBackupScreen(backup);
  await setSwitch('Automatic backup', true);
  expect(await isSwitchOn('Wi-Fi only')).toBe(true);

  phone.networkMonitor.setNetworkType('cellular');
  backup.addPhotos(1);

  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting: 1')).toBeOnTheScreen();
  expect(await owner.listFiles()).toEqual([]);
});

it('shows "Not enough space" when the drive is full', async () => {
  const { backup, device } = await startBackupTest();
  backup.addPhotos(1);
  await device.sendCommand('updateAdapter', 'diskSpaceReader', { freeBytes: 0 });
  await openBackupScreen(backup);

  await pressButton('Back up now');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

it('says that it waits for an unreachable drive', async () => {
  const { backup, device } = await startBackupTest();
  backup.addPhotos(1);
  await device.sendCommand('setConnected', false);
  await openBackupScreen(backup);

  await setSwitch('Automatic backup', true);

  expect(await screen.findByText('Can’t reach your drive')).toBeOnTheScreen();
});

it('explains missing photo permission and opens the system settings', async () => {
  const { backup } = await startBackupTest();
  backup.library.permission = 'denied';
  await openBackupScreen(backup);
  await setSwitch('Automatic backup', true);
  await screen.findByText('Allow access to your photos');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('says that limited access covers only the chosen photos', async () => {
  const { backup } = await startBackupTest();
  backup.library.permission = 'limited';
  await openBackupScreen(backup);

  await setSwitch('Automatic backup', true);

  expect(await screen.findByText('Backup is up to date')).toBeOnTheScreen();
  expect(screen.getByText('Only the photos you chose are covered')).toBeOnTheScreen();
});

it('shows the progress of the current item without rendering the status card again', async () => {
  const { putRequest } = await openDuringUpload();
  const getStatusAppearance = jest.spyOn(statusAppearance, 'getStatusAppearance');

  putRequest.onProgress(1_000);

  await screen.findByText('1 kB of 2 kB');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(getStatusAppearance).not.toHaveBeenCalled();
});

it('keeps the screen awake until the upload ends', async () => {
  const { phone, barrier } = await openDuringUpload();
  await waitFor(() => expect(phone.screenWakeLock.isHeld).toBe(true));

  barrier.release();

  await waitFor(() => expect(phone.screenWakeLock.isHeld).toBe(false));
});

it('lets the screen sleep on another tab', async () => {
  const { phone } = await openDuringUpload();

  await openTab('Files');

  await waitFor(() => expect(phone.screenWakeLock.isHeld).toBe(false));
});

it('marks backup_failed read when it opens', async () => {
  const { owner } = await openWithFailedPhoto();

  await waitFor(async () => {
    const { items } = (await owner.get('/notifications')).body;
    expect(items).toMatchObject([{ type: 'backup_failed', read: true }]);
  });
});

it('lists a failed item with its reason and retries it', async () => {
  const { backup, asset } = await openWithFailedPhoto();
  await pressButton(/1 item couldn’t be backed up/);
  await screen.findByText('Your phone couldn’t open this item.');
  asset.errorReason = undefined;

  await pressButton('Retry broken.bin');

  await waitFor(() => expect(backup.getRecord(asset).status).toBe('done'));
});

it('backs up a photo again that was deleted from the drive', async () => {
  const { backup, owner } = await startBackupTest();
  const asset = backup.addPhoto('deleted.bin');
  await backup.enableBackup();
  await owner.delete(`/files/${backup.getRecord(asset).fileItemId}`);
  await backup.runManualBackup();
  await openBackupScreen(backup);

  await pressButton(/1 item deleted from the drive/);
  await pressButton('Back up again');

  await screen.findByText('Everything is backed up');
  expect(await backup.listUploadedNames()).toEqual(['deleted.bin']);
});

it('leaves out an album that is switched off', async () => {
  const { backup } = await startBackupTest();
  backup.addPhoto('camera.bin');
  backup.addPhoto('screenshot.bin', { albumTitle: 'Screenshots' });
  await openBackupScreen(backup);

  await pressButton(/Albums/);
  await setSwitch('Screenshots', false);
  await pressButton('Back');
  await setSwitch('Automatic backup', true);

  await screen.findByText('Only the albums you chose are included.');
  expect(await backup.listUploadedNames()).toEqual(['camera.bin']);
});
