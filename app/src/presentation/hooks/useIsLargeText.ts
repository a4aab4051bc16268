import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** While this is true, a row gives the width of its decorations to its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
