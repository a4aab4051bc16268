import { useStore } from 'zustand';
import type { BackupState } from '../../../domain/backup-state';
import { useAccount } from '../../providers/AccountProvider';

export function useBackupState<Slice>(selector: (state: BackupState) => Slice): Slice {
  return useStore(useAccount().backup.store, selector);
}
