import { fileNameSchema, type FileItem } from '@homestow/contract';
import type { TFunction } from 'i18next';
import type { UploadFailure } from '../../domain/upload-entry';
import { describeFailure, describeIssue } from './error-text';
import { formatBytes, formatDate } from './format';
import { formatCaptureDate } from './format-media';

/** Returns the size and `detail`, which is the file's date by default. */
export function describeFile(
  t: TFunction,
  file: FileItem,
  detail = formatDate(file.modifiedAt),
): string {
  return `${file.isFolder ? t('files.directory') : formatBytes(file.sizeBytes)} · ${detail}`;
}

/** Returns what a screen reader says about a tile that shows only a thumbnail. */
export function describeMediaTile(t: TFunction, { category, takenAtLocal }: FileItem): string {
  const kind = t(category === 'video' ? 'photos.video' : 'photos.photo');
  return takenAtLocal ? `${kind}, ${formatCaptureDate(takenAtLocal)}` : kind;
}

/** Returns the name of a single file, or the number of several. */
export function describeFiles(t: TFunction, files: FileItem[]): string {
  const [firstFile] = files;
  return firstFile && files.length === 1
    ? firstFile.name
    : t('common.itemCount', { count: files.length });
}

export function describeUploadFailure(t: TFunction, name: string, failure: UploadFailure): string {
  const nameIssue = fileNameSchema.safeParse(name).error?.issues[0];
  if (nameIssue) {
    return describeIssue(t, { ...nameIssue, path: ['fileName'] });
  }
  return failure.reason === 'unreadable'
    ? t('uploads.unreadable')
    : describeFailure(t, failure.reason);
}
