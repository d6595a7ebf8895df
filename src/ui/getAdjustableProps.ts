import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view one element that a screen reader adjusts with a swipe up or down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
