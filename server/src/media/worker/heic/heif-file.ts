import libheif from 'libheif-js/wasm-bundle.js';

// This module calls libheif's C API: the JavaScript wrapper exposes no thumbnail, tile or profile.
type Pointer = number;

const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
const ERROR_MEMORY_ALLOCATION = 6;
const WORD_BYTES = 4;
const ERROR_STRUCT_BYTES = 3 * WORD_BYTES;
const TILING_STRUCT_BYTES = 32 * WORD_BYTES;

export const CHANNEL_COUNT = 4;

export interface Size {
  width: number;
  height: number;
}

export interface Bitmap extends Size {
  /** RGBA, without padding between rows. */
  pixels: Buffer;
}

/** The upright layout of an image's tiles. Their area exceeds the image on two sides. */
export interface Tiling {
  columnCount: number;
  rowCount: number;
  tileSize: Size;
  isPaddedAtLeft: boolean;
  isPaddedAtTop: boolean;
}

/** Calls a C function that returns a `heif_error` struct, and returns a copy of its output. */
function callFunction(
  call: (errorPointer: Pointer, outputPointer: Pointer) => void,
  outputBytes = WORD_BYTES,
): Buffer {
  const errorPointer = libheif._malloc(ERROR_STRUCT_BYTES + outputBytes);
  const outputPointer = errorPointer + ERROR_STRUCT_BYTES;
  libheif.HEAPU8.fill(0, errorPointer, outputPointer + outputBytes);
  try {
    call(errorPointer, outputPointer);
    const errorCode = libheif.HEAPU32[errorPointer / WORD_BYTES];
    if (errorCode === ERROR_MEMORY_ALLOCATION) {
      throw new Error('libheif is out of memory');
    }
    if (errorCode !== 0) {
      throw new Error(`libheif failed with heif_error_code ${errorCode}`);
    }
    return Buffer.from(libheif.HEAPU8.subarray(outputPointer, outputPointer + outputBytes));
  } finally {
    libheif._free(errorPointer);
  }
}

function callForWord(call: (errorPointer: Pointer, outputPointer: Pointer) => void): number {
  return callFunction(call).readUInt32LE();
}

/** Copies the pixels of a `heif_image` out of the WebAssembly heap, and releases it. */
function extractBitmap(image: Pointer): Bitmap {
  try {
    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    let plane: Pointer = 0;
    const strideBytes = callForWord((_error, output) => {
      plane = libheif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, output);
    });
    const rowBytes = width * CHANNEL_COUNT;
    const pixels = Buffer.allocUnsafe(rowBytes * height);
    for (let rowIndex = 0; rowIndex < height; rowIndex++) {
      const rowStart = plane + rowIndex * strideBytes;
      pixels.set(libheif.HEAPU8.subarray(rowStart, rowStart + rowBytes), rowIndex * rowBytes);
    }
    return { width, height, pixels };
  } finally {
    libheif._heif_image_release(image);
  }
}

/** One image of a `HeifFile`. Its size and pixels are upright. */
export class HeifImage implements Size {
  readonly width: number;
  readonly height: number;

  constructor(readonly handle: Pointer) {
    this.width = libheif._heif_image_handle_get_width(handle);
    this.height = libheif._heif_image_handle_get_height(handle);
  }

  readIccProfile(): Buffer | undefined {
    const sizeBytes = libheif._heif_image_handle_get_raw_color_profile_size(this.handle);
    if (sizeBytes === 0) {
      return undefined;
    }
    return callFunction(
      (error, output) =>
        libheif._heif_image_handle_get_raw_color_profile(error, this.handle, output),
      sizeBytes,
    );
  }

  /** Returns the ITU-T H.273 code of an image without an ICC profile, if it declares one. */
  readColorPrimaries(): number | undefined {
    if (libheif._heif_image_handle_get_color_profile_type(this.handle) === 0) {
      return undefined;
    }
    const profile = callForWord((error, output) =>
      libheif._heif_image_handle_get_nclx_color_profile(error, this.handle, output),
    );
    // `color_primaries` is the second word of `heif_color_profile_nclx`.
    const colorPrimaries = libheif.HEAPU32[profile / WORD_BYTES + 1];
    libheif._heif_nclx_color_profile_free(profile);
    return colorPrimaries;
  }

  readTiling(): Tiling {
    const struct = callFunction(
      (error, output) => libheif._heif_image_handle_get_image_tiling(error, this.handle, 1, output),
      TILING_STRUCT_BYTES,
    );
    // The indexes are those of the fields of `heif_image_tiling`.
    const readField = (index: number): number => struct.readUInt32LE(index * WORD_BYTES);
    return {
      columnCount: readField(1),
      rowCount: readField(2),
      tileSize: { width: readField(3), height: readField(4) },
      // libheif 1.23 reports the used part of an edge tile as the offset, not its padding.
      isPaddedAtTop: readField(7) > 0,
      isPaddedAtLeft: readField(8) > 0,
    };
  }

  decodeWholeImage(): Bitmap {
    return extractBitmap(
      callForWord((error, output) =>
        libheif._heif_decode_image(
          error,
          this.handle,
          output,
          COLORSPACE_RGB,
          CHROMA_INTERLEAVED_RGBA,
          0,
        ),
      ),
    );
  }

  decodeTile(columnIndex: number, rowIndex: number): Bitmap {
    return extractBitmap(
      callForWord((error, output) =>
        libheif._heif_image_handle_decode_image_tile(
          error,
          this.handle,
          output,
          COLORSPACE_RGB,
          CHROMA_INTERLEAVED_RGBA,
          0,
          columnIndex,
          rowIndex,
        ),
      ),
    );
  }
}

/** Holds memory in the WebAssembly heap until `close` is called. */
export class HeifFile {
  private readonly context = libheif._heif_context_alloc();
  private readonly handles: Pointer[] = [];
  private input: Pointer = 0;

  openPrimaryImage(fileBytes: Buffer): HeifImage {
    const { context } = this;
    this.input = libheif._malloc(fileBytes.length);
    libheif.HEAPU8.set(fileBytes, this.input);
    // A 200 MP photo exceeds the default item count. The pixel limit and the timeout bound the work.
    const limits = libheif._heif_get_disabled_security_limits();
    callFunction(error => libheif._heif_context_set_security_limits(error, context, limits));
    callFunction(error =>
      libheif._heif_context_read_from_memory_without_copy(
        error,
        context,
        this.input,
        fileBytes.length,
        0,
      ),
    );
    return this.openImage((error, output) =>
      libheif._heif_context_get_primary_image_handle(error, context, output),
    );
  }

  openThumbnail({ handle }: HeifImage): HeifImage | undefined {
    if (libheif._heif_image_handle_get_number_of_thumbnails(handle) === 0) {
      return undefined;
    }
    const thumbnailId = callForWord((_error, output) =>
      libheif._heif_image_handle_get_list_of_thumbnail_IDs(handle, output, 1),
    );
    return this.openImage((error, output) =>
      libheif._heif_image_handle_get_thumbnail(error, handle, thumbnailId, output),
    );
  }

  close(): void {
    this.handles.forEach(handle => libheif._heif_image_handle_release(handle));
    libheif._heif_context_free(this.context);
    libheif._free(this.input);
  }

  private openImage(call: (errorPointer: Pointer, outputPointer: Pointer) => void): HeifImage {
    const handle = callForWord(call);
    this.handles.push(handle);
    return new HeifImage(handle);
  }
}
