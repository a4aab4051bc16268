import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { NotifeeLocalNotifier } from '../../src/infrastructure/native/notifee/notifee-local-notifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 3 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const target = { screen: 'circle', circleId: 'circle-1' };
const notification = { id: 'notification-1', data: { target: JSON.stringify(target) } };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'Tom &amp; &lt;b>Jo'],
  ['ios', 'Tom & <b>Jo'],
])('keeps markup in a title as text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new NotifeeLocalNotifier().showNotification({ title: 'Tom & <b>Jo', body: '', target });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

it.each([
  ['PRESS', [[target]]],
  ['DISMISSED', []],
])('reports only a tap to a later subscriber: %s', (eventName, expectedCalls) => {
  const notifier = new NotifeeLocalNotifier();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  const listener = jest.fn();

  handleEvent({ type: EventType[eventName], detail: { notification } });
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('reports the launching tap once on Android, although the library repeats it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const notifier = new NotifeeLocalNotifier();
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(jest.fn());
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[target]]);
});
