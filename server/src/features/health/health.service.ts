import { GIGABYTE, type Device, type HealthProblem } from '@homestow/contract';
import type { ServerContext } from '../../server-context';
import type { DiskSpace, DiskSpaceReader } from '../../storage/disk-space';
import type { DiskHealthReader } from './disk-health-reader';

const LOW_SPACE_FRACTION = 0.05;
/** On a very large disk, `LOW_SPACE_FRACTION` would still hold years of photos. */
const MAX_LOW_SPACE_BYTES = 100 * GIGABYTE;

const SMART_PROBLEMS = { ok: [], warning: ['disk_degraded'], failed: ['disk_failing'] } as const;

type DiskStatus = Pick<
  Device,
  'diskTotalBytes' | 'diskUsedBytes' | 'healthProblems' | 'isDiskMonitored'
>;

function isSpaceLow({ freeBytes, totalBytes }: DiskSpace): boolean {
  return freeBytes < Math.min(totalBytes * LOW_SPACE_FRACTION, MAX_LOW_SPACE_BYTES);
}

/** Monitors the disk that holds the data directory. */
export class HealthService {
  private smartProblems: readonly HealthProblem[] = [];
  private isDiskMonitored = false;

  constructor(
    private readonly context: ServerContext,
    private readonly diskSpaceReader: DiskSpaceReader,
    private readonly diskHealthReader: DiskHealthReader,
  ) {}

  start(): void {
    const { tasks } = this.context;
    tasks.startTask('check disk health', () => this.checkDiskHealth());
    tasks.scheduleTask('check disk health', '*/30 * * * *', () => this.checkDiskHealth());
  }

  /** A disk that stops answering keeps its last known problems. */
  async checkDiskHealth(): Promise<void> {
    const { dataDirectory, logger, tasks } = this.context;
    const diskHealth = await this.diskHealthReader.readDiskHealth(
      dataDirectory.rootDirectory,
      tasks.shutdownSignal,
      logger,
    );
    this.isDiskMonitored = diskHealth !== 'unreadable';
    if (diskHealth !== 'unreadable' && diskHealth !== 'standby') {
      this.smartProblems = SMART_PROBLEMS[diskHealth];
    }
  }

  async getDiskStatus(): Promise<DiskStatus> {
    const { rootDirectory } = this.context.dataDirectory;
    const diskSpace = await this.diskSpaceReader.readDiskSpace(rootDirectory);
    const healthProblems = [...this.smartProblems];
    if (isSpaceLow(diskSpace)) {
      healthProblems.push('low_space');
    }
    return {
      diskTotalBytes: diskSpace.totalBytes,
      diskUsedBytes: diskSpace.totalBytes - diskSpace.freeBytes,
      healthProblems,
      isDiskMonitored: this.isDiskMonitored,
    };
  }
}
