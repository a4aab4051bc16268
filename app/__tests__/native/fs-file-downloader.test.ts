import * as fs from '@dr.pogodin/react-native-fs';
import { ConnectionError } from '../../src/domain/errors';
import { FsFileDownloader } from '../../src/infrastructure/native/fs-file-downloader';

// As on iOS after an interruption, the library's promise never settles.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => {}) })),
  stopDownload: jest.fn(),
}));

function startDownload(signal = new AbortController().signal) {
  const request = { url: 'http://127.0.0.1/', headers: {}, targetPath: '/a', onProgress() {} };
  return new FsFileDownloader().downloadFile({ ...request, signal });
}

it('rejects when iOS reports the download as resumable', async () => {
  const download = startDownload();

  fs.downloadFile.mock.lastCall[0].resumable();

  await expect(download).rejects.toThrow(ConnectionError);
});

it('stops the native job and rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const download = startDownload(controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow(ConnectionError);
  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});
