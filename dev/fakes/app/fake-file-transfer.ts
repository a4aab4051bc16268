import { bytesToHex } from '@noble/hashes/utils.js';
import type {
  FileTransfer,
  HttpResponse,
  PutRangeRequest,
} from '../../../app/src/domain/adapters/file-transfer';
import { ConnectionError } from '../../../app/src/domain/errors';
import { rejectOnAbort } from '../../../app/src/domain/reject-on-abort';
import type { FakeFileSystem } from './fake-file-system';

export class FakeFileTransfer implements FileTransfer {
  readonly putRequests: PutRangeRequest[] = [];
  hashCount = 0;
  /** Delays a request before its first byte. A rejection is a network failure. */
  beforePut?: (request: PutRangeRequest) => unknown;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async hashFile(fileUri: string): Promise<string> {
    this.hashCount++;
    const bytes = await this.fileSystem.readFile(fileUri).arrayBuffer();
    return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  }

  async getFileSize(fileUri: string): Promise<number> {
    return this.fileSystem.readFile(fileUri).size;
  }

  async putRange(request: PutRangeRequest): Promise<HttpResponse> {
    const { url, headers, fileUri, startOffset, endOffset, signal } = request;
    this.putRequests.push(request);
    // Like react-native-blob-util, send an empty body for a missing file.
    const body = (this.fileSystem.files.get(fileUri) ?? new Blob([])).slice(startOffset, endOffset);
    try {
      await rejectOnAbort(Promise.resolve(this.beforePut?.(request)), signal);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      request.onProgress(body.size);
      return { status: response.status, bodyText: await response.text() };
    } catch (error) {
      throw new ConnectionError('PUT request failed or was aborted', { cause: error });
    }
  }
}
