import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { renderDemoPhoto } from './demo-photo';

const PHOTO_SEED = 41;
/** Repeats the one input frame for 10 seconds, and pans across it. */
const PAN_FILTER = 'format=yuv420p,loop=249:1,setpts=N/25/TB,crop=1100:620:2*n:300';

/** Returns an MP4 file, or null where ffmpeg is not installed or has no H.264 encoder. */
export async function renderDemoVideo(): Promise<Buffer | null> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'homestow-demo-'));
  const outputPath = path.join(directory, 'video.mp4');
  const inputArguments = ['-f', 'jpeg_pipe', '-i', 'pipe:0', '-vf', PAN_FILTER];
  const outputArguments = ['-c:v', 'libx264', '-preset', 'ultrafast', '-movflags', '+faststart'];
  try {
    const { failed } = await execa('ffmpeg', [...inputArguments, ...outputArguments, outputPath], {
      input: await renderDemoPhoto(PHOTO_SEED),
      reject: false,
    });
    return failed ? null : await fs.readFile(outputPath);
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}
