import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useServices } from '../../providers/AppContext';
import { useAlbums } from './useAlbums';
import { useBackupState } from './useBackupState';

/** Albums are selected by title, so a renamed album would otherwise drop out unnoticed. */
function MissingAlbumWarning({ albumIds }: { albumIds: string[] }): React.ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: albums } = useAlbums();
  if (!albums || albumIds.every(albumId => albums.some(album => album.id === albumId))) {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="image-album"
      title={t('backup.missingAlbum.title')}
      message={t('backup.missingAlbum.message')}
      action={{
        label: t('backup.missingAlbum.action'),
        onPress: () => navigation.navigate('BackupAlbums'),
      }}
    />
  );
}

/** Conditions on the phone that keep photos out of the backup. */
export function BackupWarnings(): React.JSX.Element {
  const { t } = useTranslation();
  const { backgroundScheduler } = useServices().adapters;
  const permission = useBackupState(state => state.permission);
  const albumIds = useBackupState(state => state.settings.albumIds);
  const { data: isBackgroundAvailable = true } = useQuery({
    queryKey: ['phone', 'isBackgroundAvailable'],
    queryFn: () => backgroundScheduler.isAvailable(),
  });
  const settingsAction = {
    label: t('backup.phoneSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <>
      {permission === 'limited' && (
        <NoticeBanner
          tone="warning"
          icon="image-lock-outline"
          title={t('backup.limitedAccess.title')}
          message={t('backup.limitedAccess.message')}
          action={settingsAction}
        />
      )}
      {!isBackgroundAvailable && (
        <NoticeBanner
          tone="warning"
          icon="sleep"
          title={t('backup.backgroundRefreshOff.title')}
          message={t('backup.backgroundRefreshOff.message')}
          action={settingsAction}
        />
      )}
      {albumIds && permission === 'granted' && <MissingAlbumWarning albumIds={albumIds} />}
    </>
  );
}
