import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '@homestow/contract';
import { waitFor } from '@testing-library/react-native';
import { hashContent } from '../../../server/test/support/test-client';
import { createDirectory, trashItems } from '../../../server/test/support/test-files';
import { ConnectionError } from '../../src/domain/errors';
import { startClaimedDevice } from '../support/test-device';
import { createSignedInPhone, startServices } from '../support/test-phone';
import { offerFiles, stallNextChunk } from '../support/test-transfers';

const LARGE_CONTENT = randomBytes(51 * MEGABYTE);

async function prepareQueue(contentsByName, quotaBytes = null) {
  const { device } = await startClaimedDevice({ isRestartable: true });
  const member = await device.createMember('member', quotaBytes);
  const phone = createSignedInPhone(member);
  offerFiles(phone, contentsByName);
  const { account, services, stopServices } = await startServices(phone);
  return { device, member, phone, services, stopServices, uploads: account.uploads };
}

function waitForStatuses(uploads, expectedStatuses) {
  return waitFor(() =>
    expect(uploads.store.getState().entries.map(entry => entry.status)).toEqual(expectedStatuses),
  );
}

function listChunkOffsets(phone) {
  return phone.fileTransfer.putRequests.map(request => request.startOffset / MEGABYTE);
}

/** The drive receives the first PUT. Then `disrupt` runs, and the response is lost. */
function loseFirstResponse(phone, disrupt = async () => {}) {
  const putRange = phone.fileTransfer.putRange.bind(phone.fileTransfer);
  jest.spyOn(phone.fileTransfer, 'putRange').mockImplementationOnce(async request => {
    await putRange(request);
    await disrupt();
    throw new ConnectionError('the response was lost');
  });
}

it('resumes at the next chunk after an app restart', async () => {
  const { member, phone, uploads, stopServices } = await prepareQueue({ 'a.bin': LARGE_CONTENT });
  const stalledChunk = stallNextChunk(phone, 16 * MEGABYTE);
  await uploads.pickAndUpload(null);
  await stalledChunk;
  await stopServices();

  const { account } = await startServices(phone);

  await waitForStatuses(account.uploads, ['done']);
  expect(listChunkOffsets(phone)).toEqual([0, 8, 16, 24, 32, 40, 48]);
  expect(await member.listFiles()).toMatchObject([{ contentHash: hashContent(LARGE_CONTENT) }]);
});

it('resumes at the next chunk after a drive restart', async () => {
  const { device, phone, uploads } = await prepareQueue({ 'a.bin': LARGE_CONTENT });
  loseFirstResponse(phone, () => device.sendCommand('restart'));

  await uploads.pickAndUpload(null);

  await waitForStatuses(uploads, ['done']);
  expect(listChunkOffsets(phone)).toEqual([0, 8, 16, 24, 32, 40, 48]);
});

it('waits while the phone is offline and continues when the network returns', async () => {
  const { phone, services, uploads } = await prepareQueue({ 'a.txt': 'a', 'b.txt': 'b' });
  const { connection } = services.session.store.getState().account;
  loseFirstResponse(phone, () => phone.networkMonitor.setNetworkType('none'));
  await uploads.pickAndUpload(null);
  await waitFor(() => expect(connection.store.getState().status).toBe('phone_offline'));
  await waitForStatuses(uploads, ['queued', 'queued']);

  phone.networkMonitor.setNetworkType('wifi');

  await waitForStatuses(uploads, ['done', 'done']);
});

it('creates one file when the last response is lost', async () => {
  const { member, phone, uploads } = await prepareQueue({ 'a.txt': 'a' });
  loseFirstResponse(phone);

  await uploads.pickAndUpload(null);

  await waitForStatuses(uploads, ['done']);
  expect(await member.listFileNames()).toEqual(['a.txt']);
});

it('polls a commit that the drive answers with 202', async () => {
  const { device, member, phone, uploads } = await prepareQueue({ 'a.txt': 'a' });
  const putRange = phone.fileTransfer.putRange.bind(phone.fileTransfer);
  const putSpy = jest.spyOn(phone.fileTransfer, 'putRange').mockImplementation(async request => {
    await device.sendCommand('blockWrites');
    return putRange(request).finally(() => device.sendCommand('unblockWrites'));
  });

  await uploads.pickAndUpload(null);

  await waitForStatuses(uploads, ['done']);
  expect(await putSpy.mock.results[0].value).toMatchObject({ status: 202 });
  expect(await member.listFileNames()).toEqual(['a.txt']);
});

it('fails a transfer whose connection keeps resetting, until the user retries', async () => {
  const { phone, uploads } = await prepareQueue({ 'a.txt': 'a' });
  const putSpy = jest.spyOn(phone.fileTransfer, 'putRange');
  putSpy.mockRejectedValue(new ConnectionError('the connection was reset'));
  await uploads.pickAndUpload(null);
  await waitForStatuses(uploads, ['failed']);
  putSpy.mockRestore();

  await uploads.retryUploads(uploads.store.getState().entries);

  await waitForStatuses(uploads, ['done']);
});

it('uploads the other files when one cannot be read', async () => {
  const { phone, uploads } = await prepareQueue({ 'cloud.txt': 'a', 'local.txt': 'b' });
  phone.filePicker.unreadableNames.add('cloud.txt');

  await uploads.pickAndUpload(null);

  await waitForStatuses(uploads, ['failed', 'done']);
});

it('keeps no copy of an uploaded file', async () => {
  const { phone, uploads } = await prepareQueue({ 'a.txt': 'a' });

  await uploads.pickAndUpload(null);

  await waitForStatuses(uploads, ['done']);
  expect(phone.fileSystem.files.size).toBe(0);
});

it('uploads to the root when the directory was deleted', async () => {
  const { member, uploads } = await prepareQueue({ 'a.txt': 'a' });
  const directory = await createDirectory(member, 'Gone');
  await trashItems(member, directory);

  await uploads.pickAndUpload(directory.id);

  await waitForStatuses(uploads, ['done']);
  expect(await member.listFileNames()).toEqual(['a.txt']);
});

it('releases the reserved quota when an upload is cancelled', async () => {
  const { member, phone, uploads } = await prepareQueue({ 'a.txt': '12345' }, 5);
  const stalledChunk = stallNextChunk(phone);
  await uploads.pickAndUpload(null);
  await stalledChunk;

  await uploads.removeUploads(uploads.store.getState().entries);

  expect((await member.createUpload('b.txt', '54321')).status).toBe(201);
});

it('leaves neither copies nor names on the phone after sign-out', async () => {
  const { phone, services, uploads } = await prepareQueue({ 'secret.txt': 'a' });
  const stalledChunk = stallNextChunk(phone);
  await uploads.pickAndUpload(null);
  await stalledChunk;

  await services.session.signOut();

  expect(phone.fileSystem.files.size).toBe(0);
  expect([...phone.settingsStorage.items.values()].join()).not.toContain('secret.txt');
});
