import type { Response } from 'express';
import { hasErrorCode, STREAM_BUFFER_BYTES } from '../storage/file-system';

export interface FileResponse {
  filePath: string;
  mimeType: string;
  /** Makes the response an attachment with this file name. */
  downloadName?: string;
}

/** Sends a user's file, with support for range requests. */
export function sendFile(response: Response, file: FileResponse): Promise<void> {
  if (file.downloadName !== undefined) {
    response.attachment(file.downloadName);
  }
  // response.type() would append a charset that the file may not have.
  response.setHeader('Content-Type', file.mimeType);
  // Uploaded HTML and SVG must not run scripts on the drive's origin.
  response.setHeader('Content-Security-Policy', "sandbox; default-src 'none'");

  return new Promise((resolve, reject) => {
    const options = { dotfiles: 'allow', highWaterMark: STREAM_BUFFER_BYTES } as const;
    response.sendFile(file.filePath, options, error => {
      if (error && !hasErrorCode(error, 'ECONNABORTED')) {
        reject(error);
      } else {
        resolve();
      }
    });
  });
}
