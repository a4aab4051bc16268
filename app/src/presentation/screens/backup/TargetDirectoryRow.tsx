import type { FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useAccount } from '../../providers/AccountProvider';
import { useBackupState } from './useBackupState';

/** Until the directory exists, the row shows the name that the next upload gives it. */
export function TargetDirectoryRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetDirectory } = useAccount().backup;
  const targetFolderId = useBackupState(state => state.settings.targetFolderId);
  const { data: directory } = useQuery({
    queryKey: ['files', 'backupDirectory', targetFolderId],
    queryFn: () => targetDirectory.findDirectory(),
  });

  const openDirectory = ({ id, name }: FileItem): void =>
    navigation.navigate('Home', {
      screen: 'Files',
      params: { screen: 'Directory', params: { id, name }, initial: false },
    });

  return (
    <SettingsRow
      icon="folder-outline"
      title={t('backup.destination')}
      subtitle={directory?.name ?? targetDirectory.getDefaultName()}
      onPress={directory ? () => openDirectory(directory) : undefined}
    />
  );
}
