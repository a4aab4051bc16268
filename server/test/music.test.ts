import { expect, it } from 'vitest';
import { createJpeg, findRedCorner } from './support/test-images';
import { waitForMediaStatus } from './support/test-media';
import { startClaimedServer } from './support/test-server';

/** 125 silent MPEG-1 Layer III frames of 24 ms. */
const MP3_FRAMES = Buffer.from('fffb9400'.padEnd(2 * 384, '0').repeat(125), 'hex');

/** Returns an ID3v2.3 tag with a front cover. */
function createCoverTag(jpegBytes) {
  const picture = Buffer.concat([Buffer.from('\0image/jpeg\0\x03\0'), jpegBytes]);
  const frame = Buffer.concat([Buffer.from('APIC'), Buffer.alloc(6), picture]);
  frame.writeUInt32BE(picture.length, 4);
  const sizeDigits = [3, 2, 1, 0].map(exponent => Math.floor(frame.length / 128 ** exponent) % 128);
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(sizeDigits), frame]);
}

it('gives music without cover art a duration and no thumbnail', async () => {
  const { server, owner } = await startClaimedServer();
  const { id } = await owner.uploadFile('song.mp3', MP3_FRAMES);

  await waitForMediaStatus(server, id, 'none');

  expect(await owner.getFile(id)).toMatchObject({
    durationSeconds: 3,
    thumbnailUrl: null,
    previewable: true,
  });
});

it('serves the cover art as the thumbnail', async () => {
  const { server, owner } = await startClaimedServer();
  const content = Buffer.concat([createCoverTag(await createJpeg()), MP3_FRAMES]);
  const { id } = await owner.uploadFile('song.mp3', content);

  await waitForMediaStatus(server, id, 'ready');

  const { thumbnailUrl } = await owner.getFile(id);
  expect(await findRedCorner((await owner.get(thumbnailUrl)).body)).toBe('top left');
});
