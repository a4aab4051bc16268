import { z } from 'zod';
import {
  createNameSchema,
  describeRule,
  idSchema,
  MAX_IDS_PER_REQUEST,
  pageQuerySchema,
} from './common';

export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_DIRECTORY_DEPTH = 64;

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

export type FileAncestor = Pick<FileItem, 'id' | 'name'>;

export interface FileDetails extends FileItem {
  /** From the top level down to the parent. Empty for a reader who is not the owner. */
  ancestors: FileAncestor[];
}

export const fileNameSchema = createNameSchema(MAX_FILE_NAME_LENGTH)
  .refine(name => !name.includes('/'), describeRule('slash', 'must not contain "/"'))
  .refine(name => name !== '.' && name !== '..', describeRule('dots', 'must not be "." or ".."'));

/** Null or absent is the root directory. */
export const parentIdSchema = idSchema.nullable().default(null);

export const listFilesQuerySchema = pageQuerySchema.extend({
  parentId: idSchema.optional(),
  category: z.enum(FILE_CATEGORIES).optional(),
  /** Words that a name must all contain, without regard to letter case or accents. */
  search: z
    .string()
    .transform(search => search.replace(/\s+/g, ' ').trim() || undefined)
    .pipe(createNameSchema(MAX_FILE_NAME_LENGTH).optional())
    .optional(),
  /** The default is `name`; a search of the whole space lists the latest additions first. */
  sortBy: z.enum(['name', 'date', 'size']).optional(),
  sortOrder: z.enum(['asc', 'desc']).default('asc'),
});
export type ListFilesQuery = z.output<typeof listFilesQuerySchema>;

export const fileItemIdsSchema = z.array(idSchema).min(1).max(MAX_IDS_PER_REQUEST);

export const createDirectorySchema = z.object({ parentId: parentIdSchema, name: fileNameSchema });
export type CreateDirectoryRequest = z.output<typeof createDirectorySchema>;

export const updateFileSchema = z
  .object({ name: fileNameSchema.optional(), parentId: idSchema.nullish() })
  .refine(
    ({ name, parentId }) => name !== undefined || parentId !== undefined,
    'must have name or parentId',
  );
export type UpdateFileRequest = z.output<typeof updateFileSchema>;

export const moveFilesSchema = z.object({
  fileItemIds: fileItemIdsSchema,
  parentId: idSchema.nullable(),
});
export type MoveFilesRequest = z.output<typeof moveFilesSchema>;

export const copyFileSchema = z.object({ parentId: parentIdSchema });

export const thumbnailQuerySchema = z.object({
  size: z.enum(['small', 'large']).default('small'),
});
