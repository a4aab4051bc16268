import readExif, { type Exif } from 'exif-reader';
import type { MediaMetadata } from '../decoders/media-decoder';
import { readImageHeader } from './open-image';

const XMP_DATE_PATTERN = /(?:exif:DateTimeOriginal|photoshop:DateCreated)(?:=["']|>)([^"'<]+)/;

function parseExif(exifBytes: Buffer | undefined): Exif | undefined {
  try {
    return exifBytes && readExif(exifBytes);
  } catch {
    // The pixels of an image with a corrupted EXIF block are still usable.
    return undefined;
  }
}

function getExifTime(exif: Exif | undefined): string | undefined {
  // exif-reader returns the wall clock as if it were UTC, and a date in 1899 for all zeros.
  const wallClock: unknown = exif?.Photo?.DateTimeOriginal ?? exif?.Photo?.DateTimeDigitized;
  if (!(wallClock instanceof Date) || !(wallClock.getUTCFullYear() >= 1900)) {
    return undefined;
  }
  const offset = /^[+-]\d\d:\d\d/.exec(exif?.Photo?.OffsetTimeOriginal ?? '')?.[0] ?? '';
  return wallClock.toISOString().replace('Z', offset);
}

export async function readImageMetadata(filePath: string): Promise<MediaMetadata> {
  const header = await readImageHeader(filePath);
  const exif = parseExif(header.exif);
  const xmp = header.xmp?.toString() ?? '';
  return {
    ...header.autoOrient,
    cameraTime: getExifTime(exif) ?? XMP_DATE_PATTERN.exec(xmp)?.[1],
    hasLocationTag: exif?.GPSInfo?.GPSLatitude !== undefined || xmp.includes('GPSLatitude'),
    hasImage: true,
  };
}
