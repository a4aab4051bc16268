import { HOUR_MS } from '@homestow/contract';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { NotifeeForegroundService } from '../../src/infrastructure/native/notifee/notifee-foreground-service';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {},
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_DATA_SYNC: 1 },
  AndroidImportance: { LOW: 2 },
}));

const PROGRESS = { channelName: 'Backup', title: '', body: '', completedCount: 2, totalCount: 9 };

async function startService(os = 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const service = new NotifeeForegroundService();
  await service.start(PROGRESS);
  return service;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(notifee, {
    registerForegroundService: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(async () => {}),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('starts a dataSync service with a progress bar', async () => {
  await startService();

  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1],
    progress: { current: 2, max: 9 },
  });
});

it("ends the library's headless task when it stops", async () => {
  const service = await startService();
  const [runHeadlessTask] = notifee.registerForegroundService.mock.calls[0];
  const headlessTask = runHeadlessTask();

  await service.stop();

  await expect(headlessTask).resolves.toBeUndefined();
});

it("stops before Android's six-hour limit, and is not restarted by an update", async () => {
  const service = await startService();

  await jest.advanceTimersByTimeAsync(5.9 * HOUR_MS);
  await service.update(PROGRESS);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('shows nothing on iOS', async () => {
  const service = await startService('ios');

  await service.update(PROGRESS);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
