import fs from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createJpeg, findRedCorner, waitForMetadata } from './support/test-images';
import { startClaimedServer } from './support/test-server';

describe('thumbnails', () => {
  it('applies each EXIF orientation', async () => {
    const { owner } = await startClaimedServer();

    const redCorners = [];
    for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
      const file = await owner.uploadFile('photo.jpg', await createJpeg({ orientation }));
      redCorners.push(await findRedCorner((await owner.get(file.thumbnailUrl)).body));
    }

    expect(redCorners).toEqual([
      'top left',
      'top right',
      'bottom right',
      'bottom left',
      'top left',
      'top right',
      'bottom right',
      'bottom left',
    ]);
  });

  it('scales the longer side to 400 pixels', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile(
      'photo.jpg',
      await createJpeg({ width: 1200, height: 900 }),
    );

    const { body } = await owner.get(file.thumbnailUrl);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('renders a thumbnail again after the cache is deleted', async () => {
    const { server, owner } = await startClaimedServer();
    const file = await owner.uploadFile('photo.jpg', await createJpeg());
    await waitForMetadata(owner, file.id);

    await fs.rm(`${server.dataDirectory}/cache`, { recursive: true });

    expect((await owner.get(file.thumbnailUrl)).status).toBe(200);
  });

  it('keeps a file that cannot be decoded, without a thumbnail', async () => {
    const { owner } = await startClaimedServer();
    const file = await owner.uploadFile('broken.jpg', 'not an image');

    expect((await owner.get(`/files/${file.id}/thumbnail`)).status).toBe(404);
    expect(String(await owner.downloadFile(file.id))).toBe('not an image');
  });
});

describe('metadata', () => {
  it('gives the size after orientation', async () => {
    const { owner } = await startClaimedServer();
    const content = await createJpeg({ width: 120, height: 80, orientation: 6 });

    const file = await owner.uploadFile('photo.jpg', content);

    expect(await waitForMetadata(owner, file.id)).toMatchObject({ width: 80, height: 120 });
  });

  it("keeps the camera's wall clock", async () => {
    const { owner } = await startClaimedServer();
    const exif = {
      IFD2: { DateTimeOriginal: '2023:11:23 16:09:00', OffsetTimeOriginal: '-08:00' },
    };

    const file = await owner.uploadFile('photo.jpg', await createJpeg({ exif }), {
      takenAt: '2023-11-24T09:09:00+09:00',
    });

    expect(await waitForMetadata(owner, file.id)).toMatchObject({
      takenAt: '2023-11-24T00:09:00.000Z',
      takenAtLocal: '2023-11-23T16:09:00',
    });
  });

  it.each([
    ['no', {}],
    ['an all-zero', { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } }],
  ])("uses the phone's date for a photo with %s EXIF date", async (_description, exif) => {
    const { owner } = await startClaimedServer();

    const file = await owner.uploadFile('photo.jpg', await createJpeg({ exif }), {
      takenAt: '2019-05-04T23:30:00-07:00',
    });

    expect((await waitForMetadata(owner, file.id)).takenAtLocal).toBe('2019-05-04T23:30:00');
  });

  it('is read after a restart that interrupted the job', async () => {
    const { server, owner } = await startClaimedServer();
    const file = await owner.uploadFile('photo.jpg', await createJpeg());

    await server.restart();

    expect((await waitForMetadata(owner, file.id)).width).toBe(120);
  });
});

it('answers each of many concurrent requests with its own thumbnail', async () => {
  const { owner } = await startClaimedServer();
  const widths = [100, 200, 300];
  const files = await Promise.all(
    widths.map(async width => owner.uploadFile(`${width}.jpg`, await createJpeg({ width }))),
  );

  const responses = await Promise.all(
    [...files, ...files].map(file => owner.get(file.thumbnailUrl)),
  );

  const headers = await Promise.all(responses.map(({ body }) => sharp(body).metadata()));
  expect(headers.map(header => header.width)).toEqual([...widths, ...widths]);
});
