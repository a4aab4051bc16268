import type { ReplicaState } from '@homestow/contract';

export const durability = {
  title: 'Protection against loss',
  noReplica: 'No second copy',
  noReplicaText: 'If the drive’s disk fails, the files on it are lost.',
  lastSync: 'Last copied {{time}}.',
  replica: {
    ok: { title: 'The second copy is up to date', advice: 'It’s updated every night.' },
    not_configured: {
      title: 'No second copy',
      advice: 'Connect a USB disk to the drive and set it up as the drive’s manual describes.',
    },
    not_initialized: {
      title: 'No second copy',
      advice: 'A disk is chosen for it, but the first copy hasn’t been made yet.',
    },
    overdue: {
      title: 'The nightly copy hasn’t run',
      advice: 'Leave the drive switched on until it has caught up.',
    },
    unavailable: {
      title: 'The USB disk wasn’t found',
      advice: 'Check that the USB disk is connected and set up. The drive tries again every hour.',
    },
    device_mismatch: {
      title: 'The wrong USB disk is connected',
      advice: 'The USB disk holds the copy of another drive, so it was left as it is.',
    },
    disk_full: {
      title: 'The USB disk is full',
      advice: 'The USB disk has no room left. Replace it with a larger one.',
    },
    failed: {
      title: 'The last copy failed',
      advice: 'Check the USB disk and its cable. The drive tries again every hour.',
    },
  } satisfies Record<ReplicaState, { title: string; advice: string }>,
  notVerified: 'Files not checked yet',
  noCorruption: 'No damaged files',
  corruption_one: '{{count, number}} damaged file',
  corruption_other: '{{count, number}} damaged files',
  lastVerification: 'Last checked {{time}}.',
  verificationText: 'The drive checks every file about once a month.',
};

export const corruptedFiles = {
  title: 'Damaged files',
  banner_one: 'One of your files is damaged',
  banner_other: 'Some of your files are damaged',
  show: 'Show',
  notice: 'Do you still have the original?',
  noticeText: 'Upload it again to repair the file.',
  repair: 'Upload the original',
  trash: 'Move to Trash',
  emptyTitle: 'None of your files is damaged',
  emptyText: 'Other people on this drive see their own damaged files under Me.',
};
