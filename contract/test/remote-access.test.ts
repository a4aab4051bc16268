import { expect, it } from 'vitest';
import { parseDeviceLabel, parseRelayHost } from '../src';

const DEVICE_CODE = 'ABCD-EFGH-JKMN-PQRS';

it.each([
  ['relay.example.com', 'relay.example.com'],
  [' HTTPS://Relay.Example.com/ ', 'relay.example.com'],
  ['relay.example.com.:443', 'relay.example.com'],
  ['https://relay.example.com:8443', 'relay.example.com:8443'],
  ['http://relay.example.com', null],
  ['https://relay.example.com/path', null],
  ['https://user@relay.example.com', null],
  ['relay.example.com:70000', null],
  ['203.0.113.5', null],
  ['', null],
])('parseRelayHost(%j) is %j', (text, expected) => {
  expect(parseRelayHost(text)).toBe(expected);
});

it('parses a label with a remote URL in any letter case', () => {
  const label = parseDeviceLabel(
    `HOMESTOW:DEVICE:${DEVICE_CODE}:HTTPS://${DEVICE_CODE}.RELAY.EXAMPLE`,
  );

  expect(label.remoteUrl).toBe('https://abcd-efgh-jkmn-pqrs.relay.example');
});

it.each([
  'https://0000-0000-0000-0000.relay.example',
  'https://abcd-efgh-jkmn-pqrs0.relay.example',
  'https://www.abcd-efgh-jkmn-pqrs.relay.example',
  'http://abcd-efgh-jkmn-pqrs.relay.example',
])('rejects a label whose remote URL is %s', remoteUrl => {
  expect(parseDeviceLabel(`homestow:device:${DEVICE_CODE}:${remoteUrl}`)).toBeNull();
});
