import type { FileItem } from '@homestow/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../data/api-client';
import { readPages } from '../../data/read-pages';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import { reportUnexpectedError } from '../../domain/crash-report';
import { getDownloadName, isGalleryFile } from '../../domain/download-name';
import { ConnectionError, throwIfCancelled } from '../../domain/errors';
import { runWithLinkedAbort } from '../../domain/linked-abort';
import type { FileService } from './file.service';

/** `phone` puts photos and videos in the gallery, and hands other files to the share sheet. */
export type DownloadDestination = 'phone' | 'shareSheet';

export interface DownloadProgress {
  fileName: string;
  /** Counts from 1; 0 while the directories are being listed. */
  fileNumber: number;
  fileCount: number;
  receivedBytes: number;
  totalBytes: number;
}

export interface DownloadJob {
  id: number;
  destination: DownloadDestination;
  progressStore: StoreApi<DownloadProgress>;
  controller: AbortController;
}

interface DownloadResult {
  galleryCount: number;
  failedFiles: FileItem[];
  /** The cause of the last failure. */
  error?: unknown;
}

export class GalleryPermissionError extends Error {
  override readonly name = 'GalleryPermissionError';
}

export class DownloadService {
  readonly store = createStore<{ jobs: DownloadJob[] }>(() => ({ jobs: [] }));
  private nextJobId = 1;

  constructor(
    private readonly adapters: AppAdapters,
    private readonly apiClient: ApiClient,
    private readonly fileService: FileService,
  ) {}

  /** A directory among `items` stands for all the files below it. */
  startDownload(
    items: FileItem[],
    destination: DownloadDestination,
  ): { job: DownloadJob; result: Promise<DownloadResult> } {
    const progressStore = createStore<DownloadProgress>(() => ({
      fileName: items[0]?.name ?? '',
      fileNumber: 0,
      fileCount: 0,
      receivedBytes: 0,
      totalBytes: 0,
    }));
    const controller = new AbortController();
    const job = { id: this.nextJobId++, destination, progressStore, controller };
    this.store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
    return { job, result: this.runJob(job, items) };
  }

  stop(): void {
    this.store.getState().jobs.forEach(job => job.controller.abort());
  }

  /** Another app may read a shared file late, so it is kept until the next start or sign-out. */
  removeTemporaryFiles(): Promise<void> {
    return this.adapters.fileDownloader.removeAllDownloads();
  }

  private async runJob(job: DownloadJob, items: FileItem[]): Promise<DownloadResult> {
    const { sharePaths, ...result } = await this.expandDirectories(items, job.controller.signal)
      .then(files => this.downloadFiles(job, files))
      .finally(() =>
        this.store.setState(({ jobs }) => ({ jobs: jobs.filter(other => other !== job) })),
      );
    throwIfCancelled(job.controller.signal);
    if (sharePaths.length > 0) {
      await this.adapters.shareSheet.shareFiles(sharePaths);
    }
    return result;
  }

  private async expandDirectories(items: FileItem[], signal: AbortSignal): Promise<FileItem[]> {
    const groups = [items.filter(item => !item.isFolder)];
    for (const directory of items.filter(item => item.isFolder)) {
      throwIfCancelled(signal);
      const children = await readPages((cursor, limit) =>
        this.fileService.listFiles({ parentId: directory.id }, cursor, limit),
      );
      groups.push(await this.expandDirectories(children.items, signal));
    }
    return groups.flat();
  }

  /** A file that fails does not stop the others; a lost connection does. */
  private async downloadFiles(
    job: DownloadJob,
    files: FileItem[],
  ): Promise<DownloadResult & { sharePaths: string[] }> {
    const { galleryWriter, fileDownloader } = this.adapters;
    const goesToGallery = (file: FileItem): boolean =>
      job.destination === 'phone' && isGalleryFile(file);
    if (files.some(goesToGallery) && !(await galleryWriter.requestPermission())) {
      throw new GalleryPermissionError('the app may not add to the photo library');
    }
    const result: DownloadResult = { galleryCount: 0, failedFiles: [] };
    const sharePaths: string[] = [];
    const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    job.progressStore.setState({ fileCount: files.length, totalBytes });

    for (const [index, file] of files.entries()) {
      const downloadId = `${job.id}-${index}`;
      job.progressStore.setState({ fileName: file.name, fileNumber: index + 1 });
      try {
        const filePath = await this.downloadFile(job, file, downloadId);
        if (goesToGallery(file)) {
          await galleryWriter.saveFile(filePath, file.category === 'video' ? 'video' : 'photo');
          await fileDownloader.removeDownload(downloadId);
          result.galleryCount++;
        } else {
          sharePaths.push(filePath);
        }
      } catch (error) {
        await fileDownloader.removeDownload(downloadId);
        throwIfCancelled(job.controller.signal);
        reportUnexpectedError(this.adapters.crashReporter, error);
        result.error = error;
        if (error instanceof ConnectionError) {
          result.failedFiles = result.failedFiles.concat(files.slice(index));
          break;
        }
        result.failedFiles.push(file);
      }
    }
    return { ...result, sharePaths };
  }

  private async downloadFile(
    { controller: { signal }, progressStore }: DownloadJob,
    file: FileItem,
    downloadId: string,
  ): Promise<string> {
    const { fileDownloader, fileTransfer } = this.adapters;
    const targetPath = await fileDownloader.createTargetPath(downloadId, getDownloadName(file));
    const startBytes = progressStore.getState().receivedBytes;
    const onProgress = (fileBytes: number): void =>
      progressStore.setState({ receivedBytes: startBytes + fileBytes });

    await this.apiClient.sendRequest(async (baseUrl, headers, connectionSignal) => {
      throwIfCancelled(signal);
      const url = `${baseUrl}/files/${file.id}/stream`;
      const download = runWithLinkedAbort([signal, connectionSignal], controller =>
        fileDownloader.downloadFile({
          url,
          headers,
          targetPath,
          onProgress,
          signal: controller.signal,
        }),
      );
      // A cancellation must not count as a failure of the connection.
      const response = await download.finally(() => throwIfCancelled(signal));
      // The body of a successful response is in the file, so the client has nothing to parse.
      return response.status === 200 ? { status: 204, bodyText: '' } : response;
    });

    const storedBytes = await fileTransfer.getFileSize(targetPath);
    if (storedBytes !== file.sizeBytes) {
      throw new Error(`the download has ${storedBytes} bytes; sizeBytes is ${file.sizeBytes}`);
    }
    onProgress(storedBytes);
    return targetPath;
  }
}
