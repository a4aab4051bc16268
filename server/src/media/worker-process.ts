import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { NoPreviewError } from './no-preview-error';
import { lowerProcessPriority } from './programs';
import type { TaskInput, TaskName, TaskRequest, TaskResponse, TaskResult } from './worker/main';

/** `npm start` runs the output of server/build.mjs. The dev server and tests run the source. */
const IS_COMPILED = import.meta.url.endsWith('.js');
const ENTRY_PATH = fileURLToPath(
  new URL(IS_COMPILED ? './media-worker.js' : './worker/main.ts', import.meta.url),
);
const TASK_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

/** The process ended during a task, possibly because of another task. */
export class WorkerExitError extends Error {
  override readonly name = 'WorkerExitError';
}

interface RunningTask {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/** One child process that runs decoders. It starts with the first task and ends when idle. */
export class WorkerProcess {
  private readonly runningTasks = new Map<number, RunningTask>();
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;
  private nextTaskId = 0;

  constructor(private readonly cpuPriority: 'low' | 'normal' = 'low') {}

  get isIdle(): boolean {
    return this.runningTasks.size === 0;
  }

  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskResult<Name>> {
    clearTimeout(this.idleTimer);
    const taskId = this.nextTaskId++;
    const timer = setTimeout(() => {
      this.runningTasks.get(taskId)?.reject(new Error(`${name} exceeded ${TASK_TIMEOUT_MS} ms`));
      this.killChild();
    }, TASK_TIMEOUT_MS);
    try {
      const result = await new Promise((resolve, reject) => {
        this.runningTasks.set(taskId, { resolve, reject });
        this.child ??= this.startChild();
        this.child.send({ taskId, name, input } satisfies TaskRequest<Name>);
      });
      return result as TaskResult<Name>;
    } finally {
      clearTimeout(timer);
      this.runningTasks.delete(taskId);
      if (this.isIdle && this.child) {
        this.idleTimer = setTimeout(() => this.killChild(), IDLE_TIMEOUT_MS);
      }
    }
  }

  async stop(): Promise<void> {
    // A message that was still being sent fails with EPIPE, which rejects once().
    const exit = this.child && once(this.child, 'exit').catch(() => undefined);
    this.killChild();
    await exit;
  }

  private startChild(): ChildProcess {
    const child = fork(ENTRY_PATH, {
      cwd: path.dirname(ENTRY_PATH),
      execArgv: IS_COMPILED ? [] : ['--import', 'tsx'],
      // With glibc's default of one arena per thread, libvips fragments the heap.
      env: { TMPDIR: process.env.TMPDIR, MALLOC_ARENA_MAX: '2' },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const handleExit = (): void => {
      if (this.child === child) {
        this.killChild();
      }
    };
    child.on('error', handleExit).on('exit', handleExit);
    child.on('message', (response: TaskResponse) => this.settleTask(response));
    if (child.pid !== undefined && this.cpuPriority === 'low') {
      lowerProcessPriority(child.pid);
    }
    return child;
  }

  private settleTask({ taskId, result, failure }: TaskResponse): void {
    const task = this.runningTasks.get(taskId);
    if (failure === undefined) {
      task?.resolve(result);
    } else if (failure.noPreviewReason) {
      task?.reject(new NoPreviewError(failure.noPreviewReason));
    } else {
      task?.reject(Object.assign(new Error(failure.message), { code: failure.code }));
    }
  }

  private killChild(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = undefined;
    this.runningTasks.forEach(task => task.reject(new WorkerExitError('the media worker exited')));
  }
}
