import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../components/ActionSheet';
import type { FileAction } from './useFileActions';
import { useOverlay } from './useOverlay';

/** Combines the sharing actions among `fileActions` into one button of an `ActionBar`. */
export function useShareAction(fileActions: FileAction[]): SheetAction {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const sharingActions = fileActions.filter(action => action.kind === 'share');
  const onlyAction = sharingActions.length === 1 ? sharingActions[0] : undefined;
  const openMenu = (): void =>
    openSheet(<ActionSheet title={t('files.share')} actions={sharingActions} />);

  return {
    icon: 'share-variant-outline',
    label: t('files.share'),
    isDisabled: sharingActions.every(action => action.isDisabled),
    onPress: onlyAction?.onPress ?? openMenu,
  };
}
