import { setTimeout as delay } from 'node:timers/promises';
import type { FileItem } from '@homestow/contract';
import sharp from 'sharp';
import type { FileItemRow } from '../../server/src/features/files/file-item.model';
import type { RunningServer } from '../../server/src/server';
import type { Sample } from './manifest';
import { POLL_INTERVAL_MS, type SampleClient } from './sample-client';

/** Tools disagree by a few frames on whether an encoder's padding is part of the duration. */
const DURATION_TOLERANCE_SECONDS = 0.15;
const ASPECT_RATIO_TOLERANCE = 0.03;

type Comparison = [fieldName: string, expected: unknown, actual: unknown, tolerance?: number];

/** The API does not tell when the media job has finished, so this reads the database. */
async function waitForIndexing(server: RunningServer, fileItemId: string): Promise<FileItemRow> {
  for (;;) {
    const row = await server.context.database.selectRow<FileItemRow>(
      `SELECT * FROM file_items WHERE id = $fileItemId AND mediaStatus != 'pending'`,
      { fileItemId },
    );
    if (row) {
      return row;
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** True if `url` serves a JPEG with the aspect ratio of `size`, which a wrong rotation changes. */
async function isImageServed(
  client: SampleClient,
  url: string,
  size: Pick<FileItem, 'width' | 'height'>,
): Promise<boolean> {
  const imageBytes = await client.fetchBytes(url);
  if (!imageBytes) {
    return false;
  }
  const { format, width, height } = await sharp(imageBytes).metadata();
  const expectedRatio = (size.width ?? width) / (size.height ?? height);
  return format === 'jpeg' && Math.abs(width / height / expectedRatio - 1) < ASPECT_RATIO_TOLERANCE;
}

async function compareImages(
  client: SampleClient,
  sample: Sample,
  file: FileItem,
): Promise<Comparison[]> {
  const hasThumbnail =
    file.thumbnailUrl !== null && (await isImageServed(client, file.thumbnailUrl, file));
  return [
    ['thumbnail', sample.expectThumbnail, hasThumbnail],
    [
      'screen image',
      sample.expectThumbnail,
      await isImageServed(client, `/files/${file.id}/image`, file),
    ],
  ];
}

async function comparePreview(
  client: SampleClient,
  sample: Sample,
  file: FileItem,
): Promise<Comparison[]> {
  const preview = await client.fetchPreview(file.id);
  const lastPage = preview?.pages.at(-1);
  const hasPreview =
    lastPage !== undefined && (await isImageServed(client, lastPage.url, lastPage));
  return [
    ['preview', sample.expectPreview, hasPreview],
    ['pageCount', sample.pageCount, preview?.pageCount],
  ];
}

function compareMetadata(sample: Sample, file: FileItem): Comparison[] {
  const { takenAtLocal, takenAtOffset } = sample;
  return [
    ['sha256', sample.sha256, file.contentHash],
    ['sizeBytes', sample.sizeBytes, file.sizeBytes],
    ['category', sample.category, file.category],
    ['takenAtLocal', takenAtLocal, file.takenAtLocal],
    [
      'takenAt',
      takenAtOffset && new Date(takenAtLocal + takenAtOffset).toISOString(),
      file.takenAt,
    ],
    ['displayWidth', sample.displayWidth, file.width],
    ['displayHeight', sample.displayHeight, file.height],
    ['durationSeconds', sample.durationSeconds, file.durationSeconds, DURATION_TOLERANCE_SECONDS],
  ];
}

function isMismatch([, expected, actual, tolerance = 0]: Comparison): boolean {
  return typeof expected === 'number' && typeof actual === 'number'
    ? Math.abs(expected - actual) > tolerance
    : expected !== undefined && expected !== actual;
}

/** Returns one line for each value of the uploaded file that differs from `sample`. */
export async function listMismatches(
  server: RunningServer,
  client: SampleClient,
  sample: Sample,
  fileItemId: string,
): Promise<string[]> {
  const row = await waitForIndexing(server, fileItemId);
  const file = await client.fetchJson<FileItem>('GET', `/files/${fileItemId}`);
  const comparisons: Comparison[] = [
    ...compareMetadata(sample, file),
    ...(await compareImages(client, sample, file)),
    ...(await comparePreview(client, sample, file)),
    ['hasGps', sample.hasGps, await server.services.media.location.hasLocation(row)],
  ];
  return comparisons
    .filter(isMismatch)
    .map(([fieldName, expected, actual]) => `${fieldName}: expected ${expected}, got ${actual}`);
}
