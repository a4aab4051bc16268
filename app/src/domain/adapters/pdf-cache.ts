/** The files that `PdfDocument` has downloaded. */
export interface PdfCache {
  clearDocuments(): Promise<void>;
}
