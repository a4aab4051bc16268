import sharp, { type Sharp } from 'sharp';

export const MAX_IMAGE_PIXELS = 300_000_000;

// The pool provides the parallelism, and no image is decoded twice.
sharp.concurrency(1);
sharp.cache(false);
// libvips selects a decoder by content, and an SVG named .jpg could embed other originals.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

/** Cameras write JPEGs with recoverable defects, so decoder warnings are not failures. */
export function openImage(filePath: string): Sharp {
  return sharp(filePath, { failOn: 'none', autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS });
}
