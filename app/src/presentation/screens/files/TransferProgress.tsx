import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { UploadEntry } from '../../../domain/upload-entry';
import type { DownloadJob } from '../../../infrastructure/services/download.service';
import { ProgressBar } from '../../components/ProgressBar';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { formatBytes } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';

interface ByteProgressProps {
  label: string;
  doneBytes: number;
  totalBytes: number;
  detail?: string;
}

function ByteProgress(props: ByteProgressProps): React.JSX.Element {
  const { label, doneBytes, totalBytes, detail } = props;
  const { t } = useTranslation();
  const amounts = { done: formatBytes(doneBytes), total: formatBytes(totalBytes) };
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={doneBytes / totalBytes} />
      <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
        {t('transfers.byteProgress', amounts)}
        {detail && ` · ${detail}`}
      </ThemedText>
    </View>
  );
}

interface UploadProgressProps {
  entry: UploadEntry;
  detail?: string;
}

/** The only component that renders when an upload advances. */
export function UploadProgress({ entry, detail }: UploadProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const sentBytes = useStore(useAccount().uploads.progressStore, progress =>
    progress.entryId === entry.id ? progress.sentBytes : 0,
  );
  return (
    <ByteProgress
      label={t('uploads.progress')}
      doneBytes={sentBytes}
      totalBytes={entry.sizeBytes}
      detail={detail}
    />
  );
}

export function DownloadProgress({ job }: { job: DownloadJob }): React.JSX.Element {
  const { t } = useTranslation();
  const { receivedBytes, totalBytes, fileName, fileNumber, fileCount } = useStore(
    job.progressStore,
  );
  return (
    <ByteProgress
      label={t('downloads.progress')}
      doneBytes={receivedBytes}
      totalBytes={totalBytes}
      detail={fileCount > 1 ? t('downloads.fileProgress', { fileNumber, fileCount }) : fileName}
    />
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.xs, paddingTop: SPACE.xs } });
