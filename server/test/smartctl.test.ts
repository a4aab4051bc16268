import fs from 'node:fs/promises';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { interpretSmartReport } from '../src/features/health/smart-report';
import { SmartctlDiskHealthReader } from '../src/features/health/smartctl-disk-health-reader';
import { createTemporaryDirectory } from './support/temporary-directory';

const PASSED = { smart_status: { passed: true } };
const FAILED = { smart_status: { passed: false } };

function createAtaReport(id, value) {
  return { ...PASSED, ata_smart_attributes: { table: [{ id, raw: { value } }] } };
}

function createNvmeReport(errorCount) {
  const log = { critical_warning: 0, media_errors: errorCount };
  return { ...PASSED, nvme_smart_health_information_log: log };
}

it.each([
  ['no reallocated sectors', 'ok', 0, createAtaReport(5, 0)],
  ['many power-on hours', 'ok', 0, createAtaReport(9, 40_000)],
  ['a status despite a failed command', 'ok', 4, PASSED],
  ['no NVMe media errors', 'ok', 0, createNvmeReport(0)],
  ['NVMe media errors', 'warning', 0, createNvmeReport(2)],
  ['pending sectors', 'warning', 0, createAtaReport(197, 8)],
  ['self-test errors', 'warning', 128, PASSED],
  ['a prefailure attribute at its threshold', 'failed', 16 + 64, PASSED],
  ['a failed status', 'failed', 8, FAILED],
  ['no status and the standby exit code', 'standby', 3, {}],
  ['no status after an open failure', 'unreadable', 2, {}],
])('interprets a report with %s as %s', (_description, expectedHealth, exitCode, report) => {
  expect(interpretSmartReport(exitCode, report)).toBe(expectedHealth);
});

describe('SmartctlDiskHealthReader', () => {
  const printJson = value => `echo '${JSON.stringify(value)}'`;

  /** A mirror of two disks, of which /dev/sdb is failing. */
  const MIRROR_PROGRAMS = {
    findmnt: printJson({ filesystems: [{ source: '/dev/md0' }] }),
    lsblk: printJson({
      blockdevices: [
        { name: '/dev/md0', type: 'raid1' },
        { name: '/dev/sda1', type: 'part' },
        { name: '/dev/sda', type: 'disk' },
        { name: '/dev/sdb1', type: 'part' },
        { name: '/dev/sdb', type: 'disk' },
      ],
    }),
    smartctl: `[ "$4" = /dev/sdb ] && ${printJson(FAILED)} || ${printJson(PASSED)}`,
  };

  /** Runs the reader as `userId`, with only the shell scripts of `programs` on PATH. */
  async function readDiskHealth(userId, programs, logger = { warn: vi.fn() }) {
    const directory = await createTemporaryDirectory();
    for (const [name, script] of Object.entries(programs)) {
      await fs.writeFile(path.join(directory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
    }
    vi.stubEnv('PATH', directory);
    vi.spyOn(process, 'getuid').mockReturnValue(userId);
    return new SmartctlDiskHealthReader().readDiskHealth(
      directory,
      new AbortController().signal,
      logger,
    );
  }

  afterEach(() => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
  });

  it('reports the worst disk under the directory', async () => {
    expect(await readDiskHealth(0, MIRROR_PROGRAMS)).toBe('failed');
  });

  it('runs the command of the sudoers rule as an unprivileged user', async () => {
    const sudo = `case "$*" in
      "-n smartctl --json --all --nocheck=standby,3 /dev/sd"[ab]) ${printJson(PASSED)};;
    esac`;

    expect(await readDiskHealth(1000, { ...MIRROR_PROGRAMS, sudo })).toBe('ok');
  });

  it('is unreadable when sudo denies the command', async () => {
    expect(await readDiskHealth(1000, { ...MIRROR_PROGRAMS, sudo: 'exit 1' })).toBe('unreadable');
  });

  it('logs why a program failed', async () => {
    const logger = { warn: vi.fn() };
    const sudo = 'echo a password is required >&2; exit 1';

    await readDiskHealth(1000, { ...MIRROR_PROGRAMS, sudo }, logger);

    expect(logger.warn).toHaveBeenCalledExactlyOnceWith(
      { reason: expect.stringMatching(/sudo .* a password is required/) },
      'SMART is unreadable',
    );
  });

  it('is unreadable when the programs are not installed', async () => {
    expect(await readDiskHealth(0, {})).toBe('unreadable');
  });
});
