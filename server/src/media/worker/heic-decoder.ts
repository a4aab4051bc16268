import libheif from 'libheif-js/wasm-bundle';
import sharp, { type Sharp } from 'sharp';

// This module calls libheif's C API, because the JavaScript wrapper exposes no thumbnails.
type Pointer = number;

const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
const CHANNEL_COUNT = 4;
const WORD_BYTES = 4;
const ERROR_STRUCT_BYTES = 3 * WORD_BYTES;

/** An embedded thumbnail replaces the image if it has this share of the requested dimension. */
const MIN_THUMBNAIL_SCALE = 0.75;
const MAX_ASPECT_RATIO_ERROR = 0.02;

function readWord(pointer: Pointer): number {
  return libheif.HEAPU32[pointer / WORD_BYTES] ?? 0;
}

/** Calls a C function that returns a `heif_error` struct and writes one word of output. */
function callFunction(call: (errorPointer: Pointer, outputPointer: Pointer) => void): number {
  const errorPointer = libheif._malloc(ERROR_STRUCT_BYTES + WORD_BYTES);
  const outputPointer = errorPointer + ERROR_STRUCT_BYTES;
  libheif.HEAPU8.fill(0, errorPointer, outputPointer + WORD_BYTES);
  try {
    call(errorPointer, outputPointer);
    if (readWord(errorPointer) !== 0) {
      throw new Error(`libheif failed with heif_error_code ${readWord(errorPointer)}`);
    }
    return readWord(outputPointer);
  } finally {
    libheif._free(errorPointer);
  }
}

function getSize(handle: Pointer): { width: number; height: number } {
  return {
    width: libheif._heif_image_handle_get_width(handle),
    height: libheif._heif_image_handle_get_height(handle),
  };
}

function openThumbnail(primaryHandle: Pointer): Pointer | null {
  if (libheif._heif_image_handle_get_number_of_thumbnails(primaryHandle) === 0) {
    return null;
  }
  const thumbnailId = callFunction((_error, output) =>
    libheif._heif_image_handle_get_list_of_thumbnail_IDs(primaryHandle, output, 1),
  );
  return callFunction((error, output) =>
    libheif._heif_image_handle_get_thumbnail(error, primaryHandle, thumbnailId, output),
  );
}

/** A different aspect ratio means that the thumbnail is padded or lacks the image's rotation. */
function isUsableThumbnail(
  thumbnailHandle: Pointer,
  primaryHandle: Pointer,
  maxDimension: number,
): boolean {
  const thumbnail = getSize(thumbnailHandle);
  const primary = getSize(primaryHandle);
  const relativeAspectRatio = thumbnail.width / thumbnail.height / (primary.width / primary.height);
  return (
    Math.max(thumbnail.width, thumbnail.height) >= maxDimension * MIN_THUMBNAIL_SCALE &&
    Math.abs(relativeAspectRatio - 1) <= MAX_ASPECT_RATIO_ERROR
  );
}

function decodePixels(handle: Pointer): Sharp {
  const image = callFunction((error, output) =>
    libheif._heif_decode_image(error, handle, output, COLORSPACE_RGB, CHROMA_INTERLEAVED_RGBA, 0),
  );
  try {
    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    let plane: Pointer = 0;
    const strideBytes = callFunction((_error, output) => {
      plane = libheif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, output);
    });
    const rowBytes = width * CHANNEL_COUNT;
    const pixels = Buffer.allocUnsafe(rowBytes * height);
    for (let rowIndex = 0; rowIndex < height; rowIndex++) {
      const rowStart = plane + rowIndex * strideBytes;
      pixels.set(libheif.HEAPU8.subarray(rowStart, rowStart + rowBytes), rowIndex * rowBytes);
    }
    return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
  } finally {
    libheif._heif_image_release(image);
  }
}

/** Decodes the primary image upright, or its embedded thumbnail if that suits `maxDimension`. */
export function decodeHeic(fileBytes: Buffer, maxDimension: number): Sharp {
  const context = libheif._heif_context_alloc();
  const input = libheif._malloc(fileBytes.length);
  const handles: Pointer[] = [];
  try {
    libheif.HEAPU8.set(fileBytes, input);
    callFunction(error =>
      libheif._heif_context_read_from_memory_without_copy(
        error,
        context,
        input,
        fileBytes.length,
        0,
      ),
    );
    const primaryHandle = callFunction((error, output) =>
      libheif._heif_context_get_primary_image_handle(error, context, output),
    );
    handles.push(primaryHandle);
    const thumbnailHandle = openThumbnail(primaryHandle);
    if (thumbnailHandle === null) {
      return decodePixels(primaryHandle);
    }
    handles.push(thumbnailHandle);
    const usesThumbnail = isUsableThumbnail(thumbnailHandle, primaryHandle, maxDimension);
    return decodePixels(usesThumbnail ? thumbnailHandle : primaryHandle);
  } finally {
    handles.forEach(handle => libheif._heif_image_handle_release(handle));
    libheif._heif_context_free(context);
    libheif._free(input);
  }
}
