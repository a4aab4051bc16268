import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { useFileActions, type FileAction } from '../hooks/useFileActions';
import { useOverlay } from '../hooks/useOverlay';
import type { Selection } from '../hooks/useSelection';
import { useShareAction } from '../hooks/useShareAction';
import { describeFiles } from '../i18n/file-text';
import { ActionBar } from './ActionBar';
import { ActionSheet, type SheetAction } from './ActionSheet';

const BAR_ACTION_KINDS: FileAction['kind'][] = ['download', 'move', 'trash'];

/** The actions on the selected files. Place it last in the screen; it shows in selection mode. */
export function SelectionBar({ selection }: { selection: Selection<FileItem> }): React.ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { selectedItems, endSelection } = selection;
  const actions = useFileActions()(selectedItems, endSelection);
  const shareAction = useShareAction(actions);
  if (!selection.isActive) {
    return null;
  }
  const barActions = actions.filter(action => BAR_ACTION_KINDS.includes(action.kind));
  const moreAction: SheetAction = {
    icon: 'dots-horizontal',
    label: t('selection.more'),
    isDisabled: selectedItems.length === 0,
    onPress: () =>
      openSheet(<ActionSheet title={describeFiles(t, selectedItems)} actions={actions} />),
  };
  return <ActionBar actions={[shareAction, ...barActions, moreAction]} />;
}
