import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCircle } from '../../hooks/useCircles';
import { useIsReadOnly } from '../../hooks/useConnection';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useAccount } from '../../providers/AccountProvider';

/** While the user looks at the circle, its notifications are marked read and get no banner. */
export function useMarkCircleRead(circleId: string): void {
  const { circles, notifications } = useAccount();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isReadOnly = useIsReadOnly();
  const unreadCount = useCircle(circleId).data?.unreadCount;
  const newestUnreadId = useStore(
    notifications.store,
    state => state.unreadNotifications.find(notification => notification.circleId === circleId)?.id,
  );

  useEffect(() => {
    if (isVisible) {
      notifications.visibleCircleId = circleId;
      return () => {
        notifications.visibleCircleId = null;
      };
    }
  }, [isVisible, circleId, notifications]);

  useEffect(() => {
    if (isVisible && !isReadOnly && (newestUnreadId || unreadCount)) {
      // After a failure the count stays, and the next visit or reconnection clears it.
      circles.markCircleRead(circleId).catch(() => undefined);
    }
  }, [isVisible, isReadOnly, newestUnreadId, unreadCount, circleId, circles]);
}
