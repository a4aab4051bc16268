import { expect, it } from 'vitest';
import { encodeBox } from '../../dev/demo/heic-container';
import { createJpeg, createJpegWithXmp } from './support/test-images';
import { startClaimedServer } from './support/test-server';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

/** Returns a JPEG followed by an MP4 whose only content is a QuickTime position. */
async function createMotionPhoto(position) {
  const positionBox = encodeBox(
    Buffer.from('©xyz', 'latin1'),
    [0, position.length, 0, 0],
    position,
  );
  const fileType = encodeBox('ftyp', 'mp42', Buffer.alloc(4), 'isom');
  return Buffer.concat([
    await createJpeg(),
    fileType,
    encodeBox('moov', encodeBox('udta', positionBox)),
  ]);
}

it.each([
  [true, 'a position in EXIF', () => createJpeg({ exif: GPS_EXIF })],
  [true, 'a position in XMP', () => createJpegWithXmp('exif:GPSLatitude="51,30.0N"')],
  [true, 'a city in XMP', () => createJpegWithXmp('photoshop:City="London"')],
  [true, 'a position in its motion clip', () => createMotionPhoto('+51.5000-000.1000/')],
  [false, 'zero coordinates', () => createMotionPhoto('+00.0000+000.0000/')],
  [true, 'an unknown format', () => Buffer.from('00ff01fe02fd03fc', 'hex')],
  [false, 'no location', () => createJpeg()],
])('hasLocation is %s for a photo with %s', async (expected, _description, createContent) => {
  const { server, owner } = await startClaimedServer();
  const { fileAccess, media } = server.running.services;
  const { id } = await owner.uploadFile('photo.jpg', await createContent());

  const file = await fileAccess.getReadableFile(owner.userId, id);

  expect(await media.location.hasLocation(file)).toBe(expected);
});
