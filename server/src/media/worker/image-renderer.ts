import fs from 'node:fs/promises';
import os from 'node:os';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { MAX_DIMENSIONS, MAX_IMAGE_PIXELS, type RenderImageInput } from '../decoders/media-decoder';
import { NoPreviewError } from '../no-preview-error';
import { openImage, readImageHeader } from './open-image';

/** Each thread of libvips has its own buffers. */
const MAX_THREAD_COUNT = Math.min(os.availableParallelism(), 4);

async function decodeImage(input: RenderImageInput, header: Metadata): Promise<Sharp> {
  if (header.compression === 'hevc') {
    // sharp's prebuilt binary has no HEVC decoder. The WebAssembly one is loaded on first use.
    const { decodeHeic } = await import('./heic/heic-decoder');
    return decodeHeic(await fs.readFile(input.inputPath), input.maxDimension);
  }
  const image = openImage(input.inputPath, header);
  const hasOwnOrientation = (header.orientation ?? 1) !== 1;
  return input.rotationDegrees && !hasOwnOrientation ? image.rotate(input.rotationDegrees) : image;
}

/** Writes an upright sRGB JPEG without metadata. Transparent areas become white. */
export async function renderImage(input: RenderImageInput): Promise<void> {
  const { inputPath, outputPath, maxDimension } = input;
  // Small thumbnails run concurrently in one process. A larger image is its process's only task.
  sharp.concurrency(maxDimension <= MAX_DIMENSIONS.small ? 1 : MAX_THREAD_COUNT);
  const header = await readImageHeader(inputPath);
  if (header.width * header.height > MAX_IMAGE_PIXELS) {
    throw new NoPreviewError('too_large');
  }
  const image = await decodeImage(input, header);
  const jpegBytes = await image
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // DLNA requires the standard Huffman tables.
    .jpeg({ quality: 80, optimizeCoding: false })
    .toBuffer();
  await fs.writeFile(outputPath, jpegBytes);
}
