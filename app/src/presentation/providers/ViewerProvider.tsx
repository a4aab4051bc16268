import { createContext, useState, type PropsWithChildren } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { createViewerStore, type ViewerState } from '../store/viewer.store';
import { useRequiredContext } from './useRequiredContext';

const ViewerContext = createContext<StoreApi<ViewerState> | null>(null);

export function useViewerStore(): StoreApi<ViewerState> {
  return useRequiredContext(ViewerContext, 'ViewerContext');
}

export function ViewerProvider({ children }: PropsWithChildren): React.JSX.Element {
  const [store] = useState(createViewerStore);
  return <ViewerContext value={store}>{children}</ViewerContext>;
}
