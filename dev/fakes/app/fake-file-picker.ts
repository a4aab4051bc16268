import type { FilePicker, PickedFile } from '../../../app/src/domain/adapters/file-picker';
import type { FakeFileSystem } from './fake-file-system';

export class FakeFilePicker implements FilePicker {
  /** Stands for the user's choice. The default cancels the picker. */
  chooseFiles: () => Promise<File[]> = async () => [];
  /** The names of the files whose copy fails, as that of a cloud file does without a network. */
  readonly unreadableNames = new Set<string>();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickFiles(): Promise<PickedFile[]> {
    return (await this.chooseFiles()).map(file => ({
      name: file.name,
      mimeType: file.type || null,
      sizeBytes: file.size,
      keepCopy: async copyId => {
        if (this.unreadableNames.has(file.name)) {
          throw new Error(`keepLocalCopy failed for copyId ${copyId}`);
        }
        this.fileSystem.files.set(this.getCopyUri(copyId), file);
      },
    }));
  }

  getCopyUri(copyId: string): string {
    return `/documents/uploads/${copyId}`;
  }

  async removeCopy(copyId: string): Promise<void> {
    this.fileSystem.files.delete(this.getCopyUri(copyId));
  }
}
