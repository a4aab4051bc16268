import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListEmptyState } from '../../components/ListEmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { AlbumList } from './AlbumList';
import { useBackupState } from './useBackupState';

export function BackupAlbumsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const { showError } = useOverlay();
  const isPermissionDenied = useBackupState(state => state.permission === 'denied');

  // Albums can be chosen before backup is turned on, which is what usually asks for permission.
  useEffect(() => {
    if (isPermissionDenied) {
      backup.requestPhotoPermission().catch(showError);
    }
  }, [backup, isPermissionDenied, showError]);

  return (
    <ScreenLayout title={t('backup.albums.title')}>
      {isPermissionDenied ? (
        <ScrollContent>
          <ListEmptyState
            icon="image-lock-outline"
            title={t('backup.status.permission_denied.title')}
            message={t('backup.status.permission_denied.message')}
            action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
          />
        </ScrollContent>
      ) : (
        <AlbumList />
      )}
    </ScreenLayout>
  );
}
