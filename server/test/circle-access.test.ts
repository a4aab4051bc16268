import { describe, expect, it } from 'vitest';
import {
  createCircle,
  createPost,
  joinCircle,
  leaveCircle,
  listPosts,
  removeMember,
} from './support/test-circles';
import { getSuccessBody } from './support/test-client';
import { startFamily, startFamilyWithPost } from './support/test-family';
import { createJpeg } from './support/test-images';

async function getStreamStatus(client, file) {
  return (await client.get(`/files/${file.id}/stream`)).status;
}

describe('a posted item', () => {
  it('is readable by a member', async () => {
    const { member, file } = await startFamilyWithPost();

    expect((await member.downloadFile(file.id)).toString()).toBe('shared notes');
  });

  it('is not readable by a user outside the circle', async () => {
    const { server, file } = await startFamilyWithPost();

    expect(await getStreamStatus(await server.createMember('outsider'), file)).toBe(404);
  });

  it('does not reveal its directory', async () => {
    const { member, circle, directory, file } = await startFamilyWithPost();

    const responseBodies = [await member.getFile(file.id), await listPosts(member, circle)];

    expect(JSON.stringify(responseBodies)).not.toMatch(new RegExp(`${directory.id}|Private`));
  });

  it('does not appear in the files or the search results of a member', async () => {
    const { member } = await startFamilyWithPost();

    expect(await member.listFiles({ category: 'document' })).toEqual([]);
    expect(await member.listFiles({ search: 'notes' })).toEqual([]);
  });

  it('cannot be renamed, moved, deleted or posted by a member', async () => {
    const { member, file } = await startFamilyWithPost();
    const otherCircle = await createCircle(member);

    const responses = [
      await member.patch(`/files/${file.id}`, { name: 'mine.txt' }),
      await member.patch('/files', { fileItemIds: [file.id], parentId: null }),
      await member.delete(`/files/${file.id}`),
      await member.post('/posts', { circleId: otherCircle.id, fileItemIds: [file.id] }),
    ];

    expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
  });

  it('cannot be linked by a member', async () => {
    const { member, file } = await startFamilyWithPost();

    const response = await member.post('/share-links', { fileItemIds: [file.id] });

    expect(response.status).toBe(404);
  });

  it('can be saved as a copy that outlives the source', async () => {
    const { creator, member, file } = await startFamilyWithPost();

    const copy = getSuccessBody(await member.post(`/files/${file.id}/copy`, { parentId: null }));
    await creator.delete(`/files/${file.id}`);
    await creator.delete('/trash');

    expect((await member.downloadFile(copy.id)).toString()).toBe('shared notes');
  });

  it('stays readable through a second circle', async () => {
    const { creator, member, circle, file } = await startFamilyWithPost();
    await createPost(creator, await createCircle(creator, [member]), [file]);

    await leaveCircle(member, circle);

    expect(await getStreamStatus(member, file)).toBe(200);
  });
});

describe('the feed shows an item as removed, and its content gives 404', () => {
  const CAUSES = {
    'the owner deletes it': ({ creator, file }) => creator.delete(`/files/${file.id}`),
    'the owner deletes its directory': ({ creator, directory }) =>
      creator.delete(`/files/${directory.id}`),
    'the owner deletes and restores it': async ({ creator, file }) => {
      await creator.delete(`/files/${file.id}`);
      getSuccessBody(await creator.post('/trash/restore', { fileItemIds: [file.id] }));
    },
    'the owner deletes it and empties Trash': async ({ creator, file }) => {
      await creator.delete(`/files/${file.id}`);
      getSuccessBody(await creator.delete('/trash'));
    },
    'the owner leaves': ({ creator, circle }) => leaveCircle(creator, circle),
    'the owner leaves and rejoins': async ({ creator, circle }) => {
      await leaveCircle(creator, circle);
      await joinCircle(creator, circle);
    },
  };

  it.each(Object.entries(CAUSES))('after %s', async (_cause, removeItem) => {
    const family = await startFamilyWithPost();
    const { member, circle, file } = family;

    await removeItem(family);

    const [post] = await listPosts(member, circle);
    expect(post.items).toEqual([{ fileItemId: file.id, fileItem: null }]);
    expect(await getStreamStatus(member, file)).toBe(404);
  });
});

describe('a reader loses access', () => {
  const CAUSES = {
    'they leave': ({ member, circle }) => leaveCircle(member, circle),
    'the post is deleted': ({ creator, post }) => creator.delete(`/posts/${post.id}`),
    'the circle is deleted': ({ creator, circle }) => creator.delete(`/circles/${circle.id}`),
  };

  it.each(Object.entries(CAUSES))('when %s', async (_cause, revokeAccess) => {
    const family = await startFamilyWithPost();

    await revokeAccess(family);

    expect(await getStreamStatus(family.member, family.file)).toBe(404);
  });

  it('to the feed, the thumbnails and a playback URL that they hold when they are removed', async () => {
    const { server, creator, member, circle } = await startFamily();
    const photo = await creator.uploadFile('photo.jpg', await createJpeg());
    const song = await creator.uploadFile('song.mp3');
    await createPost(creator, circle, [photo, song]);
    const playback = getSuccessBody(
      await member.post(`/files/${song.id}/playback-url`, { quality: 'original' }),
    );
    const getStatuses = async () => [
      (await member.get(`/posts?circleId=${circle.id}`)).status,
      (await member.get(photo.thumbnailUrl)).status,
      (await server.anonymous.get(playback.url)).status,
    ];
    expect(await getStatuses()).toEqual([200, 200, 200]);

    await removeMember(creator, circle, member);

    expect(await getStatuses()).toEqual([404, 404, 404]);
  });
});
