import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../providers/AccountProvider';
import { useOverlay } from './useOverlay';

/** Shows its own result or error. `onDone` runs only after a success. */
type FilesCommand = (files: FileItem[], onDone?: () => void) => void;

export function useRestoreFiles(): FilesCommand {
  const { t } = useTranslation();
  const account = useAccount();
  const { showMessage, showError } = useOverlay();
  return (files, onDone) => {
    account.files.restoreFiles(files.map(file => file.id)).then(() => {
      showMessage(t('trash.restored', { count: files.length }));
      onDone?.();
    }, showError);
  };
}

/** The returned function moves files to Trash and offers an undo. */
export function useTrashFiles(): FilesCommand {
  const { t } = useTranslation();
  const account = useAccount();
  const { showMessage, showError } = useOverlay();
  const restoreFiles = useRestoreFiles();
  return (files, onDone) => {
    account.files.trashFiles(files.map(file => file.id)).then(() => {
      showMessage(t('trash.trashed', { count: files.length }), {
        label: t('trash.undo'),
        onPress: () => restoreFiles(files),
      });
      onDone?.();
    }, showError);
  };
}
