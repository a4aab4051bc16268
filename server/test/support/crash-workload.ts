import { getSuccessBody } from './test-client';

const MAX_FILE_BYTES = 200_000;
const CHUNK_BYTES = 120_000;
const MAX_STORED_FILES = 4;

/**
 * One client's seeded sequence of uploads, moves and deletes. It tracks the `locations` at which
 * each file may be: `absent`, `trash`, `root` or a directory's id. There is one after a response,
 * and there are several while a request is unanswered.
 */
export class CrashWorkload {
  files = [];
  private interruptedUpload = null;
  private directoryId = null;
  private fileCount = 0;

  constructor(
    private readonly client,
    private readonly random,
  ) {}

  /** Runs until a request gets no response, and returns the name of that operation. */
  async runUntilDisconnect() {
    for (;;) {
      const [operationName, file] = this.selectOperation();
      try {
        await this[operationName](file);
      } catch (error) {
        // fetch() rejects with a TypeError whose cause is the socket's error.
        if (error instanceof TypeError && error.cause) {
          return operationName;
        }
        throw error;
      }
    }
  }

  async uploadFile(file = this.createFile()) {
    this.files.push(file);
    this.interruptedUpload = file;
    file.locations = ['absent', 'root'];
    let upload = getSuccessBody(await this.client.createUpload(file.name, file.content));
    while (!upload.fileItem) {
      const chunk = file.content.subarray(upload.offset, upload.offset + CHUNK_BYTES);
      upload = getSuccessBody(await this.client.sendChunk(upload.id, upload.offset, chunk));
    }
    Object.assign(file, { id: upload.fileItem.id, locations: ['root'] });
    this.interruptedUpload = null;
  }

  async moveFile(file) {
    this.directoryId ??= getSuccessBody(await this.client.post('/files', { name: 'Directory' })).id;
    const parentId = file.locations[0] === this.directoryId ? null : this.directoryId;
    await this.changeLocation([file], parentId ?? 'root', () =>
      this.client.patch(`/files/${file.id}`, { parentId }),
    );
  }

  async deleteFile(file) {
    await this.deleteItem(file.id, [file]);
  }

  async deleteDirectory() {
    const { directoryId } = this;
    this.directoryId = null;
    await this.deleteItem(
      directoryId,
      this.files.filter(file => file.locations[0] === directoryId),
    );
  }

  async emptyTrash() {
    const trashedFiles = this.files.filter(file => file.locations[0] === 'trash');
    await this.changeLocation(trashedFiles, 'absent', () => this.client.delete('/trash'));
  }

  private async deleteItem(id, files) {
    await this.changeLocation(files, 'trash', () => this.client.delete(`/files/${id}`));
    await this.changeLocation(files, 'absent', () =>
      this.client.post('/trash/purge', { fileItemIds: [id] }),
    );
  }

  private async changeLocation(files, location, sendRequest) {
    files.forEach(file => file.locations.push(location));
    getSuccessBody(await sendRequest());
    files.forEach(file => (file.locations = [location]));
  }

  private selectOperation() {
    // The verification after a restart gives an id only to a file that was committed.
    if (this.interruptedUpload && !this.interruptedUpload.id) {
      return ['uploadFile', this.interruptedUpload];
    }
    this.interruptedUpload = null;
    const activeFiles = this.files.filter(file => !['absent', 'trash'].includes(file.locations[0]));
    const file = activeFiles[this.random.drawInteger(MAX_STORED_FILES)];
    if (!file) {
      return ['uploadFile'];
    }
    const names = ['moveFile', 'moveFile', 'moveFile', 'deleteFile', 'deleteFile', 'emptyTrash'];
    if (this.directoryId) {
      names.push('deleteDirectory');
    }
    return [names[this.random.drawInteger(names.length)], file];
  }

  private createFile() {
    const content = this.random.drawBytes(1 + this.random.drawInteger(MAX_FILE_BYTES));
    return { name: `${this.fileCount++}.zip`, content };
  }
}
