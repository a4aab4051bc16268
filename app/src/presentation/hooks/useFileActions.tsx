import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/ActionSheet';
import { useAccount } from '../providers/AccountProvider';
import { SendToCircleSheet } from '../screens/circles/posts/SendToCircleSheet';
import { MoveSheet } from '../screens/files/MoveSheet';
import { RenameSheet } from '../screens/files/NameSheets';
import { useShareAsLink } from '../screens/share-links/useShareAsLink';
import { useIsReadOnly } from './useConnection';
import { useDownloadFiles } from './useDownloadFiles';
import { useOverlay } from './useOverlay';
import { useTrashFiles } from './useTrashFiles';

/** `onDone` runs once a change has succeeded or a download has started. */
export type FileActionsFactory<Item = FileItem> = (
  files: Item[],
  onDone?: () => void,
) => SheetAction[];

/** The menu of one or several files, wherever they are shown. */
export function useFileActions(): FileActionsFactory {
  const { t } = useTranslation();
  const account = useAccount();
  const isReadOnly = useIsReadOnly();
  const { openSheet, showMessage, showError } = useOverlay();
  const downloadFiles = useDownloadFiles();
  const shareAsLink = useShareAsLink();
  const trashFiles = useTrashFiles();

  const createDownloadActions: FileActionsFactory = (files, onDone) => [
    {
      icon: 'download-outline',
      label: t('downloads.download'),
      onPress: () => {
        downloadFiles(files);
        onDone?.();
      },
    },
    {
      icon: 'export-variant',
      label: t('downloads.share'),
      onPress: () => {
        downloadFiles(files, 'shareSheet');
        onDone?.();
      },
    },
  ];

  const createOwnerActions: FileActionsFactory = (files, onDone) => [
    {
      icon: 'link-variant',
      label: t('shareLinks.action'),
      onPress: () => shareAsLink(files, onDone),
    },
    {
      icon: 'account-group-outline',
      label: t('posts.sendToCircle'),
      onPress: () => openSheet(<SendToCircleSheet files={files} onDone={onDone} />),
    },
    ...(files.length === 1 ? files : []).map((file): SheetAction => ({
      icon: 'pencil-outline',
      label: t('files.rename'),
      onPress: () => openSheet(<RenameSheet file={file} onDone={onDone} />),
    })),
    {
      icon: 'folder-move-outline',
      label: t('files.move'),
      onPress: () => openSheet(<MoveSheet files={files} onDone={onDone} />),
    },
    {
      icon: 'trash-can-outline',
      label: t('files.delete'),
      isDestructive: true,
      onPress: () => trashFiles(files, onDone),
    },
  ];

  const createReaderActions: FileActionsFactory = (files, onDone) => [
    {
      icon: 'content-copy',
      label: t('files.saveCopy'),
      onPress: () => {
        showMessage(t('files.savingCopy'));
        account.files.copyFiles(files.map(file => file.id)).then(() => {
          showMessage(t('files.copySaved', { count: files.length }));
          onDone?.();
        }, showError);
      },
    },
  ];

  return (files, onDone) => {
    const isOwner = files.every(file => file.ownerId === account.userId);
    const isDisabled = isReadOnly || files.length === 0;
    return [
      ...createDownloadActions(files, onDone),
      ...(isOwner ? createOwnerActions : createReaderActions)(files, onDone),
    ].map(action => ({ ...action, isDisabled }));
  };
}
