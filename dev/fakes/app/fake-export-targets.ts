import type { GalleryWriter } from '../../../app/src/domain/adapters/gallery-writer';
import type { ShareSheet } from '../../../app/src/domain/adapters/share-sheet';
import type { FakeFileSystem } from './fake-file-system';

/** Records the files that leave the app. */
class FakeExportTarget {
  readonly receivedFiles: File[] = [];
  onFileReceived?: (file: File) => void;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  protected receiveFile(filePath: string): void {
    const name = filePath.slice(filePath.lastIndexOf('/') + 1);
    const file = new File([this.fileSystem.readFile(filePath)], name);
    this.receivedFiles.push(file);
    this.onFileReceived?.(file);
  }
}

export class FakeGalleryWriter extends FakeExportTarget implements GalleryWriter {
  isPermissionGranted = true;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async saveFile(filePath: string): Promise<void> {
    if (!this.isPermissionGranted) {
      throw new Error('Access to photo library was denied');
    }
    this.receiveFile(filePath);
  }
}

export class FakeShareSheet extends FakeExportTarget implements ShareSheet {
  readonly sharedUrls: string[] = [];

  async shareFiles(filePaths: string[]): Promise<void> {
    filePaths.forEach(filePath => this.receiveFile(filePath));
  }

  async shareUrl(url: string): Promise<void> {
    this.sharedUrls.push(url);
  }
}
