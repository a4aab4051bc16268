import { expect, it } from 'vitest';
import { parseConfiguration } from '../../server/src/configuration';
import { parseRelayConfiguration } from '../src/configuration';
import { RELAY_TOKEN } from './support/relay-process';
import { startTestRelay } from './support/test-relay';

it('needs only a domain and a token, and then listens on port 443', () => {
  const environment = { HOMESTOW_RELAY_URL: 'Relay.Example', HOMESTOW_RELAY_TOKEN: RELAY_TOKEN };

  expect(parseRelayConfiguration(environment)).toMatchObject({
    domain: 'relay.example',
    listenPort: 443,
  });
});

it('names each missing setting', () => {
  expect(() => parseRelayConfiguration({})).toThrow(
    'HOMESTOW_RELAY_URL: is required\nHOMESTOW_RELAY_TOKEN: is required',
  );
});

it.each([
  ['http://relay.example', RELAY_TOKEN, 'HOMESTOW_RELAY_URL: must be'],
  ['relay.example', 'short', 'HOMESTOW_RELAY_TOKEN: must have 16'],
  ['relay.example', '', 'HOMESTOW_RELAY_TOKEN: is required'],
])('a device rejects the relay URL %j with the token %j', (url, token, expectedMessage) => {
  const environment = { HOMESTOW_RELAY_URL: url, HOMESTOW_RELAY_TOKEN: token };

  expect(() => parseConfiguration(environment)).toThrow(expectedMessage);
});

it('names the port when it is in use', async () => {
  const { port } = await startTestRelay();

  const secondRelay = startTestRelay({ environment: { HOMESTOW_RELAY_LISTEN_PORT: String(port) } });

  await expect(secondRelay).rejects.toThrow(`Cannot listen on port ${port}`);
});

it('does not start with an FCM credentials file that is not a service account key', async () => {
  const relay = startTestRelay({ environment: { HOMESTOW_FCM_CREDENTIALS_FILE: 'package.json' } });

  await expect(relay).rejects.toThrow('must be a service account key');
});
