import type { HttpResponse } from './file-transfer';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** A result of `createTargetPath`. */
  targetPath: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Writes responses to temporary files in native code. */
export interface FileDownloader {
  /** Creates a directory for `downloadId`, so that two downloads can have the same `fileName`. */
  createTargetPath(downloadId: string, fileName: string): Promise<string>;
  /**
   * Resolves for every HTTP status; only an error status has a `bodyText`. Rejects with
   * `ConnectionError` when the network fails or `signal` aborts. On a full phone it can resolve
   * without having written the file.
   */
  downloadFile(request: DownloadRequest): Promise<HttpResponse>;
  removeDownload(downloadId: string): Promise<void>;
  removeAllDownloads(): Promise<void>;
}
