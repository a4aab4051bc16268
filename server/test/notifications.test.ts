import { DAY_MS } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import {
  createComment,
  createPost,
  getCircle,
  leaveCircle,
  listUnreadNotifications,
} from './support/test-circles';
import { openEventSocket } from './support/test-events';
import { createSecondSession, startFamily, startFamilyWithPost } from './support/test-family';
import { advanceClock } from './support/test-server';

describe('notifications', () => {
  it('names the circle, the post and the sender', async () => {
    const { member, circle, post } = await startFamilyWithPost();

    expect(await listUnreadNotifications(member)).toEqual([
      {
        id: expect.any(String),
        userId: member.userId,
        type: 'circle_post',
        refId: post.id,
        postId: post.id,
        circleId: circle.id,
        circleName: 'Family',
        actorUsername: 'owner',
        read: false,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('notifies nobody of their own action', async () => {
    const { creator, member, post } = await startFamilyWithPost();

    await createComment(member, post);

    expect(await listUnreadNotifications(member)).toMatchObject([{ type: 'circle_post' }]);
    expect(await listUnreadNotifications(creator)).toMatchObject([
      { type: 'circle_comment' },
      { type: 'circle_join' },
    ]);
  });

  it('counts posts and comments as unread, and not joins', async () => {
    const { creator, member, circle } = await startFamily();

    await createComment(member, await createPost(member, circle));

    expect((await getCircle(creator, circle)).unreadCount).toBe(2);
  });

  it('clears the unread count of only the member who opens the circle', async () => {
    const { creator, member, circle, post } = await startFamilyWithPost();
    await createComment(member, post);

    await member.post(`/circles/${circle.id}/read`);

    expect((await getCircle(member, circle)).unreadCount).toBe(0);
    expect((await getCircle(creator, circle)).unreadCount).toBe(1);
  });

  it('marks a notification read by its id', async () => {
    const { member } = await startFamilyWithPost();
    const [{ id }] = await listUnreadNotifications(member);

    await member.post('/notifications/read', { notificationIds: [id] });

    expect((await member.get('/notifications')).body.items).toMatchObject([{ id, read: true }]);
  });

  it("ignores the id of another user's notification", async () => {
    const { creator, member } = await startFamilyWithPost();
    const [{ id }] = await listUnreadNotifications(member);

    await creator.post('/notifications/read', { notificationIds: [id] });

    expect(await listUnreadNotifications(member)).toMatchObject([{ id }]);
  });

  it('withdraws the notification of a deleted post', async () => {
    const { creator, member, post } = await startFamilyWithPost();

    await creator.delete(`/posts/${post.id}`);

    expect(await listUnreadNotifications(member)).toEqual([]);
  });

  it('withdraws the notifications of a circle that the user leaves', async () => {
    const { member, circle } = await startFamilyWithPost();

    await leaveCircle(member, circle);

    expect(await listUnreadNotifications(member)).toEqual([]);
  });

  it('deletes read notifications after 30 days and keeps unread ones', async () => {
    const { server, creator, member, circle, post } = await startFamilyWithPost();
    await member.post(`/circles/${circle.id}/read`);
    await createComment(creator, post);

    advanceClock(31 * DAY_MS);
    await server.running.services.notification.deleteOldNotifications();

    const response = await (await createSecondSession(member)).get('/notifications');
    expect(response.body.items).toMatchObject([{ type: 'circle_comment' }]);
  });
});

describe('push', () => {
  /** Returns the tokens that have received a push, once there are `expectedCount` of them. */
  async function waitForPushTokens(server, expectedCount) {
    const { messages } = server.adapters.pushSender;
    await expect.poll(() => messages.length).toBeGreaterThanOrEqual(expectedCount);
    return messages.map(message => message.pushToken);
  }

  async function startFamilyWithTwoPhones() {
    const family = await startFamily();
    const tablet = await createSecondSession(family.member);
    await family.member.put('/me/push-token', { pushToken: 'phone' });
    await tablet.put('/me/push-token', { pushToken: 'tablet' });
    return family;
  }

  it('carries the type and ids, and no name or text', async () => {
    const { server, creator, member, circle } = await startFamily();
    await member.put('/me/push-token', { pushToken: 'phone' });

    const post = await createPost(creator, circle);

    const [{ id: notificationId }] = await listUnreadNotifications(member);
    const payload = { type: 'circle_post', notificationId, circleId: circle.id, postId: post.id };
    await expect
      .poll(() => server.adapters.pushSender.messages)
      .toEqual([{ pushToken: 'phone', payload }]);
  });

  it('omits the asset id of a failed backup, which can contain a file name', async () => {
    const { server, member } = await startFamily();
    await member.put('/me/push-token', { pushToken: 'phone' });

    await member.post('/backup/failures', { localAssetId: 'file:///DCIM/passport.jpg' });

    await expect
      .poll(() => server.adapters.pushSender.messages[0]?.payload)
      .toEqual({ type: 'backup_failed', notificationId: expect.any(String) });
  });

  it('goes only to the sessions that have no live socket', async () => {
    const { server, creator, member, circle } = await startFamilyWithTwoPhones();
    await openEventSocket(member);

    await createPost(creator, circle);

    expect(await waitForPushTokens(server, 1)).toEqual(['tablet']);
  });

  it('stops at sign-out', async () => {
    const { server, creator, member, circle } = await startFamilyWithTwoPhones();
    await member.post('/auth/sign-out');

    await createPost(creator, circle);

    expect(await waitForPushTokens(server, 1)).toEqual(['tablet']);
  });

  it('stops when another user registers the same phone', async () => {
    const { server, creator, circle } = await startFamilyWithTwoPhones();
    await creator.put('/me/push-token', { pushToken: 'phone' });

    await createPost(creator, circle);

    expect(await waitForPushTokens(server, 1)).toEqual(['tablet']);
  });

  it('deletes a token that the push service reports as unregistered', async () => {
    const { server, creator, circle } = await startFamilyWithTwoPhones();
    server.adapters.pushSender.unregisteredTokens = ['phone'];

    await createPost(creator, circle);

    await expect
      .poll(() => server.running.context.database.selectRows('SELECT pushToken FROM push_tokens'))
      .toEqual([{ pushToken: 'tablet' }]);
  });

  it('stores the post although the push service fails', async () => {
    const pushSender = { sendPush: () => Promise.reject(new Error('push service is down')) };
    const { server, creator, member, circle } = await startFamily({ adapters: { pushSender } });
    await member.put('/me/push-token', { pushToken: 'phone' });

    await createPost(creator, circle);

    await expect.poll(() => server.logLines.join()).toContain('send push');
    expect((await getCircle(member, circle)).unreadCount).toBe(1);
  });
});
