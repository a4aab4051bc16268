import { randomUUID } from 'node:crypto';
import { getApps } from '@react-native-firebase/app';
import * as messaging from '@react-native-firebase/messaging';
import { TurboModuleRegistry } from 'react-native';
import { FirebasePushMessaging } from '../../src/infrastructure/native/firebase/firebase-push-messaging';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(),
  getMessaging: jest.fn(),
  getToken: async () => 'token',
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const payload = { type: 'backup_failed', notificationId: randomUUID() };

function createPushMessaging({ isLinked = true, apps = [{}] } = {}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  getApps.mockReturnValue(apps);
  return new FirebasePushMessaging();
}

afterEach(() => jest.clearAllMocks());

it('does not call Firebase in a build that does not link it', async () => {
  expect(await createPushMessaging({ isLinked: false }).getToken()).toBeNull();
  expect(getApps).not.toHaveBeenCalled();
});

it('does not start messaging in a build without configuration files', async () => {
  expect(await createPushMessaging({ apps: [] }).getToken()).toBeNull();
  expect(messaging.getMessaging).not.toHaveBeenCalled();
});

it('passes the data of a background message to the handler', async () => {
  const pushMessaging = createPushMessaging();
  const handler = jest.fn();
  pushMessaging.setBackgroundHandler(handler);
  const [, deliverMessage] = messaging.setBackgroundMessageHandler.mock.lastCall;

  await deliverMessage({ data: payload });

  expect(handler).toHaveBeenCalledWith({ payload, isDisplayed: false });
});

it('reports the alert whose tap launched the app', async () => {
  messaging.getInitialNotification.mockResolvedValueOnce({ data: payload });

  const tappedPayload = await new Promise(resolve =>
    createPushMessaging().subscribeToTaps(resolve),
  );

  expect(tappedPayload).toEqual(payload);
});
