import { SECOND_MS } from '@homestow/contract';
import type { Logger } from '@homestow/runtime';
import { z } from 'zod';
import { runProgram } from '../../media/programs';
import type { DiskHealth, DiskHealthReader } from './disk-health-reader';
import { interpretSmartReport, STANDBY_EXIT_CODE } from './smart-report';

const PROGRAM_TIMEOUT_MS = 30 * SECOND_MS;
const HEALTH_BY_SEVERITY: DiskHealth[] = ['failed', 'warning', 'unreadable', 'standby', 'ok'];

/** The operator's sudoers rule names these arguments, so they are part of the installation. */
const SMARTCTL_ARGUMENTS = ['--json', '--all', `--nocheck=standby,${STANDBY_EXIT_CODE}`];

const findmntSchema = z.object({ filesystems: z.array(z.object({ source: z.string() })).min(1) });
const lsblkSchema = z.object({
  blockdevices: z.array(z.object({ name: z.string(), type: z.string() })),
});

async function runJsonProgram(
  command: string,
  commandArguments: string[],
  signal: AbortSignal,
): Promise<{ exitCode: number; output: unknown }> {
  const options = { timeoutMs: PROGRAM_TIMEOUT_MS, signal };
  const { exitCode, stdout, stderr } = await runProgram(command, commandArguments, options);
  if (stdout === '') {
    throw new Error(`${command} printed nothing and exited with ${exitCode}: ${stderr.trim()}`);
  }
  return { exitCode, output: JSON.parse(stdout) };
}

/** Follows partitions, LUKS, LVM and md RAID from `directory` down to whole disks. */
async function listDiskPaths(directory: string, signal: AbortSignal): Promise<string[]> {
  const mounts = await runJsonProgram(
    'findmnt',
    ['--json', '--nofsroot', '--output=SOURCE', `--target=${directory}`],
    signal,
  );
  const sources = findmntSchema.parse(mounts.output).filesystems.map(mount => mount.source);
  const ancestors = await runJsonProgram(
    'lsblk',
    // Of several mounts on one directory, such as an automount and its disk, the last is in use.
    ['--json', '--inverse', '--list', '--paths', '--output=NAME,TYPE', '--', ...sources.slice(-1)],
    signal,
  );
  const disks = lsblkSchema
    .parse(ancestors.output)
    .blockdevices.filter(({ type }) => type === 'disk');
  return [...new Set(disks.map(disk => disk.name))];
}

/**
 * SMART needs raw access to the disk. An unprivileged server gets it from a sudoers rule for this
 * one command, because capabilities would also pass to the processes that decode users' files.
 */
async function readSmartHealth(diskPath: string, signal: AbortSignal): Promise<DiskHealth> {
  const smartctlArguments = [...SMARTCTL_ARGUMENTS, diskPath];
  const { exitCode, output } =
    process.getuid?.() === 0
      ? await runJsonProgram('smartctl', smartctlArguments, signal)
      : await runJsonProgram('sudo', ['-n', 'smartctl', ...smartctlArguments], signal);
  return interpretSmartReport(exitCode, output);
}

/** A program that is missing, not permitted or without an answer makes the disk `unreadable`. */
export class SmartctlDiskHealthReader implements DiskHealthReader {
  private readonly loggedReasons = new Set<string>();

  async readDiskHealth(
    directory: string,
    signal: AbortSignal,
    logger: Logger,
  ): Promise<DiskHealth> {
    const diskPaths = await listDiskPaths(directory, signal).catch((error: unknown) => {
      this.logFailure(error, logger);
      return [];
    });
    const results = await Promise.all(
      diskPaths.map(diskPath =>
        readSmartHealth(diskPath, signal).catch((error: unknown) => {
          this.logFailure(error, logger);
          return 'unreadable';
        }),
      ),
    );
    return HEALTH_BY_SEVERITY.find(health => results.includes(health)) ?? 'unreadable';
  }

  /** The check repeats every half hour, so each reason is logged once. */
  private logFailure(error: unknown, logger: Logger): void {
    const reason = String(error);
    if (!this.loggedReasons.has(reason)) {
      this.loggedReasons.add(reason);
      logger.warn({ reason }, 'SMART is unreadable');
    }
  }
}
