import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { useBackupState } from './useBackupState';

function DeletedItemsSheet({ count }: { count: number }): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();

  return (
    <ConfirmSheet
      variant="primary"
      title={t('backup.deleted.title', { count })}
      message={t('backup.deleted.message')}
      confirmLabel={t('backup.deleted.action')}
      onConfirm={async () => backup.backUpDeletedAssets()}
    />
  );
}

/** The assets that are on the phone but not on the drive: failed ones and deleted ones. */
export function ExcludedItemRows(): React.ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const failureCount = useBackupState(({ counts }) => counts.failed + counts.retrying);
  const deletedCount = useBackupState(({ counts }) => counts.deleted);
  if (failureCount + deletedCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      {failureCount > 0 && (
        <SettingsRow
          icon="alert-circle-outline"
          tone="danger"
          title={t('backup.failures.count', { count: failureCount })}
          subtitle={t('backup.failures.hint')}
          onPress={() => navigation.navigate('BackupFailures')}
        />
      )}
      {deletedCount > 0 && (
        <SettingsRow
          icon="delete-restore"
          title={t('backup.deleted.title', { count: deletedCount })}
          subtitle={t('backup.deleted.hint')}
          onPress={() => openSheet(<DeletedItemsSheet count={deletedCount} />)}
        />
      )}
    </RowGroup>
  );
}
