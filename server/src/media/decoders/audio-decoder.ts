import { MediaQueue } from '../media-queue';
import type { MediaWorkerPool } from '../media-worker-pool';
import type { ImageDecoder } from './image-decoder';
import type { MediaDecoder, MediaMetadata, RenderImageInput } from './media-decoder';

export class AudioDecoder implements MediaDecoder {
  readonly queue = new MediaQueue(1);

  constructor(
    private readonly workerPool: MediaWorkerPool,
    private readonly imageDecoder: ImageDecoder,
  ) {}

  readMetadata(inputPath: string): Promise<MediaMetadata> {
    return this.workerPool.runSharedTask('readAudioMetadata', inputPath);
  }

  renderImage(input: RenderImageInput): Promise<void> {
    return this.imageDecoder.renderExtractedImage(input, outputPath =>
      this.workerPool.runSharedTask('extractCoverArt', { inputPath: input.inputPath, outputPath }),
    );
  }
}
