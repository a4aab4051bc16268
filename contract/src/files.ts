import { z } from 'zod';
import { createNameSchema, describeRule, idSchema, pageQuerySchema } from './common';

export const MAX_FILE_NAME_LENGTH = 255;

export const FILE_CATEGORIES = ['photo', 'video', 'music', 'document', 'other'] as const;
export type FileCategory = (typeof FILE_CATEGORIES)[number];

export interface FileItem {
  id: string;
  ownerId: string;
  parentId: string | null;
  name: string;
  isFolder: boolean;
  sizeBytes: number;
  mimeType: string;
  category: FileCategory;
  contentHash: string | null;
  /** Pixels, after orientation is applied. */
  width: number | null;
  height: number | null;
  durationSeconds: number | null;
  takenAt: string | null;
  /** The camera's wall clock, `YYYY-MM-DDTHH:MM:SS`. */
  takenAtLocal: string | null;
  modifiedAt: string;
  thumbnailUrl: string | null;
  previewable: boolean;
}

export const fileNameSchema = createNameSchema(MAX_FILE_NAME_LENGTH)
  .refine(name => !name.includes('/'), describeRule('slash', 'must not contain "/"'))
  .refine(name => name !== '.' && name !== '..', describeRule('dots', 'must not be "." or ".."'));

/** Null or absent is the root directory. */
export const parentIdSchema = idSchema.nullable().default(null);

export const listFilesQuerySchema = pageQuerySchema.extend({
  parentId: idSchema.optional(),
  category: z.enum(FILE_CATEGORIES).optional(),
  sortBy: z.enum(['name', 'date', 'size']).default('name'),
  sortOrder: z.enum(['asc', 'desc']).default('asc'),
});
export type ListFilesQuery = z.output<typeof listFilesQuerySchema>;

export const thumbnailQuerySchema = z.object({
  size: z.enum(['small', 'large']).default('small'),
});
