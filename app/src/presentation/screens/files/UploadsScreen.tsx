import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isPendingUpload, isRetryableUpload } from '../../../domain/upload-entry';
import { ActionBar } from '../../components/ActionBar';
import type { SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListEmptyState } from '../../components/ListEmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { UploadFailureBanner } from './UploadFailureBanner';
import { UploadRow } from './UploadRow';

export function UploadsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { uploads } = useAccount();
  const { entries } = useStore(uploads.store);

  const actions: SheetAction[] = [
    {
      icon: 'refresh',
      label: t('uploads.retryAll'),
      isDisabled: !entries.some(isRetryableUpload),
      onPress: () => uploads.retryUploads(entries),
    },
    {
      icon: 'playlist-remove',
      label: t('uploads.clear'),
      isDisabled: entries.every(isPendingUpload),
      onPress: () => uploads.removeUploads(entries.filter(entry => !isPendingUpload(entry))),
    },
    {
      icon: 'close-circle-outline',
      label: t('uploads.cancelAll'),
      isDestructive: true,
      isDisabled: !entries.some(isPendingUpload),
      onPress: () =>
        openSheet(
          <ConfirmSheet
            title={t('uploads.cancelAllTitle')}
            message={t('uploads.cancelAllText')}
            confirmLabel={t('uploads.cancelAllConfirm')}
            onConfirm={() =>
              uploads.removeUploads(uploads.store.getState().entries.filter(isPendingUpload))
            }
          />,
        ),
    },
  ];

  return (
    <ScreenLayout
      title={t('uploads.title')}
      banners={
        entries.some(entry => entry.failure?.fitsAfterEmptyingTrash) && <UploadFailureBanner />
      }
    >
      {entries.length === 0 ? (
        <ScrollContent>
          <ListEmptyState
            icon="tray-arrow-up"
            title={t('uploads.emptyTitle')}
            message={t('uploads.emptyText')}
          />
        </ScrollContent>
      ) : (
        <>
          <FlashList
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => <UploadRow entry={item} />}
          />
          <ActionBar actions={actions} />
        </>
      )}
    </ScreenLayout>
  );
}
