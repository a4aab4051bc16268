import { waitFor } from '@testing-library/react-native';
import { createPost } from '../../../server/test/support/test-circles';
import { startDeviceWithCircle } from '../support/test-circles';
import { createSignedInPhone, startServices } from '../support/test-phone';

/** Anna's app runs in the background, and the owner has posted. */
async function startBackgroundApp() {
  const family = await startDeviceWithCircle();
  const phone = createSignedInPhone(family.anna);
  phone.appLifecycle.setForeground(false);
  const app = await startServices(phone);
  await app.account.pushRegistration.registerToken();
  const post = await createPost(family.owner, family.circle);
  return { ...family, ...app, phone, post };
}

function listShownNotifications(phone) {
  return [...phone.localNotifier.shownNotifications.values()];
}

function waitForPush(device, phone) {
  return waitFor(async () => {
    const { messages } = await device.sendCommand('readAdapter', 'pushSender');
    return messages.find(message => message.pushToken === phone.pushMessaging.token).payload;
  });
}

it('shows a push message with the names that it fetches from the drive', async () => {
  const { device, phone, circle, post } = await startBackgroundApp();
  const payload = await waitForPush(device, phone);

  await phone.pushMessaging.backgroundHandler({ payload, isDisplayed: false });

  expect(listShownNotifications(phone)).toMatchObject([
    {
      title: 'Family',
      body: 'owner shared something new',
      target: { screen: 'circle', circleId: circle.id, postId: post.id },
    },
  ]);
});

it('only sets the badge for a push message that the system has shown', async () => {
  const { device, phone } = await startBackgroundApp();
  const payload = await waitForPush(device, phone);

  await phone.pushMessaging.backgroundHandler({ payload, isDisplayed: true });

  expect(listShownNotifications(phone)).toEqual([]);
  expect(phone.localNotifier.badgeCount).toBe(1);
});

it('shows a notification from the background fetch when no push arrives', async () => {
  const { phone } = await startBackgroundApp();

  await phone.backgroundScheduler.runTask();

  expect(listShownNotifications(phone)).toMatchObject([{ title: 'Family' }]);
});

it('does not show a dismissed notification again after a restart', async () => {
  const { phone, stopServices } = await startBackgroundApp();
  await phone.backgroundScheduler.runTask();
  phone.localNotifier.shownNotifications.clear();
  await stopServices();

  await startServices(phone);
  await phone.backgroundScheduler.runTask();

  expect(listShownNotifications(phone)).toEqual([]);
});

it('withdraws a notification that was read on another phone', async () => {
  const { anna, circle, phone } = await startBackgroundApp();
  await phone.backgroundScheduler.runTask();

  await anna.post(`/circles/${circle.id}/read`);
  await phone.backgroundScheduler.runTask();

  expect(listShownNotifications(phone)).toEqual([]);
});

it('registers a rotated push token', async () => {
  const { device, owner, circle, phone } = await startBackgroundApp();

  phone.pushMessaging.rotateToken();

  await waitFor(async () => {
    await createPost(owner, circle);
    const { messages } = await device.sendCommand('readAdapter', 'pushSender');
    expect(messages.at(-1).pushToken).toBe(phone.pushMessaging.token);
  });
});

it('opens the socket with a refreshed access token after the old one expired', async () => {
  const { device, account, phone } = await startBackgroundApp();
  await device.sendCommand('expireAccessTokens');
  // The token is requested each time that the socket has opened.
  const getToken = jest.spyOn(phone.pushMessaging, 'getToken');

  account.liveUpdates.start();
  phone.appLifecycle.setForeground(true);

  await waitFor(() => expect(getToken).toHaveBeenCalled());
});

it('leaves no notification, badge or push token to the next user after sign-out', async () => {
  const { services, phone } = await startBackgroundApp();
  await phone.backgroundScheduler.runTask();
  const previousToken = phone.pushMessaging.token;

  await services.session.signOut();

  expect(listShownNotifications(phone)).toEqual([]);
  expect(phone.localNotifier.badgeCount).toBe(0);
  expect(phone.pushMessaging.token).not.toBe(previousToken);
});
