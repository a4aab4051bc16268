import { HEALTH_PROBLEMS, type Device } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useConnectionStatus, useIsReadOnly } from '../../hooks/useConnection';
import { formatDateTime } from '../../i18n/format';

export function DeviceStatusCard({ device }: { device: Device }): React.JSX.Element {
  const { t } = useTranslation();
  const connectionStatus = useConnectionStatus();
  const isOffline = useIsReadOnly();
  const { health, healthProblems, isDiskMonitored, missingPrograms } = device;

  return (
    <RowGroup title={t('admin.status')}>
      {healthProblems.map(problem => (
        <SettingsRow
          key={problem}
          icon="alert-outline"
          tone={HEALTH_PROBLEMS[problem] === 'failed' ? 'danger' : 'warning'}
          title={t(`health.${problem}.title`)}
          subtitle={t(`health.${problem}.advice`)}
        />
      ))}
      {health === 'ok' && isDiskMonitored && (
        <SettingsRow
          icon="heart-pulse"
          tone="success"
          title={t('admin.healthy')}
          subtitle={t('admin.healthyText')}
        />
      )}
      {!isDiskMonitored && (
        <SettingsRow
          icon="heart-off-outline"
          tone="warning"
          title={t('admin.notMonitored')}
          subtitle={t('admin.notMonitoredText')}
        />
      )}
      <SettingsRow
        icon={isOffline ? 'lan-disconnect' : 'lan-connect'}
        tone={isOffline ? 'warning' : 'success'}
        title={t(`admin.connection.${connectionStatus}.title`)}
        subtitle={t(`admin.connection.${connectionStatus}.text`, {
          time: formatDateTime(device.lastSeenAt),
        })}
      />
      {missingPrograms.length > 0 && (
        <SettingsRow
          icon="file-eye-outline"
          tone="warning"
          title={t('admin.missingPrograms')}
          subtitle={t('admin.missingProgramsText', { programs: missingPrograms.join(', ') })}
        />
      )}
      <SettingsRow
        icon="chip"
        title={t('admin.firmware')}
        subtitle={t('admin.firmwareVersion', { version: device.firmware })}
      />
    </RowGroup>
  );
}
