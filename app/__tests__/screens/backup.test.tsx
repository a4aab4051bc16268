import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, selectChip, setSwitch } from '../support/test-app';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone } from '../support/test-phone';

const PHOTO_NAMES = ['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg'];

/** Turns backup on, closes the app, takes three photos and opens the app again. */
async function launchWithNewPhotos() {
  const { device, owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  const firstLaunch = await launchApp(phone);
  await openTab('Backup');
  await setSwitch('Automatic backup', true);
  await screen.findByText('Everything is backed up');
  await firstLaunch.terminate();
  for (const [index, name] of PHOTO_NAMES.entries()) {
    phone.photoLibrary.addAsset(name, new Blob([await device.renderPhoto(index)]));
  }
  await launchApp(phone);
  return { owner, phone };
}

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
  const { phone } = await launchWithNewPhotos();
  await openTab('Backup');
  await screen.findByText('Everything is backed up');

  await pressButton('Back up now');

  await screen.findByText('Everything is backed up');
  expect(phone.fileTransfer.putRequests).toHaveLength(3);
});
