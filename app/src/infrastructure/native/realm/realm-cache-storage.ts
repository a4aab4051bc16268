import Realm from 'realm';
import type { CacheStorage } from '../../../domain/adapters/key-value-storage';

const TYPE_NAME = 'CacheEntry';

interface CacheEntry {
  key: string;
  value: string;
}

export const CACHE_ENTRY_SCHEMA: Realm.ObjectSchema = {
  name: TYPE_NAME,
  primaryKey: 'key',
  properties: { key: 'string', value: 'string' },
};

export class RealmCacheStorage implements CacheStorage {
  constructor(private readonly realm: Realm) {}

  async getItem(key: string): Promise<string | null> {
    return this.realm.objectForPrimaryKey<CacheEntry>(TYPE_NAME, key)?.value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.realm.write(() => this.realm.create(TYPE_NAME, { key, value }, Realm.UpdateMode.Modified));
  }

  async removeItem(key: string): Promise<void> {
    this.deleteEntries('key == $0', key);
  }

  async removeItemsByPrefix(keyPrefix: string): Promise<void> {
    this.deleteEntries('key BEGINSWITH $0', keyPrefix);
  }

  private deleteEntries(query: string, argument: string): void {
    const entries = this.realm.objects(TYPE_NAME).filtered(query, argument);
    this.realm.write(() => this.realm.delete(entries));
  }
}
