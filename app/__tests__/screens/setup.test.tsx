import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton } from '../support/test-app';
import { startTestDevice, TEST_PASSWORD } from '../support/test-device';
import { createPhone } from '../support/test-phone';

async function openDiscovery(phone) {
  const app = await launchApp(phone);
  await pressButton('Set up a new device');
  return app;
}

async function submitOwnerSetup({
  username = 'anna',
  password = TEST_PASSWORD,
  confirmation = password,
} = {}) {
  await pressButton(/Ready to set up/);
  await fillField('Username', username);
  await fillField('Password', password);
  await fillField('Confirm password', confirmation);
  await pressButton('Finish setup');
}

async function scanQrCode(text) {
  await pressButton('Scan the QR label');
  fireEvent(await screen.findByLabelText('QR code content'), 'submitEditing', {
    nativeEvent: { text },
  });
}

it('acceptance check 1: setup opens Home with empty Files, Photos and Circles', async () => {
  await openDiscovery(createPhone(await startTestDevice()));

  await submitOwnerSetup();

  expect(await screen.findByText('No files yet')).toBeVisible();
  await openTab('Photos');
  expect(await screen.findByText('No photos yet')).toBeVisible();
  await openTab('Circles');
  expect(await screen.findByText('No circles yet')).toBeVisible();
});

it('opens Home at the next launch after setup', async () => {
  const phone = createPhone(await startTestDevice());
  const app = await openDiscovery(phone);
  await submitOwnerSetup();
  await screen.findByText('No files yet');
  await app.terminate();

  await launchApp(phone);

  expect(await screen.findByText('No files yet')).toBeVisible();
});

it.each([
  [{ username: 'an' }, 'A username has at least 3 characters.'],
  [{ username: 'anna lee' }, 'Use only the letters a–z, digits and underscores.'],
  [{ password: 'short' }, 'Use at least 8 characters.'],
  [{ confirmation: 'another password' }, 'The passwords don’t match.'],
])('explains the invalid owner field %j', async (values, expectedMessage) => {
  await openDiscovery(createPhone(await startTestDevice()));

  await submitOwnerSetup(values);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

describe('Device Discovery', () => {
  it('lists a drive with its model and free space', async () => {
    await openDiscovery(createPhone(await startTestDevice()));

    expect(await screen.findByText(/Homestow Drive · 1.6 TB free/)).toBeVisible();
  });

  it('explains a denied local network permission', async () => {
    const phone = createPhone(await startTestDevice());
    phone.serviceBrowser.isPermissionDenied = true;

    await openDiscovery(phone);

    expect(await screen.findByText('Local network access is off')).toBeVisible();
  });

  it('finds a drive that is not advertised by its address', async () => {
    const device = await startTestDevice();
    const phone = createPhone(device);
    phone.serviceBrowser.advertisedUrls = [];
    await openDiscovery(phone);

    await pressButton('Enter a code or address');
    await fillField('Device code or address', device.url.replace('http://', ''));
    await pressButton('Connect');

    expect(await screen.findByText('Set up your drive')).toBeVisible();
  });

  it('finds a drive by its code in lower case without separators', async () => {
    const device = await startTestDevice();
    await openDiscovery(createPhone(device));

    await pressButton('Enter a code or address');
    await fillField('Device code or address', device.deviceCode.toLowerCase().replaceAll('-', ''));
    await pressButton('Connect');

    expect(await screen.findByText('Set up your drive')).toBeVisible();
  });

  it('finds a drive by its QR label', async () => {
    const device = await startTestDevice();
    await openDiscovery(createPhone(device));

    await scanQrCode(`homestow:device:${device.deviceCode}`);

    expect(await screen.findByText('Set up your drive')).toBeVisible();
  });

  it('rejects a QR code that is not a label', async () => {
    await openDiscovery(createPhone(await startTestDevice()));

    await scanQrCode('https://shop.example/offer');

    expect(await screen.findByText(/isn’t the label of a Homestow drive/)).toBeOnTheScreen();
  });
});
