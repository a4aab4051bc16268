import sharp from 'sharp';
import { expect, vi } from 'vitest';

/** Returns a blue JPEG whose top left quarter, as stored, is red. */
export function createJpeg({ width = 120, height = 80, orientation = 1, exif = {} } = {}) {
  const marker = { width: width / 2, height: height / 2, channels: 3, background: 'red' };
  return sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .composite([{ input: { create: marker }, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .withExifMerge(exif)
    .jpeg()
    .toBuffer();
}

export async function createJpegWithXmp(attribute) {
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

/** Returns the name of the corner that is red. */
export async function findRedCorner(imageBytes) {
  const pixels = await sharp(imageBytes).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const cornerNames = ['top left', 'top right', 'bottom left', 'bottom right'];
  return cornerNames.find((_name, index) => pixels[index * 3] > 160);
}

/** Returns the FileItem once the media queue has read its metadata. */
export function waitForMetadata(client, fileItemId) {
  return vi.waitFor(
    async () => {
      const file = await client.getFile(fileItemId);
      expect(file.width).not.toBeNull();
      return file;
    },
    { timeout: 50_000 },
  );
}
