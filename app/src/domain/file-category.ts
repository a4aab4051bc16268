import type { FileItem } from '@homestow/contract';

export function isPhotoOrVideo({ category }: FileItem): boolean {
  return category === 'photo' || category === 'video';
}
