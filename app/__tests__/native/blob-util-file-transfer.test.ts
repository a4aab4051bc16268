import BlobUtil from 'react-native-blob-util';
import { ConnectionError } from '../../src/domain/errors';
import { BlobUtilFileTransfer } from '../../src/infrastructure/native/blob-util-file-transfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  hash: async () => 'react-native-fs',
}));
jest.mock('react-native-blob-util', () => ({ fs: {}, wrap: path => `wrapped:${path}` }));

let sizesByPath;
let putTask;

function putRange(fields) {
  return new BlobUtilFileTransfer(() => false).putRange({
    url: 'http://127.0.0.1/uploads/1',
    headers: {},
    fileUri: 'content://media/1',
    fileSizeBytes: 5_000_000_000,
    startOffset: 4_000_000_000,
    endOffset: 4_008_000_000,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...fields,
  });
}

beforeEach(() => {
  sizesByPath = new Map();
  Object.assign(BlobUtil.fs, {
    hash: async () => 'blob-util',
    exists: async path => sizesByPath.has(path),
    unlink: async path => sizesByPath.delete(path),
    stat: async path => ({ size: sizesByPath.get(path) }),
    slice: async (_uri, path, start, end) => sizesByPath.set(path, end - start),
  });
  putTask = { uploadProgress: async () => ({ info: () => ({ status: 409 }), text: () => '{}' }) };
  BlobUtil.fetch = jest.fn(() => putTask);
});

it.each([
  ['/cache/asset', false, 'react-native-fs'],
  ['/cache/asset', true, 'blob-util'],
  ['content://media/1', false, 'blob-util'],
])('hashes %s, while isExportingVideo is %s, with %s', async (uri, isExporting, library) => {
  expect(await new BlobUtilFileTransfer(() => isExporting).hashFile(uri)).toBe(library);
});

it('resolves for an HTTP error status', async () => {
  expect(await putRange()).toEqual({ status: 409, bodyText: '{}' });
});

it('sends a whole file without a copy', async () => {
  await putRange({ fileSizeBytes: 10, startOffset: 0, endOffset: 10 });

  expect(BlobUtil.fetch.mock.calls[0][3]).toBe('wrapped:content://media/1');
});

it('sends a range from a temporary file, and removes it', async () => {
  await putRange();

  expect(BlobUtil.fetch.mock.calls[0][3]).toBe('wrapped:/cache/upload-chunk');
  expect(sizesByPath.size).toBe(0);
});

it('sends nothing when a full phone truncates the chunk', async () => {
  BlobUtil.fs.slice = async (_uri, path) => sizesByPath.set(path, 100);

  await expect(putRange()).rejects.toThrow('the chunk has 100 bytes; expected 8000000');
  expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

it('cancels the native task when the signal aborts', async () => {
  const abortController = new AbortController();
  putTask.uploadProgress = () =>
    new Promise((_resolve, reject) => {
      putTask.cancel = () => reject(new Error('canceled'));
      abortController.abort();
    });

  await expect(putRange({ signal: abortController.signal })).rejects.toThrow(ConnectionError);
});
