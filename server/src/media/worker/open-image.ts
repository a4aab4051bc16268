import sharp, { type Metadata, type Sharp } from 'sharp';

// No image is decoded twice.
sharp.cache(false);
// libvips selects a decoder by content, and an SVG named .jpg could embed other originals.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

/**
 * Cameras write JPEGs with recoverable defects, so decoder warnings are not failures. The renderer
 * applies the pixel limit, because the header of a larger image is still read.
 */
const INPUT_OPTIONS = { failOn: 'none', autoOrient: true, limitInputPixels: false } as const;

/** The output of the returned image is sRGB. */
export function openImage(filePath: string, header: Metadata): Sharp {
  if (header.hasProfile && header.space === 'srgb') {
    // By default sharp converts every pixel of an 8-bit RGB image before it resizes, which takes
    // twice as long as all the rest. These options make it convert the resized image instead.
    const image = sharp(filePath, { ...INPUT_OPTIONS, ignoreIcc: true });
    return image.withIccProfile('srgb', { attach: false });
  }
  return sharp(filePath, INPUT_OPTIONS);
}

/** `unlimited` admits the hundreds of tiles of a 200 MP HEIC. No pixel is decoded. */
export function readImageHeader(filePath: string): Promise<Metadata> {
  return sharp(filePath, { ...INPUT_OPTIONS, unlimited: true }).metadata();
}
