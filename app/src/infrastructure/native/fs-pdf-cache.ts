import type { PdfCache } from '../../domain/adapters/pdf-cache';
import { getTemporaryPath, removeFile } from './file-system';

export const PDF_DIRECTORY_NAME = 'pdf';

export class FsPdfCache implements PdfCache {
  clearDocuments(): Promise<void> {
    return removeFile(getTemporaryPath(PDF_DIRECTORY_NAME));
  }
}
