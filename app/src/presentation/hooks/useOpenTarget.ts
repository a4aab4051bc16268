import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTarget } from '../../domain/adapters/local-notifier';
import { useOverlay } from './useOverlay';

/** Returns a function that opens `target` from any screen, with its parent screens beneath it. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { closeSheet } = useOverlay();
  return useCallback(
    target => {
      closeSheet();
      if (target.screen === 'backup') {
        navigation.navigate('Home', { screen: 'Backup' }, { pop: true });
        return;
      }
      const { circleId, postId } = target;
      navigation.navigate('Home', { screen: 'Circles' }, { pop: true });
      navigation.navigate('CircleDetail', { circleId });
      if (postId) {
        navigation.navigate('PostDetail', { circleId, postId });
      }
    },
    [navigation, closeSheet],
  );
}
