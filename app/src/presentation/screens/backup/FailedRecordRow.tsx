import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BackupRecord } from '../../../domain/backup-record';
import { IconButton } from '../../components/IconButton';
import { ThemedText } from '../../components/ThemedText';
import { SPACE } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatDateTime } from '../../i18n/format';
import { AssetThumbnail } from './AssetThumbnail';

interface FailedRecordRowProps {
  record: BackupRecord;
  onRetry(): void;
}

export function FailedRecordRow({ record, onRetry }: FailedRecordRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = formatDate(new Date(record.takenAtMs).toISOString());
  const name =
    record.name ??
    t(record.isVideo ? 'backup.failures.videoFrom' : 'backup.failures.photoFrom', { date });
  const reasonText = t([`backup.failures.reasons.${record.error}`, `errors.${record.error}`], {
    defaultValue: t('errors.unexpected'),
  });

  return (
    <View style={styles.row}>
      <AssetThumbnail key={record.localAssetId} asset={record} />
      <View accessible style={styles.text}>
        <ThemedText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </ThemedText>
        <ThemedText variant="caption" color="danger">
          {reasonText}
        </ThemedText>
        {record.status !== 'failed' && (
          <ThemedText variant="caption" color="textSecondary">
            {t('backup.failures.nextRetry', {
              time: formatDateTime(new Date(record.retryAtMs).toISOString()),
            })}
          </ThemedText>
        )}
      </View>
      <IconButton
        icon="refresh"
        color="brand"
        label={t('backup.failures.retry', { name })}
        onPress={onRetry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
}));
