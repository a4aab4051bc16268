import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createHeic } from './support/test-heic';
import { createJpeg, findRedCorner, waitForMetadata } from './support/test-images';
import { getColorDistance, readPixel, waitForMediaStatus } from './support/test-media';
import { startClaimedServer } from './support/test-server';

function fetchEveryRendition(client, file) {
  const urls = ['thumbnail', 'thumbnail?size=large', 'image'].map(
    url => `/files/${file.id}/${url}`,
  );
  return Promise.all(urls.map(async url => (await client.get(url)).body));
}

/** Changes the size in the frame header only. Decoders fill the missing rows with grey. */
async function createJpegOfDeclaredSize(width, height) {
  const bytes = await createJpeg();
  const frameHeaderOffset = bytes.lastIndexOf(Buffer.from('ffc00011', 'hex'));
  bytes.writeUInt16BE(height, frameHeaderOffset + 5);
  bytes.writeUInt16BE(width, frameHeaderOffset + 7);
  return bytes;
}

describe('HEIC', () => {
  it('is upright in every rendition', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile('IMG_1.HEIC', createHeic({ quarterTurns: 3 }));

    const renditions = await fetchEveryRendition(owner, file);

    expect(await Promise.all(renditions.map(findRedCorner))).toEqual(Array(3).fill('top right'));
    expect(await waitForMetadata(owner, file.id)).toMatchObject({ width: 900, height: 1000 });
  });

  it('drops the padding of its edge tiles on the side that the rotation moves it to', async () => {
    const { owner } = await startClaimedServer();
    const heic = createHeic({ width: 600, height: 600, quarterTurns: 2 });
    const file = await owner.uploadFile('photo.heic', heic);

    const { body } = await owner.get(`/files/${file.id}/image`);

    // The red tile covers the last 512 of 600 pixels in each direction.
    expect(getColorDistance(await readPixel(body, 0.12, 0.12), [0, 0, 255])).toBeLessThan(10);
    expect(getColorDistance(await readPixel(body, 0.18, 0.18), [255, 0, 0])).toBeLessThan(10);
  });

  it('is converted from Display P3 to sRGB', async () => {
    const { owner } = await startClaimedServer();
    const p3Jpeg = await sharp(await createJpeg())
      .withIccProfile('p3')
      .toBuffer();
    const iccProfile = (await sharp(p3Jpeg).metadata()).icc;
    const file = await owner.uploadFile('photo.heic', createHeic({ color: 'green', iccProfile }));

    const color = await readPixel((await owner.get(file.thumbnailUrl)).body, 0.9, 0.9);

    // The stored values are 64, 160, 96.
    expect(getColorDistance(color, [0, 163, 89])).toBeLessThan(15);
  });

  it('is decoded by its content when it is named .jpg', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile('photo.jpg', createHeic());

    expect(await findRedCorner((await owner.get(file.thumbnailUrl)).body)).toBe('top left');
  });
});

describe('other images', () => {
  it('converts a Display P3 JPEG to sRGB in every rendition', async () => {
    const { owner } = await startClaimedServer();
    const background = { r: 0, g: 163, b: 89 };
    const image = sharp({ create: { width: 3000, height: 2000, channels: 3, background } });
    const file = await owner.uploadFile(
      'p3.jpg',
      await image.withIccProfile('p3').jpeg().toBuffer(),
    );

    const renditions = await fetchEveryRendition(owner, file);

    // The stored values are 72, 161, 97.
    for (const rendition of renditions) {
      expect((await sharp(rendition).metadata()).hasProfile).toBe(false);
      expect(getColorDistance(await readPixel(rendition, 0.5, 0.5), [0, 163, 89])).toBeLessThan(20);
    }
  });

  it('puts black ink on a transparent PNG on white in every rendition', async () => {
    const { owner } = await startClaimedServer();
    const ink = sharp({ create: { width: 50, height: 50, channels: 4, background: 'black' } });
    const png = await ink.extend({ right: 50, background: 'transparent' }).png().toBuffer();
    const file = await owner.uploadFile('signature.png', png);

    for (const rendition of await fetchEveryRendition(owner, file)) {
      expect(await readPixel(rendition, 0.25)).toEqual([0, 0, 0]);
      expect(await readPixel(rendition, 0.75)).toEqual([255, 255, 255]);
    }
  });

  it('applies the orientation of a TIFF', async () => {
    const { owner } = await startClaimedServer();
    const tiff = await sharp(await createJpeg())
      .withMetadata({ orientation: 6 })
      .tiff()
      .toBuffer();
    const file = await owner.uploadFile('scan.tif', tiff);

    expect(await findRedCorner((await owner.get(file.thumbnailUrl)).body)).toBe('top right');
    expect(await waitForMetadata(owner, file.id)).toMatchObject({ width: 80, height: 120 });
  });

  it('renders a 200 MP photo', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile(
      'photo.jpg',
      await createJpegOfDeclaredSize(16_320, 12_240),
    );

    const { body } = await owner.get(file.thumbnailUrl);

    expect(await sharp(body).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  it('keeps the metadata of an image above 300 MP, which has no preview', async () => {
    const { server, owner } = await startClaimedServer();
    const { id } = await owner.uploadFile(
      'map.jpg',
      await createJpegOfDeclaredSize(20_000, 15_001),
    );

    await waitForMediaStatus(server, id, 'failed');

    expect(await owner.getFile(id)).toMatchObject({
      width: 20_000,
      thumbnailUrl: null,
      previewable: false,
    });
    expect((await owner.get(`/files/${id}/image`)).body.noPreviewReason).toBe('too_large');
  });

  it('does not render an SVG that is named .jpg', async () => {
    const { owner } = await startClaimedServer();
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><image href="x"/></svg>';
    const file = await owner.uploadFile('drawing.jpg', svg);

    expect((await owner.get(file.thumbnailUrl)).status).toBe(404);
  });
});
