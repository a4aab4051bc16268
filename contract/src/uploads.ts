import { z } from 'zod';
import { contentHashSchema, MEGABYTE } from './common';
import { fileNameSchema, parentIdSchema, type FileItem } from './files';

/** The app sends a larger file in chunks of `UPLOAD_CHUNK_BYTES`. */
export const MAX_SINGLE_REQUEST_UPLOAD_BYTES = 50 * MEGABYTE;
export const UPLOAD_CHUNK_BYTES = 8 * MEGABYTE;

export const createUploadSchema = z.object({
  parentId: parentIdSchema,
  name: fileNameSchema,
  sizeBytes: z.int().min(0),
  contentHash: contentHashSchema,
  mimeType: z.string().max(255).nullish(),
  /** ISO 8601 with the phone's UTC offset. An implausible value is ignored. */
  takenAt: z.string().max(64).nullish(),
  skipDuplicate: z.boolean().optional(),
});
export type CreateUploadRequest = z.output<typeof createUploadSchema>;

export const writeUploadQuerySchema = z.object({ offset: z.coerce.number().int().min(0) });

export interface Upload {
  id: string;
  offset: number;
  sizeBytes: number;
  /** Null until the upload is committed. */
  fileItem: FileItem | null;
}
