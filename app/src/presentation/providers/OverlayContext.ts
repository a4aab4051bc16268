import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { OverlayState } from '../store/overlay.store';
import { useRequiredContext } from './useRequiredContext';

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
