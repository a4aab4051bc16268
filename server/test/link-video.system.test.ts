import { expect, it, vi } from 'vitest';
import { shareNewFile } from './support/test-links';
import { startClaimedServer } from './support/test-server';
import { createVideo, waitForTranscode } from './support/test-videos';

function createGeotaggedVideo() {
  return createVideo({
    name: 'clip.mov',
    options:
      '-pix_fmt yuv420p -movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=+48.8583+002.2945/',
  });
}

it("removes the location from the recipient's copy of a video", async () => {
  const { server, owner } = await startClaimedServer();
  const content = await createGeotaggedVideo();
  const { filePath } = await shareNewFile(owner, 'clip.mov', content);

  const { body, headers } = await server.anonymous.get(`${filePath}/download`);

  expect(headers.get('Content-Type')).toBe('video/quicktime');
  expect([content.includes('+48.8583'), body.includes('+48.8583')]).toEqual([true, false]);
});

it('serves a rendition of a small H.264 video whose location survives its removal', async () => {
  const { server, owner } = await startClaimedServer();
  const { file, filePath } = await shareNewFile(owner, 'clip.mov', await createGeotaggedVideo());
  expect((await waitForTranscode(owner, file.id)).transcodeStatus).toBe('unavailable');
  const exiftool = await server.running.services.mediaTools.exiftool.getInstance();
  vi.spyOn(exiftool, 'write').mockResolvedValue({});
  const downloadVideo = () => server.anonymous.get(`${filePath}/download`);

  await expect.poll(downloadVideo).toMatchObject({ status: 200 });

  const { body, headers } = await downloadVideo();
  expect(headers.get('Content-Type')).toBe('video/mp4');
  expect(body.includes('+48.8583')).toBe(false);
});

it('plays the transcoded rendition of a video that browsers cannot decode', async () => {
  const { server, owner } = await startClaimedServer();
  const content = await createVideo({ name: 'clip.avi', options: '-c:v mpeg4' });
  const { filePath } = await shareNewFile(owner, 'clip.avi', content);

  await expect
    .poll(async () => String((await server.anonymous.get(filePath)).body))
    .toContain(`src="${filePath}/transcoded"`);

  expect((await server.anonymous.get(`${filePath}/transcoded`)).headers.get('Content-Type')).toBe(
    'video/mp4',
  );
});
