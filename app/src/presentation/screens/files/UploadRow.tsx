import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isPendingUpload, isRetryableUpload, type UploadEntry } from '../../../domain/upload-entry';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ThemedText } from '../../components/ThemedText';
import type { Tone } from '../../constants/theme';
import { describeUploadFailure } from '../../i18n/file-text';
import { formatBytes } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';
import { UploadProgress } from './TransferProgress';
import { TransferRow } from './TransferRow';

const STATUS_ICONS: Record<UploadEntry['status'], { icon: IconName; tone: Tone }> = {
  copying: { icon: 'file-clock-outline', tone: 'brand' },
  queued: { icon: 'upload', tone: 'brand' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function UploadRow({ entry }: { entry: UploadEntry }): React.JSX.Element {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  const { id, name, status, failure, sizeBytes } = entry;
  const isActive = useStore(uploads.progressStore, progress => progress.entryId === id);
  const statusText = failure
    ? describeUploadFailure(t, name, failure)
    : `${formatBytes(sizeBytes)} · ${t(`uploads.statuses.${status}`)}`;

  return (
    <TransferRow
      {...STATUS_ICONS[status]}
      title={name}
      buttons={
        <>
          {isRetryableUpload(entry) && (
            <IconButton
              icon="refresh"
              color="brand"
              label={t('uploads.retryItem', { name })}
              onPress={() => uploads.retryUploads([entry])}
            />
          )}
          {status !== 'done' && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t(`uploads.${isPendingUpload(entry) ? 'cancelItem' : 'removeItem'}`, { name })}
              onPress={() => uploads.removeUploads([entry])}
            />
          )}
        </>
      }
    >
      {isActive && status === 'queued' ? (
        <UploadProgress entry={entry} />
      ) : (
        <ThemedText variant="caption" color={failure ? 'danger' : 'textSecondary'}>
          {statusText}
        </ThemedText>
      )}
    </TransferRow>
  );
}
