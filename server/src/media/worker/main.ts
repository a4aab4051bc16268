// The entry point of a media worker process. `WorkerProcess` is the other end of its IPC channel.
import type { NoPreviewReason } from '@homestow/contract';
import { createDecoderError, NoPreviewError } from '../no-preview-error';
import * as tasks from './tasks';

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskRequest<Name extends TaskName> {
  taskId: number;
  name: Name;
  input: TaskInput<Name>;
}

/** An Error loses its class and its properties in JSON, so a failure is sent as plain data. */
interface TaskFailure {
  message: string;
  /** The code of a failed system call, such as ENOSPC. */
  code?: string;
  noPreviewReason?: NoPreviewReason;
}

export interface TaskResponse {
  taskId: number;
  result?: unknown;
  failure?: TaskFailure;
}

const TASKS: { [Name in TaskName]: (input: TaskInput<Name>) => Promise<unknown> } = tasks;

function describeFailure(error: unknown): TaskFailure {
  const message = String(error);
  if (error instanceof Error && 'syscall' in error && 'code' in error) {
    return { message, code: String(error.code) };
  }
  const cause = error instanceof NoPreviewError ? error : createDecoderError(message);
  return { message, noPreviewReason: cause instanceof NoPreviewError ? cause.code : undefined };
}

async function runTask<Name extends TaskName>(request: TaskRequest<Name>): Promise<TaskResponse> {
  const { taskId, name, input } = request;
  try {
    return { taskId, result: await TASKS[name](input) };
  } catch (error) {
    return { taskId, failure: describeFailure(error) };
  }
}

process.on('message', async (request: TaskRequest<TaskName>) => {
  const response = await runTask(request);
  process.send?.(response);
});
process.on('disconnect', () => process.exit());
