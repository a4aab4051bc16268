import { MAX_IMAGE_PIXELS } from '../decoders/media-decoder';
import { createDecoderError } from '../no-preview-error';
import {
  assertProgramInstalled,
  ProgramKilledError,
  runProgram,
  type ProgramOptions,
} from '../programs';

/**
 * ffmpeg selects a demuxer by content, and those for playlists (concat, hls, dash) open other local
 * files. Only self-contained formats are listed.
 */
const ALLOWED_FORMATS = [
  ...['mov', 'matroska', 'avi', 'asf', 'flv', 'mpeg', 'mpegts', 'mpegvideo', 'm4v', 'h264', 'hevc'],
  ...['ogg', 'mxf', 'dv', 'rm', 'bmp_pipe', 'psd_pipe', 'j2k_pipe', 'jpegxl_pipe', 'ico'],
];

/** ffmpeg handles SIGINT and SIGTERM itself, and then exits with this code. */
const SIGNAL_EXIT_CODE = 255;

export function getInputArguments(inputPath: string): string[] {
  return [
    ...['-format_whitelist', ALLOWED_FORMATS.join(','), '-protocol_whitelist', 'file'],
    ...['-max_pixels', String(MAX_IMAGE_PIXELS), '-i', inputPath],
  ];
}

/** Returns the standard output. Throws `NoPreviewError` if the program rejects its input. */
export async function runFfmpegProgram(
  command: 'ffmpeg' | 'ffprobe',
  commandArguments: string[],
  options: ProgramOptions,
): Promise<string> {
  await assertProgramInstalled('ffmpeg');
  const result = await runProgram(command, ['-loglevel', 'error', ...commandArguments], options);
  if (result.exitCode === SIGNAL_EXIT_CODE) {
    throw new ProgramKilledError(`${command} received a signal`);
  }
  // ffmpeg 5 exits with 0 when it cannot write the end of its output.
  if (result.exitCode !== 0 || /Error (writing trailer|closing file)/.test(result.stderr)) {
    throw createDecoderError(result.stderr);
  }
  return result.stdout;
}
