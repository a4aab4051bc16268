import os from 'node:os';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { getInputArguments, runFfmpegProgram } from './ffmpeg';
import { formatVideoFilters } from './video-filters';
import type { VideoProbe } from './video-probe';

const LONG_SIDE_PIXELS = 1280;
const SHORT_SIDE_PIXELS = 720;
const VIDEO_BITS_PER_SECOND = 2_400_000;
const AUDIO_BITS_PER_SECOND = 128_000;
/** A rendition would save too little on an original below this bitrate. */
const MAX_ORIGINAL_BITS_PER_SECOND = 3_000_000;

/** A small processor needs most of a minute for one second of 4K HDR video. */
const TIMEOUT_MS_PER_VIDEO_SECOND = 60 * SECOND_MS;
const MIN_TIMEOUT_MS = 10 * MINUTE_MS;
/** Assumed for a container that records no duration. */
const DEFAULT_DURATION_SECONDS = 600;

/** Half of the cores stay free for requests and thumbnails. */
const THREAD_COUNT = String(Math.ceil(os.availableParallelism() / 2));

/** False if every browser and phone plays the original, and a home uplink carries it. */
export function needsTranscode(probe: VideoProbe): boolean {
  const isWidelyPlayable =
    probe.formatNames.includes('mp4') &&
    probe.videoCodec === 'h264' &&
    ['yuv420p', 'yuvj420p'].includes(probe.pixelFormat ?? '') &&
    [undefined, 'aac', 'mp3'].includes(probe.audioCodec);
  return !isWidelyPlayable || (probe.bitsPerSecond ?? Infinity) > MAX_ORIGINAL_BITS_PER_SECOND;
}

export function estimateTranscodedBytes(probe: VideoProbe): number {
  const { durationSeconds = DEFAULT_DURATION_SECONDS } = probe;
  return Math.ceil(((durationSeconds + 1) * (VIDEO_BITS_PER_SECOND + AUDIO_BITS_PER_SECOND)) / 8);
}

/** Writes an upright 8-bit H.264 MP4 of at most 720p, with its index first and no metadata. */
export async function transcodeVideo(
  { inputPath, outputPath }: { inputPath: string; outputPath: string },
  probe: VideoProbe,
  signal: AbortSignal,
): Promise<void> {
  const { width, height, durationSeconds = DEFAULT_DURATION_SECONDS } = probe;
  const scale = Math.min(
    LONG_SIDE_PIXELS / Math.max(width, height),
    SHORT_SIDE_PIXELS / Math.min(width, height),
  );
  const timeoutMs = Math.min(
    MIN_TIMEOUT_MS + durationSeconds * TIMEOUT_MS_PER_VIDEO_SECOND,
    DAY_MS,
  );
  await runFfmpegProgram(
    'ffmpeg',
    [
      ...['-threads', THREAD_COUNT, '-filter_threads', THREAD_COUNT],
      ...getInputArguments(inputPath),
      ...['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1'],
      ...['-vf', formatVideoFilters(probe, scale), '-fpsmax', '30', '-pix_fmt', 'yuv420p'],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '21', '-g', '60'],
      // A buffer of one second bounds the bursts that a slow link must absorb.
      ...['-maxrate', String(VIDEO_BITS_PER_SECOND), '-bufsize', String(VIDEO_BITS_PER_SECOND)],
      ...['-c:a', 'aac', '-b:a', String(AUDIO_BITS_PER_SECOND), '-ac', '2', '-ar', '48000'],
      ...['-threads', THREAD_COUNT, '-movflags', '+faststart', '-f', 'mp4', outputPath],
    ],
    { timeoutMs, signal },
  );
}
