import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { BackupRecord } from '../../../domain/backup-record';
import { ActionButton } from '../../components/ActionButton';
import { FooterBar } from '../../components/FooterBar';
import { ListEmptyState } from '../../components/ListEmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { FailedRecordRow } from './FailedRecordRow';
import { useBackupState } from './useBackupState';

export function BackupFailuresScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const { showMessage } = useOverlay();
  // The store notifies its subscribers of every change of a record.
  const records = useBackupState(useShallow(() => backup.listFailedRecords()));

  const retryRecords = (selectedRecords: BackupRecord[]): void => {
    backup.retryRecords(selectedRecords);
    showMessage(t('backup.failures.retryStarted'));
  };

  return (
    <ScreenLayout title={t('backup.failures.title')}>
      {records.length === 0 ? (
        <ScrollContent>
          <ListEmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('backup.failures.emptyTitle')}
            message={t('backup.failures.emptyText')}
          />
        </ScrollContent>
      ) : (
        <>
          <FlashList
            data={records}
            keyExtractor={record => record.localAssetId}
            renderItem={({ item }) => (
              <FailedRecordRow record={item} onRetry={() => retryRecords([item])} />
            )}
          />
          <FooterBar>
            <ActionButton
              icon="refresh"
              label={t('backup.failures.retryAll')}
              onPress={() => retryRecords(records)}
            />
          </FooterBar>
        </>
      )}
    </ScreenLayout>
  );
}
