import { formatDeviceLabel } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/BottomSheet';
import { QrCodeCard } from '../../components/QrCodeCard';
import { ThemedText } from '../../components/ThemedText';
import { useAccount } from '../../providers/AccountProvider';

export function DeviceLabelSheet(): React.JSX.Element {
  const { t } = useTranslation();
  const device = useStore(useAccount().connection.store, state => state.device);
  return (
    <BottomSheet title={t('admin.label')}>
      <QrCodeCard
        value={formatDeviceLabel(device)}
        label={t('admin.labelImage', { name: device.name })}
        code={device.deviceCode}
      />
      <ThemedText color="textSecondary" align="center">
        {t('admin.labelHint')}
      </ThemedText>
    </BottomSheet>
  );
}
