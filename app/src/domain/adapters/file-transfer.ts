export interface HttpResponse {
  status: number;
  bodyText: string;
}

export interface PutRangeRequest {
  url: string;
  headers: Record<string, string>;
  /** A file path, or a `content://` URI on Android. */
  fileUri: string;
  fileSizeBytes: number;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
  signal: AbortSignal;
  /** `sentBytes` counts from `startOffset`. */
  onProgress(sentBytes: number): void;
}

/** Reads and sends files in native code. Their bytes never pass through JavaScript. */
export interface FileTransfer {
  /** Returns the SHA-256 in hexadecimal. */
  hashFile(fileUri: string): Promise<string>;
  getFileSize(fileUri: string): Promise<number>;
  /**
   * Resolves for every HTTP status. Rejects with `ConnectionError` when the network fails or
   * `signal` aborts. It has no timeout, and sends an empty body if the file is missing.
   */
  putRange(request: PutRangeRequest): Promise<HttpResponse>;
}
