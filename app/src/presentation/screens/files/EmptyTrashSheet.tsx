import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAccount } from '../../providers/AccountProvider';

/** Empties Trash, then retries the uploads that were waiting for its space. */
export function EmptyTrashSheet(): React.JSX.Element {
  const { t } = useTranslation();
  const { files, uploads } = useAccount();

  async function emptyTrash(): Promise<void> {
    await files.emptyTrash();
    const { entries } = uploads.store.getState();
    await uploads.retryUploads(entries.filter(entry => entry.failure?.fitsAfterEmptyingTrash));
  }

  return (
    <ConfirmSheet
      title={t('trash.emptyConfirmTitle')}
      message={t('trash.emptyConfirmText')}
      confirmLabel={t('trash.purge')}
      onConfirm={emptyTrash}
    />
  );
}
