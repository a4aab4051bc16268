import sharp from 'sharp';
import { drawLandscape } from './landscape';

/** Returns a JPEG. Every fourth seed gives a portrait picture. */
export function renderDemoPhoto(seed: number): Promise<Buffer> {
  const svg = seed % 4 === 3 ? drawLandscape(seed, 1200, 1600) : drawLandscape(seed, 1600, 1200);
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
