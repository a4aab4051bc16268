import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createJpeg } from './support/test-images';
import { startClaimedServer } from './support/test-server';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

async function createJpegWithXmp(attribute) {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${attribute}/>
    </rdf:RDF>
  </x:xmpmeta>`;
  return sharp(await createJpeg())
    .withXmp(xmp)
    .toBuffer();
}

it.each([
  [true, 'a position in EXIF', () => createJpeg({ exif: GPS_EXIF })],
  [true, 'a position in XMP', () => createJpegWithXmp('exif:GPSLatitude="51,30.0N"')],
  [true, 'a city in XMP', () => createJpegWithXmp('photoshop:City="London"')],
  [true, 'an unknown format', () => Buffer.from('00ff01fe02fd03fc', 'hex')],
  [false, 'no location', () => createJpeg()],
])('hasLocation is %s for a photo with %s', async (expected, _description, createContent) => {
  const { server, owner } = await startClaimedServer();
  const { fileAccess, media } = server.running.services;
  const { id } = await owner.uploadFile('photo.jpg', await createContent());

  const file = await fileAccess.getReadableFile(owner.userId, id);

  expect(await media.location.hasLocation(file)).toBe(expected);
});
