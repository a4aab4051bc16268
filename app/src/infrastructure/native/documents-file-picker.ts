import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../../domain/adapters/file-picker';
import { removeFile } from './file-system';

// The system may empty the cache directory while an upload waits for the drive.
const COPY_DIRECTORY = `${fs.DocumentDirectoryPath}/uploads`;
const DEFAULT_FILE_NAME = 'file';

/** On Android, `keepLocalCopy` reports an empty file as this error. */
const EMPTY_FILE_ERROR = 'No data was copied to the destination file';

export class DocumentsFilePicker implements FilePicker {
  async pickFiles(): Promise<PickedFile[]> {
    try {
      const documents = await pick({ allowMultiSelection: true, allowVirtualFiles: true });
      return documents.map(document => this.createPickedFile(document));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  }

  getCopyUri(copyId: string): string {
    return `${COPY_DIRECTORY}/${copyId}`;
  }

  removeCopy(copyId: string): Promise<void> {
    return removeFile(this.getCopyUri(copyId));
  }

  private createPickedFile(document: DocumentPickerResponse): PickedFile {
    // A virtual file, such as an online document, has bytes only once it is exported.
    const exportFormat = document.isVirtual ? document.convertibleToMimeTypes?.[0] : undefined;
    const name = document.name ?? DEFAULT_FILE_NAME;
    return {
      name: exportFormat?.extension ? `${name}.${exportFormat.extension}` : name,
      mimeType: exportFormat?.mimeType ?? document.type,
      sizeBytes: document.size,
      keepCopy: copyId => this.keepCopy(document, copyId, exportFormat?.mimeType),
    };
  }

  private async keepCopy(
    { uri, size }: DocumentPickerResponse,
    copyId: string,
    convertVirtualFileToType: string | undefined,
  ): Promise<void> {
    await fs.mkdir(COPY_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: copyId, convertVirtualFileToType }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      // The library puts each copy in a new directory with a random name.
      const temporaryPath = decodeURIComponent(copy.localUri);
      await fs.moveFile(temporaryPath, this.getCopyUri(copyId));
      await removeFile(temporaryPath.slice(0, temporaryPath.lastIndexOf('/')));
    } else if (size === 0 && copy.copyError === EMPTY_FILE_ERROR) {
      await fs.writeFile(this.getCopyUri(copyId), '');
    } else {
      throw new Error(`keepLocalCopy failed for copyId ${copyId}`);
    }
  }
}
