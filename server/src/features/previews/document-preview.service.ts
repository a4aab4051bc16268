import fs from 'node:fs/promises';
import { MEGABYTE, SECOND_MS, type DocumentPreview } from '@homestow/contract';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../http/api-error';
import { MediaQueue } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import type { PageSize } from '../../media/worker/pdf-renderer';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { DocumentConverter } from './document-converter';
import { createRenderingError } from './rendering-error';

const PAGE_SIZES_NAME = 'pages.json';

/** Renders the pages of a document on demand, and caches them. The caller checks access. */
export class DocumentPreviewService {
  private readonly converter: DocumentConverter;
  private readonly pageQueue = new MediaQueue(1);
  /** A job can fail between two polls. Without its error, the next poll would start it again. */
  private readonly unreportedFailures = new LRUCache<string, Error>({
    max: 100,
    ttl: 30 * SECOND_MS,
  });

  constructor(
    private readonly context: ServerContext,
    private readonly mediaTools: MediaTools,
  ) {
    this.converter = new DocumentConverter(context, mediaTools);
  }

  /**
   * Returns undefined if the conversion takes longer than a request can wait; it continues, and the
   * caller polls. The URL of a page is `<pagesPath>/<pageNumber>`.
   */
  async pollPreview(file: FileItemRow, pagesPath: string): Promise<DocumentPreview | undefined> {
    const result =
      this.unreportedFailures.get(file.id) ??
      (await this.context.tasks.waitUntilDeadline('convert document', this.settlePageSizes(file)));
    if (result instanceof Error) {
      this.unreportedFailures.delete(file.id);
      throw result;
    }
    const pages = result?.map((size, index) => ({ url: `${pagesPath}/${index + 1}`, ...size }));
    return pages && { pageCount: pages.length, pages };
  }

  /** Returns the path of a page's JPEG. The first `pageNumber` is 1. */
  async getPagePath(file: FileItemRow, pageNumber: number): Promise<string> {
    const { workerPool } = this.mediaTools;
    const pageIndex = pageNumber - 1;
    const pageSize = (await this.getPageSizes(file))[pageIndex];
    if (!pageSize) {
      throw new ApiError('not_found', `fileItemId ${file.id} has no pageNumber ${pageNumber}`);
    }
    return this.ensureDerivative(file, `page-${pageNumber}.jpg`, (inputPath, outputPath) =>
      workerPool.runIsolatedTask('renderPdfPage', {
        inputPath,
        outputPath,
        pageIndex,
        ...pageSize,
      }),
    );
  }

  private settlePageSizes(file: FileItemRow): Promise<PageSize[] | Error> {
    return this.getPageSizes(file).catch((error: Error) => {
      this.unreportedFailures.set(file.id, error);
      return error;
    });
  }

  private async getPageSizes(file: FileItemRow): Promise<PageSize[]> {
    const { workerPool } = this.mediaTools;
    const sizesPath = await this.ensureDerivative(
      file,
      PAGE_SIZES_NAME,
      async (pdfPath, outputPath) => {
        const pageSizes = await workerPool.runIsolatedTask('readPdfPageSizes', pdfPath);
        await fs.writeFile(outputPath, JSON.stringify(pageSizes));
      },
    );
    return JSON.parse(await fs.readFile(sizesPath, 'utf8'));
  }

  /** Returns the path of a rendition that `writeOutput` derives from the document's PDF. */
  private async ensureDerivative(
    file: FileItemRow,
    name: string,
    writeOutput: (pdfPath: string, outputPath: string) => Promise<void>,
  ): Promise<string> {
    const { cache } = this.mediaTools;
    try {
      const cachedPath = await cache.findRendition(file.id, name);
      if (cachedPath) {
        return cachedPath;
      }
      // The conversion runs outside `pageQueue`, so it does not delay other documents' pages.
      const pdfPath = await this.converter.ensurePdf(file);
      return await cache.ensureRendition({
        fileItemId: file.id,
        name,
        estimatedBytes: 2 * MEGABYTE,
        queue: this.pageQueue,
        priority: 'interactive',
        writeOutput: outputPath => writeOutput(pdfPath, outputPath),
      });
    } catch (error) {
      throw createRenderingError(error, file.id, this.context.logger);
    }
  }
}
