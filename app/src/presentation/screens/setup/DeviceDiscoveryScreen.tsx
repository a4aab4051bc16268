import { parseDeviceLabel } from '@homestow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { ActionButton } from '../../components/ActionButton';
import { EntryLayout } from '../../components/EntryLayout';
import { QrScanSheet } from '../../components/QrScanSheet';
import { useOverlay } from '../../hooks/useOverlay';
import type { EntryScreenProps } from '../../navigation/route-params';
import { useServices } from '../../providers/AppContext';
import { DeviceScanResults } from './DeviceScanResults';
import { ManualEntrySheet } from './ManualEntrySheet';

export function DeviceDiscoveryScreen({
  navigation,
}: EntryScreenProps<'DeviceDiscovery'>): React.JSX.Element {
  const { t } = useTranslation();
  const { discovery } = useServices();
  const { openSheet } = useOverlay();
  const [scanCount, setScanCount] = useState(0);

  function selectDevice({ profile }: DiscoveredDevice): void {
    navigation.navigate('OwnerSetup', { device: profile });
  }

  async function handleScan(text: string): Promise<string | null> {
    const label = parseDeviceLabel(text);
    if (!label) {
      return t('discovery.notALabel');
    }
    selectDevice(await discovery.findDeviceByCode(label.deviceCode));
    return null;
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
        onPress={() =>
          openSheet(
            <QrScanSheet
              title={t('discovery.scanLabel')}
              hint={t('discovery.scanHint')}
              onScan={handleScan}
            />,
          )
        }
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
