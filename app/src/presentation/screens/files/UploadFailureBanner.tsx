import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NoticeBanner } from '../../components/NoticeBanner';
import type { TextButtonProps } from '../../components/TextButton';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { describeUploadFailure } from '../../i18n/file-text';
import { useAccount } from '../../providers/AccountProvider';
import { EmptyTrashSheet } from './EmptyTrashSheet';

interface UploadFailureBannerProps {
  /** Shown unless emptying Trash makes room for a failed upload. */
  defaultAction?: TextButtonProps;
}

export function UploadFailureBanner({ defaultAction }: UploadFailureBannerProps): React.ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const { entries } = useStore(useAccount().uploads.store);
  const failedEntries = entries.filter(entry => entry.status === 'failed');
  const entry =
    failedEntries.find(({ failure }) => failure?.fitsAfterEmptyingTrash) ?? failedEntries.at(-1);
  if (!entry?.failure) {
    return null;
  }
  const emptyTrashAction: TextButtonProps = {
    label: t('trash.empty'),
    isDisabled: isReadOnly,
    onPress: () => openSheet(<EmptyTrashSheet />),
  };
  return (
    <NoticeBanner
      isFullWidth
      tone="danger"
      icon="alert-circle-outline"
      title={describeUploadFailure(t, entry.name, entry.failure)}
      message={t('uploads.failed', { count: failedEntries.length, name: entry.name })}
      action={entry.failure.fitsAfterEmptyingTrash ? emptyTrashAction : defaultAction}
    />
  );
}
