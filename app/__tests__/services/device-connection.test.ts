import { randomBytes } from 'node:crypto';
import { MEGABYTE, MINUTE_MS } from '@homestow/contract';
import { waitFor } from '@testing-library/react-native';
import { DEFAULT_CAPTCHA_ANSWER } from '../../../dev/fakes/server/fake-captcha-text-source';
import { hashContent } from '../../../server/test/support/test-client';
import { fetchRemoteIdentity } from '../../src/data/device-identity';
import { ConnectionError } from '../../src/domain/errors';
import { AppServices } from '../../src/infrastructure/services/app-services';
import { startClaimedDevice, TEST_PASSWORD } from '../support/test-device';
import { createPhone, createSignedInPhone, startServices } from '../support/test-phone';
import { joinLan, leaveLan, startDeviceWithRelay, waitForConnection } from '../support/test-relay';

afterEach(() => jest.restoreAllMocks());

/** Resolves once the phone has learned the remote URL from the device. */
async function startOnLan() {
  const fixture = await startDeviceWithRelay();
  const phone = createSignedInPhone(fixture.owner);
  const { account, stopServices } = await startServices(phone);
  await waitForConnection(account, { status: 'local', device: { remoteUrl: fixture.remoteUrl } });
  return { ...fixture, phone, account, stopServices };
}

/** Returns a function that lists the URLs of the requests that are sent after this call. */
function recordRequests() {
  const { calls } = jest.spyOn(globalThis, 'fetch').mock;
  return (pathname = '') => calls.map(([url]) => url).filter(url => url.includes(pathname));
}

it('follows the phone from the LAN to the relay and back', async () => {
  const { device, phone, account } = await startOnLan();
  const getReachability = async () => (await account.apiClient.get('/device')).reachability;

  await leaveLan(device, phone);
  expect(await getReachability()).toBe('remote');

  await joinLan(device, phone);
  expect(await getReachability()).toBe('local');
});

it('keeps the remote address for later calls, without another probe', async () => {
  const { device, phone, account } = await startOnLan();
  await leaveLan(device, phone);
  await account.apiClient.get('/me');
  const listUrls = recordRequests();

  await account.apiClient.get('/me');

  expect(listUrls('/device/identity')).toEqual([]);
});

it('reaches the device at its stored remote URL after an app restart', async () => {
  const { device, phone, stopServices, remoteUrl } = await startOnLan();
  await stopServices();
  await leaveLan(device, phone);

  const { account } = await startServices(phone);

  await waitForConnection(account, { status: 'remote', baseUrl: remoteUrl });
});

describe('a request that fails because the local address is gone', () => {
  it('is repeated through the relay if it is idempotent', async () => {
    const { device, account } = await startOnLan();

    await device.sendCommand('setConnected', false);

    expect(await account.apiClient.get('/me')).toMatchObject({ username: 'owner' });
  });

  it('is not repeated otherwise', async () => {
    const { device, account } = await startOnLan();
    const operation = jest.fn(async () => {
      await device.sendCommand('setConnected', false);
      throw new ConnectionError('the connection broke');
    });

    await expect(account.connection.runRequest(operation)).rejects.toThrow(ConnectionError);

    expect(operation).toHaveBeenCalledTimes(1);
  });
});

describe('a device whose LAN address changed', () => {
  /** The phone remembers an address that now belongs to another device. */
  async function createPhoneWithStaleAddress(owner, remoteUrl = null) {
    const { device: otherDevice } = await startClaimedDevice();
    const phone = createSignedInPhone(owner);
    const { items } = phone.settingsStorage;
    const profile = JSON.parse(items.get('lastDevice'));
    items.set(
      'lastDevice',
      JSON.stringify({ ...profile, localUrls: [otherDevice.url], remoteUrl }),
    );
    return phone;
  }

  it('is found by mDNS, and its new address replaces the stored one', async () => {
    const { device, owner } = await startClaimedDevice();
    const phone = await createPhoneWithStaleAddress(owner);

    await startServices(phone);

    const readProfile = () => JSON.parse(phone.settingsStorage.items.get('lastDevice'));
    await waitFor(() => expect(readProfile().localUrls).toEqual([device.url]));
  });

  it('is found without mDNS, at the address that it reports through the relay', async () => {
    const { device, owner, remoteUrl } = await startDeviceWithRelay();
    const phone = await createPhoneWithStaleAddress(owner, remoteUrl);
    phone.serviceBrowser.advertisedUrls = [];

    const { account } = await startServices(phone);

    await waitForConnection(account, { status: 'local', baseUrl: device.url });
  });
});

describe('after a network change that the suspended app missed', () => {
  it.each([
    ['the return to the foreground', phone => phone.appLifecycle.setForeground(true)],
    [
      'a background task',
      () => {
        const { now } = Date;
        jest.spyOn(Date, 'now').mockImplementation(() => now() + MINUTE_MS);
      },
    ],
  ])('%s sends no token to the previous local address', async (_description, resumeApp) => {
    const { device, phone, account, remoteUrl } = await startOnLan();
    phone.appLifecycle.setForeground(false);
    await device.sendCommand('setConnected', false);
    const listUrls = recordRequests();

    resumeApp(phone);
    await account.apiClient.get('/me/sessions');

    expect(listUrls('/me/sessions')).toEqual([`${remoteUrl}/me/sessions`]);
  });
});

describe('an upload', () => {
  /** Runs `interruptUpload` before the second chunk. Resolves when the file is stored. */
  async function uploadWithInterruption({ phone, account }, interruptUpload) {
    const content = Buffer.alloc(51 * MEGABYTE, randomBytes(1_001));
    phone.filePicker.chooseFiles = async () => [new File([content], 'clip.bin')];
    phone.fileTransfer.beforePut = () =>
      phone.fileTransfer.putRequests.length === 2 && interruptUpload();

    await account.uploads.pickAndUpload(null);

    await waitFor(() => expect(account.uploads.store.getState().entries[0].status).toBe('done'), {
      timeout: MINUTE_MS,
    });
    const { items } = await account.apiClient.get('/files');
    expect(items).toMatchObject([{ contentHash: hashContent(content) }]);
    return phone.fileTransfer.putRequests.map(request => request.startOffset / MEGABYTE);
  }

  it('continues at its chunk when the phone leaves the LAN', async () => {
    const fixture = await startOnLan();

    const offsets = await uploadWithInterruption(fixture, () =>
      leaveLan(fixture.device, fixture.phone),
    );

    expect(offsets).toEqual([0, 8, 8, 16, 24, 32, 40, 48]);
  });

  it('continues at its chunk after a relay restart', async () => {
    const fixture = await startOnLan();
    const { relay, device, phone, account } = fixture;
    await leaveLan(device, phone);

    const offsets = uploadWithInterruption(fixture, () => relay.sendCommand('killRelay'));
    await waitForConnection(account, { status: 'offline' });
    await relay.sendCommand('startRelay');

    expect(await offsets).toEqual([0, 8, 8, 16, 24, 32, 40, 48]);
  });
});

it("finds a device by its code at the build's default relay", async () => {
  const { device, remoteUrl } = await startDeviceWithRelay();
  const phone = createPhone(device);
  await leaveLan(device, phone);
  const { discovery } = new AppServices(phone, `localhost:${new URL(remoteUrl).port}`);

  const { profile } = await discovery.findDeviceByCode(device.deviceCode);

  expect(profile).toMatchObject({ name: 'Test drive', remoteUrl });
});

it('probes only for the first captcha of a sign-in away from home', async () => {
  const { device, remoteUrl } = await startDeviceWithRelay();
  const { deviceCode } = device;
  const profile = { deviceCode, name: 'Test drive', localUrls: [device.url], remoteUrl };
  const phone = createPhone(device);
  await leaveLan(device, phone);
  const { signIn } = (await startServices(phone)).services;
  await signIn.fetchCaptcha(profile);
  const listUrls = recordRequests();

  const { id: captchaId } = await signIn.fetchCaptcha(profile);
  await signIn.submitSignIn(profile, {
    deviceCode,
    captchaId,
    username: 'owner',
    password: TEST_PASSWORD,
    answer: DEFAULT_CAPTCHA_ANSWER,
  });

  expect(listUrls().slice(0, 2)).toEqual([`${remoteUrl}/captcha`, `${remoteUrl}/auth/sign-in`]);
});

describe('a remote host', () => {
  const DEVICE_CODE = 'AAAA-AAAA-AAAA-AAAA';

  function answerWithDeviceCode(deviceCode) {
    return jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ deviceCode }));
  }

  it('is rejected if it presents another device code', async () => {
    answerWithDeviceCode('BBBB-BBBB-BBBB-BBBB');

    const identity = fetchRemoteIdentity('https://aaaa-aaaa-aaaa-aaaa.localhost', DEVICE_CODE);

    await expect(identity).rejects.toThrow('has another device code');
  });

  it('is not contacted over plain HTTP', async () => {
    const fetchSpy = answerWithDeviceCode(DEVICE_CODE);

    const identity = fetchRemoteIdentity('http://aaaa-aaaa-aaaa-aaaa.localhost', DEVICE_CODE);

    await expect(identity).rejects.toThrow(ConnectionError);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
