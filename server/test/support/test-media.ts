import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory';

/** Returns the file's row once its media job has ended with `mediaStatus`. */
export function waitForMediaStatus(server, fileItemId, mediaStatus) {
  return vi.waitFor(
    async () => {
      const { database } = server.running.context;
      const row = await database.selectRow('SELECT * FROM file_items WHERE id = $fileItemId', {
        fileItemId,
      });
      expect(row.mediaStatus).toBe(mediaStatus);
      return row;
    },
    { timeout: 50_000 },
  );
}

/** Returns the red, green and blue values at a position given as fractions of the image's size. */
export async function readPixel(imageBytes, horizontalFraction = 0.5, verticalFraction = 0.5) {
  const { width, height } = await sharp(imageBytes).metadata();
  const left = Math.floor(width * horizontalFraction);
  const top = Math.floor(height * verticalFraction);
  const pixel = sharp(imageBytes).extract({ left, top, width: 1, height: 1 }).removeAlpha();
  return [...(await pixel.raw().toBuffer())];
}

/** Returns the largest difference in any channel. */
export function getColorDistance(firstColor, secondColor) {
  return Math.max(...firstColor.map((value, index) => Math.abs(value - secondColor[index])));
}

/**
 * Replaces PATH with an empty directory until the test ends, so that no program is installed.
 * Returns a function that installs a shell script there, which runs with the original PATH.
 */
export async function isolatePrograms() {
  const directory = await createTemporaryDirectory();
  const originalPath = process.env.PATH;
  vi.stubEnv('PATH', directory);
  onTestFinished(() => vi.unstubAllEnvs());
  return (command, script) =>
    fs.writeFile(path.join(directory, command), `#!/bin/sh\nPATH='${originalPath}'\n${script}\n`, {
      mode: 0o755,
    });
}

/** A zombie, which only waits for its parent to collect it, counts as ended. */
export async function isProcessRunning(processId) {
  try {
    process.kill(processId, 0);
  } catch {
    return false;
  }
  const status = await fs.readFile(`/proc/${processId}/status`, 'utf8').catch(() => '');
  return !status.includes('zombie');
}
