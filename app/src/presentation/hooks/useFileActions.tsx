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

export interface FileAction extends SheetAction {
  kind: 'share' | 'download' | 'rename' | 'move' | 'trash' | 'copy';
}

/** `onDone` runs once a change has succeeded or a download has started. */
type FileActionsFactory = (files: FileItem[], onDone?: () => void) => FileAction[];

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
      kind: 'share',
      icon: 'export-variant',
      label: t('downloads.share'),
      onPress: () => {
        downloadFiles(files, 'shareSheet');
        onDone?.();
      },
    },
    {
      kind: 'download',
      icon: 'download-outline',
      label: t('downloads.download'),
      onPress: () => {
        downloadFiles(files);
        onDone?.();
      },
    },
  ];

  const createSharingActions: FileActionsFactory = (files, onDone) => [
    {
      kind: 'share',
      icon: 'link-variant',
      label: t('shareLinks.action'),
      onPress: () => shareAsLink(files, onDone),
    },
    {
      kind: 'share',
      icon: 'account-group-outline',
      label: t('posts.sendToCircle'),
      onPress: () => openSheet(<SendToCircleSheet files={files} onDone={onDone} />),
    },
  ];

  const createEditingActions: FileActionsFactory = (files, onDone) => [
    ...(files.length === 1 ? files : []).map((file): FileAction => ({
      kind: 'rename',
      icon: 'pencil-outline',
      label: t('files.rename'),
      onPress: () => openSheet(<RenameSheet file={file} onDone={onDone} />),
    })),
    {
      kind: 'move',
      icon: 'folder-move-outline',
      label: t('files.move'),
      onPress: () => openSheet(<MoveSheet files={files} onDone={onDone} />),
    },
    {
      kind: 'trash',
      icon: 'trash-can-outline',
      label: t('files.delete'),
      isDestructive: true,
      onPress: () => trashFiles(files, onDone),
    },
  ];

  const createReaderActions: FileActionsFactory = (files, onDone) => [
    {
      kind: 'copy',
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
    const factories = isOwner
      ? [createSharingActions, createDownloadActions, createEditingActions]
      : [createDownloadActions, createReaderActions];
    return factories
      .flatMap(createActions => createActions(files, onDone))
      .map(action => ({ ...action, isDisabled }));
  };
}
