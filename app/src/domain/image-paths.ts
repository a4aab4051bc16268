import type { FileItem } from '@homestow/contract';

export function getScreenImagePath({ id }: FileItem): string {
  return `/files/${id}/image`;
}

export function getLargeThumbnailPath({ id }: FileItem): string {
  return `/files/${id}/thumbnail?size=large`;
}
