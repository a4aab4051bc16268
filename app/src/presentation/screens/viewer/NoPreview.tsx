import type { FileItem, NoPreviewReason } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/ListEmptyState';
import { useDownloadAction } from './useViewerActions';

interface NoPreviewProps {
  file: FileItem;
  reason: NoPreviewReason | 'unsupported';
}

export function NoPreview({ file, reason }: NoPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ListEmptyState
      icon="eye-off-outline"
      title={t('viewer.noPreview')}
      message={t(`viewer.noPreviewReasons.${reason}`)}
      action={useDownloadAction(file)}
    />
  );
}
