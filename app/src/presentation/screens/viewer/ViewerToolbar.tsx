import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useFileActions } from '../../hooks/useFileActions';
import { useOverlay } from '../../hooks/useOverlay';
import { FileDetailsSheet } from './FileDetailsSheet';
import { useDownloadAction } from './useViewerActions';

/** Every other action in a file's menu is a way to share it. */
const NON_SHARING_LABEL_KEYS = [
  'downloads.download',
  'files.rename',
  'files.move',
  'files.delete',
  'files.saveCopy',
] as const;

interface ViewerToolbarProps {
  file: FileItem;
  isOnMedia?: boolean;
}

export function ViewerToolbar({ file, isOnMedia }: ViewerToolbarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const fileActions = useFileActions()([file]);
  const nonSharingLabels: string[] = NON_SHARING_LABEL_KEYS.map(key => t(key));
  const sharingActions = fileActions.filter(({ label }) => !nonSharingLabels.includes(label));
  const lastLabels: string[] = [t('files.delete'), t('files.saveCopy')];

  const actions: SheetAction[] = [
    {
      icon: 'share-variant-outline',
      label: t('viewer.share'),
      isDisabled: useIsReadOnly(),
      onPress: () => openSheet(<ActionSheet title={t('viewer.share')} actions={sharingActions} />),
    },
    useDownloadAction(file),
    {
      icon: 'information-outline',
      label: t('viewer.details'),
      onPress: () => openSheet(<FileDetailsSheet file={file} />),
    },
    ...fileActions.filter(({ label }) => lastLabels.includes(label)),
  ];
  return <ActionBar actions={actions} isOnMedia={isOnMedia} />;
}
