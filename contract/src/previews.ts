/** Larger images are stored without a preview. */
export const MAX_IMAGE_PIXELS = 300_000_000;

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
