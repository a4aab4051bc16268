import { MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { Tinypool } from 'tinypool';
import { MEDIA_CONCURRENCY } from './media-queue';
import type * as workerTasks from './worker/tasks';

type WorkerTasks = typeof workerTasks;

const TASK_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_WORKER_TIMEOUT_MS = 15 * SECOND_MS;

/** Runs decoders in child processes, so that a crash or a timeout fails only one task. */
export class MediaWorkerPool {
  private readonly pool = new Tinypool({
    filename: new URL('./worker/tasks.ts', import.meta.url).href,
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    minThreads: 0,
    maxThreads: MEDIA_CONCURRENCY,
    idleTimeout: IDLE_WORKER_TIMEOUT_MS,
  });

  /** `shutdownSignal` aborts running tasks and rejects new ones. */
  constructor(private readonly shutdownSignal: AbortSignal) {}

  async runTask<Name extends keyof WorkerTasks>(
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0],
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    this.shutdownSignal.throwIfAborted();
    const abortController = new AbortController();
    const abortTask = (): void => abortController.abort();
    const timer = setTimeout(abortTask, TASK_TIMEOUT_MS);
    this.shutdownSignal.addEventListener('abort', abortTask);
    try {
      return await this.pool.run(input, { name, signal: abortController.signal });
    } finally {
      clearTimeout(timer);
      this.shutdownSignal.removeEventListener('abort', abortTask);
    }
  }

  async stop(): Promise<void> {
    await this.pool.destroy();
  }
}
