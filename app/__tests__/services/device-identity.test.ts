import { once } from 'node:events';
import http from 'node:http';
import { fetchLocalIdentity } from '../../src/data/device-identity';
import { ConnectionError } from '../../src/domain/errors';
import { addCleanup } from '../support/cleanup';
import { startClaimedDevice, startTestDevice } from '../support/test-device';
import { createPhone, createSignedInPhone, startServices } from '../support/test-phone';

/** Starts a host that answers every request with `getBody(request)` and records the requests. */
async function startImpostor(getBody) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    requests.push(request);
    response.end(JSON.stringify(await getBody(request)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

async function fetchJson(url) {
  return (await fetch(url)).json();
}

it('rejects a host that replays an earlier signature', async () => {
  const device = await startTestDevice();
  const impostor = await startImpostor(() => fetchJson(`${device.url}/device/identity?nonce=00`));

  const identity = fetchLocalIdentity(impostor.url, createPhone(device).randomSource);

  await expect(identity).rejects.toThrow('failed the challenge-response');
});

it('rejects a host whose key does not match the device code that it claims', async () => {
  const [device, otherDevice] = [await startTestDevice(), await startTestDevice()];
  const impostor = await startImpostor(async request => ({
    ...(await fetchJson(otherDevice.url + request.url)),
    deviceCode: device.deviceCode,
  }));

  const identity = fetchLocalIdentity(impostor.url, createPhone(device).randomSource);

  await expect(identity).rejects.toThrow('failed the challenge-response');
});

it('sends no token to another drive at the remembered address', async () => {
  const { device, owner } = await startClaimedDevice();
  const otherDevice = await startTestDevice();
  const impostor = await startImpostor(request => fetchJson(otherDevice.url + request.url));
  const server = { url: impostor.url, deviceCode: device.deviceCode };
  const { account } = await startServices(createSignedInPhone({ server, session: owner.session }));

  await expect(account.apiClient.get('/me')).rejects.toThrow(ConnectionError);

  expect(impostor.requests.filter(request => request.headers.authorization)).toEqual([]);
});
