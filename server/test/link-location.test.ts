import fs from 'node:fs/promises';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { getSuccessBody } from './support/test-client';
import { createJpeg, createJpegWithXmp } from './support/test-images';
import { shareNewFile } from './support/test-links';
import { startClaimedServer } from './support/test-server';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '48/1 51/1 30/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '2/1 17/1 40/1',
};

async function shareGeotaggedPhoto(fields) {
  const { server, owner } = await startClaimedServer();
  const content = await createJpeg({ orientation: 6, exif: { IFD3: GPS_TAGS } });
  const { file, link, filePath } = await shareNewFile(owner, 'photo.jpeg', content, fields);
  const downloadPhoto = () => server.anonymous.get(`${filePath}/download`);
  return { server, owner, content, file, link, downloadPhoto };
}

it("removes the location from the recipient's copy", async () => {
  const { downloadPhoto } = await shareGeotaggedPhoto();

  const { exif } = await sharp((await downloadPhoto()).body).metadata();

  expect(readExif(exif).GPSInfo).toBeUndefined();
});

it("keeps the pixels and the orientation in the recipient's copy", async () => {
  const { content, downloadPhoto } = await shareGeotaggedPhoto();

  const { body } = await downloadPhoto();

  expect(await sharp(body).autoOrient().raw().toBuffer()).toEqual(
    await sharp(content).autoOrient().raw().toBuffer(),
  );
});

it('leaves the stored original unchanged', async () => {
  const { owner, content, file, downloadPhoto } = await shareGeotaggedPhoto();

  await downloadPhoto();

  expect(await owner.downloadFile(file.id)).toEqual(content);
});

it('serves the original when the creator includes the location', async () => {
  const { content, downloadPhoto } = await shareGeotaggedPhoto({ includeLocation: true });

  expect((await downloadPhoto()).body).toEqual(content);
});

it('serves the original once the creator changes the link to include the location', async () => {
  const { owner, content, link, downloadPhoto } = await shareGeotaggedPhoto();

  await owner.patch(`/share-links/${link.id}`, { includeLocation: true });

  expect((await downloadPhoto()).body).toEqual(content);
});

it('serves a photo without a location unchanged', async () => {
  const { server, owner } = await startClaimedServer();
  const content = await createJpeg();
  const { filePath } = await shareNewFile(owner, 'photo.jpg', content);

  expect((await server.anonymous.get(`${filePath}/download`)).body).toEqual(content);
});

it('serves a rendition without metadata when the location survives its removal', async () => {
  const { server, downloadPhoto } = await shareGeotaggedPhoto();
  const exiftool = await server.running.services.mediaTools.exiftool.getInstance();
  vi.spyOn(exiftool, 'write').mockResolvedValue({});

  const { body, headers } = await downloadPhoto();

  expect(headers.get('Content-Disposition')).toMatch(/photo\.jpg"?$/);
  expect((await sharp(body).metadata()).exif).toBeUndefined();
});

it('tries the removal again after exiftool was killed', async () => {
  const { server, downloadPhoto } = await shareGeotaggedPhoto();
  const exiftool = await server.running.services.mediaTools.exiftool.getInstance();
  vi.spyOn(exiftool, 'write').mockRejectedValueOnce(new Error('Process terminated'));
  await downloadPhoto();

  const { headers } = await downloadPhoto();

  expect(headers.get('Content-Disposition')).toMatch(/photo\.jpeg"?$/);
});

it('tries the removal only once for a format that exiftool rejects', async () => {
  const { server, owner } = await startClaimedServer();
  const { filePath } = await shareNewFile(owner, 'photo.jpg', Buffer.from('00ff01fe02fd', 'hex'));
  const write = vi.spyOn(await server.running.services.mediaTools.exiftool.getInstance(), 'write');

  await server.anonymous.get(`${filePath}/download`);
  await server.anonymous.get(`${filePath}/download`);

  expect(write).toHaveBeenCalledOnce();
});

it('scans a photo again after the repair of a corruption that hid its location', async () => {
  const { server, owner } = await startClaimedServer();
  const { context, services } = server.running;
  const content = await createJpegWithXmp('photoshop:City="London"');
  const { file, filePath } = await shareNewFile(owner, 'photo.jpg', content);
  const corruptedText = content.toString('latin1').replace('City', 'Cjty');
  await fs.writeFile(context.dataDirectory.getOriginalPath(file.id), corruptedText, 'latin1');
  await server.anonymous.get(`${filePath}/download`);
  await services.verification.verifyAllOriginals();

  await owner.uploadFile('photo.jpg', content);

  const body = getSuccessBody(await server.anonymous.get(`${filePath}/download`));
  expect(body.includes('London')).toBe(false);
});

it('scans a photo once for concurrent callers', async () => {
  const { server, owner } = await startClaimedServer();
  const { context, services } = server.running;
  const { id } = await owner.uploadFile('photo.jpg', await createJpeg());
  const scanPhoto = () =>
    services.media.location.scanForLocation(context.dataDirectory.getOriginalPath(id));
  const readTags = vi.spyOn(services.mediaTools.exiftool, 'readTags');

  await Promise.all([scanPhoto(), scanPhoto(), scanPhoto()]);

  expect(readTags).toHaveBeenCalledOnce();
});
