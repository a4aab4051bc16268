import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { BackupState } from '../../../infrastructure/services/backup/backup-engine';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { describeFailure } from '../../i18n/error-text';
import { formatDateTime } from '../../i18n/format';
import { useAccount } from '../../providers/AccountProvider';

function describeStatus(
  t: TFunction,
  { isRunning, pauseReason, failedCount, settings }: BackupState,
): string {
  if (isRunning) {
    return t('backup.running');
  }
  if (pauseReason === 'permission_denied') {
    return t('backup.permissionDenied');
  }
  if (pauseReason) {
    return pauseReason === 'waiting_for_wifi'
      ? t('backup.waitingForWifi')
      : describeFailure(t, pauseReason);
  }
  if (failedCount > 0) {
    return t('backup.failedCount', { count: failedCount });
  }
  return t(settings.lastRunAt ? 'backup.complete' : 'backup.idle');
}

export function BackupScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const state = useStore(backup.store);
  const { enabled, lastRunAt } = state.settings;
  const details = [t('backup.queuedCount', { count: state.queuedCount })];
  if (lastRunAt) {
    details.push(t('backup.lastSuccess', { time: formatDateTime(lastRunAt) }));
  }

  return (
    <ScreenLayout isTab title={t('tabs.Backup')}>
      <ScrollContent>
        <RowGroup>
          <SettingsRow
            icon="shield-sync-outline"
            title={describeStatus(t, state)}
            subtitle={details.join(' · ')}
          />
          <SwitchRow
            icon="autorenew"
            title={t('backup.toggle')}
            value={enabled}
            onValueChange={value => backup.setEnabled(value)}
          />
        </RowGroup>
        <ActionButton
          label={t('backup.runNow')}
          isBusy={state.isRunning}
          onPress={() => backup.runManualBackup()}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
