import { DAY_MS, TRASH_RETENTION_DAYS, type TrashItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import type { SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListEmptyState } from '../../components/ListEmptyState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSelection } from '../../hooks/useSelection';
import { useSelectionHeader } from '../../hooks/useSelectionHeader';
import { useRestoreFiles } from '../../hooks/useTrashFiles';
import { useAccount } from '../../providers/AccountProvider';
import { EmptyTrashSheet } from './EmptyTrashSheet';
import { SelectableFileList } from './SelectableFileList';

/** The result is clamped, because the clocks of the phone and the drive differ. */
function countDaysLeft({ expiresAt }: TrashItem): number {
  const dayCount = Math.ceil((Date.parse(expiresAt) - Date.now()) / DAY_MS);
  return Math.min(Math.max(dayCount, 1), TRASH_RETENTION_DAYS);
}

function useTrashActions(): (items: TrashItem[], onDone?: () => void) => SheetAction[] {
  const { t } = useTranslation();
  const { files } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const restoreFiles = useRestoreFiles();

  return (items, onDone) => {
    const isDisabled = isReadOnly || items.length === 0;
    const purgeSheet = (
      <ConfirmSheet
        title={t('trash.purgeTitle', { count: items.length, name: items[0]?.name })}
        message={t('trash.purgeText')}
        confirmLabel={t('trash.purge')}
        onConfirm={() => files.purgeFiles(items.map(item => item.id)).then(onDone)}
      />
    );
    return [
      {
        icon: 'restore',
        label: t('trash.restore'),
        isDisabled,
        onPress: () => restoreFiles(items, onDone),
      },
      {
        icon: 'delete-forever-outline',
        label: t('trash.purge'),
        isDisabled,
        isDestructive: true,
        onPress: () => openSheet(purgeSheet),
      },
    ];
  };
}

export function TrashScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { files } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const createActions = useTrashActions();
  const trashQuery = usePagedQuery(['files', 'trash'], cursor => files.listTrash(cursor));
  const selection = useSelection<TrashItem>();
  const selectionHeader = useSelectionHeader(selection, (cursor, limit) =>
    files.listTrash(cursor, limit),
  );
  const hasItems = Boolean(trashQuery.data?.length);

  return (
    <ScreenLayout
      title={t('trash.title')}
      trailingActions={[
        {
          icon: 'checkbox-marked-circle-outline',
          label: t('selection.start'),
          isDisabled: !hasItems,
          onPress: () => selection.selectItems([]),
        },
      ]}
      banners={
        hasItems && (
          <NoticeBanner
            isFullWidth
            tone="brand"
            icon="clock-outline"
            title={t('trash.notice')}
            message={t('trash.noticeText')}
            action={{
              label: t('trash.empty'),
              isDisabled: isReadOnly,
              onPress: () => openSheet(<EmptyTrashSheet />),
            }}
          />
        )
      }
      {...selectionHeader}
    >
      <SelectableFileList
        query={trashQuery}
        selection={selection}
        createActions={createActions}
        getDetail={item => t('trash.daysLeft', { count: countDaysLeft(item) })}
        emptyContent={
          <ListEmptyState
            icon="trash-can-outline"
            title={t('trash.emptyTitle')}
            message={t('trash.emptyText')}
          />
        }
      />
      {selection.isActive && (
        <ActionBar actions={createActions(selection.selectedItems, selection.endSelection)} />
      )}
    </ScreenLayout>
  );
}
