import BlobUtil from 'react-native-blob-util';
import type {
  FileTransfer,
  HttpResponse,
  PutRangeRequest,
} from '../../domain/adapters/file-transfer';
import { ConnectionError } from '../../domain/errors';
import { readPathSize, removePath } from './blob-util-files';
import { getTemporaryPath, hashFilePath, readFileSize } from './file-system';

const PROGRESS_INTERVAL_MS = 250;

async function putFile(request: PutRangeRequest, bodyUri: string): Promise<HttpResponse> {
  const { url, signal, onProgress } = request;
  if (signal.aborted) {
    throw new ConnectionError('signal aborted before the PUT request started');
  }
  const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
  const task = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(bodyUri));
  const cancelTask = (): void => {
    void task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task.uploadProgress({ interval: PROGRESS_INTERVAL_MS }, onProgress);
    return { status: response.info().status, bodyText: await response.text() };
  } catch (error) {
    throw new ConnectionError('PUT request failed or was aborted', { cause: error });
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function isContentUri(fileUri: string): boolean {
  return fileUri.startsWith('content://');
}

export class BlobUtilFileTransfer implements FileTransfer {
  constructor(private readonly isExportingVideo: () => boolean) {}

  hashFile(fileUri: string): Promise<string> {
    // react-native-fs cannot hash a content:// URI, and is blocked while it exports a video.
    return isContentUri(fileUri) || this.isExportingVideo()
      ? BlobUtil.fs.hash(fileUri, 'sha256')
      : hashFilePath(fileUri);
  }

  getFileSize(fileUri: string): Promise<number> {
    return isContentUri(fileUri) ? readFileSize(fileUri) : readPathSize(fileUri);
  }

  async putRange(request: PutRangeRequest): Promise<HttpResponse> {
    const { fileUri, fileSizeBytes, startOffset, endOffset } = request;
    if (startOffset === 0 && endOffset === fileSizeBytes) {
      return putFile(request, fileUri);
    }
    // One transfer runs at a time, so with a fixed name a terminated app leaves at most one chunk.
    const chunkPath = getTemporaryPath('upload-chunk');
    await removePath(chunkPath);
    try {
      await BlobUtil.fs.slice(fileUri, chunkPath, startOffset, endOffset);
      // On iOS `slice` ignores write errors. A short chunk would make the caller discard the upload.
      const chunkBytes = await readPathSize(chunkPath);
      if (chunkBytes !== endOffset - startOffset) {
        throw new Error(`the chunk has ${chunkBytes} bytes; expected ${endOffset - startOffset}`);
      }
      return await putFile(request, chunkPath);
    } finally {
      await removePath(chunkPath);
    }
  }
}
