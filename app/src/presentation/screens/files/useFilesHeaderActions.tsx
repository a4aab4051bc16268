import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { IconButtonProps } from '../../components/IconButton';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';

interface FilesHeaderCallbacks {
  onSearch(): void;
  onSelect(): void;
}

export function useFilesHeaderActions(callbacks: FilesHeaderCallbacks): IconButtonProps[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { openSheet } = useOverlay();
  const isDisabled = useIsReadOnly();

  const menuActions: SheetAction[] = [
    {
      icon: 'checkbox-marked-circle-outline',
      label: t('selection.start'),
      isDisabled,
      onPress: callbacks.onSelect,
    },
    { icon: 'tray-arrow-up', label: t('uploads.title'), onPress: () => navigate('Uploads') },
    { icon: 'trash-can-outline', label: t('trash.title'), onPress: () => navigate('Trash') },
  ];
  return [
    { icon: 'magnify', label: t('files.search'), isDisabled, onPress: callbacks.onSearch },
    {
      icon: 'dots-vertical',
      label: t('files.menu'),
      onPress: () => openSheet(<ActionSheet title={t('tabs.Files')} actions={menuActions} />),
    },
  ];
}
