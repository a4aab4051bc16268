import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../providers/AppContext';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices().adapters;
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.isForeground());
}
