import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DownloadJob } from '../../../infrastructure/services/download.service';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { DownloadProgress } from './TransferProgress';

/** Closing the sheet leaves the download running; the Files tab still shows it. */
export function DownloadSheet({ job }: { job: DownloadJob }): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const isRunning = useStore(useAccount().downloads.store, ({ jobs }) => jobs.includes(job));

  useEffect(() => {
    if (!isRunning) {
      closeSheet();
    }
  }, [isRunning, closeSheet]);

  return (
    <BottomSheet title={t('downloads.title')}>
      <DownloadProgress job={job} />
      <ActionButton
        variant="secondary"
        label={t('downloads.cancel')}
        onPress={() => job.controller.abort()}
      />
    </BottomSheet>
  );
}
