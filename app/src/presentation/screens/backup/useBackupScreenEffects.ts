import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getBackupStatus } from '../../../domain/backup-state';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';
import { useBackupState } from './useBackupState';

/** While Backup is visible: keeps its counts current, keeps the screen on, marks failures read. */
export function useBackupScreenEffects(): void {
  const { backup, notifications } = useAccount();
  const { screenWakeLock } = useServices().adapters;
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const isReadOnly = useIsReadOnly();
  const isUploading = useBackupState(state => getBackupStatus(state) === 'uploading');
  const failedCount = useBackupState(state => state.counts.failed);
  const notificationState = useStore(notifications.store);

  useEffect(() => (isVisible ? backup.observeLibrary() : undefined), [backup, isVisible]);

  useEffect(
    () => (isVisible && isUploading ? screenWakeLock.acquire() : undefined),
    [screenWakeLock, isVisible, isUploading],
  );

  useEffect(() => {
    if (isVisible) {
      // After a failure, the drive's recovery changes `isReadOnly`, which repeats the call.
      backup.notifier.markFailuresRead().catch(() => undefined);
    }
  }, [backup, isVisible, isReadOnly, failedCount, notificationState]);
}
