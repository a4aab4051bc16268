import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { DEFAULT_PORT } from '@homestow/contract';
import { execa } from 'execa';
import { expect, onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory';
import { getSuccessBody, TestClient } from './test-client';

export const DEVICE_ADDRESS = '192.168.77.1';
const PEER_ADDRESS = '192.168.77.2';

/** Accepts on a loopback socket that it receives from the test, and connects to the drive. */
const PORT_FORWARDER_SCRIPT = `
  process.once('message', (_message, listener) => listener.on('connection', client => {
    const device = net.connect(${DEFAULT_PORT}, '${DEVICE_ADDRESS}');
    stream.pipeline(client, device, client, () => {});
  }) && process.send('ready'));`;

/** Creates a host with its own network stack and its own /run. It needs root. */
async function createHost() {
  const script = 'mount -t tmpfs tmpfs /run && ip link set lo up && echo ready && exec cat';
  const holder = execa('unshare', ['--net', '--mount', 'sh', '-c', script]);
  onTestFinished(async () => {
    holder.stdin.end();
    await holder;
  });
  await Promise.race([once(holder.stdout, 'data'), holder]);

  const namespaceArguments = [
    `--target=${holder.pid}`,
    '--net',
    '--mount',
    `--wd=${process.cwd()}`,
  ];
  const runCommand = (command, options) =>
    execa('nsenter', [...namespaceArguments, ...command], options);
  function startDaemon(command, options) {
    const daemon = runCommand(command, { reject: false, ...options });
    onTestFinished(async () => {
      daemon.kill();
      await daemon;
    });
    return daemon;
  }
  return { processId: String(holder.pid), namespaceArguments, runCommand, startDaemon };
}

/** Creates two hosts that share one cable and reach nothing else. */
export async function createIsolatedNetwork() {
  const deviceHost = await createHost();
  const peerHost = await createHost();
  await deviceHost.runCommand(
    `ip link add name lan0 type veth peer name lan0 netns ${peerHost.processId}`.split(' '),
  );
  for (const [host, address] of [
    [deviceHost, DEVICE_ADDRESS],
    [peerHost, PEER_ADDRESS],
  ]) {
    await host.runCommand([
      'sh',
      '-c',
      `ip address add ${address}/24 dev lan0 && ip link set lan0 up`,
    ]);
  }
  // The kernel reports the carrier up to a second later, and daemons skip a link without one.
  for (const host of [deviceHost, peerHost]) {
    const describeLink = async () => (await host.runCommand(['ip', 'link', 'show', 'lan0'])).stdout;
    await expect.poll(describeLink).toContain('state UP');
  }
  return { deviceHost, peerHost };
}

async function forwardPortToDevice(host) {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  const command = [...host.namespaceArguments, 'node', '-e', PORT_FORWARDER_SCRIPT];
  const forwarder = spawn('nsenter', command, { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  onTestFinished(() => forwarder.kill());
  forwarder.send('listener', listener);
  await once(forwarder, 'message');
  listener.close();
  return `http://127.0.0.1:${port}`;
}

/** Starts the production server on `host`, and returns a client without a session. */
export async function startProductionServer(host) {
  host.startDaemon(['node', '--import', 'tsx', 'server/src/main.ts'], {
    extendEnv: false,
    env: { PATH: process.env.PATH, HOMESTOW_DATA_DIRECTORY: await createTemporaryDirectory() },
  });
  const client = new TestClient({ url: await forwardPortToDevice(host) });
  await vi.waitFor(async () => getSuccessBody(await client.get('/device/identity')), {
    timeout: 60_000,
    interval: 200,
  });
  return client;
}
