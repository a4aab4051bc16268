import fs from 'node:fs/promises';
import path from 'node:path';
import { FILE_CATEGORIES } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import { z } from 'zod';

/** A field that is absent is not compared. */
const sampleSchema = z.object({
  /** Relative to the manifest. */
  path: z.string(),
  sha256: z.string().optional(),
  sizeBytes: z.number().optional(),
  category: z.enum(FILE_CATEGORIES).optional(),
  takenAtLocal: z.string().optional(),
  takenAtOffset: z.string().optional(),
  displayWidth: z.number().optional(),
  displayHeight: z.number().optional(),
  durationSeconds: z.number().optional(),
  hasGps: z.boolean().optional(),
  expectThumbnail: z.boolean().optional(),
  expectPreview: z.boolean().optional(),
  pageCount: z.number().optional(),
});
export type Sample = z.output<typeof sampleSchema>;

export async function readManifest(sampleDirectory: string): Promise<Sample[]> {
  const manifestPath = path.join(sampleDirectory, 'manifest.json');
  try {
    return z
      .array(sampleSchema)
      .min(1)
      .parse(JSON.parse(await fs.readFile(manifestPath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`Cannot read ${manifestPath}\n${reason}`);
  }
}
