import fs from 'node:fs/promises';
import type { PDFiumDocument, PDFiumLibrary, PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { NoPreviewError } from '../no-preview-error';

/** The longer side of a page image: 188 dpi for A4, which leaves room to zoom on a phone. */
const PAGE_DIMENSION = 2200;

export interface PageSize {
  width: number;
  height: number;
}

export interface RenderPageInput extends PageSize {
  inputPath: string;
  outputPath: string;
  pageIndex: number;
}

let library: Promise<PDFiumLibrary> | undefined;

async function openDocument(filePath: string): Promise<PDFiumDocument> {
  library ??= import('@hyzyla/pdfium').then(pdfium => pdfium.PDFiumLibrary.init());
  try {
    return await (await library).loadDocument(await fs.readFile(filePath));
  } catch (error) {
    throw /password required/i.test(String(error))
      ? new NoPreviewError('password_protected')
      : error;
  }
}

async function readPageSize(page: PDFiumPage): Promise<PageSize> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  // Only render() releases a page's memory, and an empty bitmap makes it skip the drawing.
  await page.render({ width: 0, height: 0 });
  // A damaged page reports a size of zero. It gets a blank image, and the others stay readable.
  const scale = PAGE_DIMENSION / Math.max(originalWidth, originalHeight, 1);
  return {
    width: Math.round(originalWidth * scale) || PAGE_DIMENSION,
    height: Math.round(originalHeight * scale) || PAGE_DIMENSION,
  };
}

/** Returns the size in pixels at which each page is rendered, after the page's own rotation. */
export async function readPdfPageSizes(filePath: string): Promise<PageSize[]> {
  const document = await openDocument(filePath);
  try {
    const pageSizes: PageSize[] = [];
    for (const page of document.pages()) {
      pageSizes.push(await readPageSize(page));
    }
    if (pageSizes.length === 0) {
      throw new NoPreviewError('undecodable');
    }
    return pageSizes;
  } finally {
    document.destroy();
  }
}

export async function renderPdfPage(input: RenderPageInput): Promise<void> {
  const { inputPath, outputPath, pageIndex, width, height } = input;
  const document = await openDocument(inputPath);
  try {
    const page = document.getPage(pageIndex);
    const { data } = await page.render({ width, height, renderFormFields: true });
    const image = sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
    await fs.writeFile(outputPath, await image.jpeg({ quality: 85 }).toBuffer());
  } finally {
    document.destroy();
  }
}
