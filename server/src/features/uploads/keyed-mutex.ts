import { Mutex } from 'async-mutex';

/** One mutex for each key that is in use. */
export class KeyedMutex {
  private readonly mutexes = new Map<string, Mutex>();

  isLocked(key: string): boolean {
    return this.mutexes.has(key);
  }

  /** Resolves to the function that releases the lock. */
  async acquireLock(key: string): Promise<() => void> {
    const mutex = this.mutexes.get(key) ?? new Mutex();
    this.mutexes.set(key, mutex);
    const release = await mutex.acquire();
    return () => {
      release();
      if (!mutex.isLocked()) {
        this.mutexes.delete(key);
      }
    };
  }

  async runExclusive<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const releaseLock = await this.acquireLock(key);
    return operation().finally(releaseLock);
  }
}
