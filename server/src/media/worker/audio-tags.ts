import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import type { MediaMetadata } from '../decoders/media-decoder';
import { NoPreviewError } from '../no-preview-error';

interface AudioTags {
  durationSeconds?: number;
  coverBytes?: Uint8Array;
}

async function readAudioTags(filePath: string, includesDuration: boolean): Promise<AudioTags> {
  const { parseStream, selectCover } = await import('music-metadata');
  const { size } = await fs.stat(filePath);
  // parseFile() selects its parser by the extension, which an original's path lacks.
  const stream = createReadStream(filePath);
  try {
    const { format, common } = await parseStream(stream, { size }, { duration: includesDuration });
    return { durationSeconds: format.duration, coverBytes: selectCover(common.picture)?.data };
  } finally {
    stream.destroy();
  }
}

export async function readAudioMetadata(filePath: string): Promise<MediaMetadata> {
  const { durationSeconds, coverBytes } = await readAudioTags(filePath, true);
  return { durationSeconds, hasImage: coverBytes !== undefined };
}

export async function extractCoverArt(input: {
  inputPath: string;
  outputPath: string;
}): Promise<void> {
  const { coverBytes } = await readAudioTags(input.inputPath, false);
  if (!coverBytes) {
    throw new NoPreviewError('undecodable');
  }
  await fs.writeFile(input.outputPath, coverBytes);
}
