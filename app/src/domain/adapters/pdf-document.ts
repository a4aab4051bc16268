/** A scrolling, zoomable PDF that fills its parent. It is downloaded whole and then cached. */
export interface PdfDocumentProps {
  /** Names the file in the phone's cache. */
  fileItemId: string;
  /** Null: show the cached file, if there is one, and send no request. */
  request: { url: string; headers: Record<string, string> } | null;
  backgroundColor: string;
  /** Also called for the first page, once the document is shown. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  /** The download failed, or the file is damaged or has a password. */
  onError(): void;
}
