import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CancellationError } from '../../domain/errors';
import {
  GalleryPermissionError,
  type DownloadDestination,
} from '../../infrastructure/services/download.service';
import { describeError } from '../i18n/error-text';
import { useAccount } from '../providers/AccountProvider';
import { DownloadSheet } from '../screens/files/DownloadSheet';
import { useOverlay } from './useOverlay';

/** The returned function shows its own progress, result and errors. */
export function useDownloadFiles(): (files: FileItem[], destination?: DownloadDestination) => void {
  const { t } = useTranslation();
  const { downloads } = useAccount();
  const { openSheet, showMessage, showError } = useOverlay();

  function reportError(error: unknown): void {
    if (error instanceof GalleryPermissionError) {
      showMessage(t('downloads.permissionDenied'), {
        label: t('common.openSettings'),
        onPress: () => Linking.openSettings(),
      });
    } else if (!(error instanceof CancellationError)) {
      showError(error);
    }
  }

  return function downloadFiles(files, destination = 'phone') {
    const { job, result } = downloads.startDownload(files, destination);
    openSheet(<DownloadSheet job={job} />);
    result.then(({ galleryCount, failedFiles, error }) => {
      if (failedFiles.length > 0) {
        const cause = describeError(t, error);
        showMessage(t('downloads.failed', { count: failedFiles.length, cause }), {
          label: t('common.retry'),
          onPress: () => downloadFiles(failedFiles, destination),
        });
      } else if (galleryCount > 0) {
        showMessage(t('downloads.saved', { count: galleryCount }));
      } else if (job.progressStore.getState().fileCount === 0) {
        showMessage(t('downloads.noFiles'));
      }
    }, reportError);
  };
}
