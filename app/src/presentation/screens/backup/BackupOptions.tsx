import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { TargetDirectoryRow } from './TargetDirectoryRow';
import { useBackupState } from './useBackupState';

export function BackupOptions(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useAccount();
  const { showError } = useOverlay();
  const { enabled, wifiOnly, includeVideos, albumIds } = useBackupState(state => state.settings);

  return (
    <RowGroup title={t('backup.options')}>
      <SwitchRow
        icon="autorenew"
        title={t('backup.toggle')}
        subtitle={t('backup.toggleHint')}
        value={enabled}
        onValueChange={value => backup.setEnabled(value).catch(showError)}
      />
      <SwitchRow
        icon="wifi"
        title={t('backup.wifiOnly')}
        subtitle={t('backup.wifiOnlyHint')}
        value={wifiOnly}
        onValueChange={value => backup.setWifiOnly(value).catch(showError)}
      />
      <SwitchRow
        icon="movie-open-outline"
        title={t('backup.includeVideos')}
        subtitle={t('backup.includeVideosHint')}
        value={includeVideos}
        onValueChange={value => backup.setScope({ includeVideos: value }).catch(showError)}
      />
      <SettingsRow
        icon="image-album"
        title={t('backup.albums.title')}
        subtitle={
          albumIds
            ? t('backup.albums.chosenCount', { count: albumIds.length })
            : t('backup.albums.all')
        }
        onPress={() => navigation.navigate('BackupAlbums')}
      />
      <TargetDirectoryRow />
    </RowGroup>
  );
}
