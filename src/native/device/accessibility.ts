import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import type { Accessibility, AccessibilityPreferences } from '../../services/device';
import { runLogged } from '../logError';

export function createAccessibility(): Accessibility {
  const preferences = createStore<AccessibilityPreferences>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    isReduceTransparencyEnabled: false,
  }));

  function refreshPreferences(): void {
    void runLogged('refreshPreferences', async () =>
      preferences.setState({
        isScreenReaderEnabled: await AccessibilityInfo.isScreenReaderEnabled(),
        isReduceMotionEnabled: await AccessibilityInfo.isReduceMotionEnabled(),
        isReduceTransparencyEnabled: await AccessibilityInfo.isReduceTransparencyEnabled(),
      }),
    );
  }

  refreshPreferences();
  AccessibilityInfo.addEventListener('screenReaderChanged', refreshPreferences);
  AccessibilityInfo.addEventListener('reduceMotionChanged', refreshPreferences);
  AccessibilityInfo.addEventListener('reduceTransparencyChanged', refreshPreferences);

  return { preferences, announce: (text) => AccessibilityInfo.announceForAccessibility(text) };
}
