import { randomBytes } from 'node:crypto';
import { DAY_MS, GIGABYTE, MEGABYTE } from '@homestow/contract';
import { hashContent } from '../../../../server/test/support/test-client';
import { ConnectionError } from '../../../src/domain/errors';
import {
  createBarrier,
  launchBackupPhone,
  startBackupTest,
  installFakeTimers,
  waitForState,
} from '../../support/test-backup';

function listStartOffsets(backup) {
  return backup.fileTransfer.putRequests.map(put => put.startOffset / MEGABYTE);
}

it('checks hashes in batches', async () => {
  const { backup } = await startBackupTest();
  backup.addPhotos(30, { content: 'same' });
  const post = jest.spyOn(backup.account.apiClient, 'post');

  await backup.enableBackup();

  const hashChecks = post.mock.calls.filter(([path]) => path === '/backup/hash-check');
  expect(hashChecks.length).toBeLessThan(10);
});

it('hashes the next batch while a file is in transit', async () => {
  const { backup } = await startBackupTest();
  const [oldestAsset] = backup.addPhotos(26);
  backup.fileTransfer.beforePut = createBarrier();

  await backup.engine.setEnabled(true);
  await waitForState(backup.engine.store, () => backup.getRecord(oldestAsset)?.contentHash);

  expect(backup.state.counts).toMatchObject({ queued: 26, stored: 0 });
});

it.each([2, 1])('completes ten cloud-only assets with phone space for %i', async fileCount => {
  const { backup } = await startBackupTest();
  const [asset] = backup.addPhotos(10, { isCloudOnly: true });
  backup.library.freeBytes = fileCount * asset.content.size;

  expect(await backup.enableBackup()).toBe('complete');
  expect(await backup.listUploadedFiles()).toHaveLength(10);
  expect(backup.library.temporaryUris.size).toBe(0);
});

it('backs up under a valid name when the drive would reject the names on the phone', async () => {
  const { backup, owner, phone } = await startBackupTest();
  phone.phoneInfo.model = 'SM-A515F/DS';
  backup.addPhoto('trip\n24/7.bin');

  await backup.enableBackup();

  expect(await owner.listFileNames()).toEqual(['SM-A515F_DS']);
  expect(await backup.listUploadedNames()).toEqual(['trip_24_7.bin']);
});

describe('interruptions', () => {
  it('stops a file at once on cellular and resumes it from its offset on Wi-Fi', async () => {
    const { backup, phone } = await startBackupTest();
    const content = randomBytes(51 * MEGABYTE);
    backup.addVideo('video.bin', { content });
    const barrier = createBarrier(put => put.startOffset === 16 * MEGABYTE);
    backup.fileTransfer.beforePut = barrier;
    await backup.engine.setEnabled(true);
    const interruptedPut = await barrier.reached;

    phone.networkMonitor.setNetworkType('cellular');
    expect(interruptedPut.signal.aborted).toBe(true);
    expect(await backup.waitUntilIdle()).toBe('waiting_for_wifi');
    barrier.release();
    phone.networkMonitor.setNetworkType('wifi');
    await backup.waitUntilIdle();

    expect(listStartOffsets(backup)).toEqual([0, 8, 16, 16, 24, 32, 40, 48]);
    expect(await backup.listUploadedFiles()).toMatchObject([{ contentHash: hashContent(content) }]);
  });

  it('resumes a 5 GB video from its offset, one chunk at a time, after a kill', async () => {
    const { backup } = await startBackupTest();
    const slice = jest.fn((start, end) => new Blob([Buffer.alloc(end - start)]));
    const arrayBuffer = async () => Buffer.from('sparse');
    backup.library.addAsset('a.bin', { type: 'video/mp4', size: 5 * GIGABYTE, slice, arrayBuffer });
    backup.fileTransfer.beforePut = createBarrier(put => put.startOffset === 8 * MEGABYTE);
    await backup.engine.setEnabled(true);
    await backup.fileTransfer.beforePut.reached;

    await backup.kill();
    backup.fileTransfer.beforePut = createBarrier(put => put.startOffset === 16 * MEGABYTE);
    await backup.launch();
    await backup.fileTransfer.beforePut.reached;

    expect(listStartOffsets(backup)).toEqual([0, 8, 8, 16]);
    const chunkSizes = slice.mock.results.map(({ value }) => value.size);
    expect(Math.max(...chunkSizes)).toBe(8 * MEGABYTE);
  });

  it('opens no asset on cellular, where that could download it from the cloud', async () => {
    const { backup, phone } = await startBackupTest();
    backup.addPhotos(1, { isCloudOnly: true });
    phone.networkMonitor.setNetworkType('cellular');

    await backup.enableBackup();

    expect(backup.library.openedAssetIds).toEqual([]);
  });

  it('uploads on cellular once "Wi-Fi only" is turned off', async () => {
    const { backup, phone } = await startBackupTest();
    backup.addPhotos(1);
    phone.networkMonitor.setNetworkType('cellular');
    await backup.enableBackup();

    await backup.engine.setWifiOnly(false);

    expect(await backup.waitUntilIdle()).toBe('complete');
  });

  it('waits for an unreachable drive without using an attempt', async () => {
    const { backup, device } = await startBackupTest();
    const [asset] = backup.addPhotos(1);
    await device.sendCommand('setConnected', false);
    expect(await backup.enableBackup()).toBe('unreachable');

    await device.sendCommand('setConnected', true);
    await backup.account.connection.reconnect();
    await backup.waitForStatus('complete');

    expect(backup.getRecord(asset)).toMatchObject({ status: 'done', attempts: 0 });
  });
});

it('continues by itself after the response to a hash check is lost', async () => {
  const { backup } = await startBackupTest();
  backup.addPhotos(1);
  jest.spyOn(backup.account.apiClient, 'post').mockRejectedValueOnce(new ConnectionError('lost'));

  await backup.engine.setEnabled(true);
  await backup.waitForStatus('complete');

  expect(await backup.listUploadedNames()).toEqual(['0.bin']);
});

describe('space on the drive', () => {
  it('pauses without using an attempt when a photo exceeds the quota', async () => {
    const { device } = await startBackupTest();
    const backup = await launchBackupPhone(await device.createMember('member', 5));
    const asset = backup.addPhoto('photo.bin', { content: 'six...' });

    expect(await backup.enableBackup()).toBe('quota_exceeded');
    expect(backup.getRecord(asset)).toMatchObject({ status: 'queued', attempts: 0 });
  });

  it('uploads the videos that fit when a larger one does not', async () => {
    const { device } = await startBackupTest();
    const backup = await launchBackupPhone(await device.createMember('member', 5));
    backup.addVideo('small.bin', { content: 'five.' });
    backup.addVideo('large.bin', { content: 'six...' });

    expect(await backup.enableBackup()).toBe('quota_exceeded');
    expect(await backup.listUploadedNames()).toEqual(['small.bin']);
  });
});

describe('changes on the drive', () => {
  async function backUpOnePhoto() {
    const context = await startBackupTest();
    context.backup.addPhoto('first.bin');
    await context.backup.enableBackup();
    const [file] = await context.backup.listUploadedFiles();
    return { ...context, file };
  }

  it('skips a photo that was deleted and purged', async () => {
    const { backup, owner, file } = await backUpOnePhoto();
    await owner.delete(`/files/${file.id}`);
    await owner.delete('/trash');

    expect(await backup.runManualBackup()).toBe('up_to_date');
    expect(await backup.listUploadedFiles()).toEqual([]);
  });

  it('uploads a file that the drive lost on "Back up now", without a second hash', async () => {
    const { backup, device, file } = await backUpOnePhoto();
    await device.sendCommand('markFileCorrupted', file.id);

    await backup.runManualBackup();

    expect(backup.fileTransfer.putRequests).toHaveLength(2);
    expect(backup.fileTransfer.hashCount).toBe(1);
  });

  it('uploads a file that the drive lost after a day', async () => {
    installFakeTimers();
    const { backup, device, file, phone } = await backUpOnePhoto();
    await device.sendCommand('markFileCorrupted', file.id);

    jest.setSystemTime(Date.now() + DAY_MS);
    phone.appLifecycle.setForeground(true);
    await backup.waitUntilIdle();

    expect(backup.fileTransfer.putRequests).toHaveLength(2);
  });

  it('creates a deleted destination again', async () => {
    const { backup, owner, file } = await backUpOnePhoto();
    await owner.delete(`/files/${file.parentId}`);

    backup.addPhoto('second.bin');
    await backup.waitUntilIdle();

    expect(await owner.listFileNames()).toEqual(['Demo phone']);
    expect(await backup.listUploadedNames()).toEqual(['second.bin']);
  });

  it('keeps using a destination that was renamed', async () => {
    const { backup, owner, file } = await backUpOnePhoto();
    await owner.patch(`/files/${file.parentId}`, { name: 'My photos' });

    backup.addPhoto('second.bin');
    await backup.waitUntilIdle();

    expect(await owner.listFileNames({ parentId: file.parentId })).toHaveLength(2);
  });
});
