import type { ReadonlyStore } from './ReadonlyStore';

/** `inactive` is iOS only: a system prompt or the app switcher covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type HapticPattern = 'tick' | 'selection';

export interface Haptics {
  /** Never throws. */
  play: (pattern: HapticPattern) => void;
}

/** Each call returns the function that reverts it. None throws. */
export interface Display {
  keepAwake: () => () => void;
  maximizeBrightness: () => () => void;
}

export interface AccessibilityPreferences {
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  isReduceTransparencyEnabled: boolean;
}

export interface Accessibility {
  preferences: ReadonlyStore<AccessibilityPreferences>;
  /** Has the screen reader read `text`. Does nothing without one. */
  announce: (text: string) => void;
}

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. The user can set it back. */
  getTimeMs: () => number;
}

export interface System {
  appVersion: string;
  createUuid: () => string;
  hideSplashScreen: () => void;
  /** Opens `url` in the browser. Never throws. */
  openUrl: (url: string) => void;
  /** Writes a handled failure to the device log. Nothing leaves the phone. */
  logError: (operation: string, error: unknown) => void;
}
