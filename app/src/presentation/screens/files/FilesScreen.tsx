import type { FileAncestor, FileCategory, FileItem } from '@homestow/contract';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SelectionBar } from '../../components/SelectionBar';
import { useFileActions } from '../../hooks/useFileActions';
import { useFiles, useSortedFilter } from '../../hooks/useFiles';
import { useOpenViewer } from '../../hooks/useOpenViewer';
import { useSelection } from '../../hooks/useSelection';
import { useSelectionHeader } from '../../hooks/useSelectionHeader';
import type { FilesStackParams } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';
import { Breadcrumb } from './Breadcrumb';
import { CategoryChips } from './CategoryChips';
import { FilesEmptyState } from './FilesEmptyState';
import { FilesToolbar } from './FilesToolbar';
import { SearchField } from './SearchField';
import { SelectableFileList } from './SelectableFileList';
import { TransferStatus } from './TransferStatus';
import { UploadButton } from './UploadButton';
import { useDirectoryPath } from './useDirectoryPath';
import { useFilesHeaderActions } from './useFilesHeaderActions';
import { useSearch } from './useSearch';

export function FilesScreen({
  route: { params: directory },
  navigation,
}: NativeStackScreenProps<FilesStackParams, 'Directory'>): React.JSX.Element {
  const { t } = useTranslation();
  const { files, fileView } = useAccount();
  const isGrid = useStore(fileView.store, state => state.isGrid);
  const openViewer = useOpenViewer();
  const createActions = useFileActions();
  const path = useDirectoryPath(directory);

  const [category, setCategory] = useState<FileCategory>();
  const search = useSearch();
  const filter = useSortedFilter(
    search.term ? { search: search.term, category } : { parentId: directory?.id, category },
  );
  const filesQuery = useFiles(filter);
  const isWholeSpace = !filter.parentId && Boolean(filter.search ?? filter.category);

  const selection = useSelection<FileItem>();
  const selectionHeader = useSelectionHeader(selection, (cursor, limit) =>
    files.listFiles(filter, cursor, limit),
  );
  const headerActions = useFilesHeaderActions({
    onSearch: () => search.setText(search.text ?? ''),
    onSelect: () => selection.selectItems([]),
  });
  // An action must never apply to a selected item that the list no longer shows.
  const { endSelection } = selection;
  useEffect(() => endSelection(), [category, search.term, endSelection]);

  function openDirectory(target: FileAncestor | undefined): void {
    if (target) {
      navigation.navigate('Directory', { id: target.id, name: target.name }, { pop: true });
    } else {
      navigation.popToTop();
    }
    search.setText(null);
  }

  return (
    <ScreenLayout
      isTab
      title={path.at(-1)?.name ?? t('tabs.Files')}
      leadingAction={
        directory && { icon: 'arrow-left', label: t('common.back'), onPress: navigation.goBack }
      }
      trailingActions={headerActions}
      banners={<TransferStatus />}
      {...selectionHeader}
    >
      <SearchField search={search} />
      <CategoryChips selectedCategory={category} onSelect={setCategory} />
      <FilesToolbar filter={filter}>
        <Breadcrumb
          path={isWholeSpace ? [] : path}
          rootLabel={isWholeSpace ? t('files.allDirectories') : undefined}
          onNavigate={targetPath => openDirectory(targetPath.at(-1))}
        />
      </FilesToolbar>
      <SelectableFileList
        key={JSON.stringify(filter)}
        query={filesQuery}
        selection={selection}
        createActions={createActions}
        isGrid={isGrid}
        onOpen={item => (item.isFolder ? openDirectory(item) : openViewer(item, filesQuery))}
        emptyContent={<FilesEmptyState filter={filter} />}
      />
      {Boolean(filesQuery.data?.length) && !selection.isActive && search.text === null && (
        <UploadButton parentId={directory?.id ?? null} />
      )}
      <SelectionBar selection={selection} />
    </ScreenLayout>
  );
}
