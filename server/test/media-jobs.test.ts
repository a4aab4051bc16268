import childProcess from 'node:child_process';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';
import { GIGABYTE, MINUTE_MS } from '@homestow/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MediaQueue } from '../src/media/media-queue';
import { ProgramKilledError, runProgram } from '../src/media/programs';
import { createJpeg } from './support/test-images';
import { isolatePrograms, waitForMediaStatus } from './support/test-media';
import { advanceClock, startClaimedServer } from './support/test-server';

/** Calls `handleWorker` with each worker process that starts, and with its index. */
function observeWorkers(handleWorker) {
  const { fork } = childProcess;
  let workerCount = 0;
  const spy = vi.spyOn(childProcess, 'fork').mockImplementation((...forkArguments) => {
    const worker = fork(...forkArguments);
    handleWorker(worker, workerCount++);
    return worker;
  });
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
}

describe('media jobs', () => {
  it('repeats the task of a killed worker in another process', async () => {
    const { server, owner } = await startClaimedServer();
    observeWorkers((worker, index) => index === 0 && worker.kill('SIGKILL'));

    const file = await owner.uploadFile('photo.jpg', await createJpeg());

    expect((await waitForMediaStatus(server, file.id, 'ready')).width).toBe(120);
  });

  it('retries a file later when every attempt was killed', async () => {
    const { server, owner } = await startClaimedServer();
    observeWorkers((worker, index) => index < 2 && worker.kill('SIGKILL'));
    const file = await owner.uploadFile('photo.jpg', await createJpeg());
    await waitForMediaStatus(server, file.id, 'deferred');

    advanceClock(2 * MINUTE_MS);
    await server.running.services.media.index.resumeJobs();

    expect((await waitForMediaStatus(server, file.id, 'ready')).width).toBe(120);
  });

  it('renders an image that a full disk prevented once there is space', async () => {
    const { server, owner } = await startClaimedServer();
    const file = await owner.uploadFile('photo.jpg', await createJpeg());
    server.adapters.diskSpaceReader.freeBytes = 0;
    expect((await owner.get(`/files/${file.id}/image`)).status).toBe(507);

    server.adapters.diskSpaceReader.freeBytes = GIGABYTE;

    expect((await owner.get(`/files/${file.id}/image`)).status).toBe(200);
  });

  it("keeps the code of a worker's system error", async () => {
    const { server } = await startClaimedServer();
    const inputPath = `${server.dataDirectory}/photo.jpg`;
    await fs.writeFile(inputPath, await createJpeg());
    const input = {
      inputPath,
      outputPath: `${server.dataDirectory}/missing/output`,
      maxDimension: 10,
    };

    const task = server.running.services.mediaTools.workerPool.runSharedTask('renderImage', input);

    await expect(task).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('reports each missing program once, however many files need it', async () => {
    await isolatePrograms();
    const { server, owner } = await startClaimedServer();

    for (const name of ['first.mp4', 'second.mp4']) {
      await waitForMediaStatus(server, (await owner.uploadFile(name)).id, 'deferred');
    }

    const warnings = server.logLines
      .map(line => JSON.parse(line))
      .filter(entry => entry.level >= 40);
    expect(warnings.map(entry => entry.program)).toEqual(['ffmpeg', 'libreoffice']);
  });

  it('runs a waiting job first once a request needs it', async () => {
    const queue = new MediaQueue(1);
    const startedJobIds = [];
    const runJob = (jobId, priority) =>
      queue.runJob(jobId, priority, async () => startedJobIds.push(jobId));

    await Promise.all([
      ...['first', 'second', 'third'].map(jobId => runJob(jobId, 'background')),
      runJob('third', 'interactive'),
    ]);

    expect(startedJobIds).toEqual(['first', 'third', 'second']);
  });
});

describe('runProgram', () => {
  it('resolves with the output for a nonzero exit code', async () => {
    const result = await runProgram('sh', ['-c', 'echo output; exit 3'], { timeoutMs: MINUTE_MS });

    expect(result).toEqual({ exitCode: 3, stdout: 'output\n', stderr: '' });
  });

  it('rejects with ENOENT for a program that is not installed', async () => {
    const result = runProgram('homestow-missing-program', [], { timeoutMs: MINUTE_MS });

    await expect(result).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('rejects at the timeout', async () => {
    await expect(runProgram('sleep', ['600'], { timeoutMs: 10 })).rejects.toThrow(
      ProgramKilledError,
    );
  });

  it('runs a program whose CPU priority it may not change', async () => {
    const setPriority = vi.spyOn(os, 'setPriority').mockImplementation(() => {
      throw Object.assign(new Error('EPERM'), { code: 'ERR_SYSTEM_ERROR' });
    });
    onTestFinished(() => setPriority.mockRestore());

    expect(await runProgram('true', [], { timeoutMs: MINUTE_MS })).toMatchObject({ exitCode: 0 });
  });

  it('lowers the CPU priority', async () => {
    const { stdout } = await runProgram('node', ['-p', 'os.getPriority()'], {
      timeoutMs: MINUTE_MS,
    });

    expect(Number(stdout)).toBeGreaterThanOrEqual(os.constants.priority.PRIORITY_BELOW_NORMAL);
  });
});
