import { MINUTE_MS } from '@homestow/contract';
import { getDeviceCaptureTime, parseCaptureTime, type CaptureTime } from '../../media/capture-time';
import type { MediaMetadata } from '../../media/decoders/media-decoder';
import type { FileItemRow } from '../files/file-item.model';

export const METADATA_COLUMN_NAMES = [
  'width',
  'height',
  'durationSeconds',
  'hasLocation',
  'takenAt',
  'takenAtLocal',
] as const;

export type MetadataColumns = Partial<Pick<FileItemRow, (typeof METADATA_COLUMN_NAMES)[number]>>;

/** True if the phone sent no date, so that `takenAt` was set when the upload was committed. */
function hasUploadTimeOnly({ takenAt, modifiedAt }: FileItemRow): boolean {
  return takenAt !== null && Math.abs(Date.parse(takenAt) - Date.parse(modifiedAt)) < MINUTE_MS;
}

/** A time in UTC does not tell the camera's day, so the phone's date takes precedence over it. */
function selectCaptureTime(file: FileItemRow, metadata: MediaMetadata): CaptureTime | null {
  const cameraTime = parseCaptureTime(metadata.cameraTime ?? '');
  const creationTime = parseCaptureTime(metadata.creationTime ?? '');
  if (!cameraTime && creationTime && hasUploadTimeOnly(file)) {
    return getDeviceCaptureTime(new Date(creationTime.takenAt));
  }
  return cameraTime;
}

export function getMetadataColumns(file: FileItemRow, metadata: MediaMetadata): MetadataColumns {
  return {
    width: metadata.width ?? null,
    height: metadata.height ?? null,
    // ffmpeg reports the duration of one frame for a still image.
    durationSeconds: file.category === 'photo' ? null : (metadata.durationSeconds ?? null),
    // Only `LocationService` reads enough of a file to store 0.
    ...(metadata.hasLocationTag && { hasLocation: 1 }),
    ...selectCaptureTime(file, metadata),
  };
}
