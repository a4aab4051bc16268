import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FileSort } from '../../../infrastructure/services/file-view-settings';
import type { FileFilter } from '../../../infrastructure/services/file.service';
import { ActionSheet } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../constants/theme';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { useAccount } from '../../providers/AccountProvider';
import { NewDirectorySheet } from './NameSheets';

const SORT_OPTIONS: { icon: IconName; sort: FileSort | null }[] = [
  { icon: 'sort-variant', sort: null },
  { icon: 'sort-alphabetical-ascending', sort: { sortBy: 'name', sortOrder: 'asc' } },
  { icon: 'sort-alphabetical-descending', sort: { sortBy: 'name', sortOrder: 'desc' } },
  { icon: 'sort-calendar-descending', sort: { sortBy: 'date', sortOrder: 'desc' } },
  { icon: 'sort-calendar-ascending', sort: { sortBy: 'date', sortOrder: 'asc' } },
  { icon: 'sort-descending', sort: { sortBy: 'size', sortOrder: 'desc' } },
  { icon: 'sort-ascending', sort: { sortBy: 'size', sortOrder: 'asc' } },
];

function SortSheet(): React.JSX.Element {
  const { t } = useTranslation();
  const { fileView } = useAccount();
  const currentSort = useStore(fileView.store, state => state.sort);
  const actions = SORT_OPTIONS.map(({ icon, sort }) => ({
    icon,
    label: t(sort ? `files.sorts.${sort.sortBy}.${sort.sortOrder}` : 'files.automaticSort'),
    isSelected: sort?.sortBy === currentSort?.sortBy && sort?.sortOrder === currentSort?.sortOrder,
    onPress: () => fileView.updateSettings({ sort }),
  }));
  return <ActionSheet title={t('files.sortTitle')} actions={actions} />;
}

/** `children` is the breadcrumb. */
export function FilesToolbar({
  filter,
  children,
}: PropsWithChildren<{ filter: FileFilter }>): React.JSX.Element {
  const { t } = useTranslation();
  const { fileView } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const isGrid = useStore(fileView.store, state => state.isGrid);
  return (
    <View style={styles.toolbar}>
      <View style={styles.breadcrumb}>{children}</View>
      {!filter.search && !filter.category && (
        <IconButton
          icon="folder-plus-outline"
          color="textSecondary"
          label={t('files.newDirectory')}
          isDisabled={isReadOnly}
          onPress={() => openSheet(<NewDirectorySheet parentId={filter.parentId ?? null} />)}
        />
      )}
      {!filter.search && (
        <IconButton
          icon="sort"
          color="textSecondary"
          label={t('files.sort')}
          isDisabled={isReadOnly}
          onPress={() => openSheet(<SortSheet />)}
        />
      )}
      <IconButton
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        color="textSecondary"
        label={t(isGrid ? 'files.showList' : 'files.showGrid')}
        onPress={() => fileView.updateSettings({ isGrid: !isGrid })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  breadcrumb: { flex: 1 },
});
