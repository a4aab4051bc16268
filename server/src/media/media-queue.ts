import os from 'node:os';
import PQueue from 'p-queue';

/** `interactive` is for a job that a request is waiting for. */
export type JobPriority = 'background' | 'interactive';

const PRIORITY_VALUES: Record<JobPriority, number> = { background: 0, interactive: 1 };

export const MEDIA_CONCURRENCY = Math.min(os.availableParallelism(), 4);

/** Bounds the concurrency of media jobs, and runs a job once for all its concurrent callers. */
export class MediaQueue {
  private readonly queue = new PQueue({ concurrency: MEDIA_CONCURRENCY });
  private readonly jobs = new Map<string, Promise<unknown>>();
  private readonly waitingJobIds = new Set<string>();

  /** Calls with the same `jobId` must describe the same work. */
  runJob<Result>(
    jobId: string,
    priority: JobPriority,
    job: () => Promise<Result>,
  ): Promise<Result> {
    const existingJob = this.jobs.get(jobId);
    if (existingJob) {
      if (priority === 'interactive' && this.waitingJobIds.has(jobId)) {
        this.queue.setPriority(jobId, PRIORITY_VALUES.interactive);
      }
      return existingJob as Promise<Result>;
    }
    this.waitingJobIds.add(jobId);
    const startJob = (): Promise<Result> => {
      this.waitingJobIds.delete(jobId);
      return job();
    };
    const completion = this.queue
      .add(startJob, { id: jobId, priority: PRIORITY_VALUES[priority] })
      .finally(() => this.jobs.delete(jobId));
    this.jobs.set(jobId, completion);
    return completion;
  }
}
