/** Keeps the last value that was emitted without a listener, and passes it to the next one. */
export class BufferedEmitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private bufferedValues: Value[] = [];

  emit(value: Value): void {
    this.bufferedValues = this.listeners.size === 0 ? [value] : [];
    this.listeners.forEach(listener => listener(value));
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    this.bufferedValues.splice(0).forEach(value => listener(value));
    return () => this.listeners.delete(listener);
  }
}
