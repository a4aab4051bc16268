import type { ListFilesQuery } from '@homestow/contract';
import { createStore } from 'zustand/vanilla';
import { StoredValue } from '../../data/stored-value';
import type { KeyValueStorage } from '../../domain/adapters/key-value-storage';

export type FileSort = Required<Pick<ListFilesQuery, 'sortBy' | 'sortOrder'>>;

interface FileViewState {
  isGrid: boolean;
  /** Null until the user picks one; each list then has its own default. */
  sort: FileSort | null;
}

/** How the user views file lists on this phone. */
export class FileViewSettings {
  readonly store = createStore<FileViewState>(() => ({ isGrid: false, sort: null }));
  private readonly storedState: StoredValue<FileViewState>;

  constructor(accountKey: string, settingsStorage: KeyValueStorage) {
    this.storedState = new StoredValue(settingsStorage, `${accountKey}/fileView`);
  }

  async loadSettings(): Promise<void> {
    this.store.setState((await this.storedState.read()) ?? {});
  }

  updateSettings(changes: Partial<FileViewState>): Promise<void> {
    this.store.setState(changes);
    return this.storedState.write(this.store.getState());
  }
}
