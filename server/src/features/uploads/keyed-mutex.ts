import { Mutex } from 'async-mutex';

/** One mutex for each key that is in use. */
export class KeyedMutex {
  private readonly mutexes = new Map<string, Mutex>();

  async runExclusive<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const mutex = this.mutexes.get(key) ?? new Mutex();
    this.mutexes.set(key, mutex);
    try {
      return await mutex.runExclusive(operation);
    } finally {
      if (!mutex.isLocked()) {
        this.mutexes.delete(key);
      }
    }
  }
}
