import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FileThumbnail } from '../../components/FileThumbnail';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFiles } from '../../hooks/useFiles';

export function PhotosScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photosQuery = useFiles({ category: 'photo' });

  return (
    <ScreenLayout isTab title={t('tabs.Photos')}>
      <PagedList
        query={photosQuery}
        numColumns={3}
        renderItem={({ item }) => <FileThumbnail file={item} style={styles.tile} />}
        emptyContent={
          <ListEmptyState
            icon="image-multiple-outline"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyText')}
            action={{
              label: t('photos.setUpBackup'),
              onPress: () => navigation.navigate('Home', { screen: 'Backup' }),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ tile: { aspectRatio: 1, margin: 1 } });
