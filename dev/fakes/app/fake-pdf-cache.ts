import type { PdfCache } from '../../../app/src/domain/adapters/pdf-cache';

export class FakePdfCache implements PdfCache {
  /** A local URI for each file id that has been downloaded. */
  readonly documents = new Map<string, string>();

  async clearDocuments(): Promise<void> {
    this.documents.clear();
  }
}
