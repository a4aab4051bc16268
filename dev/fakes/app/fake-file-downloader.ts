import type {
  DownloadRequest,
  FileDownloader,
} from '../../../app/src/domain/adapters/file-downloader';
import type { HttpResponse } from '../../../app/src/domain/adapters/file-transfer';
import { ConnectionError } from '../../../app/src/domain/errors';
import type { FakeFileSystem } from './fake-file-system';

const DOWNLOAD_DIRECTORY = '/cache/downloads';

export class FakeFileDownloader implements FileDownloader {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createTargetPath(downloadId: string, fileName: string): Promise<string> {
    return `${DOWNLOAD_DIRECTORY}/${downloadId}/${fileName}`;
  }

  async downloadFile(request: DownloadRequest): Promise<HttpResponse> {
    const { url, headers, signal } = request;
    try {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        return { status: response.status, bodyText: await response.text() };
      }
      const content = await response.blob();
      request.onProgress(content.size);
      this.fileSystem.files.set(request.targetPath, content);
      return { status: response.status, bodyText: '' };
    } catch (error) {
      throw new ConnectionError('GET request failed or was aborted', { cause: error });
    }
  }

  async removeDownload(downloadId: string): Promise<void> {
    this.removeDirectory(`${DOWNLOAD_DIRECTORY}/${downloadId}`);
  }

  async removeAllDownloads(): Promise<void> {
    this.removeDirectory(DOWNLOAD_DIRECTORY);
  }

  private removeDirectory(directory: string): void {
    for (const filePath of this.fileSystem.files.keys()) {
      if (filePath.startsWith(`${directory}/`)) {
        this.fileSystem.files.delete(filePath);
      }
    }
  }
}
