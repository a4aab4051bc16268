// The JavaScript of Crashlytics is real here, so the tests see what it passes to its native module.
let mockNativeModule;

jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{}] }));
jest.mock('@react-native-firebase/app/dist/module/internal', () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: ModuleClass => new ModuleClass(),
}));

const SECRET_TEXT = 'PUT http://192.168.1.20:8470 failed for passport.jpg with Bearer q3Zk8vYb1N0x';
const SECRET_PATTERN = /192\.168|passport|q3Zk8/;
const originalHandler = ErrorUtils.getGlobalHandler();

function startCrashReporter({ isLinked = true, isCollectionEnabled = true } = {}) {
  const nativeCalls = [];
  const recordCall = method => async argument => nativeCalls.push({ method, argument });
  mockNativeModule = {
    isCrashlyticsCollectionEnabled: isCollectionEnabled,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
    setAttribute: async () => undefined,
    logPromise: recordCall('log'),
    recordErrorPromise: recordCall('recordError'),
    crashWithStackPromise: recordCall('crash'),
  };
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  // The library installs its handler once for each time that it is loaded.
  jest.resetModules();
  const { TurboModuleRegistry } = jest.requireActual('react-native');
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  const { FirebaseCrashReporter } = jest.requireActual(
    '../../src/infrastructure/native/firebase/firebase-crash-reporter',
  );

  async function getNativeCalls() {
    await new Promise(resolve => setImmediate(resolve));
    return nativeCalls;
  }

  return { crashReporter: new FirebaseCrashReporter(), getNativeCalls };
}

function throwUncaught(error, isFatal) {
  ErrorUtils.getGlobalHandler()(error, isFatal);
}

function rejectUnhandled(error) {
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, error);
}

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

it.each([
  ['a fatal error', 'crash', () => throwUncaught(new Error(SECRET_TEXT), true)],
  ['a thrown string', 'crash', () => throwUncaught(SECRET_TEXT, true)],
  ['a non-fatal error', 'recordError', () => throwUncaught(new Error(SECRET_TEXT), false)],
  ['an unhandled rejection', 'recordError', () => rejectUnhandled(new Error(SECRET_TEXT))],
])('sends %s without its file name, token or address', async (_kind, method, raiseError) => {
  const { getNativeCalls } = startCrashReporter();

  raiseError();

  const nativeCalls = await getNativeCalls();
  expect(nativeCalls).toMatchObject([{ method }]);
  expect(JSON.stringify(nativeCalls)).not.toMatch(SECRET_PATTERN);
});

it('sends the class, the code and the frames of a report', async () => {
  const { crashReporter, getNativeCalls } = startCrashReporter();
  const frames = [{ functionName: 'hashFile', line: 1, column: 42 }];

  crashReporter.recordNonFatal({ errorClass: 'TypeError', code: 'ENOENT', frames });

  const [{ argument }] = await getNativeCalls();
  expect(argument).toMatchObject({
    message: 'TypeError ENOENT',
    frames: [{ fn: 'hashFile', file: 'index.bundle:1:42' }],
  });
});

it('sends a repeated report once', async () => {
  const { crashReporter, getNativeCalls } = startCrashReporter();

  crashReporter.recordNonFatal({ errorClass: 'TypeError', code: null, frames: [] });
  crashReporter.recordNonFatal({ errorClass: 'TypeError', code: null, frames: [] });

  expect(await getNativeCalls()).toHaveLength(1);
});

it('sends nothing in a build without Firebase', async () => {
  const { crashReporter, getNativeCalls } = startCrashReporter({ isLinked: false });

  crashReporter.recordNonFatal({ errorClass: 'TypeError', code: null, frames: [] });

  expect(await getNativeCalls()).toEqual([]);
});

it('leaves the real error to React Native in a debug build', () => {
  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  startCrashReporter({ isCollectionEnabled: false });
  const error = new Error(SECRET_TEXT);

  throwUncaught(error, true);

  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});
