import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/test-app';
import { launchWithFiles, waitForFileNames } from '../support/test-files-tab';

const FILE_ACTION_LABELS = [
  'Share link',
  'Send to a circle',
  'Send to another app',
  'Download',
  'Rename',
  'Move',
  'Delete',
];

/** Opens Files once, closes the app, unplugs the drive and opens the app again. */
async function relaunchWithDeviceOffline() {
  const { device, owner, phone, app } = await launchWithFiles();
  await waitFor(() => expect([...phone.cacheStorage.items.values()].join()).toContain('notes.txt'));
  await app.terminate();
  await owner.uploadFile('unseen.txt');
  await device.sendCommand('setConnected', false);
  await launchApp(phone);
  await screen.findByText('Drive unreachable');
  return device;
}

async function expectFileActionsDisabled(fileName) {
  await pressButton(`Options for ${fileName}`);
  for (const name of FILE_ACTION_LABELS) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
}

it('acceptance check 12: an unplugged drive leaves the cached list read-only', async () => {
  await relaunchWithDeviceOffline();

  await waitForFileNames(['Tax', 'notes.txt']);
  expect(screen.getByText('Drive unreachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New folder' })).toBeDisabled();
  await expectFileActionsDisabled('notes.txt');
});

it('shows the banner when the drive is unplugged while Files is open', async () => {
  const { device } = await launchWithFiles();
  await waitForFileNames(['Tax', 'notes.txt']);

  await device.sendCommand('setConnected', false);

  expect(await screen.findByText('Drive unreachable')).toBeOnTheScreen();
});

it('recovers with Retry once the drive is back', async () => {
  const device = await relaunchWithDeviceOffline();
  await device.sendCommand('setConnected', true);

  await pressButton('Retry');

  await waitForFileNames(['Tax', 'notes.txt', 'unseen.txt']);
  expect(screen.getByRole('button', { name: 'Upload' })).toBeEnabled();
});

it('disables the actions of a file while the phone is offline', async () => {
  const { phone } = await launchWithFiles();
  await waitForFileNames(['Tax', 'notes.txt']);

  phone.networkMonitor.setNetworkType('none');
  await screen.findByText('Your phone is offline');

  await expectFileActionsDisabled('notes.txt');
});

it('attributes an uncached directory to the phone while the phone is offline', async () => {
  const { phone } = await launchWithFiles();
  await waitForFileNames(['Tax', 'notes.txt']);
  phone.networkMonitor.setNetworkType('none');

  await pressButton('Tax');

  expect(await screen.findByText('This appears when your phone is back online.')).toBeOnTheScreen();
});
