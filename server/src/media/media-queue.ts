import PQueue from 'p-queue';

/** `interactive` is for a job that a request is waiting for. */
export type JobPriority = 'background' | 'interactive';

/** Bounds the concurrency of one kind of job, and runs a job once for all its concurrent callers. */
export class MediaQueue {
  private readonly queue: PQueue;
  private readonly jobs = new Map<string, Promise<unknown>>();
  private readonly waitingJobIds = new Set<string>();
  private interactiveJobCount = 0;

  constructor(concurrency: number) {
    this.queue = new PQueue({ concurrency });
  }

  /** Calls with the same `jobId` must describe the same work. */
  runJob<Result>(
    jobId: string,
    priority: JobPriority,
    job: () => Promise<Result>,
  ): Promise<Result> {
    // The latest request runs first: earlier ones are for items that have scrolled out of view.
    const priorityValue = priority === 'interactive' ? ++this.interactiveJobCount : 0;
    const existingJob = this.jobs.get(jobId);
    if (existingJob) {
      if (priority === 'interactive' && this.waitingJobIds.has(jobId)) {
        this.queue.setPriority(jobId, priorityValue);
      }
      return existingJob as Promise<Result>;
    }
    this.waitingJobIds.add(jobId);
    const startJob = (): Promise<Result> => {
      this.waitingJobIds.delete(jobId);
      return job();
    };
    const completion = this.queue
      .add(startJob, { id: jobId, priority: priorityValue })
      .finally(() => this.jobs.delete(jobId));
    this.jobs.set(jobId, completion);
    return completion;
  }
}
