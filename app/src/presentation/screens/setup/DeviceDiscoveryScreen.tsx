import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { ActionButton } from '../../components/ActionButton';
import { EntryLayout } from '../../components/EntryLayout';
import { useOverlay } from '../../hooks/useOverlay';
import type { EntryScreenProps } from '../../navigation/route-params';
import { DeviceScanResults } from './DeviceScanResults';
import { ManualEntrySheet } from './ManualEntrySheet';
import { useLabelScan } from './useLabelScan';

export function DeviceDiscoveryScreen({
  navigation,
}: EntryScreenProps<'DeviceDiscovery'>): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const scanLabel = useLabelScan(selectDevice);
  const [scanCount, setScanCount] = useState(0);

  function selectDevice({ identity, profile }: DiscoveredDevice): void {
    navigation.navigate(identity.claimed ? 'SignIn' : 'OwnerSetup', { device: profile });
  }

  return (
    <EntryLayout title={t('discovery.title')} subtitle={t('discovery.subtitle')}>
      <DeviceScanResults
        key={scanCount}
        onSelect={selectDevice}
        onRestart={() => setScanCount(scanCount + 1)}
      />
      <ActionButton
        variant="secondary"
        icon="qrcode-scan"
        label={t('discovery.scanLabel')}
        onPress={scanLabel}
      />
      <ActionButton
        variant="secondary"
        icon="keyboard-outline"
        label={t('discovery.enterByHand')}
        onPress={() => openSheet(<ManualEntrySheet onDeviceFound={selectDevice} />)}
      />
    </EntryLayout>
  );
}
