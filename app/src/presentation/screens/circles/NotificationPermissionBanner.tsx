import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../providers/AppContext';
import { listStyles } from './list-styles';

export function NotificationPermissionBanner(): React.ReactNode {
  const { t } = useTranslation();
  const { localNotifier } = useServices().adapters;
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  // The user can change the permission in the system's settings.
  useEffect(() => {
    void localNotifier.hasPermission().then(setHasPermission);
  }, [localNotifier, isForeground]);

  async function requestPermission(): Promise<void> {
    setHasPermission(await localNotifier.requestPermission());
    setWasRequested(true);
  }

  if (hasPermission) {
    return null;
  }
  return (
    <View style={listStyles.item}>
      <NoticeBanner
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.offTitle')}
        message={t('notifications.offText')}
        action={
          wasRequested
            ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
            : { label: t('notifications.turnOn'), onPress: requestPermission }
        }
      />
    </View>
  );
}
