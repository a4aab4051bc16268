import {
  MAX_SINGLE_REQUEST_UPLOAD_BYTES,
  SECOND_MS,
  UPLOAD_CHUNK_BYTES,
  type CreateUploadRequest,
  type FileItem,
  type Upload,
} from '@homestow/contract';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';
import type {
  FileTransfer,
  HttpResponse,
  PutRangeRequest,
} from '../../domain/adapters/file-transfer';
import { isApiError, throwIfCancelled } from '../../domain/errors';
import { runWithLinkedAbort } from '../../domain/linked-abort';

const INACTIVITY_TIMEOUT_MS = 30 * SECOND_MS;

interface UploadTask {
  fileUri: string;
  request: CreateUploadRequest;
  /** Aborting stops the transfer. The drive keeps the bytes, so the same task resumes later. */
  signal: AbortSignal;
  /** The id from `onReserved` of an earlier attempt, whose last response may have been lost. */
  uploadId?: string;
  /** Completes before the first byte is sent. */
  onReserved?(uploadId: string): Promise<void>;
  onProgress(sentBytes: number): void;
}

/** The client of the resumable upload protocol, for backup and for manual uploads. */
export class UploadEngine {
  /** One transfer runs at a time, because iOS holds a request's whole body in memory. */
  private readonly transferMutex = new Mutex();

  constructor(
    private readonly apiClient: ApiClient,
    private readonly fileTransfer: FileTransfer,
    private readonly queryCache: QueryCache,
  ) {}

  /** Resolves once the drive has stored the file durably. A repeated call resumes the upload. */
  async uploadFile(task: UploadTask): Promise<FileItem> {
    throwIfCancelled(task.signal);
    let upload = (await this.findUpload(task.uploadId)) ?? (await this.reserveUpload(task));
    while (!upload.fileItem) {
      throwIfCancelled(task.signal);
      task.onProgress(upload.offset);
      upload =
        upload.offset < upload.sizeBytes
          ? await this.sendNextChunk(task, upload)
          : await this.requestCommit(upload);
    }
    this.queryCache.scheduleInvalidation('files');
    this.queryCache.scheduleInvalidation('account');
    return upload.fileItem;
  }

  /** Releases the reserved space. If the request fails, the drive does so when the upload expires. */
  async cancelUpload(uploadId: string): Promise<void> {
    await this.apiClient.delete(`/uploads/${uploadId}`).catch(() => undefined);
  }

  private async findUpload(uploadId: string | undefined): Promise<Upload | null> {
    try {
      return uploadId ? await this.apiClient.get<Upload>(`/uploads/${uploadId}`) : null;
    } catch (error) {
      if (isApiError(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  private async reserveUpload(task: UploadTask): Promise<Upload> {
    const upload = await this.apiClient.post<Upload>('/uploads', task.request, {
      isIdempotent: true,
    });
    await task.onReserved?.(upload.id);
    return upload;
  }

  /** An empty chunk at the end commits an empty file, and long-polls a commit that is running. */
  private requestCommit({ id, sizeBytes }: Upload): Promise<Upload> {
    return this.apiClient.put(`/uploads/${id}?offset=${sizeBytes}`);
  }

  private async sendNextChunk(task: UploadTask, upload: Upload): Promise<Upload> {
    const { id, offset, sizeBytes } = upload;
    const chunkBytes = sizeBytes > MAX_SINGLE_REQUEST_UPLOAD_BYTES ? UPLOAD_CHUNK_BYTES : sizeBytes;
    const endOffset = Math.min(offset + chunkBytes, sizeBytes);
    const chunk = {
      fileUri: task.fileUri,
      fileSizeBytes: sizeBytes,
      startOffset: offset,
      endOffset,
      signal: task.signal,
      onProgress: (sentBytes: number): void => task.onProgress(offset + sentBytes),
    };
    try {
      const nextUpload = await this.transferMutex.runExclusive(() =>
        this.apiClient.sendRequest<Upload>((baseUrl, headers, connectionSignal) => {
          const url = `${baseUrl}/uploads/${id}?offset=${offset}`;
          return this.putRangeWithTimeout({ ...chunk, url, headers }, connectionSignal);
        }),
      );
      if (nextUpload.offset < endOffset) {
        await this.apiClient.delete(`/uploads/${id}`);
        throw new Error(`source ended at offset ${nextUpload.offset}; sizeBytes is ${sizeBytes}`);
      }
      return nextUpload;
    } catch (error) {
      if (isApiError(error, 'offset_mismatch') && error.details.offset !== undefined) {
        return { ...upload, offset: error.details.offset };
      }
      throw error;
    }
  }

  /** Aborts the transfer when it makes no progress, which the native library never does. */
  private putRangeWithTimeout(
    request: PutRangeRequest,
    connectionSignal: AbortSignal,
  ): Promise<HttpResponse> {
    return runWithLinkedAbort([request.signal, connectionSignal], async abortController => {
      throwIfCancelled(request.signal);
      const abortTransfer = (): void => abortController.abort();
      let timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
      try {
        return await this.fileTransfer.putRange({
          ...request,
          signal: abortController.signal,
          onProgress: sentBytes => {
            clearTimeout(timer);
            timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
            request.onProgress(sentBytes);
          },
        });
      } catch (error) {
        throwIfCancelled(request.signal);
        throw error;
      } finally {
        clearTimeout(timer);
      }
    });
  }
}
