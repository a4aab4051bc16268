import sharp, { type Sharp } from 'sharp';

const START_OF_IMAGE_BYTES = 2;
const APP2_MARKER = 0xffe2;
const ICC_SIGNATURE = Buffer.from('ICC_PROFILE\0');
const MAX_CHUNK_BYTES = 65_519;

/** Returns the profile that sharp ships. */
export async function loadDisplayP3Profile(): Promise<Buffer | undefined> {
  const carrier = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  const carrierBytes = await carrier.withIccProfile('p3').jpeg().toBuffer();
  return (await sharp(carrierBytes).metadata()).icc;
}

/** Encodes a profile as the numbered APP2 segments of ICC.1, annex B.4. */
function createProfileSegments(iccProfile: Buffer): Buffer[] {
  const chunkCount = Math.ceil(iccProfile.length / MAX_CHUNK_BYTES);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = iccProfile.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
    const numbering = Buffer.of(index + 1, chunkCount);
    const segment = Buffer.concat([Buffer.alloc(4), ICC_SIGNATURE, numbering, chunk]);
    segment.writeUInt16BE(APP2_MARKER);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
}

/**
 * Declares that the pixels of the opaque `image` are in `iccProfile`, so that sharp converts them
 * to sRGB. sharp takes an input profile only from an encoded file, hence the intermediate JPEG.
 */
export async function assignColorProfile(image: Sharp, iccProfile: Buffer): Promise<Sharp> {
  const jpegBytes = await image
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimizeCoding: false })
    .toBuffer();
  return sharp(
    Buffer.concat([
      jpegBytes.subarray(0, START_OF_IMAGE_BYTES),
      ...createProfileSegments(iccProfile),
      jpegBytes.subarray(START_OF_IMAGE_BYTES),
    ]),
  );
}
