import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { createThemedStyles } from '../../hooks/useTheme';
import { useAccount } from '../../providers/AccountProvider';
import { useAlbums } from './useAlbums';
import { useBackupState } from './useBackupState';

export function AlbumList(): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const { showError } = useOverlay();
  const styles = useStyles();
  const albumsQuery = useAlbums();
  const albumIds = useBackupState(state => state.settings.albumIds);
  const includedIds = (albumsQuery.data ?? [])
    .map(album => album.id)
    .filter(id => albumIds?.includes(id) ?? true);

  const saveAlbumIds = (ids: string[] | null): Promise<void> =>
    backup.setScope({ albumIds: ids }).catch(showError);
  const setAlbumIncluded = (albumId: string, isIncluded: boolean): Promise<void> =>
    saveAlbumIds(isIncluded ? [...includedIds, albumId] : includedIds.filter(id => id !== albumId));

  const wholeLibrarySwitch = (
    <RowGroup>
      <SwitchRow
        icon="image-multiple-outline"
        title={t('backup.albums.all')}
        subtitle={t('backup.albums.allHint')}
        value={albumIds === null}
        onValueChange={isWholeLibrary => saveAlbumIds(isWholeLibrary ? null : [])}
      />
    </RowGroup>
  );

  return (
    <PagedList
      query={albumsQuery}
      ListHeaderComponent={
        <View style={styles.header}>
          {wholeLibrarySwitch}
          <ThemedText variant="caption" color="textSecondary">
            {t('backup.albums.listHint')}
          </ThemedText>
        </View>
      }
      renderItem={({ item: album }) => (
        <View style={styles.row}>
          <SwitchRow
            icon="image-album"
            title={album.title}
            subtitle={t('common.itemCount', { count: album.assetCount })}
            value={includedIds.includes(album.id)}
            onValueChange={isIncluded => setAlbumIncluded(album.id, isIncluded)}
          />
        </View>
      )}
      emptyContent={
        <>
          {wholeLibrarySwitch}
          <ListEmptyState
            icon="image-album"
            title={t('backup.albums.emptyTitle')}
            message={t('backup.albums.emptyText')}
          />
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: SPACE.md, padding: SPACE.md },
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
