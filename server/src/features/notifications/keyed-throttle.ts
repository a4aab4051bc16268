/** Calls `callback` once per key, `intervalMs` after the first of any number of requests. */
export class KeyedThrottle {
  private readonly pendingKeys = new Set<string>();

  constructor(
    private readonly intervalMs: number,
    private readonly callback: (key: string) => void,
  ) {}

  scheduleCall(key: string): void {
    if (this.pendingKeys.has(key)) {
      return;
    }
    this.pendingKeys.add(key);
    setTimeout(() => {
      this.pendingKeys.delete(key);
      this.callback(key);
    }, this.intervalMs).unref();
  }
}
