import sharp, { type Metadata, type Sharp } from 'sharp';

// Concurrent tasks provide the parallelism, and no image is decoded twice.
sharp.concurrency(1);
sharp.cache(false);
// libvips selects a decoder by content, and an SVG named .jpg could embed other originals.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

/**
 * Cameras write JPEGs with recoverable defects, so decoder warnings are not failures. The renderer
 * applies the pixel limit, because the header of a larger image is still read.
 */
const INPUT_OPTIONS = { failOn: 'none', autoOrient: true, limitInputPixels: false } as const;

export function openImage(filePath: string): Sharp {
  return sharp(filePath, INPUT_OPTIONS);
}

/** `unlimited` admits the hundreds of tiles of a 200 MP HEIC. No pixel is decoded. */
export function readImageHeader(filePath: string): Promise<Metadata> {
  return sharp(filePath, { ...INPUT_OPTIONS, unlimited: true }).metadata();
}
