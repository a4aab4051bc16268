import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '@homestow/contract';
import { hashContent } from '../../../server/test/support/test-client';
import { UploadEngine } from '../../src/infrastructure/services/upload-engine';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone, startServices } from '../support/test-phone';

/** Declares the size and hash of `content`, while the phone's file holds `actualContent`. */
async function prepareUpload(content, actualContent = content) {
  const { owner } = await startClaimedDevice();
  const phone = createSignedInPhone(owner);
  phone.fileSystem.files.set('/file', new Blob([actualContent]));
  const { account } = await startServices(phone);
  const engine = new UploadEngine(account.apiClient, phone.fileTransfer, account.queryCache);
  const request = {
    parentId: null,
    name: 'data.bin',
    sizeBytes: content.length,
    contentHash: hashContent(content),
  };
  const uploadFile = (task = {}) =>
    engine.uploadFile({
      fileUri: '/file',
      request,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...task,
    });
  return { owner, phone, uploadFile };
}

it('uploads an empty file', async () => {
  const { uploadFile } = await prepareUpload('');

  expect(await uploadFile()).toMatchObject({ name: 'data.bin', sizeBytes: 0 });
});

it('resumes a file over 50 MB at its next 8 MB chunk', async () => {
  const { phone, uploadFile } = await prepareUpload(randomBytes(51 * MEGABYTE));
  const abortController = new AbortController();
  const onProgress = sentBytes => sentBytes >= 16 * MEGABYTE && abortController.abort();
  await expect(uploadFile({ signal: abortController.signal, onProgress })).rejects.toThrow(
    'aborted',
  );

  await uploadFile();

  const startOffsets = phone.fileTransfer.putRequests.map(put => put.startOffset / MEGABYTE);
  expect(startOffsets).toEqual([0, 8, 16, 24, 32, 40, 48]);
});

it('reports a truncated source and leaves no file', async () => {
  const { owner, uploadFile } = await prepareUpload('0123456789', '01234');

  await expect(uploadFile()).rejects.toThrow('source ended at offset 5; sizeBytes is 10');

  expect(await owner.listFiles()).toEqual([]);
});

it('reports an altered source and leaves no file', async () => {
  const { owner, uploadFile } = await prepareUpload('0123456789', '9876543210');

  await expect(uploadFile()).rejects.toMatchObject({ code: 'hash_mismatch' });

  expect(await owner.listFiles()).toEqual([]);
});
