import fs from 'node:fs/promises';
import { MEGABYTE } from '@homestow/contract';
import { fileTypeFromFile } from 'file-type';
import { getFileSize } from '../storage/file-system';

const MAX_SEARCHED_BYTES = 200 * MEGABYTE;
const MAX_EMBEDDED_FILE_COUNT = 32;

/** The signatures of MP4, JFIF and Exif files, each with its offset from the start of the file. */
const SIGNATURES = [
  { bytes: Buffer.from('ftyp'), offset: 4 },
  { bytes: Buffer.from('ffd8ffe0', 'hex'), offset: 0 },
  { bytes: Buffer.from('ffd8ffe1', 'hex'), offset: 0 },
];

/**
 * Finds the videos and JPEGs within an image, such as the clip of a motion photo, which not every
 * camera declares in the metadata. Each result extends to the end of the image. Returns undefined
 * if the image is too large to search.
 */
export async function findEmbeddedFiles(filePath: string): Promise<Buffer[] | undefined> {
  if (!(await fileTypeFromFile(filePath))?.mime.startsWith('image/')) {
    return [];
  }
  if ((await getFileSize(filePath)) > MAX_SEARCHED_BYTES) {
    return undefined;
  }
  const content = await fs.readFile(filePath);
  const embeddedFiles: Buffer[] = [];
  for (const { bytes, offset } of SIGNATURES) {
    // The search starts after the image's own signature.
    let index = content.indexOf(bytes, offset + 1);
    while (index !== -1 && embeddedFiles.length <= MAX_EMBEDDED_FILE_COUNT) {
      embeddedFiles.push(content.subarray(index - offset));
      index = content.indexOf(bytes, index + 1);
    }
  }
  return embeddedFiles.length > MAX_EMBEDDED_FILE_COUNT ? undefined : embeddedFiles;
}
