import type { FileCategory } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFiles } from '../../hooks/useFiles';
import { CategoryChips } from './CategoryChips';
import { FileRow } from './FileRow';

export function FilesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const [category, setCategory] = useState<FileCategory>();
  const filesQuery = useFiles({ category });

  return (
    <ScreenLayout isTab title={t('tabs.Files')}>
      <CategoryChips selectedCategory={category} onSelect={setCategory} />
      <PagedList
        query={filesQuery}
        renderItem={({ item }) => <FileRow file={item} />}
        emptyContent={
          <ListEmptyState
            icon="folder-open-outline"
            title={t('files.emptyTitle')}
            message={t('files.emptyText')}
          />
        }
      />
    </ScreenLayout>
  );
}
