import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useDownloadFiles } from '../../hooks/useDownloadFiles';
import { useFileActions } from '../../hooks/useFileActions';
import { useOverlay } from '../../hooks/useOverlay';

export function useDownloadAction(file: FileItem): SheetAction {
  const { t } = useTranslation();
  const downloadFiles = useDownloadFiles();
  return {
    icon: 'download-outline',
    label: t('downloads.download'),
    isDisabled: useIsReadOnly(),
    onPress: () => downloadFiles([file]),
  };
}

/** Opens the file's whole menu, as in Files. */
export function useMoreAction(file: FileItem): SheetAction {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const createActions = useFileActions();
  return {
    icon: 'dots-vertical',
    label: t('selection.more'),
    onPress: () => openSheet(<ActionSheet title={file.name} actions={createActions([file])} />),
  };
}
