import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { getNotificationTarget } from '../../domain/notification-content';
import { LiveNotificationBanner } from '../components/LiveNotificationBanner';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useAccount } from '../providers/AccountProvider';
import { useServices } from '../providers/AppContext';

/**
 * Shows the in-app banner, and opens the screen of a tapped notification. Render it after the
 * navigator, which must be mounted when the tap that launched the app is delivered.
 */
export function NotificationHost(): React.ReactNode {
  const { localNotifier, pushMessaging } = useServices().adapters;
  const { notifications } = useAccount();
  const banner = useStore(notifications.store, state => state.banner);
  const openTarget = useOpenTarget();
  const dismissBanner = useCallback(() => notifications.dismissBanner(), [notifications]);

  useEffect(() => localNotifier.subscribeToTaps(openTarget), [localNotifier, openTarget]);
  useEffect(
    () => pushMessaging.subscribeToTaps(payload => openTarget(getNotificationTarget(payload))),
    [pushMessaging, openTarget],
  );

  if (!banner) {
    return null;
  }
  return (
    <LiveNotificationBanner
      key={banner.id}
      notification={banner}
      onDismiss={dismissBanner}
      onPress={() => {
        dismissBanner();
        openTarget(banner.target);
      }}
    />
  );
}
