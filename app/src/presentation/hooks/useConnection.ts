import { useStore } from 'zustand';
import type { ConnectionStatus } from '../../data/device-connection';
import { useAccount } from '../providers/AccountProvider';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAccount().connection.store, state => state.status);
}

/** While this is true, lists come from the cache and every action that needs the drive is disabled. */
export function useIsReadOnly(): boolean {
  const status = useConnectionStatus();
  return status === 'offline' || status === 'phone_offline';
}
