import type { FileCategory } from '@homestow/contract';
import { getDocumentFormat } from './document-format';

/**
 * The state of the job that reads a file's metadata and renders its small thumbnail.
 * - `none`: the file has no picture, such as a document or music without cover art.
 * - `deferred`: the job failed for a reason outside the file; `media_retries` has its next attempt.
 * - `failed`: the file is undecodable or too large.
 */
export type MediaStatus = 'none' | 'pending' | 'deferred' | 'ready' | 'failed';

export const INDEXED_CATEGORIES: FileCategory[] = ['photo', 'video', 'music'];

interface MediaFile {
  category: FileCategory;
  mimeType: string;
  mediaStatus: MediaStatus;
}

export function getInitialMediaStatus(category: FileCategory): MediaStatus {
  return INDEXED_CATEGORIES.includes(category) ? 'pending' : 'none';
}

/** Also true before the job has run, if a request for the thumbnail is likely to succeed. */
export function hasThumbnail({ category, mediaStatus }: MediaFile): boolean {
  return (
    mediaStatus === 'ready' ||
    (mediaStatus === 'pending' && category !== 'music') ||
    (mediaStatus === 'deferred' && category === 'photo')
  );
}

/** Video and music are decoded by the phone, which may play what the drive cannot read. */
export function isPreviewable(file: MediaFile): boolean {
  if (file.category === 'video' || file.category === 'music') {
    return true;
  }
  return hasThumbnail(file) || getDocumentFormat(file.mimeType) !== undefined;
}
