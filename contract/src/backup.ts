import { z } from 'zod';
import { contentHashSchema, createNameSchema } from './common';
import { fileNameSchema } from './files';

export const MAX_HASHES_PER_REQUEST = 1_000;
const MAX_ASSET_ID_LENGTH = 512;

export const hashCheckSchema = z.object({
  contentHashes: z.array(contentHashSchema).max(MAX_HASHES_PER_REQUEST),
});

export interface HashCheckResult {
  existingFiles: { contentHash: string; fileItemId: string }[];
  /** Content that the caller deleted from the drive. Backup does not upload it again. */
  deletedContentHashes: string[];
}

export const backupDirectorySchema = z.object({ name: fileNameSchema });

export const backupFailureSchema = z.object({
  localAssetId: createNameSchema(MAX_ASSET_ID_LENGTH),
});
