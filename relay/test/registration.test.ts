import { formatIdentityMessage } from '@homestow/contract';
import { formatRegistrationMessage } from '@homestow/runtime';
import { expect, it } from 'vitest';
import {
  connectClient,
  createDeviceKey,
  openControlSocket,
  registerDevice,
} from './support/protocol-client';
import { startTestRelay } from './support/test-relay';

const POLICY_VIOLATION = 1008;
const ABNORMAL_CLOSURE = 1006;

it('registers a device that signs the challenge with the key of its code', async () => {
  const control = await openControlSocket(await startTestRelay());

  control.sendRegistration(await createDeviceKey());

  expect(await control.readMessage()).toEqual({ type: 'registered' });
});

it('answers 401 for a wrong relay token', async () => {
  const relay = await startTestRelay();

  const control = openControlSocket(relay, { headers: { Authorization: 'Bearer wrong' } });

  await expect(control).rejects.toThrow('401');
});

it("rejects a second device that claims the first one's code, and keeps the first", async () => {
  const relay = await startTestRelay();
  const device = await registerDevice(relay);
  const control = await openControlSocket(relay);

  control.sendRegistration({
    ...(await createDeviceKey()),
    deviceCode: device.deviceKey.deviceCode,
  });

  expect(await control.closeCode).toBe(POLICY_VIOLATION);
  await connectClient(relay, device.hostname);
  expect(await device.readMessage()).toMatchObject({ type: 'connection' });
});

it("rejects a device that presents another's public key without its private key", async () => {
  const control = await openControlSocket(await startTestRelay());
  const { signMessage } = await createDeviceKey();

  control.sendRegistration({ ...(await createDeviceKey()), signMessage });

  expect(await control.closeCode).toBe(POLICY_VIOLATION);
});

it.each([
  ['another nonce', (_nonce, host) => formatRegistrationMessage('earlier', host)],
  ['another relay', nonce => formatRegistrationMessage(nonce, 'relay.example')],
  ['the identity route', formatIdentityMessage],
])('rejects a signature that was made for %s', async (_description, formatMessage) => {
  const relay = await startTestRelay();
  const control = await openControlSocket(relay);

  const message = formatMessage(control.nonce, `localhost:${relay.port}`);
  control.sendRegistration(await createDeviceKey(), message);

  expect(await control.closeCode).toBe(POLICY_VIOLATION);
});

it('rejects a registration that is not JSON', async () => {
  const control = await openControlSocket(await startTestRelay());

  control.socket.send('{"deviceCode":');

  expect(await control.closeCode).toBe(POLICY_VIOLATION);
});

it('closes a control socket that does not answer the challenge', async () => {
  const relay = await startTestRelay({ limits: { handshakeTimeoutMs: 2_000 } });

  const control = await openControlSocket(relay);

  expect(await control.closeCode).toBe(ABNORMAL_CLOSURE);
});

it('closes the control socket of a device that does not answer heartbeats', async () => {
  const relay = await startTestRelay({ limits: { heartbeatIntervalMs: 50 } });

  const device = await registerDevice(relay, { socketOptions: { autoPong: false } });

  expect(await device.closeCode).toBe(ABNORMAL_CLOSURE);
});

it('routes to the newer control socket when a device registers twice', async () => {
  const relay = await startTestRelay();
  const { deviceKey, closeCode } = await registerDevice(relay);

  const device = await registerDevice(relay, { deviceKey });
  await closeCode;
  await connectClient(relay, device.hostname);

  expect(await device.readMessage()).toMatchObject({ type: 'connection' });
});
