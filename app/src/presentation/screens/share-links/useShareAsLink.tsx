import { MAX_FILES_PER_LINK, type FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../domain/errors';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';

/** Returns the function that creates a link and opens the system's share sheet with it. */
export function useShareAsLink(): (files: FileItem[], onDone?: () => void) => void {
  const { t } = useTranslation();
  const { shareSheet } = useServices().adapters;
  const { connection, shareLinks } = useAccount();
  const { openSheet, showError, showMessage } = useOverlay();

  async function createAndShareLink(files: FileItem[], onDone?: () => void): Promise<void> {
    try {
      const link = await shareLinks.createLink(files.map(file => file.id));
      onDone?.();
      await shareSheet.shareUrl(link.url);
    } catch (error) {
      if (files.length > MAX_FILES_PER_LINK || isApiError(error, 'selection_too_large')) {
        showMessage(t('shareLinks.tooManyFiles'));
      } else {
        showError(error);
      }
    }
  }

  return (files, onDone) => {
    if (connection.store.getState().device.remoteUrl) {
      void createAndShareLink(files, onDone);
    } else {
      openSheet(
        <ConfirmSheet
          variant="primary"
          title={t('shareLinks.homeOnlyTitle')}
          message={t('shareLinks.homeOnlyText')}
          confirmLabel={t('shareLinks.shareAnyway')}
          // This sheet closes at once, and does not wait for the system's share sheet.
          onConfirm={async () => {
            void createAndShareLink(files, onDone);
          }}
        />,
      );
    }
  };
}
