import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface OverlayState {
  sheet: React.JSX.Element | null;
  message: SnackbarMessage | null;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({ sheet: null, message: null }));
}
