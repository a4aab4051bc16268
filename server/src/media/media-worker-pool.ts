import type { TaskInput, TaskName, TaskResult } from './worker/main';
import { WorkerExitError, WorkerProcess } from './worker-process';

/**
 * Runs decoders in child processes, so that a crash or a timeout fails only one task. The callers'
 * queues bound the number of concurrent tasks.
 */
export class MediaWorkerPool {
  private readonly sharedWorker = new WorkerProcess();
  private readonly isolatedWorkers: WorkerProcess[] = [];

  /** `shutdownSignal` aborts running tasks and rejects new ones. */
  constructor(private readonly shutdownSignal: AbortSignal) {
    shutdownSignal.addEventListener('abort', () => this.stop());
  }

  /**
   * For the many short tasks of a backup. A process costs about 100 MB, so they share one, in which
   * sharp runs them on separate threads.
   */
  async runSharedTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskResult<Name>> {
    this.shutdownSignal.throwIfAborted();
    try {
      return await this.sharedWorker.runTask(name, input);
    } catch (error) {
      if (error instanceof WorkerExitError) {
        // In isolation, only the task that caused the exit fails again.
        return this.runIsolatedTask(name, input);
      }
      throw error;
    }
  }

  /** For a task that may block its process for seconds. */
  async runIsolatedTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskResult<Name>> {
    this.shutdownSignal.throwIfAborted();
    let worker = this.isolatedWorkers.find(candidate => candidate.isIdle);
    if (!worker) {
      worker = new WorkerProcess();
      this.isolatedWorkers.push(worker);
    }
    return worker.runTask(name, input);
  }

  async stop(): Promise<void> {
    await Promise.all([this.sharedWorker, ...this.isolatedWorkers].map(worker => worker.stop()));
  }
}
