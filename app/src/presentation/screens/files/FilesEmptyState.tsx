import { useTranslation } from 'react-i18next';
import type { FileFilter } from '../../../infrastructure/services/file.service';
import { FILE_ICONS } from '../../components/FileThumbnail';
import { ListEmptyState } from '../../components/ListEmptyState';
import { useUploadAction } from './UploadButton';

export function FilesEmptyState({ filter }: { filter: FileFilter }): React.JSX.Element {
  const { t } = useTranslation();
  const { search, category, parentId } = filter;
  const uploadAction = useUploadAction(parentId ?? null);

  if (search) {
    return (
      <ListEmptyState
        icon="file-search-outline"
        title={t('files.noResultsTitle')}
        message={t('files.noResultsText', { search })}
      />
    );
  }
  if (category) {
    return (
      <ListEmptyState
        icon={FILE_ICONS[category].icon}
        title={t(`files.emptyCategoryTitle.${category}`)}
        message={t('files.emptyCategoryText')}
        action={uploadAction}
      />
    );
  }
  return (
    <ListEmptyState
      icon="folder-open-outline"
      title={t(parentId ? 'files.emptyDirectoryTitle' : 'files.emptyTitle')}
      message={t(parentId ? 'files.emptyDirectoryText' : 'files.emptyText')}
      action={uploadAction}
    />
  );
}
