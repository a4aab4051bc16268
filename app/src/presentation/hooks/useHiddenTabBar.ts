import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const TabBarContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the tab bar while `isHidden` is true and the calling screen is focused. */
export function useHiddenTabBar(isHidden: boolean): void {
  const setIsTabBarHidden = useContext(TabBarContext);

  useFocusEffect(
    useCallback(() => {
      if (isHidden && setIsTabBarHidden) {
        setIsTabBarHidden(true);
        return () => setIsTabBarHidden(false);
      }
    }, [isHidden, setIsTabBarHidden]),
  );
}
