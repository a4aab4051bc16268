import { z } from 'zod';

/** A TV on the drive's network. `GET /cast/targets` returns a `Page` of these. */
export interface CastTargetInfo {
  id: string;
  name: string;
}

const IMAGE_PATH_PATTERN = /^\/files\/([\w-]+)\/image$/;

export const showOnCastTargetSchema = z
  .object({
    targetId: z.string().min(1).max(200),
    photoUrl: z.string().regex(IMAGE_PATH_PATTERN, 'must be a /files/{id}/image path'),
  })
  .transform(({ targetId, photoUrl }) => ({
    targetId,
    fileItemId: photoUrl.replace(IMAGE_PATH_PATTERN, '$1'),
  }));
export type ShowOnCastTargetRequest = z.input<typeof showOnCastTargetSchema>;
