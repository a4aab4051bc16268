import type { FileItem } from '@homestow/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { FileRow } from '../../components/FileRow';
import { PagedList } from '../../components/PagedList';
import { SPACE } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOverlay } from '../../hooks/useOverlay';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Selection } from '../../hooks/useSelection';
import { createThemedStyles } from '../../hooks/useTheme';

const MIN_TILE_WIDTH = 160;
const FLOATING_BUTTON_CLEARANCE = 2 * SPACE.xxl;

interface SelectableFileListProps<Item> {
  query: PagedQuery<Item>;
  selection: Selection<Item>;
  createActions(items: Item[]): SheetAction[];
  emptyContent: ReactNode;
  isGrid?: boolean;
  /** Without it, a tap opens the item's menu. */
  onOpen?(item: Item): void;
  getDetail?(item: Item): string;
}

/** A list or a grid of files, each with a menu. A long press starts selection mode. */
export function SelectableFileList<Item extends FileItem>({
  query,
  selection,
  createActions,
  emptyContent,
  isGrid,
  onOpen,
  getDetail,
}: SelectableFileListProps<Item>): React.JSX.Element {
  const { openSheet } = useOverlay();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const minColumnCount = useIsLargeText() ? 1 : 2;
  const columnCount = isGrid
    ? Math.max(minColumnCount, Math.floor(width / (MIN_TILE_WIDTH * fontScale)))
    : 1;

  const openMenu = (item: Item): void =>
    openSheet(<ActionSheet title={item.name} actions={createActions([item])} />);
  const handlePress = selection.isActive ? selection.toggleItem : (onOpen ?? openMenu);

  return (
    <View style={[styles.container, !isGrid && Boolean(query.data?.length) && styles.rows]}>
      <PagedList
        key={columnCount}
        query={query}
        numColumns={columnCount}
        keyboardDismissMode="on-drag"
        contentContainerStyle={isGrid ? styles.gridContent : styles.listContent}
        emptyContent={emptyContent}
        renderItem={({ item }) => (
          <FileRow
            file={item}
            isTile={isGrid}
            detail={getDetail?.(item)}
            isSelected={selection.isActive ? selection.isSelected(item.id) : undefined}
            onPress={() => handlePress(item)}
            onLongPress={() => selection.toggleItem(item)}
            onMenuPress={() => openMenu(item)}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  rows: { backgroundColor: colors.surface },
  listContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gridContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingHorizontal: SPACE.sm + 2 },
}));
