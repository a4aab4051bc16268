import { z } from 'zod';

export const previewPageParametersSchema = z.object({ pageNumber: z.coerce.number().int().min(1) });

export interface PreviewPage {
  /** The path of the page's JPEG. Like every other route, it needs the access token. */
  url: string;
  /** Pixels of the JPEG. */
  width: number;
  height: number;
}

/** The 200 response of `GET /files/{id}/preview`. After a 202, repeat the request. */
export interface DocumentPreview {
  pageCount: number;
  pages: PreviewPage[];
}

/** The 202 response of `GET /files/{id}/preview`. */
export interface PendingPreview {
  status: 'rendering';
}

/** Why a readable file has no thumbnail, image or preview. */
export type NoPreviewReason =
  'undecodable' | 'password_protected' | 'too_large' | 'program_missing';
