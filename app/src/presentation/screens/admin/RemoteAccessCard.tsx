import { SECOND_MS, type Device, type RemoteAccessStatus } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow, type SettingsRowProps } from '../../components/SettingsRow';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useDevice } from '../../hooks/useDevice';

const RECOVERY_POLL_INTERVAL_MS = 5 * SECOND_MS;

type StatusAppearance = Pick<SettingsRowProps, 'icon' | 'tone'>;

const STATUS_APPEARANCES: Record<RemoteAccessStatus | 'unknown', StatusAppearance> = {
  unknown: { icon: 'help-circle-outline' },
  disabled: { icon: 'earth-off' },
  connecting: { icon: 'progress-clock' },
  relay_unreachable: { icon: 'earth-off', tone: 'warning' },
  relay_untrusted: { icon: 'shield-alert-outline', tone: 'warning' },
  token_rejected: { icon: 'key-alert-outline', tone: 'warning' },
  certificate_pending: { icon: 'progress-clock' },
  certificate_failed: { icon: 'shield-alert-outline', tone: 'warning' },
  online: { icon: 'earth', tone: 'success' },
};

export function RemoteAccessCard({ device }: { device: Device }): React.JSX.Element {
  const { t } = useTranslation();
  const status = useIsReadOnly() ? 'unknown' : device.remoteAccessStatus;
  const isSettled = status === 'online' || status === 'disabled' || status === 'unknown';
  useDevice(isSettled ? undefined : RECOVERY_POLL_INTERVAL_MS);

  return (
    <RowGroup title={t('remoteAccess.title')}>
      <SettingsRow
        {...STATUS_APPEARANCES[status]}
        title={t(`remoteAccess.${status}.title`)}
        subtitle={t(`remoteAccess.${status}.text`)}
      />
      {device.remoteUrl !== null && (
        <SettingsRow icon="web" title={t('remoteAccess.address')} subtitle={device.remoteUrl} />
      )}
    </RowGroup>
  );
}
