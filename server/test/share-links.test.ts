import { describe, expect, it } from 'vitest';
import { createDirectory, restoreItems, trashItems } from './support/test-files';
import { createJpeg } from './support/test-images';
import { createLink, listLinks, shareNewFile } from './support/test-links';
import { startClaimedServer } from './support/test-server';

describe('a link', () => {
  it('has a token of 128 bits', async () => {
    const { owner } = await startClaimedServer();

    const { link } = await shareNewFile(owner, 'data.bin');

    expect(link.token).toMatch(/^[0-9a-f]{32}$/);
  });

  it('has an absolute URL that opens without a session', async () => {
    const { owner } = await startClaimedServer();
    const { link } = await shareNewFile(owner, 'data.bin');

    expect(await (await fetch(link.url)).text()).toContain('data.bin');
  });

  it('downloads a file under its real name', async () => {
    const { server, owner } = await startClaimedServer();
    const { filePath } = await shareNewFile(owner, '旅行.bin', 'bytes');

    const { body, headers } = await server.anonymous.get(`${filePath}/download`);

    expect(String(body)).toBe('bytes');
    expect(headers.get('Content-Disposition')).toContain(encodeURIComponent('旅行.bin'));
  });

  it("does not reach the owner's other files", async () => {
    const { server, owner } = await startClaimedServer();
    const { link } = await shareNewFile(owner, 'shared.bin');
    const { file: otherFile } = await shareNewFile(owner, 'other.bin');

    const response = await server.anonymous.get(`${link.path}/files/${otherFile.id}/download`);

    expect(response.status).toBe(404);
  });

  it('to a directory omits the files that are added later', async () => {
    const { owner } = await startClaimedServer();
    const directory = await createDirectory(owner, 'Trip');
    const file = await owner.uploadFile('first.bin', 'first', { parentId: directory.id });
    await createLink(owner, [directory]);

    await owner.uploadFile('later.bin', 'later', { parentId: directory.id });

    expect(await listLinks(owner)).toMatchObject([{ itemCount: 1, fileItemIds: [file.id] }]);
  });

  it('is listed only for its owner', async () => {
    const { server, owner } = await startClaimedServer();
    await shareNewFile(await server.createMember('member'), 'data.bin');

    expect(await listLinks(owner)).toEqual([]);
  });
});

describe('the end of a link', () => {
  it('stops every URL under a revoked link', async () => {
    const { server, owner } = await startClaimedServer();
    const { link, filePath } = await shareNewFile(owner, 'photo.jpg', await createJpeg());

    await owner.delete(`/share-links/${link.id}`);

    const fileSuffixes = ['', '/download', '/thumbnail', '/image', '/transcoded', '/pages/1'];
    for (const path of [
      link.path,
      `${link.path}/zip`,
      ...fileSuffixes.map(suffix => filePath + suffix),
    ]) {
      const { status, body } = await server.anonymous.get(path);
      expect(status).toBe(410);
      expect(String(body)).toContain('link no longer available');
    }
  });

  it('is not hidden by a browser cache', async () => {
    const { server, owner } = await startClaimedServer();
    const { filePath } = await shareNewFile(owner, 'photo.jpg', await createJpeg());

    for (const path of [filePath, `${filePath}/thumbnail`]) {
      expect((await server.anonymous.get(path)).headers.get('Cache-Control')).toBe('no-store');
    }
  });

  it('comes when its last file is deleted, even if that file is restored', async () => {
    const { server, owner } = await startClaimedServer();
    const { file, link } = await shareNewFile(owner, 'data.bin');

    await trashItems(owner, file);
    await restoreItems(owner, file);

    expect((await server.anonymous.get(link.path)).status).toBe(410);
  });

  it('comes when its owner is removed', async () => {
    const { server, owner } = await startClaimedServer();
    const member = await server.createMember('member');
    const { link } = await shareNewFile(member, 'data.bin');

    await owner.delete(`/users/${member.userId}`);

    expect((await server.anonymous.get(link.path)).status).toBe(410);
  });
});

describe('viewCount', () => {
  it('is 1 after a visit that opens a file, downloads it and returns to the start', async () => {
    const { server, owner } = await startClaimedServer();
    const { link, filePath } = await shareNewFile(owner, 'data.bin');

    for (const path of [link.path, filePath, `${filePath}/download`, `${link.path}?page=1`]) {
      await server.anonymous.get(path);
    }

    expect(await listLinks(owner)).toMatchObject([{ viewCount: 1 }]);
  });

  it("ignores a chat app's preview request", async () => {
    const { server, owner } = await startClaimedServer();
    const { link } = await shareNewFile(owner, 'data.bin');

    await server.anonymous.get(link.path, { 'User-Agent': 'WhatsApp/2.24' });

    expect(await listLinks(owner)).toMatchObject([{ viewCount: 0 }]);
  });
});
