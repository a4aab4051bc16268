import type { FileAncestor, FileItem } from '@homestow/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FileRow } from '../../components/FileRow';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { TextButton } from '../../components/TextButton';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useFiles, useSortedFilter } from '../../hooks/useFiles';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { BrowserSheet } from './BrowserSheet';
import { NewDirectorySheet, type NewDirectorySheetProps } from './NameSheets';

function NewDirectoryButton(sheetProps: NewDirectorySheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  return (
    <TextButton
      label={t('files.newDirectory')}
      isDisabled={useIsReadOnly()}
      onPress={() => openSheet(<NewDirectorySheet {...sheetProps} />)}
    />
  );
}

interface MoveSheetProps {
  files: FileItem[];
  onDone?(): void;
}

export function MoveSheet({ files, onDone }: MoveSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const account = useAccount();
  const isReadOnly = useIsReadOnly();
  const { closeSheet, showMessage, showError } = useOverlay();
  const [path, setPath] = useState<FileAncestor[]>([]);
  const destination = path.at(-1);
  const parentId = destination?.id ?? null;
  const filesQuery = useFiles(useSortedFilter({ parentId: destination?.id }));
  const movedIds = new Set(files.map(file => file.id));

  const move = useMutation({
    mutationFn: () => account.files.moveFiles([...movedIds], parentId),
    onError: showError,
    onSuccess: () => {
      closeSheet();
      showMessage(t('files.moved', { name: destination?.name ?? t('files.root') }));
      onDone?.();
    },
  });
  const openDirectory = (directory: FileAncestor): void => setPath([...path, directory]);

  return (
    <BrowserSheet
      title={t('files.moveTitle', { count: files.length })}
      path={path}
      onNavigate={setPath}
      buttons={
        <>
          <ActionButton
            label={t('files.moveHere')}
            isBusy={move.isPending}
            isDisabled={isReadOnly || files.every(file => file.parentId === parentId)}
            onPress={move.mutate}
          />
          <NewDirectoryButton parentId={parentId} onDone={openDirectory} />
        </>
      }
    >
      <PagedList
        key={parentId}
        query={filesQuery}
        renderItem={({ item }) => (
          <FileRow
            file={item}
            isDisabled={!item.isFolder || movedIds.has(item.id)}
            onPress={() => openDirectory(item)}
          />
        )}
        emptyContent={
          <ListEmptyState
            icon="folder-open-outline"
            title={t('files.emptyDirectoryTitle')}
            message={t('files.moveEmptyText')}
          />
        }
      />
    </BrowserSheet>
  );
}
