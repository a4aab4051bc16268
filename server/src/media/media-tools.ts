import type { FileCategory } from '@homestow/contract';
import { fileTypeFromFile } from 'file-type';
import type { ServerContext } from '../server-context';
import type { DiskReserve } from '../storage/disk-reserve';
import { AudioDecoder } from './decoders/audio-decoder';
import { FfmpegDecoder } from './decoders/ffmpeg-decoder';
import { ImageDecoder } from './decoders/image-decoder';
import type { MediaDecoder } from './decoders/media-decoder';
import { RawDecoder } from './decoders/raw-decoder';
import { ExiftoolRunner } from './exiftool';
import { MediaWorkerPool } from './media-worker-pool';
import { listMissingPrograms } from './programs';
import { RenditionCache } from './rendition-cache';

const COMMON_IMAGE_TYPE_PATTERN = /^image\/(jpeg|a?png|gif|webp|avif|hei[cf])/;
const RAW_IMAGE_TYPE_PATTERN =
  /^image\/(tiff|x-(adobe|canon|fujifilm|nikon|olympus|panasonic|sony)-)/;

/** The decoders, their processes and the cache of their output. */
export class MediaTools {
  readonly cache: RenditionCache;
  readonly workerPool: MediaWorkerPool;
  readonly exiftool = new ExiftoolRunner();
  private readonly decoders: Record<'image' | 'raw' | 'audio' | 'ffmpeg', MediaDecoder>;

  constructor(
    private readonly context: ServerContext,
    diskReserve: DiskReserve,
  ) {
    const { shutdownSignal } = context.tasks;
    this.cache = new RenditionCache(context, diskReserve);
    this.workerPool = new MediaWorkerPool(shutdownSignal);
    const imageDecoder = new ImageDecoder(this.workerPool, this.cache);
    this.decoders = {
      image: imageDecoder,
      raw: new RawDecoder(this.exiftool, imageDecoder),
      audio: new AudioDecoder(this.workerPool, imageDecoder),
      ffmpeg: new FfmpegDecoder(imageDecoder, shutdownSignal),
    };
  }

  async start(): Promise<void> {
    await this.cache.deleteTemporaryFiles();
    for (const program of await listMissingPrograms()) {
      this.context.logger.warn({ program }, 'program is not installed; its previews are postponed');
    }
  }

  async stop(): Promise<void> {
    await Promise.all([this.workerPool.stop(), this.exiftool.stop()]);
  }

  /** Goes by the file's signature: `category` follows the name, and a HEIC may be named .jpg. */
  async selectDecoder(filePath: string, category: FileCategory): Promise<MediaDecoder> {
    const contentType = (await fileTypeFromFile(filePath))?.mime ?? '';
    if (category === 'music') {
      return this.decoders.audio;
    }
    if (RAW_IMAGE_TYPE_PATTERN.test(contentType)) {
      return this.decoders.raw;
    }
    const isUnknownImage = category === 'photo' && !/^(image|video)\//.test(contentType);
    return isUnknownImage || COMMON_IMAGE_TYPE_PATTERN.test(contentType)
      ? this.decoders.image
      : this.decoders.ffmpeg;
  }
}
