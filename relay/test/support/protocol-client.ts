import { on, once } from 'node:events';
import path from 'node:path';
import tls from 'node:tls';
import { formatRegistrationMessage } from '@homestow/runtime';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { loadDeviceKey } from '../../../server/src/features/device/device-key';
import { openReverseConnection } from '../../../server/src/features/remote-access/reverse-connection';
import { createTemporaryDirectory } from '../../../server/test/support/temporary-directory';
import { RELAY_TOKEN } from './relay-process';

export async function createDeviceKey() {
  return loadDeviceKey(path.join(await createTemporaryDirectory(), 'device-key.pem'));
}

/** Resolves with the first argument of the `close` event. Errors before it are ignored. */
export function waitForClose(socket) {
  return new Promise(resolve => socket.on('error', () => {}).once('close', resolve));
}

/** Opens a control socket and reads the challenge. A test then sends each protocol step itself. */
export async function openControlSocket(relay, socketOptions = {}) {
  const host = `localhost:${relay.port}`;
  const socket = new WebSocket(`wss://${host}/control`, {
    headers: { Authorization: `Bearer ${RELAY_TOKEN}` },
    ...socketOptions,
  });
  onTestFinished(() => socket.terminate());
  const closeCode = waitForClose(socket);
  const messages = on(socket, 'message');
  const readMessage = async () => JSON.parse((await messages.next()).value[0]);
  const { nonce } = await readMessage();

  function sendRegistration(deviceKey, message = formatRegistrationMessage(nonce, host)) {
    const { deviceCode, publicKey } = deviceKey;
    socket.send(
      JSON.stringify({ deviceCode, publicKey, signature: deviceKey.signMessage(message) }),
    );
  }

  function acceptConnection(connectionId) {
    return openReverseConnection({ host, token: RELAY_TOKEN }, '127.0.0.1', connectionId);
  }

  return { socket, nonce, closeCode, readMessage, sendRegistration, acceptConnection };
}

export async function registerDevice(relay, { deviceKey, socketOptions } = {}) {
  const key = deviceKey ?? (await createDeviceKey());
  const control = await openControlSocket(relay, socketOptions);
  control.sendRegistration(key);
  await control.readMessage();
  return { ...control, deviceKey: key, hostname: `${key.deviceCode.toLowerCase()}.localhost` };
}

/** Sends a ClientHello for `hostname`. `closure` resolves when the connection ends. */
export async function connectClient(relay, hostname, localAddress = '127.0.0.1') {
  const socket = tls.connect({
    host: '127.0.0.1',
    port: relay.port,
    servername: hostname,
    localAddress,
  });
  onTestFinished(() => socket.destroy());
  const closure = waitForClose(socket);
  await once(socket, 'connect');
  return { socket, closure };
}
