import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { type SheetAction } from '../../components/ActionSheet';
import { useFileActions } from '../../hooks/useFileActions';
import { useOverlay } from '../../hooks/useOverlay';
import { useShareAction } from '../../hooks/useShareAction';
import { FileDetailsSheet } from './FileDetailsSheet';
import { useDownloadAction } from './useViewerActions';

interface ViewerToolbarProps {
  file: FileItem;
  isOnMedia?: boolean;
}

export function ViewerToolbar({ file, isOnMedia }: ViewerToolbarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const fileActions = useFileActions()([file]);

  const actions: SheetAction[] = [
    useShareAction(fileActions),
    useDownloadAction(file),
    {
      icon: 'information-outline',
      label: t('viewer.details'),
      onPress: () => openSheet(<FileDetailsSheet file={file} />),
    },
    ...fileActions.filter(({ kind }) => kind === 'trash' || kind === 'copy'),
  ];
  return <ActionBar actions={actions} isOnMedia={isOnMedia} />;
}
