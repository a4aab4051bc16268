import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FileRepository } from '../src/features/files/file.repository';
import { createComment, createPost, listPosts } from './support/test-circles';
import { startFamily, startFamilyWithPost } from './support/test-family';

/** Returns a directory with the rows of `fileCount` files, which have no content. */
async function createFilledDirectory(client, fileCount) {
  const directory = (await client.post('/files', { name: 'Many' })).body;
  const { database } = client.server.running.context;
  const fileRepository = new FileRepository(database);
  const fields = { ownerId: client.userId, parentId: directory.id, mimeType: 'text/plain' };
  await database.runTransaction(async transaction => {
    for (let index = 0; index < fileCount; index++) {
      await fileRepository.insertFileItem(
        { ...fields, id: randomUUID(), name: `${index}.txt` },
        transaction,
      );
    }
  });
  return directory;
}

function getItemNames(post) {
  return post.items.map(item => item.fileItem.name);
}

describe('posts', () => {
  it('shows members the sender, the text and the items in their order', async () => {
    const { creator, member, circle } = await startFamily();
    const files = [await creator.uploadFile('b.txt'), await creator.uploadFile('a.txt')];

    await createPost(creator, circle, files, 'Two\nlines');

    const [post] = await listPosts(member, circle);
    expect(post).toMatchObject({ authorUsername: 'owner', text: 'Two\nlines', itemCount: 2 });
    expect(getItemNames(post)).toEqual(['b.txt', 'a.txt']);
  });

  it('pages the feed newest first, without a repeat when a post arrives', async () => {
    const { creator, member, circle } = await startFamily();
    for (const text of ['1', '2', '3']) {
      await createPost(creator, circle, [], text);
    }
    const feedPath = `/posts?circleId=${circle.id}&limit=2`;

    const firstPage = (await member.get(feedPath)).body;
    await createPost(creator, circle, [], '4');
    const secondPage = (await member.get(`${feedPath}&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(post => post.text)).toEqual([
      '3',
      '2',
      '1',
    ]);
  });

  it('includes 12 items in the feed and all of them in the post itself', async () => {
    const { creator, member, circle } = await startFamily();
    const { id } = await createPost(creator, circle, [await createFilledDirectory(creator, 15)]);

    const [listedPost] = await listPosts(member, circle);
    const fullPost = (await member.get(`/posts/${id}`)).body;

    expect([listedPost.itemCount, listedPost.items.length, fullPost.items.length]).toEqual([
      15, 12, 15,
    ]);
  });

  it('rejects a post with neither files nor text', async () => {
    const { creator, circle } = await startFamily();

    const response = await creator.post('/posts', {
      circleId: circle.id,
      fileItemIds: [],
      text: ' ',
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'fileItemIds' } });
  });

  it('lets only the author delete a post', async () => {
    const { creator, member, circle, post } = await startFamilyWithPost();

    expect((await member.delete(`/posts/${post.id}`)).status).toBe(403);
    expect((await creator.delete(`/posts/${post.id}`)).status).toBe(204);
    expect(await listPosts(member, circle)).toEqual([]);
  });
});

describe('posting a directory', () => {
  it('shares each file under it once, without those in Trash', async () => {
    const { creator, circle, directory, file } = await startFamilyWithPost();
    const nested = (await creator.post('/files', { name: 'Nested', parentId: directory.id })).body;
    await creator.uploadFile('deep.txt', 'deep', { parentId: nested.id });
    const deletedFile = await creator.uploadFile('old.txt', 'old', { parentId: nested.id });
    await creator.delete(`/files/${deletedFile.id}`);

    const post = await createPost(creator, circle, [directory, file, nested]);

    expect(getItemNames(post)).toEqual(['notes.txt', 'deep.txt']);
  });

  it('does not share a later addition', async () => {
    const { creator, member, circle, directory } = await startFamilyWithPost();
    await createPost(creator, circle, [directory]);

    const laterFile = await creator.uploadFile('later.txt', 'later', { parentId: directory.id });

    expect((await member.get(`/files/${laterFile.id}`)).status).toBe(404);
  });

  it.each([
    { fileCount: 0, expectedCode: 'selection_empty' },
    { fileCount: 501, expectedCode: 'selection_too_large' },
  ])('rejects $fileCount files with $expectedCode', async ({ fileCount, expectedCode }) => {
    const { creator, circle } = await startFamily();
    const directory = await createFilledDirectory(creator, fileCount);

    const response = await creator.post('/posts', {
      circleId: circle.id,
      fileItemIds: [directory.id],
    });

    expect(response).toMatchObject({ status: 400, body: { error: { code: expectedCode } } });
    expect(await listPosts(creator, circle)).toEqual([]);
  });
});

describe('comments', () => {
  async function startFamilyWithComments() {
    const family = await startFamilyWithPost();
    for (const text of ['1', '2', '3']) {
      await createComment(family.member, family.post, text);
    }
    return family;
  }

  it('pages comments oldest first', async () => {
    const { creator, post } = await startFamilyWithComments();
    const commentsPath = `/comments?postId=${post.id}&limit=2`;

    const firstPage = (await creator.get(commentsPath)).body;
    const secondPage = (await creator.get(`${commentsPath}&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ text: '1', authorUsername: 'member' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '3' }], nextCursor: null });
  });

  it('includes the count and the last two comments in the feed', async () => {
    const { creator, circle } = await startFamilyWithComments();

    const [post] = await listPosts(creator, circle);

    expect(post).toMatchObject({ commentCount: 3, latestComments: [{ text: '2' }, { text: '3' }] });
  });

  it('keeps quotes, markup, emoji and SQL syntax as text', async () => {
    const { creator, member, circle } = await startFamily();
    const text = `It's <b>"$5"</b> $$ 100% $text PRAGMA TABLE_INFO 👨‍👩‍👧`;

    await createComment(member, await createPost(creator, circle, [], text), text);

    expect(await listPosts(creator, circle)).toMatchObject([{ text, latestComments: [{ text }] }]);
  });

  it.each([
    ['blank text', ' \n'],
    ['2,001 characters', 'x'.repeat(2_001)],
    ['a NUL character', 'a\0b'],
  ])('rejects %s', async (_description, text) => {
    const { member, post } = await startFamilyWithPost();

    const response = await member.post('/comments', { postId: post.id, text });

    expect(response).toMatchObject({ status: 400, body: { field: 'text' } });
  });

  it('lets only the author delete a comment', async () => {
    const { creator, member, post } = await startFamilyWithPost();
    const comment = await createComment(member, post);

    expect((await creator.delete(`/comments/${comment.id}`)).status).toBe(403);
    expect((await member.delete(`/comments/${comment.id}`)).status).toBe(204);
    expect((await creator.get(`/comments?postId=${post.id}`)).body.items).toEqual([]);
  });
});
