import { expect, it } from 'vitest';
import { insertFileRows } from './support/bulk-files';
import { createPdf } from './support/test-documents';
import { createDirectory } from './support/test-files';
import { createHeic } from './support/test-heic';
import { createJpeg } from './support/test-images';
import { createLink, shareNewFile } from './support/test-links';
import { startClaimedServer } from './support/test-server';

async function getHtml(server, path) {
  return String((await server.anonymous.get(path)).body);
}

it('keeps markup in a file name as text', async () => {
  const { server, owner } = await startClaimedServer();
  const file = await owner.uploadFile('"><script>.bin');
  const link = await createLink(owner, [file, await owner.uploadFile('second.bin')]);

  for (const path of [link.path, `${link.path}/files/${file.id}`]) {
    const html = await getHtml(server, path);
    expect(html).toContain('&quot;&gt;&lt;script&gt;.bin');
    expect(html).not.toContain('<script');
  }
});

it('forbids scripts, other origins, indexing and referrers', async () => {
  const { server, owner } = await startClaimedServer();
  const { link } = await shareNewFile(owner, 'data.bin');

  const { headers } = await server.anonymous.get(link.path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; (?!.*(script|http))/),
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
  });
});

it('gives chat apps the absolute URL of a picture', async () => {
  const { server, owner } = await startClaimedServer();
  const { link } = await shareNewFile(owner, 'photo.jpg', await createJpeg());

  const [, imageUrl] = /property="og:image" content="([^"]+)"/.exec(
    await getHtml(server, link.path),
  );

  expect((await (await fetch(imageUrl)).blob()).type).toBe('image/jpeg');
});

it('shows a HEIC photo as a JPEG', async () => {
  const { server, owner } = await startClaimedServer();
  const { link } = await shareNewFile(owner, 'photo.heic', await createHeic());

  const [, imagePath] = /<img src="([^"]+)"/.exec(await getHtml(server, link.path));

  expect((await server.anonymous.get(imagePath)).headers.get('Content-Type')).toBe('image/jpeg');
});

it('shows the pages of a document', async () => {
  const { server, owner } = await startClaimedServer();
  const { filePath } = await shareNewFile(owner, 'letter.pdf', createPdf([{}, {}]));

  await expect.poll(() => getHtml(server, filePath)).toContain(`src="${filePath}/pages/2"`);

  expect((await server.anonymous.get(`${filePath}/pages/2`)).status).toBe(200);
});

it('splits a link of thousands of files into pages', async () => {
  const { server, owner } = await startClaimedServer();
  const directory = await createDirectory(owner, 'Scans');
  await insertFileRows(server.running, 2_000, { ownerId: owner.userId, parentId: directory.id });
  const link = await createLink(owner, [directory]);

  const html = await getHtml(server, `${link.path}?page=17`);

  expect(html).toContain('Page 17 of 17');
  expect(html.match(/<li /g)).toHaveLength(80);
});
