import type { FileItem } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileThumbnail } from '../../components/FileThumbnail';
import { ThemedText } from '../../components/ThemedText';
import { RADII, SPACE } from '../../constants/theme';
import { formatBytes, formatDate } from '../../i18n/format';

export function FileRow({ file }: { file: FileItem }): React.JSX.Element {
  const { t } = useTranslation();
  const sizeText = file.isFolder ? t('files.directory') : formatBytes(file.sizeBytes);
  return (
    <View style={styles.row}>
      <FileThumbnail file={file} style={styles.thumbnail} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="textSecondary"
        >{`${sizeText} · ${formatDate(file.modifiedAt)}`}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.md },
  text: { flex: 1 },
});
