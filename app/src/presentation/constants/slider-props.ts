import type { AccessibilityProps } from 'react-native';

/** Returns the props that let a screen reader announce and adjust a custom slider. */
export function createSliderProps(
  label: string,
  valueText: string,
  onStep: (step: -1 | 1) => void,
): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
