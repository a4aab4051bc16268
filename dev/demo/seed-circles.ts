import type { FileItem } from '@homestow/contract';
import type { Services } from '../../server/src/services';
import { DEMO_FAMILY } from './demo-family';
import { renderDemoPhoto } from './demo-photo';
import { seedFile } from './seed-file';

export const DEMO_CIRCLE_NAMES = { family: 'Family', hiking: 'Weekend hikes' };

export interface DemoUserIds {
  ownerId: string;
  memberId: string;
  grandparentId: string;
}

/** Returns null once one of the demo users has been removed. */
export async function findDemoUserIds(services: Services): Promise<DemoUserIds | null> {
  const usernames = [DEMO_FAMILY.ownerUsername, ...DEMO_FAMILY.memberUsernames];
  const [owner, member, grandparent] = await Promise.all(
    usernames.map(username => services.user.findByUsername(username)),
  );
  return owner && member && grandparent
    ? { ownerId: owner.id, memberId: member.id, grandparentId: grandparent.id }
    : null;
}

/** Stores one demo photo for each seed, and returns the ids of the files. */
export function seedPostPhotos(
  services: Services,
  userId: string,
  seeds: number[],
): Promise<string[]> {
  return Promise.all(
    seeds.map(async seed => {
      const fields = { parentId: null, name: `IMG_${seed}.jpg` };
      return (await seedFile(services, userId, await renderDemoPhoto(seed), fields)).id;
    }),
  );
}

export async function seedCircles(services: Services, ownerPhotos: FileItem[]): Promise<void> {
  const userIds = await findDemoUserIds(services);
  if (!userIds) {
    throw new Error('the demo users must be seeded before their circles');
  }
  const { ownerId, memberId, grandparentId } = userIds;
  const { circle, post, comment } = services.circles;

  const hiking = await circle.createCircle(memberId, DEMO_CIRCLE_NAMES.hiking);
  await circle.joinCircle(ownerId, hiking.inviteCode);
  const packingList = await seedFile(services, memberId, Buffer.from('Boots\nWater\nMap\n'), {
    parentId: null,
    name: 'Packing list.txt',
  });
  await post.createPost(memberId, {
    circleId: hiking.id,
    fileItemIds: [packingList.id],
    text: 'What to bring on Saturday.',
  });
  await circle.markCircleRead(ownerId, hiking.id);

  const { id: circleId, inviteCode } = await circle.createCircle(ownerId, DEMO_CIRCLE_NAMES.family);
  await circle.joinCircle(memberId, inviteCode);
  await circle.joinCircle(grandparentId, inviteCode);
  const { id: postId } = await post.createPost(ownerId, {
    circleId,
    fileItemIds: ownerPhotos.slice(0, 14).map(photo => photo.id),
    text: 'The best of our week in the mountains.',
  });
  await comment.createComment(grandparentId, { postId, text: 'What a view! Where was this?' });
  await comment.createComment(ownerId, { postId, text: 'Two hours up from the lake.' });
  await circle.markCircleRead(ownerId, circleId);
  await comment.createComment(memberId, { postId, text: 'I’m printing the second one.' });
  await post.createPost(memberId, {
    circleId,
    fileItemIds: await seedPostPhotos(services, memberId, [4101, 4102, 4104]),
    text: 'From this morning’s walk.',
  });
}
