import type { FileItem } from '@homestow/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { FileRow } from '../../components/FileRow';
import { ListEmptyState } from '../../components/ListEmptyState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { useTrashFiles } from '../../hooks/useTrashFiles';
import { useAccount } from '../../providers/AccountProvider';
import { TransferStatus } from '../files/TransferStatus';
import { useUploadAction } from '../files/UploadButton';
import { useCorruptedFiles } from './useCorruptedFiles';

function RepairSheet({ file }: { file: FileItem }): React.JSX.Element {
  const { t } = useTranslation();
  const isDisabled = useIsReadOnly();
  const { onPress: pickAndUpload } = useUploadAction(file.parentId);
  const trashFiles = useTrashFiles();
  return (
    <ActionSheet
      title={file.name}
      actions={[
        { icon: 'upload', label: t('corruptedFiles.repair'), isDisabled, onPress: pickAndUpload },
        {
          icon: 'trash-can-outline',
          label: t('corruptedFiles.trash'),
          isDisabled,
          isDestructive: true,
          onPress: () => trashFiles([file]),
        },
      ]}
    />
  );
}

export function CorruptedFilesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { queryCache } = useAccount();
  const { openSheet } = useOverlay();
  const filesQuery = useCorruptedFiles();
  const fileCount = filesQuery.data?.length ?? 0;

  // The drive's health depends on this list.
  useEffect(() => {
    void queryCache.invalidateTopic('device');
  }, [fileCount, queryCache]);

  return (
    <ScreenLayout
      title={t('corruptedFiles.title')}
      banners={
        <>
          {fileCount > 0 && (
            <NoticeBanner
              isFullWidth
              tone="brand"
              icon="information-outline"
              title={t('corruptedFiles.notice')}
              message={t('corruptedFiles.noticeText')}
            />
          )}
          <TransferStatus />
        </>
      }
    >
      <PagedList
        query={filesQuery}
        renderItem={({ item }) => {
          const openMenu = (): void => openSheet(<RepairSheet file={item} />);
          return <FileRow file={item} onPress={openMenu} onMenuPress={openMenu} />;
        }}
        emptyContent={
          <ListEmptyState
            icon="file-check-outline"
            tone="success"
            title={t('corruptedFiles.emptyTitle')}
            message={t('corruptedFiles.emptyText')}
          />
        }
      />
    </ScreenLayout>
  );
}
