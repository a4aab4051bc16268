import type { CirclePost, FileItem } from '@homestow/contract';
import { isPhotoOrVideo } from './file-category';

/** The number of tiles in each row of a mosaic, indexed by its total number of tiles. */
const MOSAIC_ROW_LENGTHS = [[], [1], [2], [1, 2], [2, 2], [2, 3]];
const MAX_MOSAIC_TILES = MOSAIC_ROW_LENGTHS.length - 1;
const MAX_LISTED_FILES = 3;

interface PostLayout {
  /** Photos and videos. */
  mosaicRows: FileItem[][];
  /** Files of the other categories. */
  listedFiles: FileItem[];
  hasRemovedItems: boolean;
  /** The items that only the post's full list shows. */
  hiddenItemCount: number;
}

export function listAvailableFiles({ items }: CirclePost): FileItem[] {
  return items.flatMap(item => item.fileItem ?? []);
}

export function createPostLayout(post: CirclePost): PostLayout {
  const files = listAvailableFiles(post);
  const removedItemCount = post.items.length - files.length;
  const tiles = files.filter(isPhotoOrVideo).slice(0, MAX_MOSAIC_TILES);
  const listedFiles = files.filter(file => !isPhotoOrVideo(file)).slice(0, MAX_LISTED_FILES);
  const hiddenItemCount = post.itemCount - removedItemCount - tiles.length - listedFiles.length;
  const rowLengths = MOSAIC_ROW_LENGTHS[tiles.length] ?? [];
  return {
    mosaicRows: rowLengths.map(rowLength => tiles.splice(0, rowLength)),
    listedFiles,
    hasRemovedItems: removedItemCount > 0,
    hiddenItemCount,
  };
}
