import type { Logger } from '@homestow/runtime';

/** `standby`: the disk is spun down and was not woken. `unreadable`: it gave no SMART data. */
export type DiskHealth = 'ok' | 'warning' | 'failed' | 'standby' | 'unreadable';

export interface DiskHealthReader {
  /** Reports the worst of the disks that hold `directory`. It never rejects. */
  readDiskHealth(directory: string, signal: AbortSignal, logger: Logger): Promise<DiskHealth>;
}
