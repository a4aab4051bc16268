import { screen, waitFor } from '@testing-library/react-native';
import { createComment, createPost, getCircle } from '../../../server/test/support/test-circles';
import { launchApp, pressButton } from '../support/test-app';
import {
  launchInCircle,
  launchOnCirclesTab,
  startDeviceWithCircle,
  waitForTextRemoval,
} from '../support/test-circles';
import { createSignedInPhone, startServices } from '../support/test-phone';

it('opens the post from the in-app banner', async () => {
  const { owner, anna, circle } = await startDeviceWithCircle();
  const post = await createPost(owner, circle);
  const { phone } = await launchOnCirclesTab(anna);
  // The first check of notifications follows the opening of the socket.
  await waitFor(() => expect(phone.localNotifier.badgeCount).toBe(1));

  await createComment(owner, post, 'Look at this');
  await pressButton(/owner commented on a post/);

  expect(await screen.findByText('Look at this')).toBeOnTheScreen();
});

it('opens the post when a tap on its notification starts the app', async () => {
  const { owner, anna, circle } = await startDeviceWithCircle();
  await createPost(owner, circle, [], 'Dinner at six');
  const phone = createSignedInPhone(anna);
  phone.appLifecycle.setForeground(false);
  const { account, stopServices } = await startServices(phone);
  await account.notifications.checkNotifications();
  await stopServices();
  const [notification] = phone.localNotifier.shownNotifications.values();

  phone.localNotifier.tapNotification(notification);
  phone.appLifecycle.setForeground(true);
  await launchApp(phone);

  expect(await screen.findByRole('heading', { name: 'Post' })).toBeOnTheScreen();
  expect(await screen.findByText('Dinner at six')).toBeOnTheScreen();
});

it('shows a new post in the open feed and leaves nothing unread', async () => {
  const { owner, anna, circle } = await startDeviceWithCircle();
  await launchInCircle(anna);
  await screen.findByText('No posts yet');

  await createPost(owner, circle, [], 'Dinner at six');

  expect(await screen.findByText('Dinner at six')).toBeOnTheScreen();
  await waitFor(async () => expect((await getCircle(anna, circle)).unreadCount).toBe(0));
});

it('clears the tab badge and the app badge when another phone opens the circle', async () => {
  const { owner, anna, circle } = await startDeviceWithCircle();
  await createPost(owner, circle);
  const { phone } = await launchOnCirclesTab(anna);
  await screen.findByLabelText('Circles, 1 unread');
  await waitFor(() => expect(phone.localNotifier.badgeCount).toBe(1));

  await anna.post(`/circles/${circle.id}/read`);

  expect(await screen.findByLabelText('Circles')).toBeOnTheScreen();
  await waitFor(() => expect(phone.localNotifier.badgeCount).toBe(0));
});

it('counts the events raised while the socket was down exactly once', async () => {
  const { owner, anna, circle } = await startDeviceWithCircle();
  const { phone } = await launchOnCirclesTab(anna);
  await screen.findByText('No posts yet');
  const post = await createPost(owner, circle);
  await screen.findByLabelText('1 unread');
  phone.networkMonitor.setNetworkType('none');
  await screen.findByText('Your phone is offline');

  await createPost(owner, circle);
  await createComment(owner, post);
  phone.networkMonitor.setNetworkType('wifi');

  expect(await screen.findByLabelText('3 unread')).toBeOnTheScreen();
  await waitFor(() => expect(phone.localNotifier.badgeCount).toBe(3));
});

it('lists a file that another phone uploads', async () => {
  const { anna } = await startDeviceWithCircle();
  await launchApp(createSignedInPhone(anna));
  await screen.findByText('No files yet');

  await anna.uploadFile('from-tablet.txt');

  expect(await screen.findByText('from-tablet.txt')).toBeOnTheScreen();
});

it('offers a member of a circle to turn notifications on', async () => {
  const { anna } = await startDeviceWithCircle();
  const phone = createSignedInPhone(anna);
  phone.localNotifier.permission = 'undetermined';
  await launchOnCirclesTab(anna, phone);

  await pressButton('Turn on');

  await waitForTextRemoval('Notifications are off');
  expect(phone.localNotifier.permission).toBe('granted');
});
