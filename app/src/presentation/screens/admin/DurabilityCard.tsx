import type { Device, ReplicaStatus, VerificationStatus } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { formatDateTime } from '../../i18n/format';

function ReplicaRow({ state, lastSyncedAt }: ReplicaStatus): React.JSX.Element {
  const { t } = useTranslation();
  const summary = lastSyncedAt
    ? t('durability.lastSync', { time: formatDateTime(lastSyncedAt) })
    : t('durability.noReplicaText');
  return (
    <SettingsRow
      icon={state === 'ok' ? 'shield-check-outline' : 'shield-alert-outline'}
      tone={state === 'ok' ? 'success' : 'warning'}
      title={lastSyncedAt ? t(`durability.replica.${state}.title`) : t('durability.noReplica')}
      subtitle={`${summary} ${t(`durability.replica.${state}.advice`)}`}
    />
  );
}

function VerificationRow({
  lastVerifiedAt,
  corruptedFileCount,
}: VerificationStatus): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = lastVerifiedAt
    ? t('durability.lastVerification', { time: formatDateTime(lastVerifiedAt) })
    : t('durability.verificationText');

  if (corruptedFileCount > 0) {
    return (
      <SettingsRow
        icon="file-alert-outline"
        tone="warning"
        title={t('durability.corruption', { count: corruptedFileCount })}
        subtitle={subtitle}
        onPress={() => navigation.navigate('CorruptedFiles')}
      />
    );
  }
  return (
    <SettingsRow
      icon={lastVerifiedAt ? 'file-check-outline' : 'file-clock-outline'}
      tone={lastVerifiedAt ? 'success' : 'brand'}
      title={t(lastVerifiedAt ? 'durability.noCorruption' : 'durability.notVerified')}
      subtitle={subtitle}
    />
  );
}

export function DurabilityCard({ device }: { device: Device }): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('durability.title')}>
      <ReplicaRow {...device.replica} />
      <VerificationRow {...device.verification} />
    </RowGroup>
  );
}
