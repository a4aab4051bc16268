import type { FileAncestor, FileCategory, FileItem } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FileRow } from '../../components/FileRow';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useFiles, useSortedFilter } from '../../hooks/useFiles';
import { useOverlay } from '../../hooks/useOverlay';
import { useSelection } from '../../hooks/useSelection';
import { BrowserSheet } from './BrowserSheet';
import { CategoryChips } from './CategoryChips';

interface PickFilesSheetProps {
  /** Runs after the sheet has closed, so it can open another sheet. */
  onPick(files: FileItem[]): void;
}

/** Lets another feature pick the user's files, across directories. Show it with `openSheet`. */
export function PickFilesSheet({ onPick }: PickFilesSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const [path, setPath] = useState<FileAncestor[]>([]);
  const [category, setCategory] = useState<FileCategory>();
  const { selectedItems, isSelected, toggleItem } = useSelection<FileItem>();
  const filter = useSortedFilter({ parentId: path.at(-1)?.id, category });
  const filesQuery = useFiles(filter);

  return (
    <BrowserSheet
      title={t('files.pickTitle')}
      path={path}
      onNavigate={setPath}
      filters={<CategoryChips selectedCategory={category} onSelect={setCategory} />}
      buttons={
        <ActionButton
          label={t('files.pickConfirm', { count: selectedItems.length })}
          isDisabled={isReadOnly || selectedItems.length === 0}
          onPress={() => {
            closeSheet();
            onPick(selectedItems);
          }}
        />
      }
    >
      <PagedList
        key={JSON.stringify(filter)}
        query={filesQuery}
        renderItem={({ item }) => (
          <FileRow
            file={item}
            isSelected={item.isFolder ? undefined : isSelected(item.id)}
            onPress={() => (item.isFolder ? setPath([...path, item]) : toggleItem(item))}
          />
        )}
        emptyContent={
          <ListEmptyState
            icon="folder-open-outline"
            title={t(
              category ? `files.emptyCategoryTitle.${category}` : 'files.emptyDirectoryTitle',
            )}
            message={t('files.pickEmptyText')}
          />
        }
      />
    </BrowserSheet>
  );
}
