import fs from 'node:fs/promises';
import path from 'node:path';
import { MEGABYTE } from '@homestow/contract';
import { extension } from 'mime-types';
import { getDocumentFormat, type DocumentFormat } from '../../media/document-format';
import { convertToPdf } from '../../media/libreoffice';
import { MediaQueue } from '../../media/media-queue';
import type { MediaTools } from '../../media/media-tools';
import { NoPreviewError } from '../../media/no-preview-error';
import { assertProgramInstalled } from '../../media/programs';
import type { ServerContext } from '../../server-context';
import type { FileItemRow } from '../files/file-item.model';
import { getIntactOriginalPath } from '../files/intact-original';

/** A PDF is loaded into memory whole, and a megabyte of text is hundreds of pages to lay out. */
const MAX_SIZE_BYTES: Record<DocumentFormat, number> = {
  pdf: 500 * MEGABYTE,
  office: 500 * MEGABYTE,
  text: 2 * MEGABYTE,
  table: 2 * MEGABYTE,
};

/** LibreOffice's profile, and the fonts that it embeds. */
const CONVERSION_OVERHEAD_BYTES = 20 * MEGABYTE;

/** Provides every kind of document as a PDF. */
export class DocumentConverter {
  private readonly conversionQueue = new MediaQueue(1);

  constructor(
    private readonly context: ServerContext,
    private readonly mediaTools: MediaTools,
  ) {}

  /** Returns the path of the original if it is a PDF, and else that of its cached conversion. */
  async ensurePdf(file: FileItemRow): Promise<string> {
    const format = getDocumentFormat(file.mimeType);
    if (format === undefined) {
      throw new NoPreviewError('undecodable');
    }
    if (file.sizeBytes > MAX_SIZE_BYTES[format]) {
      throw new NoPreviewError('too_large');
    }
    if (format === 'pdf') {
      return getIntactOriginalPath(this.context.dataDirectory, file);
    }
    return this.mediaTools.cache.ensureRendition({
      fileItemId: file.id,
      name: 'document.pdf',
      estimatedBytes: 2 * file.sizeBytes + CONVERSION_OVERHEAD_BYTES,
      queue: this.conversionQueue,
      priority: 'interactive',
      writeOutput: outputPath => this.convertFile(file, format, outputPath),
    });
  }

  private async convertFile(
    file: FileItemRow,
    format: DocumentFormat,
    outputPath: string,
  ): Promise<void> {
    await assertProgramInstalled('libreoffice');
    await this.mediaTools.cache.runInTemporaryDirectory(async directory => {
      const inputPath = await this.prepareInput(file, format, directory);
      await fs.rename(await convertToPdf(this.context, inputPath), outputPath);
    });
  }

  /** LibreOffice works on a copy, so it never opens an original or writes a lock file beside one. */
  private async prepareInput(
    file: FileItemRow,
    format: DocumentFormat,
    outputDirectory: string,
  ): Promise<string> {
    const inputPath = await getIntactOriginalPath(this.context.dataDirectory, file);
    if (format === 'office') {
      const copyPath = path.join(outputDirectory, `document.${extension(file.mimeType) || 'doc'}`);
      await fs.copyFile(inputPath, copyPath, fs.constants.COPYFILE_FICLONE);
      return copyPath;
    }
    return this.mediaTools.workerPool.runIsolatedTask('prepareTextDocument', {
      inputPath,
      outputDirectory,
      isTable: format === 'table',
    });
  }
}
