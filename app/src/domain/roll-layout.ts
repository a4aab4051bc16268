import type { PhotoMonth } from '@homestow/contract';
import { getMosaicHeight, type VerticalRange } from './day-mosaic';

/** With fewer months than this, the scrubber also stops inside each month. */
const MIN_SCRUBBER_STOPS = 60;

export interface RollMetrics {
  /** The height of the content above the first month. */
  top: number;
  width: number;
  monthHeaderHeight: number;
  dayHeaderHeight: number;
}

export interface PhotoDay {
  /** `YYYY-MM-DD`. */
  date: string;
  count: number;
}

/** A vertical extent in the scrolled content. It includes the section's header. */
export interface Section {
  top: number;
  height: number;
}

export type MonthSection = PhotoMonth & Section;
export type DaySection = PhotoDay & Section;

/** The geometry depends only on counts, so it is exact before any photo is loaded. */
export interface RollLayout {
  metrics: RollMetrics;
  months: MonthSection[];
  height: number;
}

/** Returns the days that have photos, newest first. */
export function listDays({ month, dayCounts }: PhotoMonth): PhotoDay[] {
  return dayCounts
    .flatMap((count, index) =>
      count > 0 ? { date: `${month}-${String(index + 1).padStart(2, '0')}`, count } : [],
    )
    .reverse();
}

function getDayHeight(count: number, metrics: RollMetrics): number {
  return count > 0 ? metrics.dayHeaderHeight + getMosaicHeight(count, metrics.width) : 0;
}

/** Takes time linear in the number of months, whatever the number of photos. */
export function layOutRoll(photoMonths: PhotoMonth[], metrics: RollMetrics): RollLayout {
  const months: MonthSection[] = [];
  let { top } = metrics;
  for (const month of photoMonths) {
    const height = month.dayCounts.reduce(
      (sum, count) => sum + getDayHeight(count, metrics),
      metrics.monthHeaderHeight,
    );
    months.push({ ...month, top, height });
    top += height;
  }
  return { metrics, months, height: top };
}

export function layOutDays(month: MonthSection, metrics: RollMetrics): DaySection[] {
  const days: DaySection[] = [];
  let top = month.top + metrics.monthHeaderHeight;
  for (const day of listDays(month)) {
    const height = getDayHeight(day.count, metrics);
    days.push({ ...day, top, height });
    top += height;
  }
  return days;
}

export function selectSections<Item extends Section>(
  sections: Item[],
  { start, end }: VerticalRange,
): Item[] {
  return sections.filter(({ top, height }) => top < end && top + height > start);
}

/** An offset outside the sections gives the index of the nearest one. */
export function findSectionIndex(sections: Section[], offset: number): number {
  // A scroll view rounds its offset to whole pixels.
  const index = sections.findIndex(({ top, height }) => offset + 1 < top + height);
  return index === -1 ? sections.length - 1 : index;
}

/** Returns the offset in `layout` of the content that `offset` showed in `previousLayout`. */
export function mapScrollOffset(
  previousLayout: RollLayout,
  layout: RollLayout,
  offset: number,
): number {
  const previousMonth = previousLayout.months[findSectionIndex(previousLayout.months, offset)];
  const previousDays = previousMonth ? layOutDays(previousMonth, previousLayout.metrics) : [];
  const previousDay = previousDays[findSectionIndex(previousDays, offset)];
  // At the top of the roll, new photos must come into view.
  if (!previousDay || offset <= previousLayout.metrics.top) {
    return offset;
  }
  const day = layout.months
    .filter(({ month }) => month <= previousDay.date)
    .slice(0, 2)
    .flatMap(month => layOutDays(month, layout.metrics))
    .find(({ date }) => date <= previousDay.date);
  if (!day) {
    return layout.height;
  }
  return day.date === previousDay.date
    ? day.top + Math.min(offset - previousDay.top, day.height)
    : day.top - layout.metrics.monthHeaderHeight;
}

/** Returns the number of months above `offset`, with a fraction for the month that contains it. */
function countMonthsAbove({ months }: RollLayout, offset: number): number {
  const index = findSectionIndex(months, offset);
  const month = months[index];
  return month ? index + Math.max(0, (offset - month.top) / month.height) : 0;
}

/** Every month has an equal share of the scrubber, so that one with few photos can be reached. */
export function getScrubberFraction(layout: RollLayout, maxOffset: number, offset: number): number {
  return Math.min(1, countMonthsAbove(layout, offset) / countMonthsAbove(layout, maxOffset) || 0);
}

/** The inverse of `getScrubberFraction`, rounded to a stop. The top of each month is a stop. */
export function getScrubberOffset(layout: RollLayout, maxOffset: number, fraction: number): number {
  if (fraction <= 0) {
    return 0;
  }
  const stopsPerMonth = Math.ceil(MIN_SCRUBBER_STOPS / layout.months.length);
  const stopIndex = Math.floor(fraction * countMonthsAbove(layout, maxOffset) * stopsPerMonth);
  const month = layout.months[Math.floor(stopIndex / stopsPerMonth)];
  return month && fraction < 1
    ? month.top + (month.height * (stopIndex % stopsPerMonth)) / stopsPerMonth
    : maxOffset;
}

/** Returns where each year starts on the scrubber, without marks closer than `minSpacing`. */
export function listYearMarks(
  layout: RollLayout,
  maxOffset: number,
  minSpacing: number,
): { year: string; fraction: number }[] {
  let previousFraction = -Infinity;
  return layout.months.flatMap(({ month, top }, index) => {
    const year = month.slice(0, 4);
    if (layout.months[index - 1]?.month.startsWith(year)) {
      return [];
    }
    const fraction = getScrubberFraction(layout, maxOffset, top);
    if (fraction - previousFraction < minSpacing) {
      return [];
    }
    previousFraction = fraction;
    return { year, fraction };
  });
}
