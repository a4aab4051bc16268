import { once } from 'node:events';
import net from 'node:net';
import { MEGABYTE } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { connectClient, registerDevice, waitForClose } from './support/protocol-client';
import { startTestRelay } from './support/test-relay';

async function startRelayWithDevice(limits) {
  const relay = await startTestRelay({ limits });
  return { relay, device: await registerDevice(relay) };
}

it('serves the health route without a token', async () => {
  const relay = await startTestRelay();

  const response = await fetch(`${relay.url}/health`);

  expect(await response.json()).toEqual({ status: 'ok', isPushEnabled: false });
});

describe('a client connection', () => {
  it("is announced with the client's address, whatever the case of its SNI name", async () => {
    const { relay, device } = await startRelayWithDevice();

    await connectClient(relay, device.hostname.toUpperCase());

    expect(await device.readMessage()).toMatchObject({ clientAddress: '127.0.0.1' });
  });

  it('delivers its ClientHello on the reverse connection', async () => {
    const { relay, device } = await startRelayWithDevice();
    await connectClient(relay, device.hostname);

    const socket = await device.acceptConnection((await device.readMessage()).connectionId);

    expect(String(await once(socket, 'data'))).toContain(device.hostname);
  });

  it('closes with its reverse connection', async () => {
    const { relay, device } = await startRelayWithDevice();
    const client = await connectClient(relay, device.hostname);
    const socket = await device.acceptConnection((await device.readMessage()).connectionId);

    socket.destroy();

    await client.closure;
    expect(client.socket.bytesRead).toBe(0);
  });

  it('has an id that is valid once', async () => {
    const { relay, device } = await startRelayWithDevice();
    await connectClient(relay, device.hostname);
    const { connectionId } = await device.readMessage();

    await device.acceptConnection(connectionId);

    await expect(device.acceptConnection(connectionId)).rejects.toThrow('status 404');
  });

  it('is closed, and its id expires, when the device does not accept it in time', async () => {
    const { relay, device } = await startRelayWithDevice({ handshakeTimeoutMs: 3_000 });
    const client = await connectClient(relay, device.hostname);
    const { connectionId } = await device.readMessage();

    await client.closure;

    await expect(device.acceptConnection(connectionId)).rejects.toThrow('status 404');
  });

  it('is closed when no device has its SNI name', async () => {
    const relay = await startTestRelay();

    const response = fetch(`https://0000-0000-0000-0000.localhost:${relay.port}/`);

    await expect(response).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
  });

  it.each([
    ['plain HTTP', 'GET / HTTP/1.1\r\n\r\n'],
    ['a malformed ClientHello', '\x16\x03\x01\x00\x06\x01\x00\x00\x02\x03\x03'],
    ['an incomplete ClientHello', '\x16\x03\x01\x02\x00\x01'],
  ])('is closed after %s, and the relay keeps running', async (_description, bytes) => {
    const relay = await startTestRelay({ limits: { handshakeTimeoutMs: 2_000 } });
    const socket = net.connect(relay.port, '127.0.0.1').resume();

    socket.write(bytes, 'latin1');

    await waitForClose(socket);
    expect((await fetch(`${relay.url}/health`)).status).toBe(200);
  });
});

describe.each(['maxConnectionsPerDevice', 'maxConnectionsPerClient'])('%s', limitName => {
  async function reachLimit() {
    const { relay, device } = await startRelayWithDevice({ [limitName]: 1 });
    const client = await connectClient(relay, device.hostname);
    const socket = await device.acceptConnection((await device.readMessage()).connectionId);
    return { relay, device, client, socket };
  }

  it('closes a connection over the limit', async () => {
    const { relay, device } = await reachLimit();

    const excessClient = await connectClient(relay, device.hostname);

    await excessClient.closure;
    expect(relay.logLines.join()).toContain('connection limit reached');
  });

  it('admits a connection after another has closed', async () => {
    const { relay, device, client, socket } = await reachLimit();
    client.socket.destroy();
    await waitForClose(socket.resume());

    await connectClient(relay, device.hostname);

    expect(await device.readMessage()).toMatchObject({ type: 'connection' });
  });

  it('does not affect another device', async () => {
    const { relay } = await reachLimit();
    const otherDevice = await registerDevice(relay);

    await connectClient(relay, otherDevice.hostname);

    expect(await otherDevice.readMessage()).toMatchObject({ type: 'connection' });
  });
});

it('stops reading from a device while its client does not read, until the timeout', async () => {
  const { relay, device } = await startRelayWithDevice({ inactivityTimeoutMs: 1_000 });
  await connectClient(relay, device.hostname);
  const firstSocket = await device.acceptConnection((await device.readMessage()).connectionId);
  const [clientHello] = await once(firstSocket, 'data');
  const stalledClient = net.connect(relay.port, '127.0.0.1').on('error', () => {});
  stalledClient.write(clientHello);
  const socket = await device.acceptConnection((await device.readMessage()).connectionId);

  const writeError = await new Promise(resolve => {
    socket.once('error', resolve).write(Buffer.alloc(100 * MEGABYTE), resolve);
  });

  stalledClient.destroy();
  expect(writeError).toBeInstanceOf(Error);
});
