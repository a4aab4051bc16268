import { HOUR_MS } from '@homestow/contract';
import { expect, it } from 'vitest';
import { getSuccessBody } from './support/test-client';
import { isolatePrograms } from './support/test-media';
import { advanceClock, startClaimedServer } from './support/test-server';

async function createPlaybackUrl(client, fileItemId, quality = 'original') {
  return getSuccessBody(await client.post(`/files/${fileItemId}/playback-url`, { quality }));
}

async function setUpPlayback() {
  await isolatePrograms();
  const { server, owner } = await startClaimedServer();
  const file = await owner.uploadFile('clip.mp4', '0123456789');
  const { url } = await createPlaybackUrl(owner, file.id);
  return { server, owner, file, url, player: server.anonymous };
}

it('serves a range without an Authorization header', async () => {
  const { player, url } = await setUpPlayback();

  const response = await player.get(url, { Range: 'bytes=2-4' });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Type')).toBe('video/mp4');
  expect(String(response.body)).toBe('234');
});

it('outlives the access token', async () => {
  const { owner, player, url } = await setUpPlayback();

  advanceClock(2 * HOUR_MS);

  expect((await owner.get('/me')).status).toBe(401);
  expect((await player.get(url)).status).toBe(200);
});

it('outlives a restart', async () => {
  const { server, player, url } = await setUpPlayback();

  await server.restart();

  expect((await player.get(url)).status).toBe(200);
});

it('expires after 12 hours', async () => {
  const { player, url } = await setUpPlayback();

  advanceClock(12 * HOUR_MS + 1);

  expect((await player.get(url)).status).toBe(404);
});

it('ends with its session', async () => {
  const { owner, player, url } = await setUpPlayback();

  await owner.post('/auth/sign-out');

  expect((await player.get(url)).status).toBe(404);
});

it('ends when the file is deleted', async () => {
  const { owner, file, player, url } = await setUpPlayback();

  await owner.delete(`/files/${file.id}`);

  expect((await player.get(url)).status).toBe(404);
});

it('ends when its user leaves the circle that shares the file', async () => {
  const { server, owner, file, player } = await setUpPlayback();
  const member = await server.createMember('member');
  const circle = getSuccessBody(await owner.post('/circles', { name: 'Family' }));
  await member.post('/circles/join', { inviteCode: circle.inviteCode });
  await owner.post('/posts', { circleId: circle.id, fileItemIds: [file.id], text: '' });
  const { url } = await createPlaybackUrl(member, file.id);

  await member.delete(`/circles/${circle.id}/members/${member.userId}`);

  expect((await player.get(url)).status).toBe(404);
});

it('rejects the payload of one URL with the signature of another', async () => {
  const { owner, player, url } = await setUpPlayback();
  const otherFile = await owner.uploadFile('other.mp4');
  const otherUrl = (await createPlaybackUrl(owner, otherFile.id)).url;

  const response = await player.get(`${otherUrl.split('~')[0]}~${url.split('~')[1]}`);

  expect(response.status).toBe(404);
});

it('falls back to the original on a drive without ffmpeg', async () => {
  const { owner, file } = await setUpPlayback();

  expect(await createPlaybackUrl(owner, file.id, 'transcoded')).toMatchObject({
    quality: 'original',
    transcodeStatus: 'unavailable',
  });
});

it.each(['page.html', 'drawing.svg'])('does not let %s run as a page', async name => {
  const { owner, player } = await setUpPlayback();
  const file = await owner.uploadFile(name, '<script>alert(1)</script>');

  const { headers } = await player.get((await createPlaybackUrl(owner, file.id)).url);

  expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
  expect(headers.get('Content-Security-Policy')).toBe("sandbox; default-src 'none'");
});
