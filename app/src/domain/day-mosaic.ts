/** The mosaic is a grid of square cells, this many to a row. */
const COLUMN_COUNT = 12;
export const TILE_GAP = 2;

/** `[column, row, columnSpan, rowSpan]`, in cells. */
type Area = readonly [number, number, number, number];

/** Tiles that fill the full width and `rowCount` rows of cells. */
interface Block {
  rowCount: number;
  areas: Area[];
}

// prettier-ignore
const BLOCKS = {
  empty: { rowCount: 0, areas: [] },
  single: { rowCount: 8, areas: [[0, 0, 12, 8]] },
  pair: { rowCount: 6, areas: [[0, 0, 6, 6], [6, 0, 6, 6]] },
  featured: { rowCount: 8, areas: [[0, 0, 8, 8], [8, 0, 4, 4], [8, 4, 4, 4]] },
  plain: { rowCount: 4, areas: [[0, 0, 4, 4], [4, 0, 4, 4], [8, 0, 4, 4]] },
  staggered: { rowCount: 10, areas: [[0, 0, 7, 5], [7, 0, 5, 5], [0, 5, 5, 5], [5, 5, 7, 5]] },
} satisfies Record<string, Block>;

/** A day is a run of featured and plain blocks, then a last block for the remainder. */
const TILES_PER_REGULAR_BLOCK = 3;
const FEATURED_INTERVAL = 3;

export interface TileFrame {
  /** The index of the tile's photo among those of its day. */
  photoIndex: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Mosaic {
  photoCount: number;
  width: number;
  /** Puts the first large tile on the right. */
  isMirrored: boolean;
}

export interface VerticalRange {
  start: number;
  end: number;
}

function selectLastBlock(photoCount: number): Block {
  switch (photoCount % TILES_PER_REGULAR_BLOCK) {
    case 1:
      return photoCount === 1 ? BLOCKS.single : BLOCKS.staggered;
    case 2:
      return BLOCKS.pair;
    default:
      return BLOCKS.empty;
  }
}

function countRegularBlocks(photoCount: number): number {
  return (photoCount - selectLastBlock(photoCount).areas.length) / TILES_PER_REGULAR_BLOCK;
}

function countRowsAbove(blockIndex: number): number {
  const featuredCount = Math.ceil(blockIndex / FEATURED_INTERVAL);
  const plainCount = blockIndex - featuredCount;
  return featuredCount * BLOCKS.featured.rowCount + plainCount * BLOCKS.plain.rowCount;
}

function getCellSize(width: number): number {
  return (width + TILE_GAP) / COLUMN_COUNT;
}

/** Takes constant time. The height includes the gap under the last tiles. */
export function getMosaicHeight(photoCount: number, width: number): number {
  const regularRowCount = countRowsAbove(countRegularBlocks(photoCount));
  return (regularRowCount + selectLastBlock(photoCount).rowCount) * getCellSize(width);
}

function layOutBlock(mosaic: Mosaic, blockIndex: number): TileFrame[] {
  const isLast = blockIndex === countRegularBlocks(mosaic.photoCount);
  const isFeatured = !isLast && blockIndex % FEATURED_INTERVAL === 0;
  const regularBlock = isFeatured ? BLOCKS.featured : BLOCKS.plain;
  const { areas }: Block = isLast ? selectLastBlock(mosaic.photoCount) : regularBlock;
  const isOddFeaturedBlock = (blockIndex / FEATURED_INTERVAL) % 2 === 1;
  const isMirrored = isFeatured && isOddFeaturedBlock !== mosaic.isMirrored;
  const cellSize = getCellSize(mosaic.width);
  return areas.map(([column, row, columnSpan, rowSpan], areaIndex) => ({
    photoIndex: blockIndex * TILES_PER_REGULAR_BLOCK + areaIndex,
    left: (isMirrored ? COLUMN_COUNT - column - columnSpan : column) * cellSize,
    top: (countRowsAbove(blockIndex) + row) * cellSize,
    width: columnSpan * cellSize - TILE_GAP,
    height: rowSpan * cellSize - TILE_GAP,
  }));
}

/** Returns the tiles that intersect `range`, in a time that depends only on the size of `range`. */
export function layOutTiles(mosaic: Mosaic, { start, end }: VerticalRange): TileFrame[] {
  const cycleHeight = countRowsAbove(FEATURED_INTERVAL) * getCellSize(mosaic.width);
  const firstBlockIndex = Math.max(0, Math.floor(start / cycleHeight) - 1) * FEATURED_INTERVAL;
  const lastBlockIndex = Math.min(
    countRegularBlocks(mosaic.photoCount),
    Math.ceil(end / cycleHeight) * FEATURED_INTERVAL,
  );
  const tiles: TileFrame[] = [];
  for (let blockIndex = firstBlockIndex; blockIndex <= lastBlockIndex; blockIndex++) {
    tiles.push(...layOutBlock(mosaic, blockIndex));
  }
  return tiles.filter(({ top, height }) => top < end && top + height > start);
}
