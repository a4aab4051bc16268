import { getMosaicHeight, layOutTiles, TILE_GAP } from '../../src/domain/day-mosaic';
import {
  getScrubberOffset,
  layOutDays,
  layOutRoll,
  listYearMarks,
  mapScrollOffset,
} from '../../src/domain/roll-layout';

/** With this width, a cell of the mosaic is 10 points. */
const WIDTH = 120 - TILE_GAP;
const METRICS = { top: 0, width: WIDTH, monthHeaderHeight: 50, dayHeaderHeight: 44 };
const PHOTO_COUNTS = Array.from({ length: 40 }, (_value, index) => index + 1);

function layOutWholeDay(photoCount, isMirrored = false) {
  return layOutTiles({ photoCount, width: WIDTH, isMirrored }, { start: 0, end: Infinity });
}

/** Returns the distinct numbers of tiles that cover a cell of the mosaic. */
function listCoverCounts(photoCount, isMirrored) {
  const tiles = layOutWholeDay(photoCount, isMirrored);
  const coverCounts = new Set();
  for (let y = 5; y < getMosaicHeight(photoCount, WIDTH); y += 10) {
    const rowTiles = tiles.filter(({ top, height }) => top < y && y < top + height);
    for (let x = 5; x < WIDTH; x += 10) {
      coverCounts.add(rowTiles.filter(({ left, width }) => left < x && x < left + width).length);
    }
  }
  return [...coverCounts];
}

function createMonth(month, countsByDay) {
  const dayCounts = Array.from({ length: 31 }, (_value, index) => countsByDay[index + 1] ?? 0);
  return { month, dayCounts, count: dayCounts.reduce((sum, count) => sum + count) };
}

describe('the mosaic of a day', () => {
  it.each([false, true])('has no hole and no overlap when isMirrored is %s', isMirrored => {
    const coverCounts = PHOTO_COUNTS.flatMap(count => listCoverCounts(count, isMirrored));

    expect(new Set(coverCounts)).toEqual(new Set([1]));
  });

  it('has one tile for each photo, in order', () => {
    for (const photoCount of PHOTO_COUNTS) {
      const photoIndexes = layOutWholeDay(photoCount).map(tile => tile.photoIndex);

      expect(photoIndexes).toEqual([...Array(photoCount).keys()]);
    }
  });

  it('mixes tile sizes', () => {
    expect(layOutWholeDay(5).map(tile => tile.width)).toEqual([78, 38, 38, 58, 58]);
  });

  it('gives a range the same tiles as the whole day has there', () => {
    const range = { start: 10_015, end: 10_900 };
    const expectedTiles = layOutWholeDay(1_000).filter(
      ({ top, height }) => top < range.end && top + height > range.start,
    );

    const tiles = layOutTiles({ photoCount: 1_000, width: WIDTH, isMirrored: false }, range);

    expect(tiles).toEqual(expectedTiles);
  });
});

describe('the roll', () => {
  const MONTHS = [createMonth('2024-03', { 2: 1, 30: 2 }), createMonth('2019-05', { 4: 3 })];
  const layout = layOutRoll(MONTHS, METRICS);
  const layoutWithNewMonth = layOutRoll([createMonth('2024-04', { 1: 1 }), ...MONTHS], METRICS);

  it('stacks the days of a month under its header, newest first', () => {
    expect(layOutDays(layout.months[0], METRICS)).toEqual([
      { date: '2024-03-30', count: 2, top: 50, height: 104 },
      { date: '2024-03-02', count: 1, top: 154, height: 124 },
    ]);
  });

  it('keeps the same photos in view when newer ones arrive above them', () => {
    const offset = mapScrollOffset(layout, layoutWithNewMonth, layout.months[1].top + 70);

    expect(offset).toBe(layoutWithNewMonth.months[2].top + 70);
  });

  it('stays at the top when newer photos arrive there', () => {
    expect(mapScrollOffset(layout, layoutWithNewMonth, 0)).toBe(0);
  });
});

describe('the scrubber', () => {
  /** Twenty years in which months of one photo alternate with months of 900. */
  const layout = layOutRoll(
    Array.from({ length: 240 }, (_value, index) =>
      createMonth(new Date(Date.UTC(2024, 11 - index)).toISOString().slice(0, 7), {
        1: index % 2 === 0 ? 1 : 900,
      }),
    ),
    METRICS,
  );
  const maxOffset = layout.height - 700;

  it('stops at the top of every month on a track of 500 points', () => {
    const offsets = Array.from({ length: 501 }, (_value, point) =>
      getScrubberOffset(layout, maxOffset, point / 500),
    );

    expect([...new Set(offsets)]).toEqual([...layout.months.map(month => month.top), maxOffset]);
  });

  it('omits year marks that would overlap', () => {
    const years = listYearMarks(layout, maxOffset, 0.24).map(mark => mark.year);

    expect(years).toEqual(['2024', '2019', '2014', '2009']);
  });
});
