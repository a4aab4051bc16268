import sharp, { type Sharp } from 'sharp';
import { assignColorProfile, loadDisplayP3Profile } from './color-profile';
import {
  CHANNEL_COUNT,
  HeifFile,
  type Bitmap,
  type HeifImage,
  type Size,
  type Tiling,
} from './heif-file';

/** An embedded thumbnail replaces the image if it has this share of the requested dimension. */
const MIN_THUMBNAIL_SCALE = 0.75;
const MAX_ASPECT_RATIO_ERROR = 0.02;
const DISPLAY_P3_PRIMARIES = 12;

function openBitmap({ width, height, pixels }: Bitmap): Sharp {
  return sharp(pixels, {
    raw: { width, height, channels: CHANNEL_COUNT },
    limitInputPixels: false,
  });
}

/** A different aspect ratio means that the thumbnail is padded or lacks the image's rotation. */
function isUsableThumbnail(thumbnail: Size, primaryImage: Size, maxDimension: number): boolean {
  const relativeAspectRatio =
    thumbnail.width / thumbnail.height / (primaryImage.width / primaryImage.height);
  return (
    Math.max(thumbnail.width, thumbnail.height) >= maxDimension * MIN_THUMBNAIL_SCALE &&
    Math.abs(relativeAspectRatio - 1) <= MAX_ASPECT_RATIO_ERROR
  );
}

/** Returns the largest integer that divides the tile size and leaves at least `maxDimension`. */
function getShrinkFactor(imageSize: Size, tileSize: Size, maxDimension: number): number {
  let factor = Math.max(1, Math.floor(Math.max(imageSize.width, imageSize.height) / maxDimension));
  while (tileSize.width % factor !== 0 || tileSize.height % factor !== 0) {
    factor--;
  }
  return factor;
}

async function resizeBitmap(bitmap: Bitmap, size: Size): Promise<Bitmap> {
  if (bitmap.width === size.width && bitmap.height === size.height) {
    return bitmap;
  }
  const resizedImage = openBitmap(bitmap).resize({ ...size, fit: 'fill' });
  return { ...size, pixels: await resizedImage.raw().toBuffer() };
}

function copyBitmap(source: Bitmap, target: Bitmap, left: number, top: number): void {
  const rowBytes = source.width * CHANNEL_COUNT;
  for (let rowIndex = 0; rowIndex < source.height; rowIndex++) {
    const targetOffset = ((top + rowIndex) * target.width + left) * CHANNEL_COUNT;
    source.pixels.copy(target.pixels, targetOffset, rowIndex * rowBytes, (rowIndex + 1) * rowBytes);
  }
}

/** Shrinks each tile as it is decoded, so that memory depends on `maxDimension`, not on the photo. */
async function decodeTiles(image: HeifImage, tiling: Tiling, maxDimension: number): Promise<Sharp> {
  const { columnCount, rowCount, tileSize } = tiling;
  const factor = getShrinkFactor(image, tileSize, maxDimension);
  const cellSize = { width: tileSize.width / factor, height: tileSize.height / factor };
  const gridSize = { width: columnCount * cellSize.width, height: rowCount * cellSize.height };
  const pixels = Buffer.alloc(gridSize.width * gridSize.height * CHANNEL_COUNT);
  const grid = { ...gridSize, pixels };
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const cell = await resizeBitmap(image.decodeTile(columnIndex, rowIndex), cellSize);
      copyBitmap(cell, grid, columnIndex * cell.width, rowIndex * cell.height);
    }
  }

  const width = Math.floor(image.width / factor);
  const height = Math.floor(image.height / factor);
  const left = tiling.isPaddedAtLeft ? grid.width - width : 0;
  const top = tiling.isPaddedAtTop ? grid.height - height : 0;
  return openBitmap(grid).extract({ left, top, width, height });
}

async function decodePixels(image: HeifImage, maxDimension: number): Promise<Sharp> {
  const tiling = image.readTiling();
  return tiling.columnCount * tiling.rowCount > 1
    ? decodeTiles(image, tiling, maxDimension)
    : openBitmap(image.decodeWholeImage());
}

async function findColorProfile(image: HeifImage): Promise<Buffer | undefined> {
  return (
    image.readIccProfile() ??
    (image.readColorPrimaries() === DISPLAY_P3_PRIMARIES ? loadDisplayP3Profile() : undefined)
  );
}

/** Decodes the primary image upright, or its embedded thumbnail if that suits `maxDimension`. */
export async function decodeHeic(fileBytes: Buffer, maxDimension: number): Promise<Sharp> {
  const file = new HeifFile();
  try {
    const primaryImage = file.openPrimaryImage(fileBytes);
    const thumbnail = file.openThumbnail(primaryImage);
    const usesThumbnail = thumbnail && isUsableThumbnail(thumbnail, primaryImage, maxDimension);
    const source = usesThumbnail ? thumbnail : primaryImage;
    const image = (await decodePixels(source, maxDimension))
      .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' });
    const profile = (await findColorProfile(source)) ?? (await findColorProfile(primaryImage));
    return profile ? await assignColorProfile(image, profile) : image;
  } finally {
    file.close();
  }
}
