import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFileActions, type FileAction } from '../hooks/useFileActions';
import { useHiddenTabBar } from '../hooks/useHiddenTabBar';
import { useOverlay } from '../hooks/useOverlay';
import type { Selection } from '../hooks/useSelection';
import { useShareAction } from '../hooks/useShareAction';
import { useColors } from '../hooks/useTheme';
import { describeFiles } from '../i18n/file-text';
import { ActionBar } from './ActionBar';
import { ActionSheet, type SheetAction } from './ActionSheet';

const BAR_ACTION_KINDS: FileAction['kind'][] = ['download', 'move', 'trash'];

/** The actions on the selected files. In selection mode it replaces the tab bar. */
export function SelectionBar({ selection }: { selection: Selection<FileItem> }): React.ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { selectedItems, endSelection } = selection;
  const actions = useFileActions()(selectedItems, endSelection);
  const shareAction = useShareAction(actions);
  const backgroundColor = useColors().surface;
  useHiddenTabBar(selection.isActive);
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
  return (
    <SafeAreaView edges={['bottom']} style={{ backgroundColor }}>
      <ActionBar actions={[shareAction, ...barActions, moreAction]} />
    </SafeAreaView>
  );
}
