import { expect, it } from 'vitest';
import { parseLocalUrl } from '../src';

it.each([
  ['192.168.1.20', 'http://192.168.1.20:8470'],
  [' HTTP://192.168.1.20:9000/ ', 'http://192.168.1.20:9000'],
  ['192.168.001.020', 'http://192.168.1.20:8470'],
  ['[FD00:0::1]:9000', 'http://[fd00::1]:9000'],
])('parses the local address %j', (text, expectedUrl) => {
  expect(parseLocalUrl(text).url).toBe(expectedUrl);
});

it.each(['203.0.113.5', 'drive.example', '192.168.1.256', '192.168.1.20:70000'])(
  'rejects the local address %j',
  text => {
    expect(parseLocalUrl(text)).toBeNull();
  },
);
