import { MAX_FILES_PER_LINK, type FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../domain/errors';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/AppContext';
import { HomeOnlySheet } from './HomeOnlySheet';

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
      openSheet(<HomeOnlySheet onConfirm={() => createAndShareLink(files, onDone)} />);
    }
  };
}
