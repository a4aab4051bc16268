import { MINUTE_MS } from '@homestow/contract';
import { z } from 'zod';
import { NoPreviewError } from '../no-preview-error';
import { getInputArguments, runFfmpegProgram } from './ffmpeg';

const optionalNumberSchema = z.coerce.number().optional().catch(undefined);

const streamSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  field_order: z.string().default('unknown'),
  color_transfer: z.string().optional(),
  disposition: z.object({ attached_pic: z.number() }).optional(),
  side_data_list: z.array(z.object({ rotation: optionalNumberSchema })).default([]),
});

const probeOutputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    duration: optionalNumberSchema,
    bit_rate: optionalNumberSchema,
    tags: z.record(z.string(), z.string()).default({}),
  }),
});

export interface VideoProbe {
  /** Pixels as displayed, after the pixel aspect ratio and the rotation are applied. */
  width: number;
  height: number;
  durationSeconds?: number;
  bitsPerSecond?: number;
  formatNames: string[];
  videoCodec: string;
  audioCodec?: string;
  pixelFormat?: string;
  colorTransfer?: string;
  isInterlaced: boolean;
  tags: Record<string, string | undefined>;
}

function getDisplaySize(stream: z.output<typeof streamSchema>): { width: number; height: number } {
  const [numerator, denominator] = stream.sample_aspect_ratio.split(':').map(Number);
  const pixelAspectRatio = numerator && denominator ? numerator / denominator : 1;
  const width = Math.round(stream.width * pixelAspectRatio);
  const isSideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways ? { width: stream.height, height: width } : { width, height: stream.height };
}

export async function probeVideo(inputPath: string, signal: AbortSignal): Promise<VideoProbe> {
  const output = await runFfmpegProgram(
    'ffprobe',
    ['-of', 'json', '-show_format', '-show_streams', ...getInputArguments(inputPath)],
    { timeoutMs: MINUTE_MS, signal },
  );
  const { streams, format } = probeOutputSchema.parse(JSON.parse(output));
  const videoStream = streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition?.attached_pic,
  );
  if (!videoStream?.width || !videoStream.height) {
    throw new NoPreviewError('undecodable');
  }
  return {
    ...getDisplaySize(videoStream),
    durationSeconds: format.duration,
    bitsPerSecond: format.bit_rate,
    formatNames: format.format_name.split(','),
    videoCodec: videoStream.codec_name,
    audioCodec: streams.find(stream => stream.codec_type === 'audio')?.codec_name,
    pixelFormat: videoStream.pix_fmt,
    colorTransfer: videoStream.color_transfer,
    isInterlaced: !['progressive', 'unknown'].includes(videoStream.field_order),
    tags: format.tags,
  };
}
