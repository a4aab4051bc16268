import { parseDeviceLabel } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { QrScanSheet } from '../../components/QrScanSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../providers/AppContext';

/** Returns the function that opens the camera to scan a drive's QR label. */
export function useLabelScan(onDeviceFound: (device: DiscoveredDevice) => void): () => void {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const { openSheet } = useOverlay();

  async function handleScan(text: string): Promise<string | null> {
    const label = parseDeviceLabel(text);
    if (!label) {
      return t('discovery.notALabel');
    }
    onDeviceFound(await signIn.findDevice(label.deviceCode, label.remoteUrl));
    return null;
  }

  return () => {
    Keyboard.dismiss();
    openSheet(
      <QrScanSheet
        title={t('discovery.scanLabel')}
        hint={t('discovery.scanHint')}
        onScan={handleScan}
      />,
    );
  };
}
