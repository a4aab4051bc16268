import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  createComment,
  createPost,
  joinCircle,
  listUnreadNotifications,
  removeMember,
} from './support/test-circles';
import { TestClient } from './support/test-client';
import { openEventSocket } from './support/test-events';
import { createSecondSession, startFamily, startFamilyWithPost } from './support/test-family';
import { startClaimedServer } from './support/test-server';

const ABNORMAL_CLOSE_CODE = 1006;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

describe('the upgrade', () => {
  it('does not take the access token from the query string', async () => {
    const { server, owner } = await startClaimedServer();
    const path = `/events?Authorization=Bearer+${owner.session.accessToken}`;

    await expect(openEventSocket(server.anonymous, { path })).rejects.toThrow('401');
  });

  it('ignores the query string', async () => {
    const { owner } = await startClaimedServer();

    const { readEvents } = await openEventSocket(owner, { path: '/events?unknown=1' });

    expect(await readEvents()).toEqual([]);
  });

  it('rejects a Host header that is not local on the local listener', async () => {
    const { server, owner } = await startClaimedServer();
    const localClient = new TestClient({ url: server.localUrl }, owner.session);
    const headers = { Host: 'drive.example' };

    await expect(openEventSocket(localClient, { headers })).rejects.toThrow('403');
  });

  it('rejects every other path', async () => {
    const { owner } = await startClaimedServer();

    await expect(openEventSocket(owner, { path: '/files' })).rejects.toThrow('404');
  });
});

describe('events', () => {
  it('delivers each of the four notification types with the id of its notification', async () => {
    const { server, creator, member, circle } = await startFamily();
    const { readEvents } = await openEventSocket(member);

    await createComment(creator, await createPost(creator, circle));
    await joinCircle(await server.createMember('guest'), circle);
    await member.post('/backup/failures', { localAssetId: 'asset-1' });

    const events = await readEvents();
    expect(events.map(event => event.type)).toEqual([
      'circle_post',
      'circle_comment',
      'circle_join',
      'backup_failed',
    ]);
    expect((await listUnreadNotifications(member)).reverse()).toMatchObject(events);
  });

  it('sends the author only an invalidation, and an outsider nothing', async () => {
    const { server, creator, circle } = await startFamily();
    const authorSocket = await openEventSocket(creator);
    const outsiderSocket = await openEventSocket(await server.createMember('outsider'));

    await createPost(creator, circle);

    expect(await authorSocket.readEventTypes()).toEqual(['circle_changed']);
    expect(await outsiderSocket.readEventTypes()).toEqual([]);
  });

  it('tells a removed member of the removal, and of nothing after it', async () => {
    const { creator, member, circle } = await startFamily();
    const { readEventTypes } = await openEventSocket(member);

    await removeMember(creator, circle, member);
    await createPost(creator, circle);

    expect(await readEventTypes()).toEqual(['circle_changed']);
  });

  it("tells a user's other phone that the circle was read", async () => {
    const { member, circle } = await startFamilyWithPost();
    const { readEvents } = await openEventSocket(await createSecondSession(member));

    await member.post(`/circles/${circle.id}/read`);

    expect(await readEvents()).toMatchObject([{ type: 'circle_changed', refId: circle.id }]);
  });

  it('tells members that a posted file was deleted', async () => {
    const { creator, member, circle, file } = await startFamilyWithPost();
    const { readEvents } = await openEventSocket(member);

    await creator.delete(`/files/${file.id}`);

    await expect.poll(readEvents).toMatchObject([{ type: 'circle_changed', refId: circle.id }]);
  });

  it('sends one files_changed, to the owner only, for a burst of changes', async () => {
    const { server, creator, member } = await startFamily();
    const ownerSocket = await openEventSocket(creator);
    const memberSocket = await openEventSocket(member);

    for (let index = 0; index < 100; index++) {
      await server.running.context.events.emit('filesChanged', { userId: creator.userId });
    }

    await expect.poll(ownerSocket.readEventTypes).toEqual(['files_changed']);
    expect(await memberSocket.readEventTypes()).toEqual([]);
  });
});

describe('a socket', () => {
  it('closes when its session is revoked', async () => {
    const { owner } = await startClaimedServer();
    const { closeCode } = await openEventSocket(owner);

    await owner.post('/auth/sign-out');

    expect(await closeCode).toBe(POLICY_VIOLATION_CLOSE_CODE);
  });

  it('closes at the next heartbeat when another process deleted its session', async () => {
    const { server, owner } = await startClaimedServer();
    const { context, services } = server.running;
    const { closeCode } = await openEventSocket(owner);
    await context.database.writeConnection.query('DELETE FROM sessions');

    await services.eventHub.sendHeartbeats();

    expect(await closeCode).toBe(POLICY_VIOLATION_CLOSE_CODE);
  });

  it('stays open while it answers heartbeats', async () => {
    const { server, owner } = await startClaimedServer();
    const { socket, readEvents } = await openEventSocket(owner);

    for (let index = 0; index < 3; index++) {
      await Promise.all([once(socket, 'ping'), server.running.services.eventHub.sendHeartbeats()]);
      await readEvents();
    }

    expect(socket.readyState).toBe(socket.OPEN);
  });

  it('closes after a missed heartbeat', async () => {
    const { server, owner } = await startClaimedServer();
    const { closeCode } = await openEventSocket(owner, { autoPong: false });

    await server.running.services.eventHub.sendHeartbeats();
    await server.running.services.eventHub.sendHeartbeats();

    expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });

  it('closes when its session opens eight newer ones', async () => {
    const { owner } = await startClaimedServer();
    const { closeCode } = await openEventSocket(owner);

    await Promise.all(Array.from({ length: 8 }, () => openEventSocket(owner)));

    expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });

  it('does not delay shutdown although its peer reads nothing', async () => {
    const { server, owner } = await startClaimedServer();
    const { socket, closeCode } = await openEventSocket(owner);
    socket.pause();

    await server.stop();

    socket.resume();
    expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });
});
