import fs from 'node:fs/promises';
import { DEFAULT_PORT } from '@homestow/contract';
import { expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from './support/temporary-directory';
import { getSuccessBody } from './support/test-client';
import { createJpeg, findRedCorner } from './support/test-images';
import {
  createIsolatedNetwork,
  DEVICE_ADDRESS,
  startProductionServer,
} from './support/test-network';
import { OWNER_CLAIM } from './support/test-server';

it('shows each photo of a swipe on gmediarender', async () => {
  const { deviceHost, peerHost } = await createIsolatedNetwork();
  const screenPath = `${await createTemporaryDirectory()}/screen.png`;
  peerHost.startDaemon([
    ...['gmediarender', '--interface-name=lan0', '--friendly-name=Kitchen TV'],
    '--gstout-audiosink=fakesink',
    `--gstout-videopipe=videoconvert ! video/x-raw,format=RGB ! pngenc ! multifilesink location=${screenPath}`,
  ]);
  const client = await startProductionServer(deviceHost);
  client.session = getSuccessBody(await client.post('/devices/claim', OWNER_CLAIM));
  const findTarget = async () => getSuccessBody(await client.get('/cast/targets')).items[0];
  const target = await vi.waitUntil(findTarget, { timeout: 60_000 });
  expect(target.name).toBe('Kitchen TV');

  for (const [orientation, redCorner] of [
    [1, 'top left'],
    [3, 'bottom right'],
  ]) {
    const photo = await client.uploadFile('photo.jpg', await createJpeg({ orientation }));

    const response = await client.post('/cast/show', {
      targetId: target.id,
      photoUrl: `/files/${photo.id}/image`,
    });

    expect(response.status).toBe(204);
    await expect.poll(async () => findRedCorner(await fs.readFile(screenPath))).toBe(redCorner);
  }
});

it('is resolved by avahi, with its address, port and device code', async () => {
  const { deviceHost, peerHost } = await createIsolatedNetwork();
  await peerHost.runCommand(['mkdir', '/run/dbus']);
  peerHost.startDaemon(['dbus-daemon', '--system', '--nofork', '--nopidfile']);
  await vi.waitFor(() => peerHost.runCommand(['test', '-S', '/run/dbus/system_bus_socket']), {
    timeout: 60_000,
  });
  peerHost.startDaemon(['avahi-daemon', '--no-drop-root', '--no-chroot', '--no-rlimits']);

  const client = await startProductionServer(deviceHost);

  const { deviceCode } = getSuccessBody(await client.get('/device/identity'));
  const browseCommand = [
    'avahi-browse',
    '--resolve',
    '--parsable',
    '--terminate',
    '_homestow._tcp',
  ];
  await expect
    .poll(async () => (await peerHost.runCommand(browseCommand)).stdout)
    .toMatch(new RegExp(`;${DEVICE_ADDRESS};${DEFAULT_PORT};.*"deviceCode=${deviceCode}"`));
});
