import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileSequence } from '../../infrastructure/services/file-sequence';

export interface ViewerState {
  /** The input of the Viewer. It is no route parameter, because those must be serializable. */
  sequence: FileSequence | null;
}

export function createViewerStore(): StoreApi<ViewerState> {
  return createStore<ViewerState>(() => ({ sequence: null }));
}
