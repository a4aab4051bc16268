import { createTaxTree, trashItems } from '../../../server/test/support/test-files';
import { getDownloadName } from '../../src/domain/download-name';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone, startServices } from '../support/test-phone';

async function prepareDownload(...names) {
  const { device, owner } = await startClaimedDevice();
  const files = await Promise.all(names.map(name => owner.uploadFile(name)));
  const phone = createSignedInPhone(owner);
  const { account } = await startServices(phone);
  return { device, owner, files, phone, downloads: account.downloads, fileService: account.files };
}

function listReceivedNames(target) {
  return target.receivedFiles.map(file => file.name);
}

it('sends photos and videos to the gallery and other files to the share sheet', async () => {
  const { files, phone, downloads } = await prepareDownload('a.jpg', 'b.mp4', 'c.mkv', 'd.pdf');

  await downloads.startDownload(files, 'phone').result;

  expect(listReceivedNames(phone.galleryWriter)).toEqual(['a.jpg', 'b.mp4']);
  expect(listReceivedNames(phone.shareSheet)).toEqual(['c.mkv', 'd.pdf']);
});

it('sends a photo to the share sheet on request', async () => {
  const { files, phone, downloads } = await prepareDownload('a.jpg');

  await downloads.startDownload(files, 'shareSheet').result;

  expect(await phone.shareSheet.receivedFiles[0].text()).toBe('content of a.jpg');
});

it('downloads the files below a directory', async () => {
  const { owner, phone, downloads } = await prepareDownload();
  const { tax } = await createTaxTree(owner);

  await downloads.startDownload([tax], 'phone').result;

  expect(listReceivedNames(phone.shareSheet)).toEqual(['return.pdf']);
});

it('reports a file that is gone and downloads the others', async () => {
  const { owner, files, downloads } = await prepareDownload('a.jpg', 'b.jpg');
  await trashItems(owner, files[0]);

  const result = await downloads.startDownload(files, 'phone').result;

  expect(result).toMatchObject({ galleryCount: 1, failedFiles: [{ name: 'a.jpg' }] });
});

it('does not pass on a file that the phone stored incompletely', async () => {
  const { files, phone, downloads } = await prepareDownload('a.jpg');
  jest.spyOn(phone.fileTransfer, 'getFileSize').mockResolvedValue(1);

  const result = await downloads.startDownload(files, 'phone').result;

  expect(result).toMatchObject({ galleryCount: 0, failedFiles: files });
});

it('refreshes an expired session', async () => {
  const { device, files, downloads } = await prepareDownload('a.jpg');
  await device.sendCommand('expireAccessTokens');

  expect((await downloads.startDownload(files, 'phone').result).galleryCount).toBe(1);
});

it('opens no share sheet after a cancellation', async () => {
  const { files, phone, downloads } = await prepareDownload('a.pdf', 'b.pdf');
  const { job, result } = downloads.startDownload(files, 'phone');

  job.progressStore.subscribe(({ fileNumber }) => fileNumber === 2 && job.controller.abort());

  await expect(result).rejects.toMatchObject({ name: 'CancellationError' });
  expect(phone.shareSheet.receivedFiles).toEqual([]);
});

it('lists no further directory after a cancellation', async () => {
  const { owner, downloads, fileService } = await prepareDownload();
  const { tax } = await createTaxTree(owner);
  const listSpy = jest.spyOn(fileService, 'listFiles');
  const { job, result } = downloads.startDownload([tax], 'phone');

  job.controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'CancellationError' });
  expect(listSpy).toHaveBeenCalledTimes(1);
});

it.each([
  [{ name: 'scan', mimeType: 'image/jpeg' }, 'scan.jpg'],
  [{ name: 'IMG_1.HEIC', mimeType: 'image/heic' }, 'IMG_1.heic'],
  [{ name: `${'写'.repeat(251)}.pdf`, mimeType: 'application/pdf' }, `${'写'.repeat(78)}.pdf`],
])('gives a download a name that the phone accepts, case %#', (file, expectedName) => {
  expect(getDownloadName(file)).toBe(expectedName);
});
