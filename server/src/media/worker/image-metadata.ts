import readExif, { type Exif } from 'exif-reader';
import { parseCaptureTime, type CaptureTime } from '../capture-time';
import { openImage } from './open-image';

export interface ImageMetadata {
  width: number;
  height: number;
  captureTime: CaptureTime | null;
}

function parseExif(exifBytes: Buffer | undefined): Exif | undefined {
  try {
    return exifBytes && readExif(exifBytes);
  } catch {
    // The pixels of an image with a corrupted EXIF block are still usable.
    return undefined;
  }
}

function getCaptureTime(exif: Exif | undefined): CaptureTime | null {
  // exif-reader returns the wall clock as if it were UTC, and a date in 1899 for all zeros.
  const wallClock: unknown = exif?.Photo?.DateTimeOriginal ?? exif?.Photo?.DateTimeDigitized;
  if (!(wallClock instanceof Date) || !(wallClock.getUTCFullYear() >= 1900)) {
    return null;
  }
  const offset = /^[+-]\d\d:\d\d/.exec(exif?.Photo?.OffsetTimeOriginal ?? '')?.[0] ?? 'Z';
  return parseCaptureTime(wallClock.toISOString().replace('Z', offset));
}

export async function readImageMetadata(filePath: string): Promise<ImageMetadata> {
  const metadata = await openImage(filePath).metadata();
  return { ...metadata.autoOrient, captureTime: getCaptureTime(parseExif(metadata.exif)) };
}
