import fs from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { expect, vi } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory';
import { getSuccessBody } from './test-client';

/** A blue frame with a red top left quarter. */
const MARKED_SOURCE = 'color=blue:s=320x180:r=10:d=2,drawbox=w=160:h=90:c=red:t=fill';

/** Runs ffmpeg with `argumentText`, which is split at spaces, and returns the output's bytes. */
export async function runFfmpeg(argumentText, outputName, inputBytes) {
  const directory = await createTemporaryDirectory();
  await fs.writeFile(path.join(directory, 'input'), inputBytes ?? '');
  await execa('ffmpeg', ['-v', 'error', ...argumentText.split(/\s+/), outputName], {
    cwd: directory,
  });
  return fs.readFile(path.join(directory, outputName));
}

export function createVideo({
  source = MARKED_SOURCE,
  options = '-pix_fmt yuv420p',
  name = 'clip.mp4',
} = {}) {
  return runFfmpeg(`-f lavfi -i ${source} ${options}`, name);
}

export function extractFirstFrame(videoBytes) {
  return runFfmpeg('-i input -frames:v 1', 'frame.png', videoBytes);
}

export async function probeVideoBytes(videoBytes) {
  const videoPath = path.join(await createTemporaryDirectory(), 'video');
  await fs.writeFile(videoPath, videoBytes);
  const sections = ['-show_format', '-show_streams', '-show_packets'];
  return JSON.parse((await execa('ffprobe', ['-of', 'json', ...sections, videoPath])).stdout);
}

/** Polls as the app does, and returns the first PlaybackUrl whose job is no longer pending. */
export function waitForTranscode(client, fileItemId, quality = 'transcoded') {
  return vi.waitFor(
    async () => {
      const playback = getSuccessBody(
        await client.post(`/files/${fileItemId}/playback-url`, { quality }),
      );
      expect(playback.transcodeStatus).not.toBe('pending');
      return playback;
    },
    { timeout: 170_000, interval: 200 },
  );
}
