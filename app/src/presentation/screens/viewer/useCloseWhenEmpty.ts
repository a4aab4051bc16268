import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once the screen has nothing left to show and no other screen covers it. */
export function useCloseWhenEmpty(isEmpty: boolean): void {
  const navigation = useNavigation();
  const shouldClose = useIsFocused() && isEmpty;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);
}
