import type { KeyValueStorage } from '../domain/adapters/key-value-storage';

/** One JSON value under one key. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
  ) {}

  async read(): Promise<Value | null> {
    return JSON.parse((await this.storage.getItem(this.key)) ?? 'null');
  }

  write(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(value));
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
