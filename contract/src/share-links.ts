import { z } from 'zod';
import { fileItemIdsSchema, type FileItem } from './files';

export const MAX_FILES_PER_LINK = 10_000;

export const createShareLinkSchema = z.object({
  fileItemIds: fileItemIdsSchema,
  includeLocation: z.boolean().default(false),
});
export type CreateShareLinkRequest = z.output<typeof createShareLinkSchema>;

export const updateShareLinkSchema = z.object({ includeLocation: z.boolean() });

export interface ShareLink {
  id: string;
  ownerId: string;
  token: string;
  /** Absolute: on the relay's domain, or without a relay on the address that the caller used. */
  url: string;
  /** The number of files that have not been deleted. At 0 the link no longer opens. */
  itemCount: number;
  /** All ids in the response that creates the link; otherwise those of `items`. */
  fileItemIds: string[];
  /** The first `LISTED_ITEM_COUNT` files. */
  items: FileItem[];
  includeLocation: boolean;
  revoked: boolean;
  viewCount: number;
  createdAt: string;
}
