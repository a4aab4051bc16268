import type { Logger } from '@homestow/runtime';
import { ApiError } from '../../http/api-error';
import { NoPreviewError } from '../../media/no-preview-error';
import { hasErrorCode } from '../../storage/file-system';

/** Converts the failure of a media job into the response for the request that waited for it. */
export function createRenderingError(error: unknown, fileItemId: string, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof NoPreviewError) {
    return new ApiError('not_found', `fileItemId ${fileItemId} has no preview: ${error.code}`, {
      noPreviewReason: error.code,
    });
  }
  if (hasErrorCode(error, 'ENOSPC')) {
    return new ApiError(
      'disk_full',
      `no space is left for a rendition of fileItemId ${fileItemId}`,
    );
  }
  logger.warn({ error, fileItemId }, 'rendering was interrupted');
  return new ApiError(
    'rendering_interrupted',
    `rendering fileItemId ${fileItemId} was interrupted; the request can be repeated`,
  );
}
