import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { formatBytes } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';
import { ASSET_THUMBNAIL_SIZE, AssetThumbnail } from './AssetThumbnail';

/** The only subscriber of the progress store, so progress renders nothing else. */
export function CurrentUpload(): React.JSX.Element {
  const { t } = useTranslation();
  const progress = useStore(useAccount().backup.progressStore);
  if (!progress) {
    return (
      <View style={styles.row}>
        <IconTile icon="image-search-outline" size={ASSET_THUMBNAIL_SIZE} />
        <ThemedText variant="label" style={styles.details}>
          {t('backup.preparing')}
        </ThemedText>
      </View>
    );
  }
  const { record, sentBytes } = progress;
  return (
    <View style={styles.row}>
      <AssetThumbnail asset={record} />
      <View style={styles.details}>
        <ThemedText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {record.name}
        </ThemedText>
        <ProgressBar
          fraction={sentBytes / record.sizeBytes}
          label={t('backup.progressLabel', { name: record.name })}
        />
        <ThemedText variant="caption" color="textSecondary">
          {t('backup.progress', {
            sent: formatBytes(sentBytes),
            total: formatBytes(record.sizeBytes),
          })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: SPACE.xs },
});
