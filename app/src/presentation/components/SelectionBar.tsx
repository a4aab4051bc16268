import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { useFileActions } from '../hooks/useFileActions';
import { useOverlay } from '../hooks/useOverlay';
import type { Selection } from '../hooks/useSelection';
import { describeFiles } from '../i18n/file-text';
import { ActionBar } from './ActionBar';
import { ActionSheet, type SheetAction } from './ActionSheet';

/** The actions on the selected files. Place it last in the screen; it shows in selection mode. */
export function SelectionBar({ selection }: { selection: Selection<FileItem> }): React.ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const createActions = useFileActions();
  if (!selection.isActive) {
    return null;
  }
  const { selectedItems, endSelection } = selection;
  const actions = createActions(selectedItems, endSelection);
  const primaryLabels: string[] = [t('downloads.download'), t('files.move'), t('files.delete')];
  const moreAction: SheetAction = {
    icon: 'dots-horizontal',
    label: t('selection.more'),
    isDisabled: selectedItems.length === 0,
    onPress: () =>
      openSheet(<ActionSheet title={describeFiles(t, selectedItems)} actions={actions} />),
  };
  return (
    <ActionBar
      actions={[...actions.filter(action => primaryLabels.includes(action.label)), moreAction]}
    />
  );
}
