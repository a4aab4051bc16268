import type { CacheStorage } from '../../../app/src/domain/adapters/key-value-storage';

export class FakeStorage implements CacheStorage {
  items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async removeItemsByPrefix(keyPrefix: string): Promise<void> {
    this.items = new Map([...this.items].filter(([key]) => !key.startsWith(keyPrefix)));
  }
}
