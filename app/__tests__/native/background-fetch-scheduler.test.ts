import BackgroundFetch from 'react-native-background-fetch';
import { BackgroundFetchScheduler } from '../../src/infrastructure/native/background-fetch-scheduler';

jest.mock('react-native-background-fetch', () => ({ STATUS_AVAILABLE: 2 }));

/** Returns the callbacks that the library received. */
function registerTask(task) {
  new BackgroundFetchScheduler().registerTask(task);
  const [configuration, onEvent, onTimeout] = BackgroundFetch.configure.mock.calls[0];
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.calls[0];
  return { configuration, onEvent, onTimeout, onHeadlessEvent };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(BackgroundFetch, {
    configure: jest.fn(async () => 2),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
  });
});

afterEach(() => jest.useRealTimers());

it('asks to be woken after termination and after a reboot', () => {
  const { configuration } = registerTask(async () => {});

  expect(configuration).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('finishes a headless task that fails, and leaves no timer', async () => {
  const { onHeadlessEvent } = registerTask(() => Promise.reject(new Error('failed')));

  await onHeadlessEvent({ taskId: 'fetch', timeout: false });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch']]);
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['before 30 seconds have passed', () => jest.advanceTimersByTime(29_000)],
  ['on the timeout event, while timers are paused', ({ onTimeout }) => onTimeout('fetch')],
  [
    'on the headless timeout event',
    ({ onHeadlessEvent }) => onHeadlessEvent({ taskId: 'fetch', timeout: true }),
  ],
])('aborts and finishes a task that never ends %s', (_description, expireTask) => {
  const task = jest.fn(() => new Promise(() => {}));
  const callbacks = registerTask(task);
  callbacks.onEvent('fetch');

  expireTask(callbacks);

  expect(task.mock.calls[0][0].aborted).toBe(true);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch']]);
});

it('reports that Background App Refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));
  BackgroundFetch.status = async () => 1;
  const scheduler = new BackgroundFetchScheduler();

  scheduler.registerTask(async () => {});

  expect(await scheduler.isAvailable()).toBe(false);
});
