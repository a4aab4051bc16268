import { MINUTE_MS } from '@homestow/contract';
import { LRUCache } from 'lru-cache';
import { getFileSize } from '../../storage/file-system';
import { getInputArguments, runFfmpegProgram } from '../ffmpeg/ffmpeg';
import { formatVideoFilters } from '../ffmpeg/video-filters';
import { probeVideo, type VideoProbe } from '../ffmpeg/video-probe';
import { MediaQueue } from '../media-queue';
import { NoPreviewError } from '../no-preview-error';
import type { ImageDecoder } from './image-decoder';
import type { MediaDecoder, MediaMetadata, RenderImageInput } from './media-decoder';

const FRAME_TIMEOUT_MS = 2 * MINUTE_MS;
/**
 * The first frame is often blank or not yet exposed. ffmpeg decodes from the preceding key frame,
 * and at 29.97 frames a second, a phone writes its second one at 1.001 s.
 */
const POSTER_POSITION_SECONDS = 1.05;

/** Video, and the image formats that sharp lacks, such as BMP. */
export class FfmpegDecoder implements MediaDecoder {
  /** One 4K decoder already takes a large share of the drive's memory. */
  readonly queue = new MediaQueue(1);
  /** By input path. The start of ffprobe takes about as long as the poster frame. */
  private readonly recentProbes = new LRUCache<string, VideoProbe>({ max: 100 });

  constructor(
    private readonly imageDecoder: ImageDecoder,
    private readonly shutdownSignal: AbortSignal,
  ) {}

  async readMetadata(inputPath: string): Promise<MediaMetadata> {
    // Never from `recentProbes`, because a repaired file is indexed again under the same path.
    const { width, height, durationSeconds, tags } = await this.probeFile(inputPath);
    return {
      width,
      height,
      durationSeconds,
      // QuickTime writes the UTC offset without a colon.
      cameraTime: tags['com.apple.quicktime.creationdate']?.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
      creationTime: tags.creation_time,
      hasLocationTag: /[1-9]/.test(
        tags['com.apple.quicktime.location.ISO6709'] ?? tags.location ?? '',
      ),
      hasImage: true,
    };
  }

  renderImage(input: RenderImageInput): Promise<void> {
    return this.imageDecoder.renderExtractedImage(input, framePath =>
      this.extractPosterFrame(input, framePath),
    );
  }

  private async probeFile(inputPath: string): Promise<VideoProbe> {
    const probe = await probeVideo(inputPath, this.shutdownSignal);
    this.recentProbes.set(inputPath, probe);
    return probe;
  }

  private async extractPosterFrame(input: RenderImageInput, framePath: string): Promise<void> {
    const probe = this.recentProbes.get(input.inputPath) ?? (await this.probeFile(input.inputPath));
    const scale = input.maxDimension / Math.max(probe.width, probe.height);
    const isLongEnough = (probe.durationSeconds ?? 0) > POSTER_POSITION_SECONDS;

    // ffmpeg succeeds without output if the video stream ends before the position.
    for (const seekArguments of isLongEnough ? [['-ss', `${POSTER_POSITION_SECONDS}`], []] : [[]]) {
      await runFfmpegProgram(
        'ffmpeg',
        [
          ...['-threads', '1', ...seekArguments, ...getInputArguments(input.inputPath)],
          ...['-map', '0:V:0', '-frames:v', '1', '-vf', formatVideoFilters(probe, scale)],
          ...['-c:v', 'png', '-compression_level', '1', '-f', 'image2pipe', '-y', framePath],
        ],
        { timeoutMs: FRAME_TIMEOUT_MS, signal: this.shutdownSignal },
      );
      if ((await getFileSize(framePath)) > 0) {
        return;
      }
    }
    throw new NoPreviewError('undecodable');
  }
}
