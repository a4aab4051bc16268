import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { countPending, getBackupStatus } from '../../../domain/backup-state';
import { ActionButton } from '../../components/ActionButton';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TextButton } from '../../components/TextButton';
import { ThemedText } from '../../components/ThemedText';
import { RADII, SPACE } from '../../constants/theme';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useOverlay } from '../../hooks/useOverlay';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDateTime } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';
import { CurrentUpload } from './CurrentUpload';
import { getStatusAppearance } from './status-appearance';
import { StatusRing } from './StatusRing';
import { useBackupState } from './useBackupState';

function CountTile({ label, count }: { label: string; count: number }): React.JSX.Element {
  const { t } = useTranslation();
  const countText = t('backup.number', { count });
  return (
    <View accessible aria-label={`${label}: ${countText}`} style={useStyles().countTile}>
      <ThemedText variant="title">{countText}</ThemedText>
      <ThemedText variant="caption" color="textSecondary">
        {label}
      </ThemedText>
    </View>
  );
}

export function BackupStatusCard(): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const { showError } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const styles = useStyles();
  const state = useBackupState(backupState => backupState);
  const { counts, settings, isManualRun } = state;
  const status = getBackupStatus(state);
  const { icon, tone, title, message } = getStatusAppearance(t, state);
  const isBusy = status === 'checking' || status === 'uploading';
  const isPermissionDenied = status === 'permission_denied';
  const totalCount = counts.stored + countPending(counts) + counts.failed;

  return (
    <SurfaceCard>
      <View style={styles.summary}>
        <StatusRing
          icon={icon}
          tone={tone}
          fraction={tone === 'success' ? 1 : counts.stored / Math.max(totalCount, 1)}
        />
        <ThemedText role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      {isPermissionDenied ? (
        <ActionButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
      ) : (
        <View style={styles.counts}>
          <CountTile label={t('backup.storedCount')} count={counts.stored} />
          <CountTile label={t('backup.queuedCount')} count={countPending(counts)} />
        </View>
      )}
      {status === 'off' && (
        <ActionButton
          label={t('backup.turnOn')}
          onPress={() => backup.setEnabled(true).catch(showError)}
        />
      )}
      {status === 'uploading' ? (
        <CurrentUpload />
      ) : (
        <ActionButton
          label={t('backup.runNow')}
          variant={isPermissionDenied || status === 'off' ? 'secondary' : 'primary'}
          isBusy={isBusy}
          isDisabled={isReadOnly}
          onPress={() => backup.runManualBackup().catch(showError)}
        />
      )}
      {isManualRun && !settings.enabled && !isPermissionDenied && (
        <TextButton
          label={t('backup.stop')}
          onPress={() => backup.setEnabled(false).catch(showError)}
        />
      )}
      <ThemedText variant="caption" color="textSecondary" align="center">
        {settings.lastRunAt
          ? t('backup.lastSuccess', { time: formatDateTime(settings.lastRunAt) })
          : t('backup.noSuccess')}
      </ThemedText>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  countTile: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.background,
  },
}));
