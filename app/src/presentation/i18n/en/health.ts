import type { HealthProblem } from '@homestow/contract';

export const health = {
  disk_failing: {
    title: 'The disk is failing',
    advice: 'Copy your family’s files to another disk today, then replace this one.',
  },
  disk_degraded: {
    title: 'The disk shows signs of wear',
    advice: 'Make sure that you have a second copy of your files, and plan to replace the disk.',
  },
  files_corrupted: {
    title: 'Some files are damaged',
    advice: 'Everyone can see their own under Me, and repair them by uploading them again.',
  },
  replica_outdated: {
    title: 'The second copy is out of date',
    advice: 'New files are only on the drive. Check the disk that holds the second copy.',
  },
  low_space: {
    title: 'The drive is almost full',
    advice: 'Empty Trash or delete large files, or backups will soon stop.',
  },
} satisfies Record<HealthProblem, { title: string; advice: string }>;
