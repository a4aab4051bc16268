import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { findRedCorner, waitForMetadata } from './support/test-images';
import { isolatePrograms, waitForMediaStatus } from './support/test-media';
import { startClaimedServer } from './support/test-server';
import { createVideo, runFfmpeg, waitForTranscode } from './support/test-videos';

describe('metadata and poster frame', () => {
  it('applies the rotation', async () => {
    const { owner } = await startClaimedServer();
    const video = await createVideo();
    // The matrix of the track header, for a quarter turn clockwise.
    video.write('000000000001000000000000ffff000000000000', video.indexOf('tkhd') + 44, 'hex');

    const file = await owner.uploadFile('clip.mp4', video);

    expect(await waitForMetadata(owner, file.id)).toMatchObject({
      width: 180,
      height: 320,
      durationSeconds: 2,
    });
    expect(await findRedCorner((await owner.get(file.thumbnailUrl)).body)).toBe('top right');
  });

  it("reads the camera's wall clock and the location from QuickTime keys", async () => {
    const { server, owner } = await startClaimedServer();
    const options = `-movflags use_metadata_tags
      -metadata com.apple.quicktime.creationdate=2023-11-23T16:09:00-0800
      -metadata com.apple.quicktime.location.ISO6709=+37.7749-122.4194/`;

    const { id } = await owner.uploadFile(
      'clip.mov',
      await createVideo({ options, name: 'clip.mov' }),
    );

    expect(await waitForMediaStatus(server, id, 'ready')).toMatchObject({
      takenAt: '2023-11-24T00:09:00.000Z',
      takenAtLocal: '2023-11-23T16:09:00',
      hasLocation: 1,
    });
  });

  it("uses a creation time in UTC in place of the upload time, but not of the phone's date", async () => {
    const { owner } = await startClaimedServer();
    const video = await createVideo({ options: '-metadata creation_time=2019-05-05T06:30:10Z' });

    const undatedFile = await owner.uploadFile('first.mp4', video);
    const datedFile = await owner.uploadFile('second.mp4', video, {
      takenAt: '2019-05-04T23:30:00-07:00',
    });

    expect((await waitForMetadata(owner, undatedFile.id)).takenAt).toBe('2019-05-05T06:30:10.000Z');
    expect((await waitForMetadata(owner, datedFile.id)).takenAtLocal).toBe('2019-05-04T23:30:00');
  });

  it('is backfilled once ffmpeg is installed', async () => {
    const video = await createVideo();
    await isolatePrograms();
    const { server, owner } = await startClaimedServer();
    const { id } = await owner.uploadFile('clip.mp4', video);
    await waitForMediaStatus(server, id, 'deferred');

    vi.unstubAllEnvs();
    await server.running.services.media.index.resumeJobs();

    expect((await waitForMediaStatus(server, id, 'ready')).width).toBe(320);
  });

  it('renders a BMP, which only ffmpeg decodes', async () => {
    const { owner } = await startClaimedServer();
    const bitmap = await createVideo({ options: '-frames:v 1', name: 'scan.bmp' });

    const file = await owner.uploadFile('scan.bmp', bitmap);

    expect(await findRedCorner((await owner.get(file.thumbnailUrl)).body)).toBe('top left');
  });
});

describe('a playlist named .mp4', () => {
  it.each([
    ['concat', videoName => `ffconcat version 1.0\nfile ${videoName}\n`],
    [
      'DASH',
      videoName => `<MPD xmlns="urn:mpeg:dash:schema:mpd:2011" type="static" mediaPresentationDuration="PT2S"
      profiles="urn:mpeg:dash:profile:isoff-on-demand:2011"><Period><AdaptationSet contentType="video">
      <Representation id="0" mimeType="video/mp4"><BaseURL>${videoName}</BaseURL></Representation>
      </AdaptationSet></Period></MPD>`,
    ],
  ])('does not expose the local video that its %s entry names', async (_format, formatPlaylist) => {
    const { server, owner } = await startClaimedServer();
    const playlist = formatPlaylist('private.mp4');
    const upload = (await owner.createUpload('clip.mp4', playlist)).body;
    const playlistPath = server.running.context.dataDirectory.getOriginalPath(upload.id);
    await fs.mkdir(path.dirname(playlistPath), { recursive: true });
    await fs.writeFile(
      path.join(playlistPath, '../private.mp4'),
      await createVideo({ options: '-movflags +faststart' }),
    );

    const { id } = (await owner.sendChunk(upload.id, 0, playlist)).body.fileItem;

    const unrestrictedFrame = await runFfmpeg(`-i ${playlistPath} -frames:v 1`, 'frame.png');
    expect(await findRedCorner(unrestrictedFrame)).toBe('top left');
    expect((await owner.get(`/files/${id}/thumbnail`)).status).toBe(404);
    expect((await waitForTranscode(owner, id)).transcodeStatus).toBe('unavailable');
    expect((await waitForMediaStatus(server, id, 'failed')).width).toBeNull();
  });
});
