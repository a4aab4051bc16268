import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TextButton } from '../../components/TextButton';
import { useColors } from '../../hooks/useTheme';
import { formatBytes } from '../../i18n/format';
import { useDeviceScan } from './useDeviceScan';

interface DeviceScanResultsProps {
  onSelect(device: DiscoveredDevice): void;
  onRestart(): void;
}

export function DeviceScanResults({
  onSelect,
  onRestart,
}: DeviceScanResultsProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const { devices, isPermissionDenied, hasTimedOut } = useDeviceScan();

  function formatDeviceDetails({ identity }: DiscoveredDevice): string {
    const freeSpace = t('discovery.freeSpace', { size: formatBytes(identity.diskFreeBytes ?? 0) });
    return `${identity.model} · ${freeSpace}\n${t(identity.claimed ? 'discovery.claimed' : 'discovery.unclaimed')}`;
  }

  if (devices.length > 0) {
    return (
      <RowGroup>
        {devices.map(device => (
          <SettingsRow
            key={device.identity.deviceCode}
            icon="nas"
            title={device.identity.name}
            subtitle={formatDeviceDetails(device)}
            onPress={() => onSelect(device)}
          />
        ))}
      </RowGroup>
    );
  }
  if (isPermissionDenied || hasTimedOut) {
    const cause = isPermissionDenied ? 'permissionDenied' : 'nothingFound';
    return (
      <RowGroup>
        <SettingsRow
          icon="lan-disconnect"
          tone="warning"
          title={t(`discovery.${cause}Title`)}
          subtitle={t(`discovery.${cause}Text`)}
        />
        {isPermissionDenied && (
          <TextButton label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        )}
        <TextButton label={t('discovery.searchAgain')} onPress={onRestart} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <SettingsRow
        icon="access-point"
        title={t('discovery.searching')}
        trailingContent={<ActivityIndicator aria-hidden color={colors.brand} />}
      />
    </RowGroup>
  );
}
