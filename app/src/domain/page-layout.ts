import type { PreviewPage } from '@homestow/contract';
import { findSectionIndex, type Section } from './roll-layout';

/** `height` includes the gap above the page. */
export interface PageSection extends Section {
  url: string;
}

export function layOutPages(pages: PreviewPage[], pageWidth: number, gap: number): PageSection[] {
  const sections: PageSection[] = [];
  let top = 0;
  for (const page of pages) {
    const height = gap + (pageWidth * page.height) / page.width;
    sections.push({ url: page.url, top, height });
    top += height;
  }
  return sections;
}

/**
 * The measured line moves from the top of the viewport to its bottom as the document scrolls, so
 * the count runs from the first page to the last even where several pages fit on the screen.
 */
export function findPageNumber(
  sections: PageSection[],
  scrollOffset: number,
  maxScrollOffset: number,
): number {
  const lastSection = sections[sections.length - 1];
  if (!lastSection || maxScrollOffset <= 0) {
    return 1;
  }
  const documentHeight = lastSection.top + lastSection.height;
  return findSectionIndex(sections, (scrollOffset / maxScrollOffset) * documentHeight) + 1;
}
