import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import { openImage } from './open-image';

export interface RenderImageInput {
  inputPath: string;
  outputPath: string;
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
}

async function decodeImage(inputPath: string, maxDimension: number): Promise<Sharp> {
  const image = openImage(inputPath);
  if ((await image.metadata()).compression !== 'hevc') {
    return image;
  }
  // sharp's prebuilt binary has no HEVC decoder. The WebAssembly one is loaded on first use.
  const { decodeHeic } = await import('./heic-decoder');
  return decodeHeic(await fs.readFile(inputPath), maxDimension);
}

/** Writes an upright JPEG without metadata. Transparent areas become white. */
export async function renderImage(input: RenderImageInput): Promise<void> {
  const { inputPath, outputPath, maxDimension } = input;
  const image = await decodeImage(inputPath, maxDimension);
  const jpegBytes = await image
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

  const temporaryPath = `${outputPath}.${randomUUID()}`;
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await fs.writeFile(temporaryPath, jpegBytes);
  await fs.rename(temporaryPath, outputPath);
}
