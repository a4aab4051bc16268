import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MAX_PAGE_SIZE, MINUTE_MS } from '@homestow/contract';
import type { RunningServer } from '../../server/src/server';
import type { Services } from '../../server/src/services';
import { DEMO_CIRCLE_NAMES, findDemoUserIds, seedPostPhotos } from './seed-circles';

const EVENT_INTERVAL_MS = 2 * MINUTE_MS;

async function emitDemoEvents(
  services: Services,
  waitForNextEvent: () => Promise<void>,
): Promise<void> {
  const userIds = await findDemoUserIds(services);
  if (!userIds) {
    return;
  }
  const { ownerId, memberId, grandparentId } = userIds;
  const { list, circle, post, comment } = services.circles;
  const { items: circles } = await list.listCircles(memberId, { limit: MAX_PAGE_SIZE });
  const family = circles.find(({ name }) => name === DEMO_CIRCLE_NAMES.family);
  const hiking = circles.find(({ name }) => name === DEMO_CIRCLE_NAMES.hiking);

  if (family?.memberIds.includes(grandparentId)) {
    await waitForNextEvent();
    const { id: postId } = await post.createPost(grandparentId, {
      circleId: family.id,
      fileItemIds: await seedPostPhotos(services, grandparentId, [randomInt(5_000, 10_000)]),
      text: 'The view from my window today.',
    });
    await waitForNextEvent();
    await comment.createComment(memberId, { postId, text: 'Beautiful. See you on Sunday!' });
  }
  if (hiking) {
    await waitForNextEvent();
    // An earlier run of the dev server has already made this user a member.
    if (hiking.memberIds.includes(grandparentId)) {
      await circle.removeMember(grandparentId, hiking.id, grandparentId);
    }
    await circle.joinCircle(grandparentId, hiking.inviteCode);
  }
  await waitForNextEvent();
  await services.notification.notifyBackupFailed(ownerId, 'demo-asset');
}

/** Makes the demo family raise each of the four notification types for its owner, once. */
export function startDemoEvents(
  { context, services }: RunningServer,
  intervalMs = EVENT_INTERVAL_MS,
): void {
  context.tasks.startTask('emit demo events', signal =>
    emitDemoEvents(services, () => setTimeout(intervalMs, undefined, { signal })),
  );
}
