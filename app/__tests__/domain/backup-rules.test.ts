import { sanitizeFileName } from '../../src/domain/backup-name';
import { createRecord } from '../../src/domain/backup-record';
import { getBackupStatus, INITIAL_BACKUP_STATE } from '../../src/domain/backup-state';
import { RecordIndex } from '../../src/infrastructure/services/backup/record-index';

describe('sanitizeFileName', () => {
  it.each([
    ['IMG_1.HEIC', 'IMG_1.HEIC'],
    ['a/b\t\ud800.jpg', 'a_b__.jpg'],
    [' Fe\u0301te 🎉.jpg ', 'F\u00e9te 🎉.jpg'],
    [`${'🎉'.repeat(300)}.jpg`, `${'🎉'.repeat(251)}.jpg`],
    ['..', 'fallback'],
    [' ', 'fallback'],
  ])('converts case %#', (name, expectedName) => {
    expect(sanitizeFileName(name, 'fallback')).toBe(expectedName);
  });
});

describe('getBackupStatus', () => {
  it.each([
    [{}, 'complete'],
    [{ scanStatus: 'stale' }, 'checking'],
    [{ scanStatus: 'failed' }, 'scan_failed'],
    [{ isTransferring: true }, 'checking'],
    [{ pauseReason: 'unreachable' }, 'paused'],
    [{ permission: 'denied' }, 'permission_denied'],
    [{ permission: 'limited' }, 'up_to_date'],
    [{ counts: { queued: 1 } }, 'uploading'],
    [{ counts: { retrying: 1 } }, 'retrying'],
    [{ counts: { failed: 1 } }, 'failed'],
    [{ counts: { deleted: 1 } }, 'up_to_date'],
    [{ settings: { includeVideos: false } }, 'up_to_date'],
    [{ settings: { albumIds: ['Camera'] } }, 'up_to_date'],
    [{ settings: { albumIds: [] } }, 'no_albums'],
    [{ settings: { enabled: false } }, 'off'],
    [{ settings: { enabled: false }, counts: { failed: 1 } }, 'failed'],
  ])('maps a complete backup with %j to %s', ({ settings, counts, ...fields }, expectedStatus) => {
    const state = {
      ...INITIAL_BACKUP_STATE,
      permission: 'granted',
      scanStatus: 'current',
      settings: { ...INITIAL_BACKUP_STATE.settings, enabled: true, ...settings },
      counts: { ...INITIAL_BACKUP_STATE.counts, ...counts },
      ...fields,
    };

    expect(getBackupStatus(state)).toBe(expectedStatus);
  });
});

it('queues a new photo ahead of a backlog', () => {
  const index = new RecordIndex();

  for (const takenAtMs of [20, 10, 30]) {
    index.set(createRecord({ localAssetId: String(takenAtMs), takenAtMs }));
  }

  const queuedRecords = [...index.iterateRecords(['queued'])];
  expect(queuedRecords.map(record => record.takenAtMs)).toEqual([30, 20, 10]);
});
