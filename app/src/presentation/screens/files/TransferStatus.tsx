import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isPendingUpload } from '../../../domain/upload-entry';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { TextButton, type TextButtonProps } from '../../components/TextButton';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useAccount } from '../../providers/AccountProvider';
import { DownloadProgress, UploadProgress } from './TransferProgress';
import { TransferRow } from './TransferRow';
import { UploadFailureBanner } from './UploadFailureBanner';

function UploadSummary({ detailsAction }: { detailsAction: TextButtonProps }): React.ReactNode {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  const isReadOnly = useIsReadOnly();
  const { entries } = useStore(uploads.store);
  const activeEntryId = useStore(uploads.progressStore, progress => progress.entryId);
  const pendingEntries = entries.filter(isPendingUpload);
  const count = pendingEntries.length;
  const currentEntry = pendingEntries.find(({ id }) => id === activeEntryId) ?? pendingEntries[0];

  if (currentEntry && isReadOnly) {
    return (
      <NoticeBanner
        isFullWidth
        tone="brand"
        icon="pause-circle-outline"
        title={t('uploads.paused', { count })}
        action={detailsAction}
      />
    );
  }
  if (currentEntry) {
    return (
      <TransferRow
        icon="upload"
        title={t('uploads.uploading', { count })}
        buttons={<TextButton {...detailsAction} />}
      >
        <UploadProgress entry={currentEntry} detail={currentEntry.name} />
      </TransferRow>
    );
  }
  return (
    entries.length > 0 &&
    entries.every(entry => entry.status === 'done') && (
      <NoticeBanner
        isFullWidth
        tone="success"
        icon="check-circle-outline"
        title={t('uploads.finished', { count: entries.length })}
        action={{ label: t('uploads.dismiss'), onPress: () => uploads.removeUploads(entries) }}
      />
    )
  );
}

/** The running uploads and downloads, above a file list. */
export function TransferStatus(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs } = useStore(useAccount().downloads.store);
  const detailsAction = {
    label: t('uploads.details'),
    onPress: (): void => navigation.navigate('Uploads'),
  };
  return (
    <>
      <UploadFailureBanner defaultAction={detailsAction} />
      <UploadSummary detailsAction={detailsAction} />
      {jobs.map(job => (
        <TransferRow
          key={job.id}
          icon="download"
          title={t('downloads.title')}
          buttons={
            <IconButton
              icon="close"
              label={t('downloads.cancel')}
              onPress={() => job.controller.abort()}
            />
          }
        >
          <DownloadProgress job={job} />
        </TransferRow>
      ))}
    </>
  );
}
