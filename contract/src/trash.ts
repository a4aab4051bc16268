import { z } from 'zod';
import { fileItemIdsSchema, type FileItem } from './files';

export const TRASH_RETENTION_DAYS = 30;

/** An item that the user deleted. The descendants of a deleted directory are not listed. */
export interface TrashItem extends FileItem {
  trashedAt: string;
  /** The time after which the drive purges the item. */
  expiresAt: string;
}

export const trashRequestSchema = z.object({ fileItemIds: fileItemIdsSchema });
