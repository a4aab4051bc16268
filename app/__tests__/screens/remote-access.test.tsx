import { formatDeviceLabel } from '@homestow/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_CAPTCHA_ANSWER } from '../../../dev/fakes/server/fake-captcha-text-source';
import { TestClient } from '../../../server/test/support/test-client';
import { fillField, launchApp, openTab, pressButton } from '../support/test-app';
import { startClaimedDevice, TEST_PASSWORD } from '../support/test-device';
import { chooseFileAction } from '../support/test-files-tab';
import { createPhone, createSignedInPhone } from '../support/test-phone';
import { leaveLan, startDeviceWithRelay, waitForConnection } from '../support/test-relay';

async function launchSignedIn({ owner, remoteUrl = null }) {
  const phone = createSignedInPhone(owner);
  const { services } = await launchApp(phone);
  const { account } = services.session.store.getState();
  await waitForConnection(account, { device: { remoteUrl } });
  return { phone, account };
}

it('signs in away from home with the QR label', async () => {
  const { device, remoteUrl } = await startDeviceWithRelay();
  const phone = createPhone(device);
  await leaveLan(device, phone);
  await launchApp(phone);

  await pressButton('Sign in');
  await pressButton('Scan the QR label');
  const text = formatDeviceLabel({ deviceCode: device.deviceCode, remoteUrl });
  fireEvent(await screen.findByLabelText('QR code content'), 'submitEditing', {
    nativeEvent: { text },
  });
  await screen.findByLabelText('Picture of the verification code');
  await fillField('Username', 'owner');
  await fillField('Password', TEST_PASSWORD);
  await fillField('Verification code', DEFAULT_CAPTCHA_ANSWER);
  await pressButton('Sign in');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('receives live events after the switch to the relay', async () => {
  const { device, owner, remoteUrl } = await startDeviceWithRelay();
  const { phone, account } = await launchSignedIn({ owner, remoteUrl });
  const remoteClient = new TestClient({ url: remoteUrl }, owner.session);
  await leaveLan(device, phone);
  await waitForConnection(account, { baseUrl: remoteUrl });
  await device.sendCommand('waitForEventSocket', owner.session.accessToken);

  await remoteClient.post('/backup/failures', { localAssetId: 'asset-1' });

  await waitFor(() => expect(account.notifications.store.getState().banner).not.toBeNull());
});

it('passes a link with the remote URL straight to the share sheet', async () => {
  const { owner, remoteUrl } = await startDeviceWithRelay();
  await owner.uploadFile('notes.txt');
  const { phone } = await launchSignedIn({ owner, remoteUrl });

  await chooseFileAction('notes.txt', 'Share link');

  await waitFor(() =>
    expect(phone.shareSheet.sharedUrls).toEqual([expect.stringContaining(`${remoteUrl}/s/`)]),
  );
});

describe('a video', () => {
  const getSource = () => screen.getByTestId('media-player').props.source;

  async function playUntil(positionSeconds) {
    const player = await screen.findByTestId('media-player');
    fireEvent(player, 'load', 60);
    fireEvent(player, 'progress', positionSeconds);
  }

  async function openVideo() {
    const fixture = await startDeviceWithRelay();
    await fixture.owner.uploadFile('clip.mp4');
    const app = await launchSignedIn(fixture);
    fireEvent.press(await screen.findByText('clip.mp4'));
    return { ...fixture, ...app };
  }

  it('continues at its position when the phone leaves the LAN', async () => {
    const { device, phone, remoteUrl } = await openVideo();
    await playUntil(12);

    await leaveLan(device, phone);

    await waitFor(() =>
      expect(getSource()).toMatchObject({ baseUrl: remoteUrl, startSeconds: 12 }),
    );
  });

  it('continues at its position after a relay restart', async () => {
    const { relay, device, phone, account, remoteUrl } = await openVideo();
    await leaveLan(device, phone);
    await waitFor(() => expect(getSource().baseUrl).toBe(remoteUrl));
    await playUntil(12);

    await relay.sendCommand('killRelay');
    await waitForConnection(account, { status: 'offline' });
    await relay.sendCommand('startRelay');

    await waitFor(
      () => expect(getSource()).toMatchObject({ baseUrl: remoteUrl, startSeconds: 12 }),
      { timeout: 60_000 },
    );
  });
});

describe('Admin', () => {
  async function openAdmin(fixture) {
    await launchSignedIn(fixture);
    await openTab('Me');
    await pressButton(/Admin/);
  }

  it('says that a drive without a relay works only at home', async () => {
    await openAdmin(await startClaimedDevice());

    expect(await screen.findByText(/work only on your home network/)).toBeOnTheScreen();
  });

  it('shows that the relay is down, and then its recovery', async () => {
    const fixture = await startDeviceWithRelay();
    await fixture.relay.sendCommand('killRelay');
    await openAdmin(fixture);
    await screen.findByText('The drive can’t reach the relay');

    await fixture.relay.sendCommand('startRelay');

    expect(await screen.findByText('Reachable from anywhere')).toBeOnTheScreen();
    expect(screen.getByText(fixture.remoteUrl)).toBeOnTheScreen();
  });
});
