import { waitForState } from '../support/test-backup';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone, startServices } from '../support/test-phone';
import { offerFiles, stallNextChunk } from '../support/test-transfers';

afterEach(() => jest.restoreAllMocks());

async function startConnected() {
  const { device, owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  const { account } = await startServices(phone);
  await account.connection.reconnect();
  return { device, phone, account };
}

/** Routes the requests whose URL contains `pathname` to `sendRequest`. */
function interceptRequests(pathname, sendRequest) {
  const realFetch = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      url.includes(pathname) ? sendRequest(options) : realFetch(url, options),
    );
}

/** Requests for `pathname` hang until they are aborted. Resolves with the signal of the first. */
function stallRequests(pathname) {
  return new Promise(resolve =>
    interceptRequests(pathname, ({ signal }) => {
      resolve(signal);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    }),
  );
}

describe('stop', () => {
  it('aborts a running request', async () => {
    const { account } = await startConnected();
    const stalledRequest = stallRequests('/me');
    account.apiClient.get('/me').catch(() => undefined);
    const signal = await stalledRequest;

    await account.stop();

    expect(signal.aborted).toBe(true);
  });

  it('aborts a running probe', async () => {
    const { phone, account } = await startConnected();
    const stalledProbe = stallRequests('/device/identity');
    phone.networkMonitor.setNetworkType('wifi');
    const signal = await stalledProbe;

    await account.stop();

    expect(signal.aborted).toBe(true);
  });

  it('rejects a later request', async () => {
    const { account } = await startConnected();

    await account.stop();

    await expect(account.apiClient.get('/me')).rejects.toHaveProperty('name', 'CancellationError');
  });
});

describe('an upload to the local address', () => {
  async function startUpload() {
    const { phone, account } = await startConnected();
    offerFiles(phone, { 'a.txt': 'a' });
    const stalledChunk = stallNextChunk(phone);
    await account.uploads.pickAndUpload(null);
    return { phone, signal: (await stalledChunk).signal };
  }

  it('is aborted when the network changes', async () => {
    const { phone, signal } = await startUpload();

    phone.networkMonitor.setNetworkType('wifi');

    expect(signal.aborted).toBe(true);
  });

  it('continues when the app returns to the foreground', async () => {
    const { phone, signal } = await startUpload();

    phone.appLifecycle.setForeground(true);

    expect(signal.aborted).toBe(false);
  });
});

it('reports a device that refuses connections as offline while the mDNS scan still runs', async () => {
  const { device, phone, account } = await startConnected();
  const stopScan = jest.fn();
  const startScan = jest.spyOn(phone.serviceBrowser, 'startScan').mockReturnValue(stopScan);
  interceptRequests(device.url, () => Promise.reject(new TypeError('Network request failed')));

  phone.networkMonitor.setNetworkType('wifi');
  await waitForState(account.connection.store, ({ status }) => status === 'offline');

  expect(startScan).toHaveBeenCalled();
  expect(stopScan).not.toHaveBeenCalled();
});

it('stops probing for a request that always fails although the device answers', async () => {
  const { account } = await startConnected();
  interceptRequests('/me', () => Promise.reject(new TypeError('Network request failed')));
  let probeCount = 0;
  account.connection.store.subscribe(({ baseUrl }, previousState) => {
    probeCount += baseUrl === null && previousState.baseUrl !== null ? 1 : 0;
  });

  for (let requestCount = 0; requestCount < 20; requestCount++) {
    await account.apiClient.get('/me').catch(() => undefined);
  }

  // The requests can span two reconnect intervals.
  expect(probeCount).toBeLessThanOrEqual(10);
});
