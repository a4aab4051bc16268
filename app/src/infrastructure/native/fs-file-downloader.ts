import * as fs from '@dr.pogodin/react-native-fs';
import { DAY_MS, SECOND_MS } from '@homestow/contract';
import type { DownloadRequest, FileDownloader } from '../../domain/adapters/file-downloader';
import type { HttpResponse } from '../../domain/adapters/file-transfer';
import { ConnectionError } from '../../domain/errors';
import { getTemporaryPath, removeFile } from './file-system';

// On Android, react-native-share can expose only files in the cache directory.
const DOWNLOAD_DIRECTORY = getTemporaryPath('downloads');

const DOWNLOAD_OPTIONS = {
  cacheable: false,
  progressInterval: 250,
  connectionTimeout: 10 * SECOND_MS,
  readTimeout: 30 * SECOND_MS,
  // iOS applies this limit on the total time, one hour by default, in the foreground too.
  backgroundTimeout: 7 * DAY_MS,
};

export class FsFileDownloader implements FileDownloader {
  async createTargetPath(downloadId: string, fileName: string): Promise<string> {
    await fs.mkdir(`${DOWNLOAD_DIRECTORY}/${downloadId}`);
    return `${DOWNLOAD_DIRECTORY}/${downloadId}/${fileName}`;
  }

  downloadFile(request: DownloadRequest): Promise<HttpResponse> {
    const { signal } = request;
    return new Promise((resolve, reject) => {
      const job = fs.downloadFile({
        ...DOWNLOAD_OPTIONS,
        fromUrl: request.url,
        toFile: request.targetPath,
        headers: request.headers,
        progress: ({ bytesWritten }) => request.onProgress(bytesWritten),
        // On iOS an interrupted download calls only this, and its promise never settles.
        resumable: () => rejectDownload(),
      });

      function rejectDownload(cause?: unknown): void {
        signal.removeEventListener('abort', stopDownload);
        reject(new ConnectionError('GET request failed or was aborted', { cause }));
      }

      function stopDownload(): void {
        fs.stopDownload(job.jobId);
        rejectDownload();
      }

      signal.addEventListener('abort', stopDownload);
      job.promise.then(({ statusCode, body }) => {
        signal.removeEventListener('abort', stopDownload);
        resolve({ status: statusCode, bodyText: body ?? '' });
      }, rejectDownload);
    });
  }

  removeDownload(downloadId: string): Promise<void> {
    return removeFile(`${DOWNLOAD_DIRECTORY}/${downloadId}`);
  }

  removeAllDownloads(): Promise<void> {
    return removeFile(DOWNLOAD_DIRECTORY);
  }
}
