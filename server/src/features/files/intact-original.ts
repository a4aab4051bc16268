import { ApiError } from '../../http/api-error';
import type { DataDirectory } from '../../storage/data-directory';
import { statIfExists } from '../../storage/file-system';
import type { FileItemRow } from './file-item.model';

export function createCorruptionError(fileItemId: string): ApiError {
  return new ApiError('file_corrupted', `the original of fileItemId ${fileItemId} is corrupted`);
}

/** Returns the path of the original, unless it is marked corrupted, missing or truncated. */
export async function getIntactOriginalPath(
  dataDirectory: DataDirectory,
  file: FileItemRow,
): Promise<string> {
  const originalPath = dataDirectory.getOriginalPath(file.id);
  if (file.corruptedAt !== null || (await statIfExists(originalPath))?.size !== file.sizeBytes) {
    throw createCorruptionError(file.id);
  }
  return originalPath;
}
