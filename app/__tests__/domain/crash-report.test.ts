import { FakeCrashReporter } from '../../../dev/fakes/app/fake-crash-reporter';
import { createCrashReport, reportUnexpectedError } from '../../src/domain/crash-report';
import { ApiError, CancellationError, ConnectionError } from '../../src/domain/errors';

function createError(message, stackLines, properties = {}) {
  const stack = [`Error: ${message}`, ...stackLines].join('\n');
  return Object.assign(new Error(message), { stack }, properties);
}

describe.each([
  ['file name', 'Tax return 2024.pdf'],
  ['token', 'Eq3Zk8_vYb1N0xT7uLw5RfHs9'],
  ['local address', 'http://192.168.1.20:8470'],
  ['remote address', 'https://7k2m9qx4d8hv3ncp.relay.example.com'],
])('a %s', (_kind, secret) => {
  it('is dropped from every part of an error', () => {
    const properties = { name: secret, code: secret, cause: new Error(secret), userInfo: secret };
    const error = createError(secret, [`    at readFile (${secret}:1:20)`], properties);

    expect(createCrashReport(error)).toEqual({
      errorClass: 'Error',
      code: null,
      frames: [{ functionName: 'readFile', line: 1, column: 20 }],
    });
  });

  it('is dropped when it is thrown as a string', () => {
    expect(createCrashReport(secret)).toEqual({ errorClass: 'NonError', code: null, frames: [] });
  });
});

it('keeps the class and the native code of an error', () => {
  const error = Object.assign(new TypeError('no such file'), { code: 'ENOENT' });

  expect(createCrashReport(error)).toMatchObject({ errorClass: 'TypeError', code: 'ENOENT' });
});

it('keeps only the frames of the bundle from a Hermes stack', () => {
  const error = createError('failed', [
    '    at uploadFile (address at index.android.bundle:1:1204)',
    '    at apply (native)',
    '    at tryCallOne (address at InternalBytecode.js:1:1180)',
    '    at ?anon_0_ (address at /var/containers/Homestow.app/main.jsbundle:1:88)',
  ]);

  expect(createCrashReport(error).frames).toEqual([
    { functionName: 'uploadFile', line: 1, column: 1204 },
    { functionName: '?anon_0_', line: 1, column: 88 },
  ]);
});

it('does not read a line of the message as a frame', () => {
  const error = createError('cannot open\n    at passport.jpg (scans:1:2)', []);

  expect(createCrashReport(error).frames).toEqual([]);
});

it.each([
  new ApiError({ error: { code: 'internal_error', message: 'an API error' } }),
  new ConnectionError('a connection error'),
  new CancellationError('a cancellation'),
])('does not report $message', error => {
  const crashReporter = new FakeCrashReporter();

  reportUnexpectedError(crashReporter, error);

  expect(crashReporter.reports).toEqual([]);
});
