import { waitFor } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/data/http';
import { installFakeTimers } from '../support/test-backup';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone, startServices } from '../support/test-phone';
import { signInToDevice } from '../support/test-sign-in';

const realFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = realFetch;
});

/** Routes the requests for `/auth/refresh` to `sendRefresh`, and returns its mock. */
function interceptRefresh(sendRefresh = realFetch) {
  const refreshMock = jest.fn(sendRefresh);
  globalThis.fetch = (url, options) =>
    (url.endsWith('/auth/refresh') ? refreshMock : realFetch)(url, options);
  return refreshMock;
}

/** A `fetch` that never answers. It skips the fake timers ahead to the caller's timeout. */
function exceedTimeout(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', reject);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  });
}

async function startSignedInServices() {
  const { device, owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  return { device, owner, phone, ...(await startServices(phone)) };
}

function waitForRevocation(client) {
  return waitFor(async () => expect((await client.get('/me')).status).toBe(401));
}

it('restores the session while the phone is offline', async () => {
  const { owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  phone.networkMonitor.setNetworkType('none');

  const { account } = await startServices(phone);

  expect(account.userId).toBe(owner.userId);
});

it('refreshes once when ten calls receive 401 together', async () => {
  const { device, account } = await startSignedInServices();
  const refreshMock = interceptRefresh();
  await device.sendCommand('expireAccessTokens');

  const users = await Promise.all(
    Array.from({ length: 10 }, () => account.profile.getCurrentUser()),
  );

  expect(users.map(user => user.username)).toEqual(Array(10).fill('owner'));
  expect(refreshMock).toHaveBeenCalledTimes(1);
});

describe('the check for a native view', () => {
  it('refreshes an access token that the device rejects', async () => {
    const { device, account } = await startSignedInServices();
    const refreshMock = interceptRefresh();
    await device.sendCommand('expireAccessTokens');

    await account.apiClient.verifySession();

    expect(refreshMock).toHaveBeenCalledTimes(1);
  });

  it("keeps a valid access token when the device's clock is behind", async () => {
    const { account } = await startSignedInServices();
    const refreshMock = interceptRefresh();
    account.apiClient.sessionStore.setState({ expiresAt: '2001-01-01T00:00:00.000Z' });

    await account.apiClient.verifySession();

    expect(refreshMock).not.toHaveBeenCalled();
  });
});

it('stays signed in when the refresh call times out', async () => {
  installFakeTimers();
  const { device, services, account } = await startSignedInServices();
  const refreshMock = interceptRefresh(exceedTimeout);
  await device.sendCommand('expireAccessTokens');

  await expect(account.profile.getCurrentUser()).rejects.toHaveProperty('name', 'ConnectionError');

  expect(refreshMock).toHaveBeenCalled();
  expect(services.session.store.getState().account?.userId).toBe(account.userId);
});

it('remembers a rejection in a background task for the next launch', async () => {
  const { owner, phone, account } = await startSignedInServices();
  await owner.post('/auth/sign-out');
  await account.profile.getCurrentUser().catch(() => undefined);
  await waitFor(() => expect(phone.secureStorage.items.has('session')).toBe(false));

  const { services } = await startServices(phone);

  expect(services.session.store.getState()).toMatchObject({ account: null, wasRejected: true });
});

it('says that backup has stopped after a rejection in a background task', async () => {
  const { owner, phone, account } = await startSignedInServices();
  await account.backup.setEnabled(true);
  phone.appLifecycle.setForeground(false);
  await owner.post('/auth/sign-out');

  await phone.backgroundScheduler.runTask();

  await waitFor(() =>
    expect([...phone.localNotifier.shownNotifications.values()]).toMatchObject([
      { title: 'Backup has stopped' },
    ]),
  );
});

it('restores the session at the next call after the keychain was unavailable', async () => {
  const { owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  const readSpy = jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));
  const { services } = await startServices(phone);

  readSpy.mockRestore();
  await services.session.restoreSession();

  expect(services.session.store.getState().account?.userId).toBe(owner.userId);
});

it('does not open the session from before a reinstall when the next one cannot be stored', async () => {
  const { device, owner } = await startClaimedDevice();
  await device.createMember('anna');
  const phone = createSignedInPhone(owner);
  phone.settingsStorage.items.clear();
  jest.spyOn(phone.secureStorage, 'setItem').mockRejectedValue(new Error('locked'));
  const { services } = await startServices(phone);
  await expect(signInToDevice(services, device, 'anna')).rejects.toThrow('locked');

  const { account } = await startServices(phone);

  expect(account?.userId).toBeUndefined();
});

it('opens the account while the removal of old downloads hangs', async () => {
  const { owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  phone.fileDownloader.removeAllDownloads = () => new Promise(() => {});

  const { account } = await startServices(phone);

  expect(account.userId).toBe(owner.userId);
});

it('invalidates the cached lists when the app returns to the foreground', async () => {
  const { phone, account } = await startSignedInServices();
  const { queryClient } = account.queryCache;
  queryClient.setQueryData(['account', 'me'], {});

  phone.appLifecycle.setForeground(true);

  expect(queryClient.getQueryState(['account', 'me']).isInvalidated).toBe(true);
});

describe('sign-out', () => {
  it('clears the badge although another deletion fails', async () => {
    const { phone, services } = await startSignedInServices();
    phone.localNotifier.badgeCount = 1;
    phone.pdfCache.clearDocuments = () => Promise.reject(new Error('EIO'));

    await services.session.signOut();

    expect(phone.localNotifier.badgeCount).toBe(0);
  });

  it('keeps no copy of a file from a picker that was still open', async () => {
    const { phone, services, account } = await startSignedInServices();
    phone.filePicker.chooseFiles = async () => {
      await services.session.signOut();
      return [new File(['a'], 'secret.txt')];
    };

    await account.uploads.pickAndUpload(null);

    expect(phone.fileSystem.files.size).toBe(0);
  });

  it('revokes the session', async () => {
    const { owner, services } = await startSignedInServices();

    await services.session.signOut();

    await waitForRevocation(owner);
  });

  it('removes the tokens from the phone', async () => {
    const { owner, phone, services } = await startSignedInServices();

    await services.session.signOut();

    await waitFor(() =>
      expect([...phone.secureStorage.items].join()).not.toContain(owner.session.refreshToken),
    );
  });

  it('works offline, and revokes the session when the network returns', async () => {
    const { owner, phone, services } = await startSignedInServices();
    phone.networkMonitor.setNetworkType('none');

    await services.session.signOut();
    expect(services.session.store.getState()).toMatchObject({ account: null, wasRejected: false });
    phone.networkMonitor.setNetworkType('wifi');

    await waitForRevocation(owner);
  });

  it('leaves the next user no cached list or image', async () => {
    const { phone, services, account } = await startSignedInServices();
    await account.queryCache.queryClient.fetchQuery({
      queryKey: ['account', 'me'],
      queryFn: () => account.profile.getCurrentUser(),
    });
    await waitFor(() => expect(phone.cacheStorage.items.size).toBeGreaterThan(0));
    phone.imageCache.images.set('/files/1/thumbnail', 'file:///cache/1');

    await services.session.signOut();

    expect(phone.cacheStorage.items.size).toBe(0);
    expect(phone.imageCache.images.size).toBe(0);
  });

  it('leaves the next user no backup setting or queue', async () => {
    const { device, phone, services, account } = await startSignedInServices();
    await device.createMember('anna');
    phone.photoLibrary.addAsset('IMG_1.jpg', new Blob(['photo']));
    phone.networkMonitor.setNetworkType('cellular');
    await account.backup.setEnabled(true);
    await waitFor(() => expect(account.backup.store.getState().counts.queued).toBe(1));

    await services.session.signOut();
    phone.networkMonitor.setNetworkType('wifi');
    const nextAccount = await signInToDevice(services, device, 'anna');

    expect(nextAccount.backup.store.getState()).toMatchObject({
      settings: { enabled: false },
      counts: { queued: 0 },
    });
  });

  it('leaves no push token on the drive', async () => {
    const { device, owner, services, account } = await startSignedInServices();
    await account.pushRegistration.registerToken();
    expect(await device.sendCommand('countRows', 'push_tokens')).toBe(1);

    await services.session.signOut();

    await waitForRevocation(owner);
    expect(await device.sendCommand('countRows', 'push_tokens')).toBe(0);
  });
});
